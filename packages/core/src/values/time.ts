import { z } from 'zod';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Milliseconds since 1970, up to the last year that ISO 8601 writes with four digits. */
export const timeSchema = z
  .int(/* i18n */ 'Choose a date and time.')
  .min(0, /* i18n */ 'Choose a date after 1970.')
  .max(Date.UTC(9999, 11, 31), /* i18n */ 'Choose an earlier date.');

export const timeZoneSchema = z
  .string()
  .refine(isTimeZone, /* i18n */ 'Choose a time zone, such as Europe/Madrid.');

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}
