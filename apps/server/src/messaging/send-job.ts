import {
  beginSend,
  releaseMessage,
  reportStatus,
  type Connection,
  type Conversation,
} from '@crm/core/messaging';
import type { Message } from '@crm/core/timeline';
import { idSchema, SECOND } from '@crm/core/values';
import { z } from 'zod';
import { providerOf, type SendOutcome } from '../channels/messaging-channel.ts';
import { defineJob, unlessErased } from '../jobs/job.ts';
import type { Services } from '../services.ts';

const SEND_TIMEOUT = 15 * SECOND;

type Outcome = SendOutcome | { status: 'unknown'; reason: string };

interface Send {
  accountId: string;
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
  run: (services, { messageId }, { accountId }) =>
    unlessErased(send(services, accountId, messageId)),
});

export const releaseJob = defineJob({
  kind: 'releaseMessage',
  payload: z.object({ messageId: idSchema }),
  maxAttempts: Infinity,
  run: ({ ledger }, payload, { accountId }) =>
    unlessErased(ledger.run({ accountId }, releaseMessage, payload)),
});

async function send(services: Services, accountId: string, messageId: string): Promise<void> {
  const { ledger } = services;
  const begun = await ledger.commit({ accountId }, async (change) => {
    const claimed = await change.run(beginSend, { messageId });
    return (
      claimed && {
        ...claimed,
        accountId,
        connection: await change.store.get('connections', claimed.conversation.connectionId),
      }
    );
  });
  if (begun)
    await ledger.run({ accountId }, reportStatus, {
      messageId,
      ...(await deliver(services, begun)),
    });
}

async function deliver(
  services: Services,
  { accountId, connection, conversation, message }: Send,
): Promise<Outcome> {
  const warn = (error: unknown) =>
    services.log.warn({ err: error, messageId: message.id }, 'Could not send a message');

  const channel =
    connection &&
    (await providerOf(services, connection.provider)
      .open(services, { ...connection, accountId })
      .catch(warn));
  if (!channel) return { status: 'failed', reason: /* i18n */ 'This channel is not connected.' };
  const stored = await Promise.all(
    message.attachments.map(({ id }) =>
      services.files.get({ accountId, messageId: message.id, id }),
    ),
  );
  const files = stored.filter((content) => content !== undefined);
  if (files.length < stored.length)
    return {
      status: 'failed',
      reason: /* i18n */ 'An attachment did not reach the server. Attach it again.',
    };
  try {
    return await channel.send(conversation, message, AbortSignal.timeout(SEND_TIMEOUT), files);
  } catch (error) {
    warn(error);
    return {
      status: 'unknown',
      reason: /* i18n */ 'The channel did not answer, so it may or may not have arrived.',
    };
  }
}
