import type { Account } from '../accounts/account.ts';
import { workingTimeBetween } from '../accounts/working-hours.ts';
import type { Channel, Conversation } from '../messaging/conversation.ts';
import { DAY, MINUTE } from '../values/time.ts';

/** How long after a customer's last message their channel still takes a free-text reply. */
const replyWindows: Partial<Record<Channel, number>> = {
  whatsapp: DAY,
  messenger: DAY,
  instagram: DAY,
};

/** Null if the channel has no window, or it has closed already. */
export function windowClosesAt(
  { channel, lastInboundAt }: Conversation,
  now: number,
): number | null {
  const length = replyWindows[channel];
  if (length === undefined || lastInboundAt === null) return null;
  return lastInboundAt + length > now ? lastInboundAt + length : null;
}

/** The waiting customers: those whose reply window closes soonest, then those who waited longest. */
export function answerNext(conversations: readonly Conversation[], now: number): Conversation[] {
  const deadline = (conversation: Conversation): number =>
    windowClosesAt(conversation, now) ?? Number.MAX_SAFE_INTEGER;
  return conversations
    .filter(({ waitingSince }) => waitingSince !== null)
    .sort((a, b) => deadline(a) - deadline(b) || (a.waitingSince ?? 0) - (b.waitingSince ?? 0));
}

/** Only working time counts, so a message at night raises no alarm before the team is in. */
export function hasWaitedTooLong(
  account: Account,
  { waitingSince }: Conversation,
  now: number,
): boolean {
  if (waitingSince === null || account.waitAlertMinutes === null) return false;
  const allowed = account.waitAlertMinutes * MINUTE;
  if (now - waitingSince < allowed) return false;
  return workingTimeBetween(account, waitingSince, now, allowed) >= allowed;
}
