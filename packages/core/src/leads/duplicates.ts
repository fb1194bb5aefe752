import { z } from 'zod';
import type { Reader } from '../store/store.ts';
import { emailSchema } from '../values/email.ts';
import { countrySchema, normalizePhone, phoneSchema, type Country } from '../values/phone.ts';
import { optional } from '../values/text.ts';
import { canSeeLead, leadsOfContact, type Reading } from './access.ts';
import { matchKeysOf, type Addresses, type Contact } from './contact.ts';
import { isOpen, type Lead } from './lead.ts';

export const typedAddressesSchema = z.object({
  phone: optional(phoneSchema),
  /** The country to read `phone` in; the account's if left out. */
  country: countrySchema.optional(),
  email: optional(emailSchema),
});

export type TypedAddresses = z.output<typeof typedAddressesSchema>;

export function normalizeAddresses(typed: TypedAddresses, accountCountry: Country): Addresses {
  return {
    phones: typed.phone ? [normalizePhone(typed.phone, typed.country ?? accountCountry)] : [],
    emails: typed.email ? [typed.email] : [],
  };
}

export interface Match {
  contact: Contact;
  /** Those that are not deleted, the most recently active first. */
  leads: Lead[];
}

/** The contacts known by any of these addresses: by identity first, then phone, then e-mail. */
export async function findMatches(reader: Reader, addresses: Addresses): Promise<Match[]> {
  const matches = new Map<string, Match>();
  for (const key of matchKeysOf(addresses)) {
    for (const contact of await reader.find('contacts', 'matchKeys', key)) {
      if (matches.has(contact.id)) continue;
      matches.set(contact.id, { contact, leads: await leadsOfContact(reader, contact.id) });
    }
  }
  return [...matches.values()];
}

/** What a duplicate warning offers to open. */
export interface Duplicate {
  contactId: string;
  leadId: string;
  name: string;
}

/** Warns only of a lead that the viewer may see. A deleted or hidden one never blocks them. */
export async function findDuplicate(
  reading: Reading,
  typed: TypedAddresses,
): Promise<Duplicate | null> {
  const addresses = normalizeAddresses(typed, reading.account.country);
  for (const { contact, leads } of await findMatches(reading.store, addresses)) {
    const visible = leads.filter((lead) => canSeeLead(reading, lead));
    const lead = visible.find(isOpen) ?? visible[0];
    if (lead) return { contactId: contact.id, leadId: lead.id, name: contact.name };
  }
  return null;
}
