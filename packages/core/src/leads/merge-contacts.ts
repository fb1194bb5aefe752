import { z } from 'zod';
import { defineMutation } from '../mutation/mutation.ts';
import { everyone } from '../mutation/permissions.ts';
import { forbidden, invalid } from '../mutation/refusal.ts';
import { entryBase } from '../timeline/entry.ts';
import { idSchema } from '../values/id.ts';
import { canSeeLead, leadsOfContact, requireContact, saveLead } from './access.ts';
import { withAddresses, type Contact } from './contact.ts';
import { joinLeads } from './join-leads.ts';
import { isOpen } from './lead.ts';

/** `otherId` becomes part of `contactId`, whose name stays. No lead, message or address is lost. */
export const mergeContacts = defineMutation({
  name: 'mergeContacts',
  input: z.object({
    contactId: idSchema,
    otherId: idSchema,
    joinOpenLeads: z.boolean().default(false),
  }),
  permission: everyone,
  offline: 'queue',
  async run(context, { contactId, otherId, joinOpenLeads }): Promise<Contact> {
    const { store } = context;
    const kept = await requireContact(context, contactId);
    const other = await requireContact(context, otherId);
    if (kept.id === other.id) throw invalid('otherId', /* i18n */ 'These are one contact already.');
    const otherLeads = await store.find('leads', 'contactId', other.id);
    if (!otherLeads.every((lead) => canSeeLead(context, lead))) throw forbidden();
    const target = (await leadsOfContact(store, kept.id)).find(
      (lead) => isOpen(lead) && canSeeLead(context, lead),
    );

    const merged = withAddresses(
      {
        ...kept,
        company: kept.company ?? other.company,
        doNotContact: kept.doNotContact || other.doNotContact,
        duplicateOfContactId:
          kept.duplicateOfContactId === other.id ? null : kept.duplicateOfContactId,
      },
      other,
    );
    store.put('contacts', merged);
    store.remove('contacts', other);
    store.put('redirects', { id: other.id, toId: kept.id });

    for (const lead of otherLeads) {
      const { value, currency, title } = lead;
      const { name, company } = other;
      const isJoined = joinOpenLeads && target !== undefined && isOpen(lead) && !lead.deleted;
      const joined = isJoined ? { value, currency, title } : null;
      store.put('timeline', {
        ...entryBase(context, lead.id),
        kind: 'merge',
        name,
        company,
        joined,
      });
      if (isJoined) await joinLeads(context, target.id, lead);
      else saveLead(context, { ...lead, contactId: kept.id });
    }
    return merged;
  },
});

/** The flagged contact is someone else after all, such as a colleague on the same office line. */
export const dismissDuplicate = defineMutation({
  name: 'dismissDuplicate',
  input: z.object({ contactId: idSchema }),
  permission: everyone,
  offline: 'queue',
  async run(context, { contactId }): Promise<void> {
    const contact = await requireContact(context, contactId);
    context.store.put('contacts', { ...contact, duplicateOfContactId: null });
  },
});
