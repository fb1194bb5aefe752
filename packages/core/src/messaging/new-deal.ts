import { z } from 'zod';
import { isOpen, type Lead } from '../leads/lead.ts';
import { startLead } from '../leads/start-lead.ts';
import { defineMutation, requireUnusedId } from '../mutation/mutation.ts';
import { everyone } from '../mutation/permissions.ts';
import { Refusal } from '../mutation/refusal.ts';
import { requireStage } from '../pipelines/stages.ts';
import { compareEntries } from '../timeline/entry.ts';
import { idSchema } from '../values/id.ts';
import { requireThread, saveThread, withSeenHandled } from './threads.ts';

/** What was said since a lead closed turns out to be a new deal, and moves to a lead of its own. */
export const startNewDeal = defineMutation({
  name: 'startNewDeal',
  input: z.object({ conversationId: idSchema, newLeadId: idSchema, newConversationId: idSchema }),
  permission: everyone,
  offline: 'queue',
  async run(context, { conversationId, newLeadId, newConversationId }): Promise<Lead> {
    const { store } = context;
    await requireUnusedId(store, 'leads', newLeadId);
    await requireUnusedId(store, 'conversations', newConversationId);
    const { lead: closed, conversation } = await requireThread(context, conversationId);
    if (isOpen(closed)) throw new Refusal('conflict', /* i18n */ 'This deal is still open.');

    const lead = startLead(context, await requireStage(store), {
      id: newLeadId,
      contactId: closed.contactId,
      source: conversation.channel,
      ownerMemberId: closed.ownerMemberId,
    });
    const entries = await store.find('timeline', 'conversationId', conversation.id);
    const messages = entries.filter((entry) => entry.kind === 'message').sort(compareEntries);
    const earlier = messages.filter(({ at }) => at < (closed.closedAt ?? 0));
    for (const message of messages.slice(earlier.length)) {
      store.put('timeline', { ...message, leadId: lead.id, conversationId: newConversationId });
    }

    const continued = { ...conversation, id: newConversationId, leadId: lead.id, botRunId: null };
    await saveThread(context, { lead, conversation: continued });
    const ended = await withSeenHandled(context, conversation, Infinity);
    await saveThread(
      context,
      {
        lead: { ...closed, historyVersion: closed.historyVersion + 1 },
        conversation: { ...ended, lastMessage: null, heldBy: {} },
      },
      earlier.at(-1),
    );
    return lead;
  },
});
