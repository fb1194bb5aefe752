import type { AuthTables } from '../auth/tables.ts';
import type { ChannelTables } from '../channels/tables.ts';
import type { SecretTables } from '../config/secrets.ts';
import type { JobTables } from '../jobs/tables.ts';
import type { LedgerTables } from '../ledger/tables.ts';
import type { SyncTables } from '../sync/tables.ts';

export type Schema = AuthTables &
  ChannelTables &
  JobTables &
  LedgerTables &
  SecretTables &
  SyncTables;
