import { formatDay, formatMoney, formatRecent, formatTotals } from '@/i18n';

test('money has decimals only when it is not whole', () => {
  expect(formatMoney(150_000, 'EUR')).toBe('€1,500');
  expect(formatMoney(123_450, 'USD')).toBe('$1,234.50');
});

test('each currency has its own total, the account’s first', () => {
  expect(formatTotals({ EUR: 10_000, USD: 20_000, GBP: 0 }, 'USD')).toBe('$200 · €100');
  expect(formatTotals({}, 'EUR')).toBe('€0');
});

test('days are counted by the calendar, not in spans of 24 hours', () => {
  const at = (text) => new Date(text).getTime();
  const now = at('2027-03-10T00:05');
  expect(formatRecent(at('2027-03-10T00:01'), now)).toMatch(/^12:01\sAM$/);
  expect(formatRecent(at('2027-03-09T23:59'), now)).toBe('Yesterday');
  expect(formatDay(at('2027-03-11T23:00'), now)).toBe('Tomorrow');
  expect(formatDay(at('2027-03-04T12:00'), now)).toBe('Thursday');
  expect(formatDay(at('2027-03-03T12:00'), now)).toBe('Mar 3');
  expect(formatDay(at('2026-12-31T12:00'), now)).toBe('Dec 31, 2026');
});
