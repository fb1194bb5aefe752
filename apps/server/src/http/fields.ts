import { idSchema, timeSchema } from '@crm/core/values';
import { z } from 'zod';

export const idParameter = z.object({ id: idSchema });

/** A time in an answer. */
export const isoTime = z.string().meta({ format: 'date-time' });

/** A time in a request, which comes out as milliseconds. */
export const isoTimeInput = z.iso
  .datetime({ offset: true, error: 'Enter a time such as 2027-01-31T09:30:00Z.' })
  .transform(Date.parse)
  .pipe(timeSchema);

export function toIso(time: number): string;
export function toIso(time: number | null): string | null;
export function toIso(time: number | null): string | null {
  return time === null ? null : new Date(time).toISOString();
}
