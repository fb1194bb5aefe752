import { z } from 'zod';
import { requireContact, requireLead, saveLead } from '../leads/access.ts';
import type { Contact } from '../leads/contact.ts';
import { defineMutation, requireUnusedId } from '../mutation/mutation.ts';
import { everyone } from '../mutation/permissions.ts';
import { invalid } from '../mutation/refusal.ts';
import { idSchema } from '../values/id.ts';
import { requireConnection } from './connections.ts';
import type { Connection, Conversation } from './conversation.ts';
import { newConversation } from './threads.ts';

/** Where a first message would go. On the other channels the customer must write first. */
export function addressOn(connection: Connection, contact: Contact): string | undefined {
  const known = contact.identities.find(({ connectionId }) => connectionId === connection.id);
  if (known) return known.externalId;
  if (connection.channel === 'email') return contact.emails[0];
  return ['whatsapp', 'sms'].includes(connection.channel) ? contact.phones[0] : undefined;
}

export const startConversation = defineMutation({
  name: 'startConversation',
  input: z.object({ id: idSchema, leadId: idSchema, connectionId: idSchema }),
  permission: everyone,
  offline: 'queue',
  async run(context, { id, leadId, connectionId }): Promise<Conversation> {
    const { store, at } = context;
    await requireUnusedId(store, 'conversations', id);
    const lead = await requireLead(context, leadId);
    const connection = await requireConnection(store, connectionId);

    const conversations = await store.find('conversations', 'leadId', lead.id);
    const existing = conversations.find((each) => each.connectionId === connection.id);
    if (existing) {
      // Someone else got there first, and messages may be queued under this id.
      store.put('redirects', { id, toId: existing.id });
      return existing;
    }

    const externalId = addressOn(connection, await requireContact(context, lead.contactId));
    if (!externalId) {
      throw invalid('connectionId', /* i18n */ 'This contact has no address on that channel.');
    }
    const fields = { id, leadId: lead.id, externalId, lastMessageAt: at };
    const conversation = newConversation(connection, fields);
    store.put('conversations', conversation);
    saveLead(context, lead);
    return conversation;
  },
});
