import type { DeviceFiles } from '@crm/client';
import { indexedDbBlobs } from '@crm/client/indexeddb';
import { upload } from './upload';

const blobAt = async (uri: string) => (await fetch(uri)).blob();

export function openDeviceFiles(name: string): DeviceFiles {
  const blobs = indexedDbBlobs(`${name}-files`);
  return {
    keep: async (id, uri) => blobs.put(id, await blobAt(uri)),
    async uriOf(id) {
      const blob = await blobs.get(id);
      // Untyped, so that opening its address can never run an HTML or SVG file as this site.
      return blob && URL.createObjectURL(blob.slice(0, blob.size, 'application/octet-stream'));
    },
    async upload(id, request) {
      const blob = await blobs.get(id);
      return blob && upload(blob, request);
    },
    discard: (id) => blobs.delete(id),
    destroy: () => blobs.destroy(),
  };
}

export async function sizeOf(uri: string): Promise<number> {
  return (await blobAt(uri)).size;
}
