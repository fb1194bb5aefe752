import type { Rows, Table } from '@crm/core/store';
import { chunk } from 'es-toolkit';
import type { Kysely, SelectQueryBuilder } from 'kysely';
import type { Schema } from '../db/schema.ts';
import { decodeRow, type SqlRow } from './codecs.ts';

export { decodeRow };

/** Keeps a statement well inside both databases' limits on parameters. */
const ROWS_A_STATEMENT = 500;

type AnyTables = Record<string, SqlRow>;

/** For the few queries that are written once for every table, and so cannot be typed by one. */
function untyped(db: Kysely<Schema>): Kysely<AnyTables> {
  return db as unknown as Kysely<AnyTables>;
}

export function selectRows(
  db: Kysely<Schema>,
  accountId: string,
  table: Table,
): SelectQueryBuilder<AnyTables, string, SqlRow> {
  const name: string = table;
  return untyped(db)
    .selectFrom(name)
    .selectAll()
    .where(table === 'accounts' ? 'id' : 'accountId', '=', accountId);
}

export async function selectWhereIn<T extends Table>(
  db: Kysely<Schema>,
  accountId: string,
  table: T,
  field: keyof Rows[T] & string,
  values: readonly string[],
): Promise<Rows[T][]> {
  const rows: Rows[T][] = [];
  for (const some of chunk(values, ROWS_A_STATEMENT)) {
    const found = await selectRows(db, accountId, table)
      .where<string, unknown>(field, 'in', some)
      .execute();
    for (const row of found) rows.push(decodeRow(table, row));
  }
  return rows;
}

export function selectByIds<T extends Table>(
  db: Kysely<Schema>,
  accountId: string,
  table: T,
  ids: readonly string[],
): Promise<Rows[T][]> {
  return selectWhereIn(db, accountId, table, 'id', ids);
}

/** Inserts the rows, replacing any with the same `key` columns. */
export async function upsertRows(
  db: Kysely<Schema>,
  table: string,
  key: string[],
  rows: SqlRow[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {}).filter((column) => !key.includes(column));
  for (const some of chunk(rows, ROWS_A_STATEMENT)) {
    await untyped(db)
      .insertInto(table)
      .values(some)
      .onConflict((conflict) =>
        columns.length === 0
          ? conflict.doNothing()
          : conflict
              .columns(key)
              .doUpdateSet((eb) =>
                Object.fromEntries(columns.map((column) => [column, eb.ref(`excluded.${column}`)])),
              ),
      )
      .execute();
  }
}

export async function deleteWhereIn(
  db: Kysely<Schema>,
  accountId: string,
  table: string,
  field: string,
  values: readonly string[],
): Promise<void> {
  for (const some of chunk(values, ROWS_A_STATEMENT)) {
    await untyped(db)
      .deleteFrom(table)
      .where('accountId', '=', accountId)
      .where(field, 'in', some)
      .execute();
  }
}
