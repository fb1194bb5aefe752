import { z } from 'zod';
import { defineMutation } from '../mutation/mutation.ts';
import { everyone, serverOnly } from '../mutation/permissions.ts';
import { Refusal } from '../mutation/refusal.ts';
import { idSchema } from '../values/id.ts';
import { dispatch, hold } from './dispatch.ts';
import type { Message } from './message.ts';
import { requireMessage, saveThread } from './threads.ts';

export function canRetry({ status }: Pick<Message, 'status'>): boolean {
  return status === 'failed' || status === 'unknown' || status === 'held';
}

export function canCancel({ status }: Pick<Message, 'status'>): boolean {
  return status === 'scheduled' || status === 'held';
}

/** Sends now a message that failed, is held or unknown, or is scheduled for later. */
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
    const isUnsent = canRetry(message) || canCancel(message);
    if (!isUnsent || (attempt ?? message.attempt) !== message.attempt) return message;
    const fresh = { providerKey: null, attempt: message.attempt + 1, attemptedAt: null };
    return dispatch(context, thread, { ...message, ...fresh });
  },
});

export const cancelMessage = defineMutation({
  name: 'cancelMessage',
  input: z.object({ messageId: idSchema }),
  permission: everyone,
  offline: 'queue',
  async run(context, { messageId }): Promise<Message> {
    const { message, ...thread } = await requireMessage(context, messageId);
    if (message.status === 'cancelled') return message;
    if (!canCancel(message)) {
      throw new Refusal('conflict', /* i18n */ 'It was too late to cancel this message.');
    }
    const cancelled: Message = { ...message, status: 'cancelled', statusReason: null };
    await saveThread(context, thread, cancelled);
    return cancelled;
  },
});

/** Run when a scheduled message's time has come. */
export const releaseMessage = defineMutation({
  name: 'releaseMessage',
  input: z.object({ messageId: idSchema }),
  permission: serverOnly,
  offline: 'refuse',
  async run(context, { messageId }): Promise<Message> {
    const { message, ...thread } = await requireMessage(context, messageId);
    if (message.status !== 'scheduled') return message;
    if (thread.lead.deleted) {
      return hold(context, thread, message, /* i18n */ 'Held because the lead was deleted.');
    }
    if (thread.conversation.inboundCount > message.inboundCount) {
      return hold(
        context,
        thread,
        message,
        /* i18n */ 'Held because the customer wrote meanwhile.',
      );
    }
    // Judged as of when it was due, and by what was known when it was written.
    const { now } = context;
    const due = { ...context, at: Math.min(message.sendAt ?? now, now), seenAt: message.at };
    return dispatch(due, thread, message);
  },
});
