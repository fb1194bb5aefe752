import { unreadCountOf, type Conversation } from '../messaging/conversation.ts';
import type { Context } from '../mutation/context.ts';
import { requireLead, saveLead } from './access.ts';
import type { Lead } from './lead.ts';
import { isSameTag } from './tag-lead.ts';

/** Moves all that `other` holds to the lead `leadId`, and leaves a redirect in its place. */
export async function joinLeads(context: Context, leadId: string, other: Lead): Promise<void> {
  const { store } = context;
  const lead = await requireLead(context, leadId);
  const conversationIds = await moveConversations(context, lead, other);
  for (const entry of await store.find('timeline', 'leadId', other.id)) {
    const moved = { ...entry, leadId };
    if (moved.kind === 'message') {
      moved.conversationId = conversationIds.get(moved.conversationId) ?? moved.conversationId;
    }
    store.put('timeline', moved);
  }
  for (const task of await store.find('tasks', 'leadId', other.id)) {
    store.put('tasks', { ...task, leadId });
  }
  store.remove('leads', other);
  store.put('redirects', { id: other.id, toId: leadId });

  const conversations = await store.find('conversations', 'leadId', leadId);
  const newTags = other.tags.filter((tag) => !lead.tags.some((own) => isSameTag(own, tag)));
  saveLead(context, {
    ...lead,
    // Two records of one deal are not worth their sum.
    ...(lead.value === 0 && { value: other.value, currency: other.currency }),
    title: lead.title ?? other.title,
    ownerMemberId: lead.ownerMemberId ?? other.ownerMemberId,
    tags: [...lead.tags, ...newTags],
    fields: { ...other.fields, ...lead.fields },
    unreadCount: conversations.reduce((count, each) => count + unreadCountOf(each), 0),
    historyVersion: lead.historyVersion + 1,
  });
}

/** A lead has one conversation for each identity. Returns what each that was folded away became. */
async function moveConversations(
  { store }: Context,
  lead: Lead,
  other: Lead,
): Promise<Map<string, string>> {
  const own = await store.find('conversations', 'leadId', lead.id);
  const foldedInto = new Map<string, string>();
  for (const conversation of await store.find('conversations', 'leadId', other.id)) {
    const { connectionId, externalId } = conversation;
    const twin = own.find(
      (each) => each.connectionId === connectionId && each.externalId === externalId,
    );
    if (!twin) {
      store.put('conversations', { ...conversation, leadId: lead.id });
      continue;
    }
    store.put('conversations', fold(twin, conversation));
    store.remove('conversations', conversation);
    store.put('redirects', { id: conversation.id, toId: twin.id });
    foldedInto.set(conversation.id, twin.id);
  }
  return foldedInto;
}

function fold(kept: Conversation, other: Conversation): Conversation {
  const waits = [kept.waitingSince, other.waitingSince].filter((since) => since !== null);
  return {
    ...(other.lastMessageAt > kept.lastMessageAt ? other : kept),
    id: kept.id,
    leadId: kept.leadId,
    botRunId: kept.botRunId,
    heldBy: { ...kept.heldBy, ...other.heldBy },
    inboundCount: kept.inboundCount + other.inboundCount,
    readCount: kept.readCount + other.readCount,
    handledCount: kept.handledCount + other.handledCount,
    waitingSince: waits.length > 0 ? Math.min(...waits) : null,
    lastInboundAt: Math.max(kept.lastInboundAt ?? 0, other.lastInboundAt ?? 0) || null,
  };
}
