import { sql, type Kysely } from 'kysely';
import { DEFAULT_MIGRATION_TABLE, Migrator } from 'kysely/migration';
import { StartupError } from '../startup-error.ts';
import type { Dialect } from './database.ts';
import { columnTypes } from './migrations/columns.ts';
import { migrations } from './migrations/index.ts';
import type { Schema } from './schema.ts';

export async function migrate(db: Kysely<Schema>, dialect: Dialect): Promise<void> {
  const column = columnTypes(dialect);
  const steps = Object.entries(migrations).map(
    ([name, migration]) =>
      [name, { up: (db: Kysely<unknown>) => migration(db, column, dialect) }] as const,
  );
  const provider = { getMigrations: async () => Object.fromEntries(steps) };

  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (!error) return;
  if (await isFromNewerRelease(db)) {
    throw new StartupError(
      'This database was made by a newer release of Messenger Sales CRM and has been left as it is. Run that release or a later one.',
    );
  }
  throw new Error('Could not bring the database up to date', { cause: error });
}

async function isFromNewerRelease(db: Kysely<Schema>): Promise<boolean> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE)) return false;
  const applied = sql<{ name: string }>`select name from ${sql.table(DEFAULT_MIGRATION_TABLE)}`;
  const { rows } = await applied.execute(db);
  return rows.some(({ name }) => !(name in migrations));
}
