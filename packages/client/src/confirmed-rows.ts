import type { MemoryStore } from '@crm/core/store';
import { isAccountTable, type LeadUnit, type Page, type RowChange } from '@crm/core/sync';

/** Puts what the server sent into memory. */
export function applyRows(
  store: MemoryStore,
  { rows, units, goneLeadIds }: Pick<Page, 'rows' | 'units' | 'goneLeadIds'>,
): void {
  for (const change of rows) applyRow(store, change);
  for (const leadId of goneLeadIds) removeUnit(store, leadId);
  for (const unit of units) putUnit(store, unit);
}

function applyRow(store: MemoryStore, { table, id, row }: RowChange): void {
  // A newer server may have tables that this version has never heard of.
  if (!isAccountTable(table)) return;
  if (row) store.put(table, row);
  // A task that joined a lead is gone only as a row of its own.
  else if (table !== 'tasks' || !store.table(table).get(id)?.leadId) store.table(table).delete(id);
}

function putUnit(store: MemoryStore, { lead, contact, conversations, tasks }: LeadUnit): void {
  const previous = store.table('leads').get(lead.id);
  if (previous) removeChildren(store, lead.id);
  store.put('leads', lead);
  store.put('contacts', contact);
  for (const conversation of conversations) store.put('conversations', conversation);
  for (const task of tasks) store.put('tasks', task);
  if (previous && previous.contactId !== contact.id) removeIfUnused(store, previous.contactId);
}

function removeUnit(store: MemoryStore, leadId: string): void {
  const lead = store.table('leads').get(leadId);
  if (!lead) return;
  store.remove('leads', lead);
  removeChildren(store, leadId);
  removeIfUnused(store, lead.contactId);
}

function removeChildren(store: MemoryStore, leadId: string): void {
  for (const table of ['conversations', 'tasks'] as const) {
    for (const row of store.table(table).find('leadId', leadId)) store.remove(table, row);
  }
}

function removeIfUnused(store: MemoryStore, contactId: string): void {
  const leads = store.table('leads').find('contactId', contactId);
  if (leads.length === 0) store.table('contacts').delete(contactId);
}
