import { requireLead, type Reading } from '../leads/access.ts';
import type { Lead } from '../leads/lead.ts';
import type { Context } from '../mutation/context.ts';
import { Refusal } from '../mutation/refusal.ts';
import { resolve } from '../store/store.ts';
import { memberIdOf } from '../timeline/entry.ts';
import { truncate } from '../values/text.ts';
import { unreadCountOf, type Connection, type Conversation } from './conversation.ts';
import type { Message } from './message.ts';

const PREVIEW_LENGTH = 140;

export interface Thread {
  lead: Lead;
  conversation: Conversation;
}

export async function requireThread(reading: Reading, conversationId: string): Promise<Thread> {
  const conversation = await resolve(reading.store, 'conversations', conversationId);
  if (!conversation) throw new Refusal('notFound', /* i18n */ 'This conversation does not exist.');
  return { conversation, lead: await requireLead(reading, conversation.leadId) };
}

export async function requireMessage(
  reading: Reading,
  id: string,
): Promise<Thread & { message: Message }> {
  const message = await reading.store.get('timeline', id);
  if (message?.kind !== 'message') {
    throw new Refusal('notFound', /* i18n */ 'This message does not exist.');
  }
  return { message, ...(await requireThread(reading, message.conversationId)) };
}

export function newConversation(
  connection: Connection,
  fields: Pick<Conversation, 'id' | 'leadId' | 'externalId' | 'lastMessageAt'>,
): Conversation {
  return {
    ...fields,
    connectionId: connection.id,
    channel: connection.channel,
    inboundCount: 0,
    readCount: 0,
    handledCount: 0,
    waitingSince: null,
    lastInboundAt: null,
    lastReply: null,
    envelope: null,
    botRunId: null,
    heldBy: {},
    lastMessage: null,
  };
}

/** Stores a thread, with a new or changed message if given, and all that is derived from them. */
export async function saveThread(
  { store }: Context,
  { lead, conversation }: Thread,
  message?: Message,
): Promise<void> {
  if (message) store.put('timeline', message);
  store.put(
    'conversations',
    message ? withPreview(withHeld(conversation, message), message) : conversation,
  );
  const conversations = await store.find('conversations', 'leadId', lead.id);
  store.put('leads', {
    ...lead,
    unreadCount: conversations.reduce((count, each) => count + unreadCountOf(each), 0),
    updatedAt: Math.max(lead.updatedAt, message?.at ?? 0),
  });
}

function withHeld(conversation: Conversation, message: Message): Conversation {
  const { [message.id]: _previous, ...others } = conversation.heldBy;
  const authorId = message.status === 'held' && memberIdOf(message);
  return { ...conversation, heldBy: authorId ? { ...others, [message.id]: authorId } : others };
}

function withPreview(conversation: Conversation, message: Message): Conversation {
  const { id, at, direction, body, status, attachments, email, automatic } = message;
  if (conversation.lastMessage && at < conversation.lastMessageAt) return conversation;
  const line = body || (attachments[0]?.name ?? '');
  return {
    ...conversation,
    ...(email && !automatic && { envelope: { ...email, quoted: undefined } }),
    lastMessage: { id, direction, status, body: truncate(line, PREVIEW_LENGTH) },
    lastMessageAt: at,
  };
}

/** Clears unread and needs-reply, but only as far as the member had seen. */
export async function withSeenHandled(
  context: Context,
  conversation: Conversation,
  seenCount: number,
): Promise<Conversation> {
  const count = Math.min(seenCount, conversation.inboundCount);
  const read = { ...conversation, readCount: Math.max(conversation.readCount, count) };
  return count > read.handledCount ? withHandledCount(context, read, count) : read;
}

/** Moves the needs-reply mark, and with it the time the customer has been waiting since. */
export async function withHandledCount(
  { store }: Context,
  conversation: Conversation,
  handledCount: number,
): Promise<Conversation> {
  if (handledCount >= conversation.inboundCount) {
    return { ...conversation, handledCount: conversation.inboundCount, waitingSince: null };
  }
  const oldestUnanswered = (await store.find('timeline', 'conversationId', conversation.id)).find(
    (entry) =>
      entry.kind === 'message' &&
      entry.direction === 'in' &&
      !entry.automatic &&
      entry.inboundCount === handledCount + 1,
  );
  // A device may not hold that message; the server's exact time follows.
  const waitingSince = oldestUnanswered?.at ?? conversation.lastInboundAt;
  return { ...conversation, handledCount, waitingSince };
}
