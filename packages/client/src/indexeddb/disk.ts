import { deleteDB, openDB, type IDBPTransaction } from 'idb';
import { shelves, type Disk, type DiskTransaction, type Shelf } from '../disk/disk.ts';

type Stores = Record<Shelf, { key: string; value: string }>;

export async function openIndexedDbDisk(name: string): Promise<Disk> {
  const channel = new BroadcastChannel(name);
  const database = await openDB<Stores>(name, 1, {
    upgrade(created) {
      for (const shelf of shelves) created.createObjectStore(shelf);
    },
    // Another tab is wiping or upgrading the database, and waits for this one to let go.
    blocking: () => database.close(),
  });
  const close = (): Promise<void> => {
    channel.close();
    database.close();
    return Promise.resolve();
  };

  return {
    async transaction(access, names, work) {
      const transaction = database.transaction(
        [...names],
        (access === 'read' ? 'readonly' : 'readwrite') as 'readwrite',
        { durability: access === 'durable' ? 'strict' : 'relaxed' },
      );
      const working = work(adapt(transaction)).catch((error: unknown) => {
        // IndexedDB commits what was done so far unless told otherwise.
        if (!transaction.error) transaction.abort();
        throw error;
      });
      const [result] = await Promise.all([working, transaction.done]);
      return result;
    },
    tabs: {
      announce: () => channel.postMessage(null),
      listen: (listener) => channel.addEventListener('message', listener),
    },
    close,
    destroy: () => close().then(() => deleteDB(name)),
  };
}

function adapt(transaction: IDBPTransaction<Stores, Shelf[], 'readwrite'>): DiskTransaction {
  return {
    get: (shelf, key) => transaction.objectStore(shelf).get(key),
    getAll: (shelf) => transaction.objectStore(shelf).getAll(),
    async put(shelf, records) {
      const store = transaction.objectStore(shelf);
      await Promise.all(records.map(([key, value]) => store.put(value, key)));
    },
    async delete(shelf, keys) {
      const store = transaction.objectStore(shelf);
      await Promise.all(keys.map((key) => store.delete(key)));
    },
    clear: (shelf) => transaction.objectStore(shelf).clear(),
  };
}
