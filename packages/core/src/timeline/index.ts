export type { LeadCreated, StageChange } from '../leads/entries.ts';
export { messageStatuses, type Message, type MessageStatus } from '../messaging/message.ts';
export * from './entry.ts';
export * from './mutations.ts';
