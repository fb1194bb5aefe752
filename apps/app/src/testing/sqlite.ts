// expo-sqlite's calls, answered by the SQLite inside Node.
const { DatabaseSync } = process.getBuiltinModule('node:sqlite');

const databases = new Map<string, InstanceType<typeof DatabaseSync>>();

export async function openDatabaseAsync(name: string) {
  const database = databases.get(name) ?? new DatabaseSync(':memory:');
  databases.set(name, database);
  return {
    execAsync: async (sql: string) => database.exec(sql),
    runAsync: async (sql: string, parameters: string[]) => database.prepare(sql).run(...parameters),
    getAllAsync: async (sql: string, parameters: string[]) =>
      database.prepare(sql).all(...parameters),
    closeAsync: async () => undefined,
  };
}

export async function deleteDatabaseAsync(name: string) {
  databases.delete(name);
}
