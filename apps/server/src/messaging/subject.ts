import type { Subject } from '../subject.ts';
import { conversationRoutes } from './conversation-routes.ts';
import { messageRoutes } from './message-routes.ts';
import { sendJob } from './send-job.ts';

export const messaging: Subject = {
  routes(api, services) {
    conversationRoutes(api, services);
    messageRoutes(api, services);
  },
  jobs: [sendJob],
  reactions: {
    messageQueued: ({ transaction, accountId }, { message }) =>
      sendJob.schedule(
        transaction,
        { messageId: message.id },
        { accountId, lane: `send/${message.conversationId}` },
      ),
  },
};
