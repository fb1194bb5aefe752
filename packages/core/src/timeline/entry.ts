import type { AutomationEntry } from '../automation/entries.ts';
import type { LeadEntry } from '../leads/entries.ts';
import type { Message } from '../messaging/message.ts';
import type { Actor, Context } from '../mutation/context.ts';

export interface EntryBase {
  id: string;
  leadId: string;
  at: number;
  actor: Actor;
}

export interface Note extends EntryBase {
  kind: 'note';
  text: string;
}

export const callOutcomes = ['connected', 'noAnswer', 'busy'] as const;

export interface CallLog extends EntryBase {
  kind: 'call';
  direction: 'in' | 'out';
  outcome: (typeof callOutcomes)[number];
  note: string | null;
}

export type TimelineEntry = LeadEntry | Message | Note | CallLog | AutomationEntry;

export function entryBase(context: Context, leadId: string, id = context.newId()): EntryBase {
  return { id, leadId, at: context.at, actor: context.actor };
}

export function memberIdOf({ actor }: EntryBase): string | null {
  return actor.type === 'member' ? actor.id : null;
}

/** Oldest first, in the order of writing. */
export function compareEntries(a: Pick<EntryBase, 'at' | 'id'>, b: typeof a): number {
  return a.at - b.at || Number(a.id > b.id) - Number(a.id < b.id);
}
