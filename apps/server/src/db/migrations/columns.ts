import { sql, type ColumnDefinitionBuilder, type Expression, type Kysely } from 'kysely';
import type { Dialect } from '../database.ts';

/** Column types that store, compare and sort alike on both databases. */
export interface ColumnTypes {
  /** Text compared byte by byte: ids, keys and whatever a cursor pages over. */
  id: Expression<unknown>;
  text: Expression<unknown>;
  /** A 64-bit whole number, such as a count, a sequence number or money in hundredths. */
  integer: Expression<unknown>;
  /** Milliseconds since 1970. */
  time: Expression<unknown>;
  /** 0 or 1. */
  flag: Expression<unknown>;
  /** JSON as text. */
  json: Expression<unknown>;
  /** A primary key that counts up and is never reused. */
  serial: Expression<unknown>;
}

export type Migration = (
  db: Kysely<unknown>,
  column: ColumnTypes,
  dialect: Dialect,
) => Promise<void>;

export function columnTypes(dialect: Dialect): ColumnTypes {
  const isPostgres = dialect === 'postgres';
  return {
    id: isPostgres ? sql`text collate "C"` : sql`text`,
    text: sql`text`,
    integer: sql`bigint`,
    time: sql`bigint`,
    flag: sql`smallint`,
    json: sql`text`,
    serial: isPostgres ? sql`bigserial primary key` : sql`integer primary key autoincrement`,
  };
}

export const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.notNull();

/** SQLite lets a text primary key be null unless told otherwise. */
export const primaryKey = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.notNull().primaryKey();
