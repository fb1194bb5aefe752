import type { Write } from '@crm/core/store';
import { indexText } from '../search/documents.ts';
import { encodeRow, type SqlRow } from './codecs.ts';
import { deleteWhereIn, upsertRows } from './rows.ts';
import type { SqlReader } from './sql-reader.ts';
import { changedParcels, numbered, saveStamps, type Lock } from './stamps.ts';

/** Stores a transaction's writes, a few statements a table however many rows there are. */
export async function flush(lock: Lock, reader: SqlReader, writes: Write[]): Promise<void> {
  const { transaction, accountId } = lock;
  const stamps = numbered(lock, await changedParcels(lock, reader, writes));
  const seqById = new Map(stamps.map(({ table, id, seq }) => [`${table}/${id}`, seq]));

  const toSql = ({ table, row }: Write): SqlRow => ({
    ...encodeRow(table, row),
    ...(table !== 'accounts' && { accountId }),
    ...(table === 'timeline' && { seq: seqById.get(`leads/${row.leadId}`) }),
  });

  for (const [table, tableWrites] of Map.groupBy(writes, (write) => write.table)) {
    const removedIds = tableWrites.filter(({ removed }) => removed).map(({ row }) => row.id);
    const rows = tableWrites.filter(({ removed }) => !removed).map(toSql);
    await deleteWhereIn(transaction.db, accountId, table, 'id', removedIds);
    await upsertRows(
      transaction.db,
      table,
      table === 'accounts' ? ['id'] : ['accountId', 'id'],
      rows,
    );
  }
  await indexContactKeys(lock, reader, writes);
  await indexText(lock, reader, writes);
  await saveStamps(lock, stamps);
}

async function indexContactKeys(
  { transaction: { db }, accountId }: Lock,
  reader: SqlReader,
  writes: Write[],
): Promise<void> {
  const contacts = writes.filter((write) => write.table === 'contacts');
  const storedIds = contacts.map(({ row }) => row.id).filter((id) => reader.peek('contacts', id));
  const keys = contacts
    .filter(({ removed }) => !removed)
    .flatMap(({ row }) => row.matchKeys.map((key) => ({ accountId, key, contactId: row.id })));
  await deleteWhereIn(db, accountId, 'contactKeys', 'contactId', storedIds);
  await upsertRows(db, 'contactKeys', ['accountId', 'key', 'contactId'], keys);
}
