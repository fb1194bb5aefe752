import type { Providers } from './channels/messaging-channel.ts';
import type { Clock } from './clock.ts';
import type { Config } from './config/config.ts';
import type { Secrets } from './config/secrets.ts';
import type { Database } from './db/database.ts';
import type { Ledger } from './ledger/ledger.ts';
import type { Log } from './log.ts';
import type { Billing } from './billing/billing.ts';
import type { FileStore } from './files/file-store.ts';
import type { MailTransport } from './mail/mail-transport.ts';

/** What routes and jobs work with. It is made once at start and passed down; nothing is global. */
export interface Services {
  config: Config;
  secrets: Secrets;
  clock: Clock;
  log: Log;
  database: Database;
  ledger: Ledger;
  providers: Providers;
  files: FileStore;
  /** For the server's own mail, such as invitations. */
  mail: MailTransport;
  billing: Billing;
}
