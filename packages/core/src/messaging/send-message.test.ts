import { expect, test } from 'vitest';
import { BY_SERVER, TestAccount } from '../testing/index.ts';
import { MINUTE, newId } from '../values/index.ts';
import {
  beginSend,
  markRead,
  reportStatus,
  retryMessage,
  sendMessage,
  startConversation,
} from './index.ts';

async function setUp(settings?) {
  const team = new TestAccount(settings);
  const { conversationId, leadId } = await team.receive('+34600111222');
  return {
    team,
    leadId,
    conversationId,
    conversation: () => team.get('conversations', conversationId),
    send: (fields?, overrides?) =>
      team.run(sendMessage, { id: newId(), conversationId, body: 'Yes', ...fields }, overrides),
    report: (messageId, status) => team.run(reportStatus, { messageId, status }, BY_SERVER),
  };
}

test('reading clears unread, but only an answer ends the wait and claims the lead', async () => {
  const { team, leadId, conversationId, conversation, send } = await setUp();
  await team.run(markRead, { conversationId, seenCount: 1 });
  await send({}, BY_SERVER);
  expect(team.get('leads', leadId)).toMatchObject({ unreadCount: 0, ownerMemberId: null });
  expect(conversation().waitingSince).toBe(team.now);

  await send();
  expect(conversation().waitingSince).toBeNull();
  expect(team.get('leads', leadId).ownerMemberId).toBe(team.owner.id);
});

test('a message that crosses the reply stays unread and waiting', async () => {
  const { team, leadId, conversation, send } = await setUp();
  team.now += MINUTE;
  const crossed = await team.receive('+34600111222', 'And in red?');
  team.now += MINUTE;
  await team.receive('+34600111222', 'Hello?');
  await send({ seenCount: 1 });
  expect(conversation().waitingSince).toBe(crossed.at);
  expect(team.get('leads', leadId).unreadCount).toBe(2);
});

test('a failed reply leaves the customer waiting, and two retries of it send it once', async () => {
  const { team, conversation, send, report } = await setUp();
  const askedAt = team.now;
  team.now += MINUTE;
  const { id: messageId } = await send();
  await report(messageId, 'failed');
  expect(conversation()).toMatchObject({
    waitingSince: askedAt,
    lastMessage: { status: 'failed' },
  });

  await team.run(retryMessage, { messageId, attempt: 1 });
  expect(conversation().waitingSince).toBeNull();
  await report(messageId, 'unknown');
  expect(await team.run(retryMessage, { messageId, attempt: 1 })).toMatchObject({
    status: 'unknown',
    attempt: 2,
  });
});

test('a status only advances', async () => {
  const { send, report } = await setUp();
  const { id } = await send();
  await report(id, 'delivered');
  expect(await report(id, 'sent')).toMatchObject({ status: 'delivered' });
  expect(await report(id, 'failed')).toMatchObject({ status: 'delivered' });
});

test('an attempt that never reported back is not repeated', async () => {
  const { team, send } = await setUp();
  const { id: messageId } = await send();
  expect(await team.run(beginSend, { messageId }, BY_SERVER)).toMatchObject({
    message: { body: 'Yes' },
  });
  expect(await team.run(beginSend, { messageId }, BY_SERVER)).toBeNull();
  expect(team.get('timeline', messageId)).toMatchObject({ status: 'unknown' });
});

test('a message written before a restore is held until someone confirms it', async () => {
  const { team, send } = await setUp({ restoredAt: 1000 });
  const { id: messageId, status } = await send({}, { seenAt: 999 });
  expect(status).toBe('held');
  expect(team.events.map(({ name }) => name)).not.toContain('messageQueued');
  expect(await team.run(retryMessage, { messageId })).toMatchObject({ status: 'queued' });
});

test('a message queued behind a conversation that someone else began lands in theirs', async () => {
  const { team, leadId, conversationId, conversation, send } = await setUp();
  const id = newId();
  await team.run(startConversation, { id, leadId, connectionId: conversation().connectionId });
  expect(await send({ conversationId: id })).toMatchObject({ conversationId });
});
