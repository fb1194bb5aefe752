import { z } from 'zod';
import type { Context } from '../mutation/context.ts';
import { defineMutation, requireUnusedId } from '../mutation/mutation.ts';
import { everyone } from '../mutation/permissions.ts';
import { requireStage } from '../pipelines/stages.ts';
import { idSchema } from '../values/id.ts';
import { currencySchema, hundredthsSchema } from '../values/money.ts';
import { nameSchema, optional, shortTextSchema } from '../values/text.ts';
import { requireContact } from './access.ts';
import { newContact, withAddresses } from './contact.ts';
import { findMatches, normalizeAddresses, typedAddressesSchema } from './duplicates.ts';
import type { Lead } from './lead.ts';
import { startLead } from './start-lead.ts';

/** The fields of Quick add, and of `POST /leads`. */
export const leadFormSchema = z.object({
  name: nameSchema,
  ...typedAddressesSchema.shape,
  company: optional(shortTextSchema),
  value: hundredthsSchema.default(0),
  currency: currencySchema.optional(),
  stageId: idSchema.optional(),
});

const newLeadSchema = leadFormSchema.extend({
  id: idSchema,
  contactId: idSchema,
  source: z.enum(['manual', 'card']).default('manual'),
});

/**
 * A lead with a new contact. A duplicate is flagged, never refused, because notes may be queued
 * behind it: forms and routes call `findDuplicate` first.
 */
export const createLead = defineMutation({
  name: 'createLead',
  input: newLeadSchema,
  permission: everyone,
  offline: 'queue',
  async run(context, input): Promise<Lead> {
    const { store, account, at } = context;
    const { contactId: id, name, company, source } = input;
    await requireUnusedId(store, 'contacts', id);
    const addresses = normalizeAddresses(input, account.country);
    const original = (await findMatches(store, addresses)).find(({ leads }) => leads.length > 0);
    const duplicateOfContactId = original?.contact.id ?? null;
    store.put(
      'contacts',
      newContact({ id, name, company, source, duplicateOfContactId, createdAt: at }, addresses),
    );
    return startFromForm(context, input);
  },
});

/** Another lead for the known contact `contactId`, who gains the details that were missing. */
export const addLeadToContact = defineMutation({
  name: 'addLeadToContact',
  input: newLeadSchema,
  permission: everyone,
  offline: 'queue',
  async run(context, input): Promise<Lead> {
    const contact = await requireContact(context, input.contactId);
    context.store.put('contacts', {
      ...withAddresses(contact, normalizeAddresses(input, context.account.country)),
      company: contact.company ?? input.company,
    });
    return startFromForm(context, { ...input, contactId: contact.id });
  },
});

async function startFromForm(
  context: Context,
  { id, contactId, source, value, currency, stageId }: z.output<typeof newLeadSchema>,
): Promise<Lead> {
  await requireUnusedId(context.store, 'leads', id);
  return startLead(context, await requireStage(context.store, stageId), {
    id,
    contactId,
    source,
    value,
    currency: currency ?? context.account.currency,
    ownerMemberId: context.member?.id ?? null,
  });
}
