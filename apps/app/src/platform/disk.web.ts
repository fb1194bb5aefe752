export { openIndexedDbDisk as openDisk } from '@crm/client/indexeddb';
