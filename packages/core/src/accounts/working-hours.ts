import { TZDate } from '@date-fns/tz';
import { z } from 'zod';

const minuteOfDay = z
  .int()
  .min(0)
  .max(24 * 60);

export const workingHoursSchema = z
  .object({
    /** 0 is Sunday. */
    days: z.array(z.int().min(0).max(6)).min(1, /* i18n */ 'Choose at least one day.').max(7),
    from: minuteOfDay,
    to: minuteOfDay,
  })
  .refine(({ from, to }) => from < to, {
    path: ['to'],
    error: /* i18n */ 'End the day after it starts.',
  });

export type WorkingHours = z.output<typeof workingHoursSchema>;

interface Schedule {
  workingHours: WorkingHours | null;
  timeZone: string;
}

/** The milliseconds of `start` to `end` that fall in working hours. It stops counting at `enough`. */
export function workingTimeBetween(
  { workingHours, timeZone }: Schedule,
  start: number,
  end: number,
  enough = Infinity,
): number {
  if (!workingHours) return Math.max(0, end - start);
  const first = new TZDate(start, timeZone);
  // By the wall clock, so that the days when it changes open at the usual hour.
  const timeOn = (day: number, minutes: number): TZDate =>
    new TZDate(first.getFullYear(), first.getMonth(), first.getDate() + day, 0, minutes, timeZone);

  let total = 0;
  for (let day = 0; total < enough && timeOn(day, 0).getTime() < end; day++) {
    const opening = timeOn(day, workingHours.from);
    if (!workingHours.days.includes(opening.getDay())) continue;
    const closing = timeOn(day, workingHours.to);
    total += Math.max(0, Math.min(end, closing.getTime()) - Math.max(start, opening.getTime()));
  }
  return total;
}

export function isWorkingTime(schedule: Schedule, at: number): boolean {
  return workingTimeBetween(schedule, at, at + 1) > 0;
}
