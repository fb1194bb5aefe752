import { z } from 'zod';
import type { Context } from '../mutation/context.ts';
import { defineMutation } from '../mutation/mutation.ts';
import { serverOnly } from '../mutation/permissions.ts';
import { idSchema } from '../values/id.ts';
import { textSchema } from '../values/text.ts';
import type { Conversation } from './conversation.ts';
import { messageStatuses, type Message } from './message.ts';
import { requireMessage, saveThread, withHandledCount } from './threads.ts';

export function providerKeyOf(connectionId: string, providerId: string): string {
  return `${connectionId}:${providerId}`;
}

/**
 * Claims the one chance to hand a message to its provider; null means do not send. No provider has
 * an idempotency key, so an attempt that never reported back becomes `unknown`, not a second send.
 */
export const beginSend = defineMutation({
  name: 'beginSend',
  input: z.object({ messageId: idSchema }),
  permission: serverOnly,
  offline: 'refuse',
  async run(context, { messageId }) {
    const { message, conversation } = await requireMessage(context, messageId);
    if (message.status !== 'queued') return null;
    if (message.attemptedAt !== null) {
      const reason = /* i18n */ 'Sending was interrupted, so it may or may not have arrived.';
      await reportStatus.run(context, { messageId, status: 'unknown', reason });
      return null;
    }
    context.store.put('timeline', { ...message, attemptedAt: context.now });
    return { message, conversation };
  },
});

/** What a provider said of a message. Reports come in any order, and a status only advances. */
export const reportStatus = defineMutation({
  name: 'reportStatus',
  input: z.object({
    messageId: idSchema,
    status: z.enum(messageStatuses).exclude(['cancelled', 'scheduled', 'held', 'queued']),
    reason: textSchema.optional(),
    providerId: textSchema.optional(),
  }),
  permission: serverOnly,
  offline: 'refuse',
  async run(context, { messageId, status, reason, providerId }): Promise<Message> {
    const { message, lead, conversation } = await requireMessage(context, messageId);
    const advances = messageStatuses.indexOf(status) > messageStatuses.indexOf(message.status);
    const reported: Message = {
      ...message,
      ...(advances && { status, statusReason: reason ?? null }),
      ...(providerId && { providerKey: providerKeyOf(conversation.connectionId, providerId) }),
    };
    const failed = advances && status === 'failed';
    await saveThread(
      context,
      {
        lead,
        conversation: failed ? await unanswer(context, conversation, message) : conversation,
      },
      reported,
    );
    return reported;
  },
});

/** A reply that never arrived answered nobody, unless something since has. */
async function unanswer(
  context: Context,
  conversation: Conversation,
  reply: Message,
): Promise<Conversation> {
  if (reply.handledBefore === null || conversation.handledCount !== reply.inboundCount) {
    return conversation;
  }
  return withHandledCount(context, conversation, reply.handledBefore);
}
