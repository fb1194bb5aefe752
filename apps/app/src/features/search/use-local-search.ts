import type { Contact, Lead } from '@crm/core/leads';
import { matchContacts } from '@crm/core/search';
import { sortedBy } from '@crm/core/values';
import { useRows } from '@/data';

export interface Hit {
  lead: Lead;
  contact: Contact;
}

/** The leads on this device whose contact matches, the most recently active first. */
export function useLocalSearch(query: string): Hit[] {
  const contacts = new Map(
    matchContacts(useRows('contacts'), query).map((contact) => [contact.id, contact]),
  );
  const hits = useRows('leads').flatMap((lead) => {
    const contact = contacts.get(lead.contactId);
    return contact && !lead.deleted ? { lead, contact } : [];
  });
  return sortedBy(hits, ({ lead }) => -lead.updatedAt);
}
