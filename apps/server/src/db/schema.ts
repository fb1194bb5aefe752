import type { AuthTables } from '../auth/tables.ts';
import type { BillingTables } from '../billing/billing.ts';
import type { ChannelTables } from '../channels/tables.ts';
import type { SecretTables } from '../config/secrets.ts';
import type { JobTables } from '../jobs/tables.ts';
import type { LedgerTables } from '../ledger/tables.ts';
import type { MailTables } from '../mail/mail-transport.ts';
import type { SearchTables } from '../search/documents.ts';
import type { SyncTables } from '../sync/tables.ts';

export type Schema = AuthTables &
  BillingTables &
  ChannelTables &
  JobTables &
  LedgerTables &
  MailTables &
  SearchTables &
  SecretTables &
  SyncTables;
