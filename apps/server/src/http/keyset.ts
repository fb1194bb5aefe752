import type { Rows, Table } from '@crm/core/store';
import { sql, type SelectQueryBuilder } from 'kysely';
import { decodeRow } from '../ledger/rows.ts';
import { toPage, type Page, type PageQuery } from './paging.ts';

type TimeField<Row> = {
  [Field in keyof Row]: Row[Field] extends number ? Field : never;
}[keyof Row] &
  string;

/**
 * Reads one page of `rows`, newest first. It continues from the cursor's row through an index on
 * the time and the id, so the last page of a long list costs what the first does.
 */
export async function readNewestFirst<T extends Table, Tables, From extends keyof Tables>(
  rows: SelectQueryBuilder<Tables, From, object>,
  [table, timeField]: [T, TimeField<Rows[T]>],
  query: PageQuery & { q?: string | undefined },
): Promise<Page<Rows[T]>> {
  const time = sql.ref(`${table}.${timeField}`);
  const id = sql.ref(`${table}.id`);
  const { cursor, limit } = query;
  const remaining = cursor
    ? rows.where(sql<boolean>`(${time}, ${id}) < (${cursor.rank}, ${cursor.id})`)
    : rows;
  // A search's matches are few. The sum makes the planner sort them, and not walk the time's index.
  const order = query.q ? sql`${time} + 0` : time;
  const found = await remaining
    .orderBy(order, 'desc')
    .orderBy(id, 'desc')
    .limit(limit + 1)
    .execute();
  const decoded = found.map((row) => decodeRow(table, row));
  return toPage(decoded, query, (row) => Number(row[timeField]));
}
