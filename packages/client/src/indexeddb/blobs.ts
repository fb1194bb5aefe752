import { deleteDB, openDB, type IDBPDatabase } from 'idb';

export interface BlobStore {
  put(id: string, blob: Blob): Promise<void>;
  get(id: string): Promise<Blob | undefined>;
  delete(id: string): Promise<void>;
  destroy(): Promise<void>;
}

type Stores = Record<'blobs', { key: string; value: Blob }>;

/** Opened for each use, which is rare, so that it never holds up another tab's sign-out. */
export function indexedDbBlobs(name: string): BlobStore {
  async function opened<Result>(
    work: (database: IDBPDatabase<Stores>) => Promise<Result>,
  ): Promise<Result> {
    const database = await openDB<Stores>(name, 1, {
      upgrade: (created) => created.createObjectStore('blobs'),
    });
    return work(database).finally(() => database.close());
  }
  return {
    put: (id, blob) =>
      opened(async (database) => {
        const transaction = database.transaction('blobs', 'readwrite', { durability: 'strict' });
        await Promise.all([transaction.store.put(blob, id), transaction.done]);
      }),
    get: (id) => opened((database) => database.get('blobs', id)),
    delete: (id) => opened((database) => database.delete('blobs', id)),
    destroy: () => deleteDB(name),
  };
}
