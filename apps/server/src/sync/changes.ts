import {
  accountTables,
  isAccountTable,
  isInScope,
  type AccountTable,
  type LeadUnit,
  type RowChange,
  type StampedEntry,
} from '@crm/core/sync';
import type { AccountSnapshot } from '../ledger/ledger.ts';
import { decodeRow, selectByIds, selectRows } from '../ledger/rows.ts';
import { stampedEntry } from './timelines.ts';
import { readUnits } from './units.ts';

const STAMPS_A_PAGE = 1000;
const ENTRIES_A_PAGE = 2000;
/** Small enough to put cards on the board at once. */
const FIRST_LEADS = 200;

/** What changed in an account, before anyone's rights are applied. Many devices can share it. */
export interface Changes {
  upTo: number;
  rows: RowChange[];
  /** Every lead that changed, whether or not it is among `units`. */
  leadIds: string[];
  units: LeadUnit[];
  entries: StampedEntry[];
}

export async function readChanges(snapshot: AccountSnapshot, after: number): Promise<Changes> {
  const { db, account, head } = snapshot;
  const laterStamps = await db
    .selectFrom('stamps')
    .select(['table', 'id', 'seq'])
    .where('accountId', '=', account.id)
    .where('seq', '>', after)
    .orderBy('seq')
    .limit(STAMPS_A_PAGE)
    .execute();
  const laterEntries = db
    .selectFrom('timeline')
    .where('accountId', '=', account.id)
    .where('seq', '>', after)
    .orderBy('seq');
  const lastEntry = await laterEntries
    .select('seq')
    .limit(1)
    .offset(ENTRIES_A_PAGE)
    .executeTakeFirst();

  const upTo = Math.min(laterStamps[STAMPS_A_PAGE - 1]?.seq ?? head, lastEntry?.seq ?? head);
  const stamps = laterStamps.filter(({ seq }) => seq <= upTo);
  const entries = (await laterEntries.selectAll().where('seq', '<=', upTo).execute()).map(
    stampedEntry,
  );

  // An entry's lead may have been stamped again beyond this page, but it decides who sees the entry.
  const leadIds = new Set(entries.map((entry) => entry.leadId));
  const rows: RowChange[] = [];
  for (const [table, tableStamps] of Map.groupBy(stamps, (stamp) => stamp.table)) {
    const ids = tableStamps.map(({ id }) => id);
    if (isAccountTable(table)) rows.push(...(await readRowChanges(snapshot, table, ids)));
    else ids.forEach((id) => leadIds.add(id));
  }
  const units = await readUnitsInScope(snapshot, [...leadIds]);
  return { upTo, rows, leadIds: [...leadIds], units, entries };
}

/** How a first load begins: all account-wide rows as they are now. Its leads are the backlog. */
export async function readBeginning({ db, account, head }: AccountSnapshot): Promise<Changes> {
  const rows: RowChange[] = [];
  for (const table of accountTables) {
    const all = selectRows(db, account.id, table);
    for (const stored of await (
      table === 'tasks' ? all.where('leadId', 'is', null) : all
    ).execute()) {
      const row = decodeRow(table, stored);
      rows.push({ table, id: row.id, row } as RowChange);
    }
  }
  return { upTo: head, rows, leadIds: [], units: [], entries: [] };
}

export interface Backlog {
  units: LeadUnit[];
  /** Where the next part begins, or 0 after the last. */
  rest: number;
}

/** Leads last changed before `before`, newest first. One that changes meanwhile comes as a change. */
export async function readBacklog(snapshot: AccountSnapshot, before: number): Promise<Backlog> {
  if (before === 0) return { units: [], rest: 0 };
  const limit = before > snapshot.head ? FIRST_LEADS : STAMPS_A_PAGE;
  const stamps = await snapshot.db
    .selectFrom('stamps')
    .select(['table', 'id', 'seq'])
    .where('accountId', '=', snapshot.account.id)
    .where('seq', '<', before)
    .where('dormant', '=', 0)
    .orderBy('seq', 'desc')
    .limit(limit)
    .execute();
  const leadIds = stamps.filter(({ table }) => table === 'leads').map(({ id }) => id);
  return { units: await readUnitsInScope(snapshot, leadIds), rest: stamps[limit - 1]?.seq ?? 0 };
}

async function readUnitsInScope(snapshot: AccountSnapshot, leadIds: string[]): Promise<LeadUnit[]> {
  const units = await readUnits(snapshot, snapshot.account.id, leadIds);
  return units.filter((unit) => isInScope(unit, snapshot.now));
}

async function readRowChanges(
  { db, account }: AccountSnapshot,
  table: AccountTable,
  ids: string[],
): Promise<RowChange[]> {
  const rows = await selectByIds(db, account.id, table, ids);
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return ids.map((id) => ({ table, id, row: rowsById.get(id) ?? null }) as RowChange);
}
