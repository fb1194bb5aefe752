import { z } from 'zod';

const MAX_AMOUNT = 999_999_999;
const invalidAmount = /* i18n */ 'Enter a value from 0 to 999,999,999 with at most 2 decimals.';

/** Money as it is stored: integer hundredths. */
export const hundredthsSchema = z
  .int(invalidAmount)
  .min(0, invalidAmount)
  .max(MAX_AMOUNT * 100, invalidAmount);

/** Money as the API takes it: a decimal number, which comes out as hundredths. */
export const decimalAmountSchema = z
  .number(invalidAmount)
  .refine((amount) => toDecimal(Math.round(amount * 100)) === amount, invalidAmount)
  .transform((amount) => Math.round(amount * 100))
  .pipe(hundredthsSchema);

export const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, /* i18n */ 'Enter a three-letter currency code, such as EUR.');

export function toDecimal(hundredths: number): number {
  return hundredths / 100;
}

/**
 * Reads a typed amount as hundredths, or NaN, which `hundredthsSchema` refuses. Money has at most
 * two decimals and groups end in three digits, so `1.234,50` and `1,234.50` both read unambiguously.
 * Only a lone mark before three digits depends on the locale: as a decimal mark it is refused.
 */
export function parseAmount(typed: string, decimalMark: string): number {
  const text = typed.replace(/[\s'’]/g, '');
  if (text === '') return 0;
  const [, whole = '', mark, decimals = ''] = /^(.*?)(?:([.,])(\d{0,2}))?$/.exec(text) ?? [];
  const grouped = /^[1-9]\d{0,2}([.,])(?:\d{2,3}\1)*\d{3}$/.exec(whole);
  const readable = grouped ? grouped[1] !== (mark ?? decimalMark) : /^\d*$/.test(whole);
  if (!readable || whole + decimals === '') return NaN;
  return Number(whole.replace(/\D/g, '') + decimals.padEnd(2, '0'));
}

/** Hundredths by currency code. Different currencies are never added. */
export type Totals = Record<string, number>;

export function totalsOf(amounts: Iterable<{ value: number; currency: string }>): Totals {
  const totals: Totals = {};
  for (const { value, currency } of amounts) {
    if (value !== 0) totals[currency] = (totals[currency] ?? 0) + value;
  }
  return totals;
}
