import { MemoryStore } from './memory-store.ts';
import type { Reader, Store } from './store.ts';
import type { Index, Rows, Table } from './tables.ts';

export type Write = { [T in Table]: { table: T; row: Rows[T]; removed: boolean } }[Table];

/** Holds writes back from the rows it reads, so a mutation that throws leaves nothing behind. */
export class Draft implements Store {
  readonly #base: Reader;
  readonly #written = new MemoryStore();
  readonly #writes = new Map<string, Write>();

  constructor(base: Reader) {
    this.#base = base;
  }

  /** The last write to each row. */
  get writes(): Write[] {
    return [...this.#writes.values()];
  }

  get<T extends Table>(table: T, id: string): Promise<Rows[T] | undefined> {
    return (this.#writes.has(keyOf(table, id)) ? this.#written : this.#base).get(table, id);
  }

  async find<T extends Table>(table: T, index: Index<T>, key: string): Promise<readonly Rows[T][]> {
    const stored = await this.#base.find(table, index, key);
    return [...this.#untouched(table, stored), ...this.#written.table(table).find(index, key)];
  }

  async all<T extends Table>(table: T): Promise<readonly Rows[T][]> {
    const stored = await this.#base.all(table);
    return [...this.#untouched(table, stored), ...this.#written.table(table).all()];
  }

  put<T extends Table>(table: T, row: Rows[T]): void {
    this.#written.put(table, row);
    this.#writes.set(keyOf(table, row.id), { table, row, removed: false } as Write);
  }

  remove<T extends Table>(table: T, row: Rows[T]): void {
    this.#written.remove(table, row);
    this.#writes.set(keyOf(table, row.id), { table, row, removed: true } as Write);
  }

  applyTo(store: Store): void {
    for (const { table, row, removed } of this.#writes.values()) {
      if (removed) store.remove(table, row);
      else store.put(table, row);
    }
  }

  #untouched<T extends Table>(table: T, rows: readonly Rows[T][]): Rows[T][] {
    return rows.filter((row) => !this.#writes.has(keyOf(table, row.id)));
  }
}

function keyOf(table: Table, id: string): string {
  return `${table}/${id}`;
}
