export { indexedDbBlobs } from './blobs.ts';
export { openIndexedDbDisk } from './disk.ts';
