import { accountStatus } from '../accounts/account.ts';
import { workingTimeBetween } from '../accounts/working-hours.ts';
import type { Lead } from '../leads/lead.ts';
import type { Context } from '../mutation/context.ts';
import { memberIdOf } from '../timeline/entry.ts';
import { MINUTE } from '../values/time.ts';
import type { Message } from './message.ts';
import { saveThread, withSeenHandled, type Thread } from './threads.ts';

/** Queues a message for its channel, unless something that its author did not know speaks against it. */
export async function dispatch(
  context: Context,
  thread: Thread,
  message: Message,
): Promise<Message> {
  const reason = reasonToHold(context, thread);
  if (reason) return hold(context, thread, message, reason);

  const answered = await answer(context, thread, message);
  const { handledCount } = thread.conversation;
  const queued: Message = {
    ...message,
    status: 'queued',
    statusReason: null,
    handledBefore: answered.conversation.handledCount > handledCount ? handledCount : null,
  };
  await saveThread(context, answered, queued);
  context.emit('messageQueued', { message: queued });
  return queued;
}

/** A held message waits for a person to send or cancel it. */
export async function hold(
  context: Context,
  thread: Thread,
  message: Message,
  statusReason: string,
): Promise<Message> {
  const held: Message = { ...message, status: 'held', statusReason };
  await saveThread(context, thread, held);
  return held;
}

function reasonToHold(context: Context, { conversation: { lastReply } }: Thread): string | null {
  const { account, member, at, now, seenAt } = context;
  // The restore may have forgotten that this very message went out.
  if (seenAt < account.restoredAt) {
    return /* i18n */ 'Held because the server was restored from a backup.';
  }
  if (at < account.resumedAt || accountStatus(account, now) === 'expired') {
    return /* i18n */ 'Held because the subscription had lapsed.';
  }
  const answeredMeanwhile =
    member && lastReply && lastReply.memberId !== member.id && lastReply.at > seenAt;
  return answeredMeanwhile && now - at > MINUTE
    ? /* i18n */ 'Held because a colleague answered while you were offline.'
    : null;
}

/** A member's reply, unlike a bot's, answers what they had seen and claims an unassigned lead. */
async function answer(context: Context, thread: Thread, message: Message): Promise<Thread> {
  const memberId = memberIdOf(message);
  if (!memberId) return thread;
  const { lead, conversation } = thread;
  return {
    lead: {
      ...lead,
      ownerMemberId: lead.ownerMemberId ?? memberId,
      firstReply: lead.firstReply ?? firstReply(context, conversation.waitingSince, memberId),
    },
    conversation: {
      ...(await withSeenHandled(context, conversation, message.inboundCount)),
      lastReply: { memberId, at: context.now },
    },
  };
}

/** Measured to when the reply reached the server, for the customer waited until then. */
function firstReply(
  { account, now }: Context,
  since: number | null,
  memberId: string,
): Lead['firstReply'] {
  return since === null
    ? null
    : { delay: workingTimeBetween(account, since, now), at: now, memberId };
}
