import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { decimalAmountSchema, parseAmount, totalsOf } from './money.ts';

test.each([
  ['', ',', 0],
  ['500', '.', 50000],
  ['1.234,50', ',', 123450],
  ['1,234.5', ',', 123450],
  ['1 234,5', ',', 123450],
  ['12.5', ',', 1250],
  ['1.234', ',', 123400],
  ['12,34,567', '.', 123456700],
  ['.5', '.', 50],
  ['1.234', '.', NaN],
  ['0,125', '.', NaN],
  ['1.2.3', ',', NaN],
  ['-5', '.', NaN],
  ['ten', '.', NaN],
  [',', ',', NaN],
])('"%s" with the decimal mark "%s" reads as %d hundredths', (typed, mark, hundredths) => {
  expect(parseAmount(typed, mark)).toBe(hundredths);
});

test('an amount reads back as its locale writes it', () => {
  const locales = fc.constantFrom(['en-US', '.'], ['de-DE', ','], ['fr-FR', ','], ['en-IN', '.']);
  fc.assert(
    fc.property(fc.nat(2 ** 31 - 1), locales, (hundredths, [locale, mark]) => {
      expect(parseAmount((hundredths / 100).toLocaleString(locale), mark)).toBe(hundredths);
      expect(decimalAmountSchema.parse(hundredths / 100)).toBe(hundredths);
    }),
    { seed: 1 },
  );
});

test.each([1.005, -1, 1_000_000_000])('the API refuses the amount %d', (amount) => {
  expect(decimalAmountSchema.safeParse(amount).success).toBe(false);
});

test('different currencies are never added', () => {
  const amounts = [
    { value: 100, currency: 'EUR' },
    { value: 250, currency: 'USD' },
    { value: 5, currency: 'EUR' },
  ];
  expect(totalsOf(amounts)).toEqual({ EUR: 105, USD: 250 });
});
