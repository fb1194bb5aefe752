import { createLedgerTables } from './0001-ledger.ts';
import { createServerTables } from './0002-server.ts';
import type { Migration } from './columns.ts';

/** Applied in the order of their names. A released migration is never edited or renamed. */
export const migrations: Record<string, Migration> = {
  '0001-ledger': createLedgerTables,
  '0002-server': createServerTables,
};
