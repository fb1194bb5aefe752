import { expect, test } from 'vitest';
import { TestAccount } from '../testing/index.ts';
import { HOUR, MINUTE } from '../values/index.ts';
import { answerNext, hasWaitedTooLong } from './index.ts';

const now = Date.parse('2027-01-11T09:10+01:00');
const waiting = (id, channel, since, last = since) => ({
  id,
  channel,
  waitingSince: now - since * HOUR,
  lastInboundAt: now - last * HOUR,
});

test('closing windows come first, and then the longest waits', () => {
  const conversations = [
    waiting('mail', 'email', 40),
    waiting('closed', 'whatsapp', 50),
    waiting('wrote again', 'whatsapp', 30, 1),
    { ...waiting('answered', 'whatsapp', 23), waitingSince: null },
    waiting('closing', 'instagram', 23),
  ];
  expect(answerNext(conversations, now).map(({ id }) => id)).toEqual([
    'closing',
    'wrote again',
    'closed',
    'mail',
  ]);
});

test('a message at night raises the alert only once the team has had its time', () => {
  const { account } = new TestAccount({ workingHours: { days: [1], from: 9 * 60, to: 18 * 60 } });
  const overnight = waiting('a', 'sms', 8);
  expect([now, now + 5 * MINUTE].map((at) => hasWaitedTooLong(account, overnight, at))).toEqual([
    false,
    true,
  ]);
});
