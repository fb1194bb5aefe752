import { z } from 'zod';
import { applyEdits } from '../mutation/last-edit.ts';
import { defineMutation } from '../mutation/mutation.ts';
import { everyone } from '../mutation/permissions.ts';
import { invalid } from '../mutation/refusal.ts';
import { idSchema } from '../values/id.ts';
import { nameSchema, optional, shortTextSchema, textSchema } from '../values/text.ts';
import { requireContact, requireLead, saveLead } from './access.ts';
import { withAddresses, type Contact } from './contact.ts';
import { findMatches, normalizeAddresses, typedAddressesSchema } from './duplicates.ts';
import { keepLostEdits } from './lost-edits.ts';

export const MAX_ADDRESSES = 20;

/** A contact is edited through one of its leads, whose timeline keeps any edit that lost. */
export const editContact = defineMutation({
  name: 'editContact',
  input: z.object({
    leadId: idSchema,
    name: nameSchema.optional(),
    company: optional(shortTextSchema).optional(),
    doNotContact: z.boolean().optional(),
  }),
  permission: everyone,
  offline: 'queue',
  async run(context, { leadId, ...edits }): Promise<Contact> {
    const lead = saveLead(context, await requireLead(context, leadId));
    const { row, lost } = applyEdits(context, await requireContact(context, lead.contactId), edits);
    keepLostEdits(context, lead.id, lost);
    context.store.put('contacts', row);
    return row;
  },
});

/** Adds a phone or an e-mail address, removes one, or both, which replaces it. */
export const editAddresses = defineMutation({
  name: 'editAddresses',
  input: typedAddressesSchema.extend({ leadId: idSchema, remove: optional(textSchema) }),
  permission: everyone,
  offline: 'queue',
  async run(context, { leadId, remove, ...typed }): Promise<Contact> {
    const lead = saveLead(context, await requireLead(context, leadId));
    const before = await requireContact(context, lead.contactId);
    const added = normalizeAddresses(typed, context.account.country);
    const other = (await findMatches(context.store, added)).find(
      (match) => match.contact.id !== before.id && match.leads.length > 0,
    );
    const contact = withAddresses(
      {
        ...before,
        phones: before.phones.filter((phone) => phone !== remove),
        emails: before.emails.filter((email) => email !== remove),
        duplicateOfContactId: other?.contact.id ?? before.duplicateOfContactId,
      },
      added,
    );
    if (contact.phones.length + contact.emails.length > MAX_ADDRESSES && !remove) {
      const message = /* i18n */ 'A contact takes at most 20 phones and e-mail addresses.';
      throw invalid(typed.phone ? 'phone' : 'email', message);
    }
    context.store.put('contacts', contact);
    return contact;
  },
});
