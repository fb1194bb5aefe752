import type { Index, Rows, Table } from './tables.ts';

/** One account's rows: SQL on the server, Maps on a device. Rows are never changed in place. */
export interface Reader {
  get<T extends Table>(table: T, id: string): Promise<Rows[T] | undefined>;
  /** In no particular order. */
  find<T extends Table>(table: T, index: Index<T>, key: string): Promise<readonly Rows[T][]>;
  /** For the small tables only. */
  all<T extends Table>(table: T): Promise<readonly Rows[T][]>;
}

/** All that a mutation sees of storage. Reads include its own writes. */
export interface Store extends Reader {
  put<T extends Table>(table: T, row: Rows[T]): void;
  remove<T extends Table>(table: T, row: Rows[T]): void;
}

/** The row with this id, or the one that took its place. */
export async function resolve<T extends Table>(
  reader: Reader,
  table: T,
  id: string,
): Promise<Rows[T] | undefined> {
  const row = await reader.get(table, id);
  if (row) return row;
  const redirect = await reader.get('redirects', id);
  return redirect && resolve(reader, table, redirect.toId);
}
