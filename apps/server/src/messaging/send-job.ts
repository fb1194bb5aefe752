import { beginSend, reportStatus, type Connection, type Conversation } from '@crm/core/messaging';
import { Refusal } from '@crm/core/mutation';
import type { Message } from '@crm/core/timeline';
import { idSchema, SECOND } from '@crm/core/values';
import { z } from 'zod';
import { providerOf, type SendOutcome } from '../channels/messaging-channel.ts';
import { defineJob } from '../jobs/job.ts';
import type { Services } from '../services.ts';

const SEND_TIMEOUT = 15 * SECOND;

type Outcome = SendOutcome | { status: 'unknown'; reason: string };

interface Send {
  connection: Connection | undefined;
  conversation: Conversation;
  message: Message;
}

/**
 * Hands a queued message to its channel at most once. The attempt is on disk before the channel is
 * called, so when this job is repeated after a crash, `beginSend` marks the message `unknown`.
 */
export const sendJob = defineJob({
  kind: 'sendMessage',
  payload: z.object({ messageId: idSchema }),
  // A channel's failure ends the job. Only the database's repeats it, and that must be waited out.
  maxAttempts: Infinity,
  async run(services, { messageId }, { accountId }) {
    const { ledger } = services;
    try {
      const send = await ledger.commit({ accountId }, async (change) => {
        const begun = await change.run(beginSend, { messageId });
        if (!begun) return null;
        return {
          ...begun,
          connection: await change.store.get('connections', begun.conversation.connectionId),
        };
      });
      if (send)
        await ledger.run({ accountId }, reportStatus, {
          messageId,
          ...(await deliver(services, send)),
        });
    } catch (error) {
      const wasErased = error instanceof Refusal && error.code === 'notFound';
      if (!wasErased) throw error;
    }
  },
});

async function deliver(
  services: Services,
  { connection, conversation, message }: Send,
): Promise<Outcome> {
  const warn = (error: unknown) =>
    services.log.warn({ err: error, messageId: message.id }, 'Could not send a message');

  const channel =
    connection &&
    (await providerOf(services, connection.provider).open(services, connection).catch(warn));
  if (!channel) return { status: 'failed', reason: /* i18n */ 'This channel is not connected.' };
  try {
    return await channel.send(conversation, message, AbortSignal.timeout(SEND_TIMEOUT));
  } catch (error) {
    warn(error);
    return {
      status: 'unknown',
      reason: /* i18n */ 'The channel did not answer, so it may or may not have arrived.',
    };
  }
}
