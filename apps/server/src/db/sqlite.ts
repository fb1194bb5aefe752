import { DatabaseSync, type SQLInputValue } from 'node:sqlite';
import { Kysely, SqliteDialect, type SqliteStatement } from 'kysely';
import type { Log } from '../log.ts';
import type { Database } from './database.ts';
import { migrate } from './migrate.ts';
import type { Schema } from './schema.ts';
import { createGroupCommit } from './sqlite-group-commit.ts';
import { createLocalWakeups } from './wakeups.ts';

const CACHED_STATEMENTS = 500;
/** How long to wait for another process, such as an operator's command, to finish writing. */
const BUSY_TIMEOUT = 5_000;

export async function openSqlite(file: string, log: Log): Promise<Database> {
  const writer = new DatabaseSync(file, { timeout: BUSY_TIMEOUT });
  // `synchronous` is not stored in the file, and below FULL a power cut loses commits.
  writer.exec('pragma journal_mode = wal; pragma synchronous = full');
  const db = wrap(writer);

  // Readers have their own connections so that, as on PostgreSQL, they see only committed data.
  const openReader = () => wrap(new DatabaseSync(file, { readOnly: true, timeout: BUSY_TIMEOUT }));
  const wakeups = createLocalWakeups(log);
  const { write, settled } = createGroupCommit(writer, db, wakeups);

  try {
    await write(() => migrate(db, 'sqlite'));
  } catch (error) {
    await db.destroy();
    throw error;
  }

  const query = openReader();
  const snapshots = openReader();
  return {
    dialect: 'sqlite',
    query,
    read: (work) => snapshots.transaction().execute((snapshot) => work({ db: snapshot })),
    write,
    wakeups,
    async close() {
      await settled();
      await Promise.all([query.destroy(), snapshots.destroy()]);
      // The last connection to close folds the write-ahead log into the file.
      await db.destroy();
    },
  };
}

/** Presents a `node:sqlite` connection in the shape of better-sqlite3, which Kysely expects. */
function wrap(connection: DatabaseSync): Kysely<Schema> {
  const statements = new Map<string, SqliteStatement>();

  function prepare(sql: string): SqliteStatement {
    const statement = connection.prepare(sql);
    const prepared: SqliteStatement = {
      reader: statement.columns().length > 0,
      all: (parameters) => statement.all(...(parameters as SQLInputValue[])),
      run: (parameters) => statement.run(...(parameters as SQLInputValue[])),
      iterate: (parameters) => statement.iterate(...(parameters as SQLInputValue[])),
    };
    // Each length of an `in (…)` list is a new statement, so the cache needs a bound.
    if (statements.size === CACHED_STATEMENTS) statements.clear();
    statements.set(sql, prepared);
    return prepared;
  }

  const database = {
    prepare: (sql: string) => statements.get(sql) ?? prepare(sql),
    close: () => connection.close(),
    get inTransaction() {
      return connection.isTransaction;
    },
  };
  return new Kysely<Schema>({ dialect: new SqliteDialect({ database }) });
}
