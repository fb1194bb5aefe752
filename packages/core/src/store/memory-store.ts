import { RowMap } from './row-map.ts';
import type { Store } from './store.ts';
import type { Index, Rows, Table } from './tables.ts';

export class MemoryStore implements Store {
  readonly #tables = new Map<Table, RowMap<Rows[Table]>>();

  /** The table itself, for code that cannot wait for a promise, such as a render. */
  table<T extends Table>(table: T): RowMap<Rows[T]> {
    const rows = this.#tables.get(table) ?? new RowMap();
    this.#tables.set(table, rows);
    return rows as RowMap<Rows[T]>;
  }

  get<T extends Table>(table: T, id: string): Promise<Rows[T] | undefined> {
    return Promise.resolve(this.table(table).get(id));
  }

  find<T extends Table>(table: T, index: Index<T>, key: string): Promise<readonly Rows[T][]> {
    return Promise.resolve(this.table(table).find(index, key));
  }

  all<T extends Table>(table: T): Promise<readonly Rows[T][]> {
    return Promise.resolve(this.table(table).all());
  }

  put<T extends Table>(table: T, row: Rows[T]): void {
    this.table(table).set(row);
  }

  remove<T extends Table>(table: T, row: Rows[T]): void {
    this.table(table).delete(row.id);
  }

  clear(): void {
    this.#tables.clear();
  }
}
