import { z } from 'zod';
import { markHandled } from '../messaging/mark-read.ts';
import { applyEdits } from '../mutation/last-edit.ts';
import { defineMutation } from '../mutation/mutation.ts';
import { everyone } from '../mutation/permissions.ts';
import { idSchema } from '../values/id.ts';
import { canSeeLead, leadsOfContact, requireContact, requireLead, saveLead } from './access.ts';
import { standings } from './contact.ts';
import { isOpen } from './lead.ts';

/** A supplier's or a spammer's open leads are no sales. Sales already won stay as they were. */
export const setStanding = defineMutation({
  name: 'setStanding',
  input: z.object({ leadId: idSchema, standing: z.enum(standings) }),
  permission: everyone,
  offline: 'queue',
  async run(context, { leadId, standing }): Promise<void> {
    const { store } = context;
    const before = await requireContact(context, (await requireLead(context, leadId)).contactId);
    const { row: contact } = applyEdits(context, before, { standing });
    store.put('contacts', contact);
    if (contact.standing === before.standing) return;

    for (const lead of await leadsOfContact(store, contact.id)) {
      if (!canSeeLead(context, lead)) continue;
      if (isOpen(lead)) saveLead(context, { ...lead, notASale: standing !== 'customer' });
      if (standing !== 'spam') continue;
      for (const { id } of await store.find('conversations', 'leadId', lead.id)) {
        await markHandled.run(context, { conversationId: id, seenCount: Infinity });
      }
    }
  },
});
