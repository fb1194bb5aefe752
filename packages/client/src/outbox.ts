import type { Reason } from '@crm/core/mutation';
import { MAX_PUSHED_MUTATIONS, type PushedMutation } from '@crm/core/sync';
import { sortedBy } from '@crm/core/values';
import type { OutboxEntry } from './disk/records.ts';

/** In characters of JSON. At three bytes each, a push stays within the server's limit on a body. */
export const MAX_PUSH_LENGTH = 250_000;

export type RefusedEntry = OutboxEntry & { reason: Reason };

export interface Outbox {
  waiting: OutboxEntry[];
  refused: RefusedEntry[];
}

/**
 * The outbox as this tab shows it. Another tab may have settled an entry and taken it off the disk,
 * but here it stays pending until this tab's own pages have brought its result.
 */
export function outboxFrom(stored: OutboxEntry[], shown: Outbox, settledCounter: number): Outbox {
  const byCounter = new Map([...shown.waiting, ...stored].map((entry) => [entry.counter, entry]));
  const entries = sortedBy(byCounter.values(), ({ counter }) => counter);
  const waiting = entries.filter(({ counter, reason }) => !reason && counter > settledCounter);
  const refused = entries.filter((entry): entry is RefusedEntry => entry.reason !== undefined);
  const unchanged = isSame(waiting, shown.waiting) && isSame(refused, shown.refused);
  return unchanged ? shown : { waiting, refused };
}

/** The oldest entries that fit in one push. */
export function nextPush(stored: OutboxEntry[]): OutboxEntry[] {
  let length = 0;
  return stored
    .filter(({ reason }) => !reason)
    .slice(0, MAX_PUSHED_MUTATIONS)
    .filter(({ input }) => (length += JSON.stringify(input).length) <= MAX_PUSH_LENGTH);
}

export function asPushed({ counter, name, input, seenAt, madeAt }: OutboxEntry): PushedMutation {
  return { counter, name, input, seenAt, age: Date.now() - madeAt };
}

function isSame(a: OutboxEntry[], b: OutboxEntry[]): boolean {
  return a.length === b.length && a.every(({ counter }, index) => counter === b[index]?.counter);
}
