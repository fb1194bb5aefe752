import { z } from 'zod';
import type { Context } from '../mutation/context.ts';
import { defineMutation, requireUnusedId } from '../mutation/mutation.ts';
import { everyone } from '../mutation/permissions.ts';
import { entryBase, type Message } from '../timeline/entry.ts';
import { idSchema } from '../values/id.ts';
import { longTextSchema } from '../values/text.ts';
import {
  requireMessage,
  requireThread,
  saveThread,
  withHandledCount,
  type Thread,
} from './threads.ts';

export const sendMessage = defineMutation({
  name: 'sendMessage',
  input: z.object({
    id: idSchema,
    conversationId: idSchema,
    body: longTextSchema,
    /** The conversation's `inboundCount` as the author saw it; all of it if left out. */
    seenCount: z.int().min(0).optional(),
  }),
  permission: everyone,
  offline: 'queue',
  async run(context, { id, conversationId, body, seenCount = Infinity }): Promise<Message> {
    await requireUnusedId(context.store, 'timeline', id);
    const thread = await requireThread(context, conversationId);
    return dispatch(context, thread, {
      ...entryBase(context, thread.lead.id, id),
      kind: 'message',
      conversationId: thread.conversation.id,
      direction: 'out',
      body,
      attachments: [],
      status: 'queued',
      statusReason: null,
      providerKey: null,
      inboundCount: Math.min(seenCount, thread.conversation.inboundCount),
      handledBefore: null,
      attempt: 1,
      attemptedAt: null,
    });
  },
});

export function canRetry({ status }: Pick<Message, 'status'>): boolean {
  return status === 'failed' || status === 'unknown' || status === 'held';
}

export const retryMessage = defineMutation({
  name: 'retryMessage',
  input: z.object({
    messageId: idSchema,
    /** The attempt that was seen to fail, so that two people retrying it send it once. */
    attempt: z.int().optional(),
  }),
  permission: everyone,
  offline: 'queue',
  async run(context, { messageId, attempt }): Promise<Message> {
    const { message, ...thread } = await requireMessage(context, messageId);
    if (!canRetry(message) || (attempt ?? message.attempt) !== message.attempt) return message;
    return dispatch(context, thread, {
      ...message,
      status: 'queued',
      statusReason: null,
      providerKey: null,
      attempt: message.attempt + 1,
      attemptedAt: null,
    });
  },
});

async function dispatch(context: Context, thread: Thread, message: Message): Promise<Message> {
  // The restore may have forgotten that this very message went out.
  if (context.seenAt < context.account.restoredAt) {
    const statusReason = /* i18n */ 'Held because the server was restored from a backup.';
    const held: Message = { ...message, status: 'held', statusReason };
    await saveThread(context, thread, held);
    return held;
  }
  const answered = await answer(context, thread, message);
  const { handledCount } = thread.conversation;
  const queued = {
    ...message,
    handledBefore: answered.conversation.handledCount > handledCount ? handledCount : null,
  };
  await saveThread(context, answered, queued);
  context.emit('messageQueued', { message: queued });
  return queued;
}

/** A member's reply, unlike a bot's, answers what they had seen and claims an unassigned lead. */
async function answer(context: Context, thread: Thread, message: Message): Promise<Thread> {
  if (!context.member) return thread;
  const { lead, conversation } = thread;
  const { inboundCount } = message;
  return {
    lead: { ...lead, ownerMemberId: lead.ownerMemberId ?? context.member.id },
    conversation: {
      ...(inboundCount > conversation.handledCount
        ? await withHandledCount(context, conversation, inboundCount)
        : conversation),
      readCount: Math.max(conversation.readCount, inboundCount),
    },
  };
}
