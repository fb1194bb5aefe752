import type { LeadEntry } from '../leads/entries.ts';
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

/** In the order that a status may advance. `unknown` means the send may or may not have happened. */
export const messageStatuses = [
  'held',
  'queued',
  'unknown',
  'sent',
  'failed',
  'delivered',
  'read',
] as const;

export type MessageStatus = (typeof messageStatuses)[number];

export interface Message extends EntryBase {
  kind: 'message';
  conversationId: string;
  direction: 'in' | 'out';
  body: string;
  attachments: { url: string; mime: string }[];
  status: MessageStatus;
  /** Why it failed, is held or is unknown, in plain words. */
  statusReason: string | null;
  /** The connection and the provider's id for the message, which together never repeat. */
  providerKey: string | null;
  /** How many messages the customer had sent: up to this one if inbound, or as seen by a reply. */
  inboundCount: number;
  /** The conversation's `handledCount` before this reply, to go back to if the reply fails. */
  handledBefore: number | null;
  /** Goes up each time a person retries. */
  attempt: number;
  /** Set before the provider is called, so that a crash can never lead to a second send. */
  attemptedAt: number | null;
}

export type TimelineEntry = LeadEntry | Message | Note;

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
