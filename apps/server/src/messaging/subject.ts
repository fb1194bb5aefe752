import type { Subject } from '../subject.ts';
import { conversationRoutes } from './conversation-routes.ts';
import { messageRoutes } from './message-routes.ts';
import { releaseJob, sendJob } from './send-job.ts';

export const messaging: Subject = {
  routes(api, services) {
    conversationRoutes(api, services);
    messageRoutes(api, services);
  },
  jobs: [sendJob, releaseJob],
  reactions: {
    messageScheduled: ({ transaction, accountId }, { message, sendAt }) =>
      releaseJob.schedule(transaction, { messageId: message.id }, { accountId, runAt: sendAt }),
    messageQueued: ({ transaction, accountId }, { message }) =>
      sendJob.schedule(
        transaction,
        { messageId: message.id },
        { accountId, lane: `send/${message.conversationId}` },
      ),
  },
};
