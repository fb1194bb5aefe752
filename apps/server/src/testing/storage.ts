import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

export interface TestStorage {
  /** The settings that point a server at it. */
  settings: { DATA_DIR: string; DATABASE_URL?: string };
  remove(): Promise<void>;
}

/** An empty data folder, and an empty database of the kind that TEST_DATABASE names. */
export async function createTestStorage(): Promise<TestStorage> {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'crm-test-'));
  const removeFolder = async () => rmSync(DATA_DIR, { recursive: true });
  if (process.env.TEST_DATABASE !== 'postgres')
    return { settings: { DATA_DIR }, remove: removeFolder };

  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  return {
    settings: { DATA_DIR, DATABASE_URL: new URL(name, process.env.TEST_POSTGRES_URL).href },
    async remove() {
      await administer(`drop database ${name} with (force)`);
      await removeFolder();
    },
  };
}

async function administer(statement: string): Promise<void> {
  const client = new pg.Client(process.env.TEST_POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}
