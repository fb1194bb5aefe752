import { hash } from 'node:crypto';
import { contactTerms, queryTerms, termsOf } from '@crm/core/search';
import type { Rows, Write } from '@crm/core/store';
import { sql, type Generated, type RawBuilder } from 'kysely';
import type { Dialect } from '../db/database.ts';
import { deleteWhereIn, upsertRows } from '../ledger/rows.ts';
import type { SqlReader } from '../ledger/sql-reader.ts';
import type { Lock } from '../ledger/stamps.ts';

export interface SearchTables {
  /** The terms of one contact or message. `id` is `contacts/<id>` or `timeline/<id>`. */
  searchDocuments: { number: Generated<number>; accountId: string; id: string; terms: string };
}

type Searchable = 'contacts' | 'timeline';

/** Begins every term, so that a search walks only its own account's part of the index. */
function prefixOf(accountId: string, table: Searchable): string {
  return hash('sha256', `${accountId}/${table}`).slice(0, 6);
}

function termsOfRow(row: Rows[Searchable] | undefined): string[] {
  if (!row) return [];
  if ('matchKeys' in row) return contactTerms(row);
  return row.kind === 'message' ? termsOf(`${row.email?.subject ?? ''} ${row.body}`) : [];
}

/** Keeps the index in step with a transaction's writes. */
export async function indexText(
  { transaction: { db }, accountId }: Lock,
  reader: SqlReader,
  writes: Write[],
): Promise<void> {
  const changed = writes.flatMap(({ table, row, removed }) => {
    if (table !== 'contacts' && table !== 'timeline') return [];
    const terms = removed ? [] : termsOfRow(row);
    if (terms.join() === termsOfRow(reader.peek(table, row.id)).join()) return [];
    const prefix = prefixOf(accountId, table);
    return {
      accountId,
      id: `${table}/${row.id}`,
      terms: terms.map((term) => prefix + term).join(' '),
    };
  });
  const emptiedIds = changed.filter(({ terms }) => !terms).map(({ id }) => id);
  await deleteWhereIn(db, accountId, 'searchDocuments', 'id', emptiedIds);
  await upsertRows(
    db,
    'searchDocuments',
    ['accountId', 'id'],
    changed.filter(({ terms }) => terms),
  );
}

/** A subquery of the ids of the rows that match. Terms are letters and digits only, so never syntax. */
export function matchingIds(
  dialect: Dialect,
  accountId: string,
  table: Searchable,
  query: string,
): RawBuilder<string> {
  const prefix = prefixOf(accountId, table);
  const terms = queryTerms(query).map((term) => prefix + term);
  if (terms.length === 0) return sql`(select '' where 1 = 0)`;
  const matches =
    dialect === 'sqlite'
      ? sql`number in (select rowid from searchIndex where searchIndex match ${terms.map((term) => `"${term}"*`).join(' ')})`
      : sql`array_to_tsvector(string_to_array(terms, ' ')) @@ ${terms.map((term) => `'${term}':*`).join(' & ')}::tsquery`;
  // The concatenation keeps the planner from walking the whole account by its key instead.
  return sql`(select substr(id, ${sql.lit(table.length + 2)}) from "searchDocuments" where ${matches} and "accountId" || '' = ${accountId})`;
}
