import { t } from '@lingui/core/macro';
import { getLocales } from 'expo-localization';

const DAY = 86_400_000;

/** Figures follow the device's region, whichever language the words are in. */
export const deviceLocale = getLocales()[0].languageTag;

// Building a formatter costs far more than using one, and a board shows hundreds of amounts.
const moneyFormats = new Map<string, Intl.NumberFormat>();

/** `hundredths` is an integer. A whole amount shows no decimals. */
export function formatMoney(hundredths: number, currency: string): string {
  const digits = hundredths % 100 === 0 ? 0 : 2;
  const key = `${currency}${digits}`;
  const format =
    moneyFormats.get(key) ??
    new Intl.NumberFormat(deviceLocale, {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
  moneyFormats.set(key, format);
  return format.format(hundredths / 100);
}

/** One total for each currency, the account's first: "€1,500 · $200". */
export function formatTotals(
  hundredthsByCurrency: Readonly<Record<string, number>>,
  accountCurrency: string,
): string {
  const rank = (currency: string) => (currency === accountCurrency ? '' : currency);
  const totals = Object.entries(hundredthsByCurrency)
    .filter(([, hundredths]) => hundredths !== 0)
    .sort(([one], [other]) => rank(one).localeCompare(rank(other)))
    .map(([currency, hundredths]) => formatMoney(hundredths, currency));
  return totals.join(' · ') || formatMoney(0, accountCurrency);
}

export const decimalMark = getLocales()[0].decimalSeparator ?? '.';

/** An amount as a field holds it for editing, which core's `parseAmount` reads back. */
export function formatTypedAmount(hundredths: number): string {
  return (hundredths / 100).toFixed(hundredths % 100 === 0 ? 0 : 2).replace('.', decimalMark);
}

const numbers = new Intl.NumberFormat(deviceLocale);

export function formatNumber(value: number): string {
  return numbers.format(value);
}

function dateFormat(options: Intl.DateTimeFormatOptions) {
  let format: Intl.DateTimeFormat | undefined;
  return (at: number) => (format ??= new Intl.DateTimeFormat(deviceLocale, options)).format(at);
}

const clock = dateFormat({ timeStyle: 'short' });
const weekday = dateFormat({ weekday: 'long' });
const dayOfYear = dateFormat({ day: 'numeric', month: 'short' });
const fullDate = dateFormat({ day: 'numeric', month: 'short', year: 'numeric' });

/** Calendar days in the device's zone. Rounded, because a day can last 23 or 25 hours. */
function daysAgo(at: number, now: number) {
  const midnight = (time: number) => new Date(time).setHours(0, 0, 0, 0);
  return Math.round((midnight(now) - midnight(at)) / DAY);
}

/** "14:05" or "2:05 PM". */
export function formatTime(at: number): string {
  return clock(at);
}

/** "Today", "Yesterday", a weekday within the past week, then a date. */
export function formatDay(at: number, now: number): string {
  const days = daysAgo(at, now);
  if (days === 0) return t`Today`;
  if (days === 1) return t`Yesterday`;
  if (days === -1) return t`Tomorrow`;
  if (days > 1 && days < 7) return weekday(at);
  return new Date(at).getFullYear() === new Date(now).getFullYear() ? dayOfYear(at) : fullDate(at);
}

/** "Yesterday, 14:05". */
export function formatDayAndTime(at: number, now: number): string {
  const day = formatDay(at, now);
  const time = formatTime(at);
  return t`${day}, ${time}`;
}

/** For the corner of a list row: the time if it was today, otherwise the day. */
export function formatRecent(at: number, now: number): string {
  return daysAgo(at, now) === 0 ? formatTime(at) : formatDay(at, now);
}

/** "45 min", "3 h 20 min", "2 d 4 h". */
export function formatDuration(milliseconds: number): string {
  const total = Math.max(0, Math.floor(milliseconds / 60_000));
  const [days, hours, minutes] = [
    Math.floor(total / 1440),
    Math.floor(total / 60) % 24,
    total % 60,
  ];
  if (days > 0) return hours > 0 ? t`${days} d ${hours} h` : t`${days} d`;
  if (hours > 0) return minutes > 0 ? t`${hours} h ${minutes} min` : t`${hours} h`;
  return minutes > 0 ? t`${minutes} min` : t`<1 min`;
}

/** "1:05", for a recording. */
export function formatClock(milliseconds: number): string {
  const seconds = Math.round(milliseconds / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function formatSize(bytes: number): string {
  const isLarge = bytes >= 2 ** 20;
  const size = formatNumber(
    isLarge ? Math.round((bytes / 2 ** 20) * 10) / 10 : Math.ceil(bytes / 1024),
  );
  return isLarge ? t`${size} MB` : t`${size} kB`;
}

const percents = new Intl.NumberFormat(deviceLocale, { style: 'percent' });

export function formatPercent(fraction: number): string {
  return percents.format(fraction);
}

export const formatWeekday: (at: number) => string = weekday;
