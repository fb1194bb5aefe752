import { z } from 'zod';

/** How much of an account a device holds. */
export const cursorSchema = z.object({
  /** Changes when the server is restored from a backup. */
  epoch: z.int(),
  /** Changes with the member's rights. */
  scope: z.string().max(64),
  /** The device has every change up to this sequence number... */
  seq: z.int().min(0),
  /** ...except for leads last changed below this one, which a first load fetches newest first. */
  backlog: z.int().min(0),
});

export type Cursor = z.output<typeof cursorSchema>;

export interface Step {
  /** Null starts over: the device drops what it holds, though never its outbox. */
  follows: Cursor | null;
  cursor: Cursor;
}

/**
 * How a page relates to what a device holds. Pages race each other over HTTP, the socket and other
 * tabs, but they carry whole rows, so one may overlap what is held as long as it leaves no gap.
 */
export function fit(held: Cursor | null, { follows, cursor }: Step): 'next' | 'known' | 'gap' {
  if (!follows) return 'next';
  if (!held) return 'gap';
  if (covers(held, cursor)) return 'known';
  return covers(held, follows) && covers(cursor, held) ? 'next' : 'gap';
}

function covers(a: Cursor, b: Cursor): boolean {
  return a.epoch === b.epoch && a.scope === b.scope && a.seq >= b.seq && a.backlog <= b.backlog;
}
