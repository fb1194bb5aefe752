import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

/** Its parts are ids, which hold nothing but letters, digits, `_` and `-`. */
export interface FileKey {
  accountId: string;
  messageId: string;
  id: string;
}

/** Attachments, kept under the message that they belong to. Whoever may see it may see them. */
export interface FileStore {
  put(key: FileKey, content: Buffer): Promise<void>;
  get(key: FileKey): Promise<Buffer | undefined>;
  removeAll(message: Omit<FileKey, 'id'>): Promise<void>;
}

export function diskFileStore(root: string): FileStore {
  const folderOf = ({ accountId, messageId }: Omit<FileKey, 'id'>) =>
    join(root, accountId, messageId);
  return {
    async put(key, content) {
      const folder = folderOf(key);
      // Renamed into place, so that a crash never leaves half a file under its name.
      const partial = join(folder, `${randomUUID()}.partial`);
      await mkdir(folder, { recursive: true, mode: 0o700 });
      await writeFile(partial, content, { flush: true, mode: 0o600 });
      await rename(partial, join(folder, key.id));
    },
    get: (key) =>
      readFile(join(folderOf(key), key.id)).catch((error: unknown) => {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return undefined;
        throw error;
      }),
    removeAll: (message) => rm(folderOf(message), { recursive: true, force: true }),
  };
}
