export { Api, ApiError, type RequestOptions } from './api.ts';
export { Client, type ClientOptions } from './client.ts';
export type { ConnectionState } from './connection.ts';
export type { Disk } from './disk/disk.ts';
export type { OutboxEntry } from './disk/records.ts';
export type { TimelineState } from './open-timelines.ts';
export type { Outbox, RefusedEntry } from './outbox.ts';
export { PRESENCE_INTERVAL } from './presences.ts';
export type { DeviceFiles, UploadRequest } from './uploads.ts';
