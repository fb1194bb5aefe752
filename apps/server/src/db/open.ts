import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Config } from '../config/config.ts';
import type { Log } from '../log.ts';
import type { Database } from './database.ts';
import { openSqlite } from './sqlite.ts';

/** Opens the configured database and brings its tables up to date. */
export async function openDatabase(config: Config, log: Log): Promise<Database> {
  if (config.databaseUrl) {
    // Loaded on demand, so that the default set-up starts without the driver's time and memory.
    const { openPostgres } = await import('./postgres.ts');
    return openPostgres(config.databaseUrl, log);
  }
  const file = join(config.dataDirectory, 'crm.sqlite');
  // SQLite would make the file readable by all. Its side files copy the mode given here.
  writeFileSync(file, '', { flag: 'a', mode: 0o600 });
  return openSqlite(file, log);
}
