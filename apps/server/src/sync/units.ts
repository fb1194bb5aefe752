import { canSeeLead, narrowedTo } from '@crm/core/leads';
import type { Viewer } from '@crm/core/mutation';
import type { LeadUnit } from '@crm/core/sync';
import type { Snapshot } from '../db/database.ts';
import { selectByIds, selectWhereIn } from '../ledger/rows.ts';

export async function readUnits(
  { db }: Snapshot,
  accountId: string,
  leadIds: string[],
): Promise<LeadUnit[]> {
  const leads = await selectByIds(db, accountId, 'leads', leadIds);
  const contactIds = leads.map((lead) => lead.contactId);
  const byLead = async <T extends 'conversations' | 'tasks'>(table: T) =>
    Map.groupBy(await selectWhereIn(db, accountId, table, 'leadId', leadIds), (row) => row.leadId);

  const contacts = await selectByIds(db, accountId, 'contacts', contactIds);
  const contactsById = new Map(contacts.map((contact) => [contact.id, contact]));
  const conversations = await byLead('conversations');
  const tasks = await byLead('tasks');

  return leads.map((lead) => {
    const contact = contactsById.get(lead.contactId);
    if (!contact) throw new Error(`Lead ${lead.id} has no contact`);
    return {
      lead,
      contact,
      conversations: conversations.get(lead.id) ?? [],
      tasks: tasks.get(lead.id) ?? [],
    };
  });
}

/** The units that a viewer may see, with nothing in them that hints at a hidden lead. */
export function unitsFor(viewer: Viewer, units: LeadUnit[]): LeadUnit[] {
  if (!narrowedTo(viewer)) return units;
  return units
    .filter(({ lead }) => canSeeLead(viewer, lead))
    .map((unit) => ({ ...unit, contact: { ...unit.contact, duplicateOfContactId: null } }));
}
