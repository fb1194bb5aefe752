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

type Given<Edits> = [field: string, value: Exclude<Edits[keyof Edits], undefined>];

/** Applies each of the edits that stands, and lists those that lost. Undefined means not edited. */
export function applyEdits<Row extends { editedAt: EditTimes }, Edits extends Partial<Row>>(
  context: Context,
  row: Row,
  edits: Edits,
): { row: Row; lost: Given<Edits>[] } {
  const given = Object.entries(edits).filter(([, value]) => value !== undefined) as Given<Edits>[];
  const lost: Given<Edits>[] = [];
  let edited = row;
  for (const [field, value] of given) {
    const editedAt = claimField(context, edited.editedAt, field);
    if (editedAt) edited = { ...edited, [field]: value, editedAt };
    else if (value !== row[field as keyof Row]) lost.push([field, value]);
  }
  return { row: edited, lost };
}
