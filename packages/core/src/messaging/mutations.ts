export { markHandled, markRead } from './mark-read.ts';
export { startNewDeal } from './new-deal.ts';
export { sendMessage } from './send-message.ts';
export { startConversation } from './start-conversation.ts';
export { cancelMessage, retryMessage } from './unsent-messages.ts';
