import type { DeviceFiles } from '@crm/client';
import { Directory, File, Paths } from 'expo-file-system';
import { upload } from './upload';

/** Among the documents, since the system may empty the cache that pickers leave files in. */
export function openDeviceFiles(name: string): DeviceFiles {
  const folder = new Directory(Paths.document, `${name}-files`);
  const kept = (id: string) => [new File(folder, id)].find((file) => file.exists);
  return {
    async keep(id, uri) {
      folder.create({ idempotent: true });
      await new File(uri).copy(new File(folder, id), { overwrite: true });
    },
    uriOf: async (id) => kept(id)?.uri,
    upload: async (id, request) => {
      const file = kept(id);
      return file && upload({ uri: file.uri }, request);
    },
    discard: async (id) => kept(id)?.delete(),
    destroy: async () => {
      if (folder.exists) folder.delete();
    },
  };
}

export async function sizeOf(uri: string): Promise<number> {
  return new File(uri).size;
}
