import type { Context, Viewer } from '../mutation/context.ts';
import { Refusal } from '../mutation/refusal.ts';
import { resolve, type Reader } from '../store/store.ts';
import { sortedBy } from '../values/lists.ts';
import type { Contact } from './contact.ts';
import type { Lead } from './lead.ts';

/** The member whose own and unassigned leads are all that this viewer sees, or null for all leads. */
export function narrowedTo({ account, member }: Viewer): string | null {
  return account.ownLeadsOnly && member?.role === 'member' ? member.id : null;
}

export function canSeeLead(viewer: Viewer, lead: Pick<Lead, 'ownerMemberId'>): boolean {
  const memberId = narrowedTo(viewer);
  return memberId === null || lead.ownerMemberId === null || lead.ownerMemberId === memberId;
}

export interface Reading extends Viewer {
  store: Reader;
}

/** A hidden lead is refused as a missing one is. A deleted one is returned, so queued work lands. */
export async function requireLead(reading: Reading, id: string): Promise<Lead> {
  const lead = await resolve(reading.store, 'leads', id);
  if (lead && canSeeLead(reading, lead)) return lead;
  throw new Refusal(
    'notFound',
    /* i18n */ 'This lead does not exist, or is no longer yours to see.',
  );
}

/** A contact is seen through its leads. */
export async function requireContact(reading: Reading, id: string): Promise<Contact> {
  const contact = await resolve(reading.store, 'contacts', id);
  const leads = contact ? await reading.store.find('leads', 'contactId', contact.id) : [];
  if (contact && leads.some((lead) => canSeeLead(reading, lead))) return contact;
  throw new Refusal('notFound', /* i18n */ 'This contact does not exist.');
}

/** The contact's leads that are not deleted, the most recently active first. */
export async function leadsOfContact(reader: Reader, contactId: string): Promise<Lead[]> {
  const leads = await reader.find('leads', 'contactId', contactId);
  return sortedBy(leads, (lead) => -lead.updatedAt).filter((lead) => !lead.deleted);
}

/** Stores a lead and counts the change as activity. */
export function saveLead({ store, at }: Context, lead: Lead): Lead {
  const saved = { ...lead, updatedAt: Math.max(lead.updatedAt, at) };
  store.put('leads', saved);
  return saved;
}
