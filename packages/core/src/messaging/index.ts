export * from './connections.ts';
export * from './conversation.ts';
export * from './delivery.ts';
export * from './mutations.ts';
export * from './receive-message.ts';
export type { Sender } from './route-inbound.ts';
export { canRetry } from './send-message.ts';
export { addressOn } from './start-conversation.ts';
export { requireMessage, requireThread, type Thread } from './threads.ts';
