import { z } from 'zod';
import { defineMutation } from '../mutation/mutation.ts';
import { adminsOnly } from '../mutation/permissions.ts';
import { idSchema } from '../values/id.ts';
import { requireContact } from './access.ts';

/** For good, unlike deleting: the contact, its leads, and all that they hold. */
export const eraseContact = defineMutation({
  name: 'eraseContact',
  input: z.object({ contactId: idSchema }),
  permission: adminsOnly,
  offline: 'refuse',
  async run(context, { contactId }): Promise<void> {
    const { store } = context;
    const contact = await requireContact(context, contactId);
    for (const lead of await store.find('leads', 'contactId', contact.id)) {
      const entries = await store.find('timeline', 'leadId', lead.id);
      for (const entry of entries) store.remove('timeline', entry);
      for (const table of ['conversations', 'tasks'] as const) {
        for (const row of await store.find(table, 'leadId', lead.id)) store.remove(table, row);
      }
      store.remove('leads', lead);
      context.emit('messagesErased', {
        messages: entries.filter((entry) => entry.kind === 'message'),
      });
    }
    store.remove('contacts', contact);
  },
});
