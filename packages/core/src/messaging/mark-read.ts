import { z } from 'zod';
import { defineMutation } from '../mutation/mutation.ts';
import { everyone } from '../mutation/permissions.ts';
import { idSchema } from '../values/id.ts';
import { requireThread, saveThread, withSeenHandled } from './threads.ts';

export const markRead = defineMutation({
  name: 'markRead',
  input: z.object({ conversationId: idSchema, seenCount: z.int().min(0) }),
  permission: everyone,
  offline: 'queue',
  async run(context, { conversationId, seenCount }): Promise<void> {
    const { lead, conversation } = await requireThread(context, conversationId);
    const readCount = Math.min(seenCount, conversation.inboundCount);
    if (readCount <= conversation.readCount) return;
    await saveThread(context, { lead, conversation: { ...conversation, readCount } });
  },
});

/** The customer needs no answer, or got one some other way. */
export const markHandled = defineMutation({
  name: 'markHandled',
  input: markRead.input,
  permission: everyone,
  offline: 'queue',
  async run(context, { conversationId, seenCount }): Promise<void> {
    const { lead, conversation } = await requireThread(context, conversationId);
    const handled = await withSeenHandled(context, conversation, seenCount);
    await saveThread(context, { lead, conversation: handled });
  },
});
