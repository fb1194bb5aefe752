import { channels, unreadCountOf, type Conversation } from '@crm/core/messaging';
import { z } from 'zod';
import { isoTime, toIso } from '../http/fields.ts';
import { messageResource } from '../timeline/resources.ts';

export const conversationResource = z.object({
  id: z.string(),
  leadId: z.string(),
  connectionId: z.string(),
  channel: z.enum(channels),
  externalId: z.string(),
  unreadCount: z.int(),
  botRunId: z.string().nullable(),
  waitingSince: isoTime.nullable().describe('When the oldest unanswered message came.'),
  lastMessageAt: isoTime,
  lastMessage: messageResource
    .pick({ id: true, direction: true, body: true, status: true })
    .nullable(),
});

export function presentConversation(
  conversation: Conversation,
): z.output<typeof conversationResource> {
  return {
    ...conversation,
    unreadCount: unreadCountOf(conversation),
    waitingSince: toIso(conversation.waitingSince),
    lastMessageAt: toIso(conversation.lastMessageAt),
  };
}
