import { contactSources, leadSources, type Contact, type Lead } from '@crm/core/leads';
import { toDecimal } from '@crm/core/values';
import { z } from 'zod';
import { isoTime, toIso } from '../http/fields.ts';

export const contactResource = z.object({
  id: z.string(),
  accountId: z.string(),
  name: z.string(),
  phones: z.array(z.string()),
  emails: z.array(z.string()),
  company: z.string().nullable(),
  source: z.enum(contactSources),
  deviceContactId: z.string().nullable(),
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
  value: z.number(),
  currency: z.string(),
  source: z.enum(leadSources),
  unreadCount: z.int(),
  deleted: z.boolean(),
  closedAt: isoTime.nullable(),
  createdAt: isoTime,
  updatedAt: isoTime,
});

export function presentLead(
  accountId: string,
  lead: Lead,
  contact: Contact | undefined,
): z.output<typeof leadResource> {
  if (!contact) throw new Error(`Lead ${lead.id} has no contact`);
  return {
    ...lead,
    accountId,
    contact: presentContact(accountId, contact),
    value: toDecimal(lead.value),
    closedAt: toIso(lead.closedAt),
    createdAt: toIso(lead.createdAt),
    updatedAt: toIso(lead.updatedAt),
  };
}
