import { TZDate } from '@date-fns/tz';

export const periods = ['today', 'd7', 'd30', 'thisMonth', 'lastMonth'] as const;

export type Period = (typeof periods)[number];

/** `from` is in it, and `to` is not. */
export interface Span {
  from: number;
  to: number;
}

/** The midnights that begin each of a period's calendar days in `timeZone`, and the one that ends it. */
export function midnightsOf(period: Period, now: number, timeZone: string): number[] {
  const today = new TZDate(now, timeZone);
  const [year, month, date] = [today.getFullYear(), today.getMonth(), today.getDate()];
  const lastMonthsLength = new Date(year, month, 0).getDate();
  const days = { today: 1, d7: 7, d30: 30, thisMonth: date, lastMonth: lastMonthsLength }[period];
  const end = period === 'lastMonth' ? 1 : date + 1;
  return Array.from({ length: days + 1 }, (_, day) =>
    new TZDate(year, month, end - days + day, timeZone).getTime(),
  );
}

export function spanOf(period: Period, now: number, timeZone: string): Span {
  const midnights = midnightsOf(period, now, timeZone);
  return { from: Math.min(...midnights), to: Math.max(...midnights) };
}

export function isWithin({ from, to }: Span, at: number | null): boolean {
  return at !== null && at >= from && at < to;
}
