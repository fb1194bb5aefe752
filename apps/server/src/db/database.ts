import type { Kysely } from 'kysely';
import type { Schema } from './schema.ts';
import type { Wakeups } from './wakeups.ts';

export type Dialect = 'sqlite' | 'postgres';

export interface Snapshot {
  db: Kysely<Schema>;
}

export interface Transaction extends Snapshot {
  /** Tells the listeners of `topic` in every process, if and when this transaction commits. */
  wake: (topic: string, key: string) => void;
}

/**
 * The work given to `read` and `write` awaits nothing but its own `db`. On SQLite they take turns,
 * so a network call inside one stalls all the others and a nested one never starts.
 */
export interface Database {
  dialect: Dialect;
  /** For single reads of committed data. Every change goes through `write`. */
  query: Kysely<Schema>;
  /** Runs several reads against one consistent snapshot. */
  read<Result>(work: (snapshot: Snapshot) => Promise<Result>): Promise<Result>;
  /** Runs one atomic transaction, and resolves once it is on disk. Throwing rolls it back. */
  write<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  wakeups: Wakeups;
  close(): Promise<void>;
}
