import type { Envelope, Message } from './message.ts';

export const channels = [
  'whatsapp',
  'messenger',
  'instagram',
  'sms',
  'telegram',
  'email',
  'webchat',
] as const;

export type Channel = (typeof channels)[number];

/** `local` is the Sandbox, where nothing leaves the server. */
export const providers = ['local'] as const;

/** An account's link to one channel. Its secrets stay on the server, apart from this row. */
export interface Connection {
  id: string;
  name: string;
  channel: Channel;
  provider: (typeof providers)[number];
  createdAt: number;
}

export function isSandbox({ provider }: { provider: string }): boolean {
  return provider === 'local';
}

/**
 * One lead's thread with one channel identity.
 *
 * Unread and needs-reply are marks in the count of inbound messages. A member clears only up to
 * the count they had seen, so a message that crosses their reply still waits for an answer.
 */
export interface Conversation {
  id: string;
  leadId: string;
  connectionId: string;
  channel: Channel;
  /** Where replies go: the id the provider gave, untouched. */
  externalId: string;
  inboundCount: number;
  readCount: number;
  handledCount: number;
  /** When the oldest unanswered message came, or null if the customer is not waiting. */
  waitingSince: number | null;
  lastInboundAt: number | null;
  /** The last answer by a member, and when it reached the server. */
  lastReply: { memberId: string; at: number } | null;
  /** For e-mail, that of the latest mail, which a reply continues. */
  envelope: Envelope | null;
  botRunId: string | null;
  /** The author of each held message, by its id, so that they can be told without its being loaded. */
  heldBy: Record<string, string>;
  lastMessageAt: number;
  /** Enough for the inbox, whose messages may not be loaded. The body is cut short, or names a file. */
  lastMessage: Pick<Message, 'id' | 'direction' | 'body' | 'status'> | null;
}

export function unreadCountOf(conversation: Conversation): number {
  return conversation.inboundCount - conversation.readCount;
}
