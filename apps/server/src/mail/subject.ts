import { z } from 'zod';
import { defineJob } from '../jobs/job.ts';
import { deleteWhereIn } from '../ledger/rows.ts';
import type { Subject } from '../subject.ts';

/** The server's own mail, such as an invitation. An outage only delays it. */
export const systemMailJob = defineJob({
  kind: 'sendSystemMail',
  payload: z.object({ to: z.string(), subject: z.string(), text: z.string() }),
  run: ({ mail, config }, { to, ...content }, { accountId }) =>
    mail.send(
      {
        ...content,
        from: config.mailFrom,
        to: { name: '', address: to },
        headers: { 'Auto-Submitted': 'auto-generated' },
      },
      { accountId },
    ),
});

export const mail: Subject = {
  jobs: [systemMailJob],
  reactions: {
    async messagesErased({ transaction, accountId }, { messages }) {
      const ids = messages.filter(({ email }) => email).map(({ id }) => id);
      await deleteWhereIn(transaction.db, accountId, 'sentMail', 'messageId', ids);
    },
  },
};
