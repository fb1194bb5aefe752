import type { Disk } from '@crm/client';
import { openSqliteDisk } from '@crm/client/sqlite';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

export async function openDisk(name: string): Promise<Disk> {
  const file = `${name}.db`;
  return openSqliteDisk(await openDatabaseAsync(file), () => deleteDatabaseAsync(file));
}
