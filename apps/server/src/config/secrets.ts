import { hkdfSync, randomBytes } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Database } from '../db/database.ts';
import { StartupError } from '../startup-error.ts';
import type { Config } from './config.ts';

export interface SecretTables {
  secrets: { name: string; value: string };
}

/** One key for each purpose, so that a token made for one is worthless for another. */
export interface Secrets {
  sessionKey: Buffer;
  setupKey: Buffer;
  /** Encrypts the credentials of connections. */
  storageKey: Buffer;
}

export const generateSecret = (): string => randomBytes(32).toString('base64url');

export async function loadSecrets(config: Config, database: Database): Promise<Secrets> {
  const rootKey =
    config.secretKey ??
    (database.dialect === 'postgres' ? await keyInDatabase(database) : keyInFile(config));
  const derive = (purpose: string) => Buffer.from(hkdfSync('sha256', rootKey, '', purpose, 32));
  return {
    sessionKey: derive('session'),
    setupKey: derive('setup'),
    storageKey: derive('storage'),
  };
}

function keyInFile({ dataDirectory }: Config): string {
  const file = join(dataDirectory, 'secret.key');
  if (!existsSync(file)) writeFileSync(file, generateSecret(), { mode: 0o600, flush: true });
  const key = readFileSync(file, 'utf8').trim();
  if (key.length < 32) throw new StartupError(`${file} is damaged. Restore it from a backup.`);
  return key;
}

/** Processes on several machines share the database and nothing else. */
async function keyInDatabase(database: Database): Promise<string> {
  const { value } = await database.write(({ db }) =>
    db
      .insertInto('secrets')
      .values({ name: 'rootKey', value: generateSecret() })
      // Changes nothing, but makes the statement return the key that came first.
      .onConflict((conflict) => conflict.column('name').doUpdateSet({ name: 'rootKey' }))
      .returning('value')
      .executeTakeFirstOrThrow(),
  );
  return value;
}
