import type { Index, Reader, Rows, Table } from '@crm/core/store';
import type { Kysely } from 'kysely';
import type { Schema } from '../db/schema.ts';
import { decodeRow, selectRows } from './rows.ts';

/**
 * One account's rows within one transaction. Writes wait in a draft until its end, so every answer
 * stays true and is asked for only once.
 */
export class SqlReader implements Reader {
  readonly #db: Kysely<Schema>;
  readonly #accountId: string;
  readonly #rows = new Map<string, Rows[Table] | undefined>();
  readonly #lists = new Map<string, Rows[Table][]>();

  constructor(db: Kysely<Schema>, accountId: string) {
    this.#db = db;
    this.#accountId = accountId;
  }

  async get<T extends Table>(table: T, id: string): Promise<Rows[T] | undefined> {
    if (!this.#rows.has(`${table}/${id}`)) {
      const row = await this.#select(table).where('id', '=', id).executeTakeFirst();
      this.#rows.set(`${table}/${id}`, row && decodeRow(table, row));
    }
    return this.peek(table, id);
  }

  find<T extends Table>(table: T, index: Index<T>, key: string): Promise<Rows[T][]> {
    return this.#list(table, `${index}/${key}`, () => {
      const field: string = index;
      if (field !== 'matchKeys') return this.#select(table).where(field, '=', key).execute();
      const matching = this.#db
        .selectFrom('contactKeys')
        .select('contactId')
        .where('accountId', '=', this.#accountId)
        .where('key', '=', key);
      return this.#select(table).where('id', 'in', matching).execute();
    });
  }

  all<T extends Table>(table: T): Promise<Rows[T][]> {
    return this.#list(table, '', () => this.#select(table).execute());
  }

  /** The stored row, if it has been read. */
  peek<T extends Table>(table: T, id: string): Rows[T] | undefined {
    return this.#rows.get(`${table}/${id}`) as Rows[T] | undefined;
  }

  /** Keeps a row that some other query returned. */
  remember<T extends Table>(table: T, sqlRow: object): Rows[T] {
    const row = decodeRow(table, sqlRow);
    this.#rows.set(`${table}/${row.id}`, row);
    return row;
  }

  #select(table: Table): ReturnType<typeof selectRows> {
    return selectRows(this.#db, this.#accountId, table);
  }

  async #list<T extends Table>(
    table: T,
    name: string,
    select: () => Promise<object[]>,
  ): Promise<Rows[T][]> {
    const key = `${table}/${name}`;
    const rows = this.#lists.get(key) ?? (await select()).map((row) => this.remember(table, row));
    this.#lists.set(key, rows);
    return rows as Rows[T][];
  }
}
