export { markRead } from './mark-read.ts';
export { retryMessage, sendMessage } from './send-message.ts';
export { startConversation } from './start-conversation.ts';
