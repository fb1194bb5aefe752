import type { Context } from './context.ts';

/** When a person last edited each field of a row. */
export type EditTimes = Readonly<Record<string, number>>;

/**
 * Decides whether an edit to a field stands, and returns the times to store if it does.
 *
 * Between people, the edit made last wins, whichever arrived last. Automation always writes but
 * leaves no time, so a person's edit that it knew nothing of still beats it.
 */
export function claimField(context: Context, times: EditTimes, field: string): EditTimes | null {
  if (!context.member) return times;
  return context.at >= (times[field] ?? 0) ? { ...times, [field]: context.at } : null;
}
