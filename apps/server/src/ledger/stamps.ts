import type { Rows, Table, Write } from '@crm/core/store';
import { isAccountTable } from '@crm/core/sync';
import { uniqBy } from 'es-toolkit';
import type { Transaction } from '../db/database.ts';
import { selectWhereIn, upsertRows } from './rows.ts';
import type { SqlReader } from './sql-reader.ts';

/** Woken with an account's id when its devices have something to fetch. */
export const CHANGES_TOPIC = 'changes';

/** What is sent to devices as one piece: a lead's whole unit, or one account-wide row. */
export interface Parcel {
  table: Table;
  id: string;
}

/** An account whose lock this transaction holds, and the first sequence number that is its to use. */
export interface Lock {
  transaction: Transaction;
  accountId: string;
  seq: number;
}

/** The parcels that the writes change, including any that a row was moved out of. */
export async function changedParcels(
  { transaction, accountId }: Lock,
  reader: SqlReader,
  writes: Write[],
): Promise<Parcel[]> {
  const contactIds = writes.filter(({ table }) => table === 'contacts').map(({ row }) => row.id);
  const leads = await selectWhereIn(transaction.db, accountId, 'leads', 'contactId', contactIds);
  const parcels = [
    ...writes.flatMap(({ table, row }) => [
      parcelOf(table, row),
      parcelOf(table, reader.peek(table, row.id) ?? row),
    ]),
    ...leads.map((lead) => parcelOf('leads', lead)),
  ];
  return uniqBy(
    parcels.filter((parcel) => parcel !== null),
    ({ table, id }) => `${table}/${id}`,
  );
}

function parcelOf(table: Table, row: Rows[Table]): Parcel | null {
  if ('leadId' in row && row.leadId !== null) return { table: 'leads', id: row.leadId };
  return table === 'leads' || isAccountTable(table) ? { table, id: row.id } : null;
}

interface Stamp extends Parcel {
  seq: number;
}

/** Gives each parcel a sequence number of its own, so that a page can end between any two. */
export function numbered({ seq }: Lock, parcels: Parcel[]): Stamp[] {
  return parcels.map((parcel, index) => ({ ...parcel, seq: seq + index }));
}

/** Once a transaction at most, since the numbers after these are not set aside. */
export async function saveStamps(
  { transaction, accountId, seq }: Lock,
  stamps: Stamp[],
  { dormant } = { dormant: false },
): Promise<void> {
  const { db } = transaction;
  const last = stamps.at(-1);
  if (!last) return;
  const rows = stamps.map((stamp) => ({ ...stamp, accountId, dormant: Number(dormant) }));
  await upsertRows(db, 'stamps', ['accountId', 'table', 'id'], rows);
  if (last.seq > seq) {
    await db.updateTable('accounts').set({ seq: last.seq }).where('id', '=', accountId).execute();
  }
  transaction.wake(CHANGES_TOPIC, accountId);
}
