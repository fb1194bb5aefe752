import type { EditTimes } from '../mutation/last-edit.ts';
import { phoneKey } from '../values/phone.ts';

export const contactSources = ['manual', 'card', 'addressBook', 'import', 'inbound'] as const;

export const standings = ['customer', 'supplier', 'spam'] as const;

/** How one connection's provider knows a customer. */
export interface Identity {
  connectionId: string;
  externalId: string;
}

export interface Contact {
  id: string;
  name: string;
  phones: string[];
  emails: string[];
  identities: Identity[];
  /** Derived from the three lists above by `withAddresses`. A shared key means the same person. */
  matchKeys: string[];
  company: string | null;
  source: (typeof contactSources)[number];
  deviceContactId: string | null;
  /** A supplier or spam makes no new leads, and spam is hidden too. */
  standing: (typeof standings)[number];
  /** Gets nothing from bots or rules, on any channel. */
  doNotContact: boolean;
  /** Set when it was accepted although another contact matched, until someone merges the two. */
  duplicateOfContactId: string | null;
  createdAt: number;
  editedAt: EditTimes;
}

/** Phones and e-mail addresses here are already normalised. */
export type Addresses = Partial<Pick<Contact, 'phones' | 'emails' | 'identities'>>;

export function matchKeysOf({ identities = [], phones = [], emails = [] }: Addresses): string[] {
  return [
    ...identities.map(identityKey),
    ...phones.map((phone) => `phone:${phoneKey(phone)}`),
    ...emails.map((email) => `email:${email}`),
  ];
}

/** Adds the addresses that the contact lacks, and brings its keys up to date. */
export function withAddresses(contact: Contact, added: Addresses): Contact {
  const addresses = {
    identities: distinct([...contact.identities, ...(added.identities ?? [])], identityKey),
    phones: distinct([...contact.phones, ...(added.phones ?? [])], phoneKey),
    emails: [...new Set([...contact.emails, ...(added.emails ?? [])])],
  };
  return { ...contact, ...addresses, matchKeys: matchKeysOf(addresses) };
}

export function newContact(
  fields: Pick<Contact, 'id' | 'name' | 'source' | 'createdAt'> & Partial<Contact>,
  addresses: Addresses,
): Contact {
  const contact: Contact = {
    phones: [],
    emails: [],
    identities: [],
    matchKeys: [],
    company: null,
    deviceContactId: null,
    standing: 'customer',
    doNotContact: false,
    duplicateOfContactId: null,
    editedAt: {},
    ...fields,
  };
  return withAddresses(contact, addresses);
}

function identityKey({ connectionId, externalId }: Identity): string {
  return `identity:${connectionId}:${externalId}`;
}

function distinct<Item>(items: Item[], keyOf: (item: Item) => string): Item[] {
  const keys = items.map(keyOf);
  return items.filter((item, index) => keys.indexOf(keyOf(item)) === index);
}
