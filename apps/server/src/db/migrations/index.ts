import { createLedgerTables } from './0001-ledger.ts';
import { createServerTables } from './0002-server.ts';
import { createTeamTables } from './0003-team.ts';
import { createSearchTables } from './0004-search.ts';
import type { Migration } from './columns.ts';

/** Applied in the order of their names. A released migration is never edited or renamed. */
export const migrations: Record<string, Migration> = {
  '0001-ledger': createLedgerTables,
  '0002-server': createServerTables,
  '0003-team': createTeamTables,
  '0004-search': createSearchTables,
};
