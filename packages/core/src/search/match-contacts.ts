import type { Contact } from '../leads/contact.ts';
import { contactTerms, queryTerms } from './terms.ts';

// Rows are never changed in place, so a row's terms hold for as long as the row is alive.
const termsByContact = new WeakMap<Contact, string>();

/** The contacts with a term beginning with each of the query's. */
export function matchContacts(contacts: readonly Contact[], query: string): Contact[] {
  const wanted = queryTerms(query).map((term) => ` ${term}`);
  if (wanted.length === 0) return [];
  return contacts.filter((contact) => {
    const terms = termsByContact.get(contact) ?? ` ${contactTerms(contact).join(' ')}`;
    termsByContact.set(contact, terms);
    return wanted.every((term) => terms.includes(term));
  });
}
