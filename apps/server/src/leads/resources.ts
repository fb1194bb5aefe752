import {
  contactSources,
  leadSources,
  standings,
  type Contact,
  type Lead,
  type Reading,
} from '@crm/core/leads';
import { resolve } from '@crm/core/store';
import { toDecimal } from '@crm/core/values';
import { z } from 'zod';
import { isoTime, toIso } from '../http/fields.ts';
import { notFound } from '../http/problem.ts';

export const contactResource = z.object({
  id: z.string(),
  accountId: z.string(),
  name: z.string(),
  phones: z.array(z.string()),
  emails: z.array(z.string()),
  company: z.string().nullable(),
  source: z.enum(contactSources),
  deviceContactId: z.string().nullable(),
  standing: z.enum(standings),
  doNotContact: z.boolean(),
  createdAt: isoTime,
});

export function presentContact(
  accountId: string,
  contact: Contact,
): z.output<typeof contactResource> {
  return { ...contact, accountId, createdAt: toIso(contact.createdAt) };
}

export const leadResource = z.object({
  id: z.string(),
  accountId: z.string(),
  contactId: z.string(),
  contact: contactResource,
  pipelineId: z.string(),
  stageId: z.string(),
  ownerMemberId: z.string().nullable(),
  title: z.string().nullable(),
  value: z.number(),
  currency: z.string(),
  source: z.enum(leadSources),
  tags: z.array(z.string()),
  fields: z
    .record(z.string(), z.union([z.string(), z.number()]))
    .describe('Custom fields, by name.'),
  lostReason: z.string().nullable(),
  notASale: z.boolean(),
  continuesLeadId: z.string().nullable(),
  unreadCount: z.int(),
  deleted: z.boolean(),
  closedAt: isoTime.nullable(),
  createdAt: isoTime,
  updatedAt: isoTime,
});

export async function presentLead(
  { account, store }: Reading,
  lead: Lead,
  contact: Contact | undefined,
): Promise<z.output<typeof leadResource>> {
  if (!contact) throw new Error(`Lead ${lead.id} has no contact`);
  const fields = Object.keys(lead.fields).length > 0 ? await store.all('customFields') : [];
  return {
    ...lead,
    accountId: account.id,
    contact: presentContact(account.id, contact),
    value: toDecimal(lead.value),
    fields: Object.fromEntries(
      fields.flatMap(({ id, name }) =>
        lead.fields[id] === undefined ? [] : [[name, lead.fields[id]]],
      ),
    ),
    closedAt: toIso(lead.closedAt),
    createdAt: toIso(lead.createdAt),
    updatedAt: toIso(lead.updatedAt),
  };
}

/** The lead as it stands, with whatever rules have done to it in this transaction. The caller has checked the rights. */
export async function presentWithContact(
  reading: Reading,
  leadId: string,
): Promise<z.output<typeof leadResource>> {
  const lead = await resolve(reading.store, 'leads', leadId);
  if (!lead) throw notFound('lead');
  return presentLead(reading, lead, await reading.store.get('contacts', lead.contactId));
}
