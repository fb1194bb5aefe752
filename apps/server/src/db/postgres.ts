import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Log } from '../log.ts';
import { StartupError } from '../startup-error.ts';
import type { Database } from './database.ts';
import { migrate } from './migrate.ts';
import { createWakeupRelay } from './postgres-wakeups.ts';
import type { Schema } from './schema.ts';
import { createLocalWakeups, withoutRepeats, type Wakeup } from './wakeups.ts';

const CONNECTION_TIMEOUT = 10_000;

export async function openPostgres(url: string, log: Log): Promise<Database> {
  // Times, money and their sums all fit a JavaScript number, as which SQLite returns them.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const options = {
    connectionString: url,
    connectionTimeoutMillis: CONNECTION_TIMEOUT,
    keepAlive: true,
    types,
  };

  const wakeups = createLocalWakeups(log);
  const relay = await createWakeupRelay(options, wakeups, log).catch((error: unknown) => {
    // When a name has several addresses and all refuse, Node's error has a code but no message.
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Could not connect to the database in DATABASE_URL: ${message || String(code)}`,
    );
  });

  // The pool replaces a lost connection, but an unheard error event would end the process.
  const pool = new pg.Pool(options);
  const warn = (error: Error) => log.warn({ err: error }, 'Lost a database connection');
  pool.on('error', warn);
  pool.on('acquire', (client) => client.on('error', warn));
  pool.on('release', (_error, client) => client.off('error', warn));

  const query = new Kysely<Schema>({ dialect: new PostgresDialect({ pool }) });
  const database: Database = {
    dialect: 'postgres',
    query,
    read: (work) =>
      query
        .transaction()
        .setIsolationLevel('repeatable read')
        .setAccessMode('read only')
        .execute((db) => work({ db })),
    async write(work) {
      const woken: Wakeup[] = [];
      const result = await query.transaction().execute(async (db) => {
        const result = await work({ db, wake: (topic, key) => woken.push([topic, key]) });
        await relay.sendOnCommit(db, woken);
        return result;
      });
      wakeups.deliver(withoutRepeats(woken));
      return result;
    },
    wakeups,
    async close() {
      await Promise.all([relay.close(), query.destroy()]);
    },
  };

  try {
    await migrate(query, 'postgres');
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}
