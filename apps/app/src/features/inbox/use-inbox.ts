import { answerNext } from '@crm/core/inbox';
import type { Lead } from '@crm/core/leads';
import { channels, unreadCountOf, type Conversation } from '@crm/core/messaging';
import { sortedBy } from '@crm/core/values';
import { useGlobalSearchParams, usePathname } from 'expo-router';
import { useState } from 'react';
import { z } from 'zod';
import { useNow, useRows, useViewer } from '@/data';

const filterSchema = z.object({
  show: z.enum(['next', 'unread', 'waiting', 'spam']).optional().catch(undefined),
  owner: z.enum(['mine', 'none']).optional().catch(undefined),
  channel: z.enum(channels).optional().catch(undefined),
});

export type InboxFilter = z.output<typeof filterSchema>;

/** From the address. While another screen is in front, the list stays as it was left. */
export function useInboxFilter(): InboxFilter {
  const isInInbox = usePathname().startsWith('/inbox');
  const current = JSON.stringify(filterSchema.parse(useGlobalSearchParams()));
  const [latest, setLatest] = useState(isInInbox ? current : '{}');
  if (isInInbox && current !== latest) setLatest(current);
  return JSON.parse(latest) as InboxFilter;
}

/** The conversations that a filter leaves, in no order. Deleted leads' are never among them. */
function useConversations({ show, owner, channel }: InboxFilter): Conversation[] {
  const { member } = useViewer();
  const spamIds = new Set(
    useRows('contacts').flatMap(({ id, standing }) => (standing === 'spam' ? id : [])),
  );
  const isListed = (lead: Lead) =>
    !lead.deleted &&
    spamIds.has(lead.contactId) === (show === 'spam') &&
    (!owner || lead.ownerMemberId === (owner === 'mine' ? member.id : null));
  const leadIds = new Set(
    useRows('leads')
      .filter(isListed)
      .map(({ id }) => id),
  );
  return useRows('conversations').filter(
    (conversation) =>
      leadIds.has(conversation.leadId) &&
      (!channel || conversation.channel === channel) &&
      (show !== 'unread' || unreadCountOf(conversation) > 0) &&
      (show !== 'waiting' || conversation.waitingSince !== null),
  );
}

export function useInbox(filter: InboxFilter): Conversation[] {
  const conversations = useConversations(filter);
  const now = useNow();
  return filter.show === 'next'
    ? answerNext(conversations, now)
    : sortedBy(conversations, (each) => -each.lastMessageAt);
}
