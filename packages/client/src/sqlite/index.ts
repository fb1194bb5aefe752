import pLimit from 'p-limit';
import type { Disk, DiskTransaction } from '../disk/disk.ts';

/** The part of expo-sqlite's database that is used, so that this package needs no React Native. */
export interface SqliteConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: string[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: string[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export async function openSqliteDisk(
  connection: SqliteConnection,
  deleteFile: () => Promise<void>,
): Promise<Disk> {
  await connection.execAsync(`
    pragma journal_mode = wal;
    pragma synchronous = full;
    create table if not exists records (
      shelf text not null, key text not null, value text not null, primary key (shelf, key)
    );
  `);
  const inTurn = pLimit(1);
  const statements = statementsOn(connection);
  const close = (): Promise<void> => inTurn(() => connection.closeAsync());

  return {
    transaction: (access, _shelves, work) =>
      inTurn(async () => {
        await connection.execAsync(access === 'read' ? 'begin' : 'begin immediate');
        try {
          const result = await work(statements);
          await connection.execAsync('commit');
          return result;
        } catch (error) {
          // A full disk has rolled back already, and the first error is the one to report.
          await connection.execAsync('rollback').catch(() => undefined);
          throw error;
        }
      }),
    close,
    destroy: () => close().then(deleteFile),
  };
}

/** Lists go in as one JSON parameter, because each call crosses into native code. */
function statementsOn(connection: SqliteConnection): DiskTransaction {
  const select = async (condition: string, parameters: string[]): Promise<string[]> => {
    const sql = `select value from records where ${condition}`;
    return (await connection.getAllAsync<{ value: string }>(sql, parameters)).map(
      (row) => row.value,
    );
  };
  return {
    get: async (shelf, key) => (await select('shelf = ? and key = ?', [shelf, key]))[0],
    getAll: (shelf) => select('shelf = ?', [shelf]),
    async put(shelf, records) {
      if (records.length === 0) return;
      await connection.runAsync(
        'insert or replace into records select ?, value ->> 0, value ->> 1 from json_each(?)',
        [shelf, JSON.stringify(records)],
      );
    },
    async delete(shelf, keys) {
      if (keys.length === 0) return;
      await connection.runAsync(
        'delete from records where shelf = ? and key in (select value from json_each(?))',
        [shelf, JSON.stringify(keys)],
      );
    },
    async clear(shelf) {
      await connection.runAsync('delete from records where shelf = ?', [shelf]);
    },
  };
}
