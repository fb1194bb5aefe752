import { expect, test } from 'vitest';
import { BY_SERVER, TestAccount } from '../testing/index.ts';
import { editContact, moveLead } from '../leads/index.ts';
import { HOUR, MINUTE, newId } from '../values/index.ts';
import {
  beginSend,
  cancelMessage,
  releaseMessage,
  startNewDeal,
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

test('a reply that waited offline is held if a colleague answered, and goes once confirmed', async () => {
  const { team, send } = await setUp();
  const writtenAt = team.now;
  team.now += MINUTE;
  await send({}, { member: team.addMember('Leo') });
  expect(await send({}, { at: writtenAt })).toMatchObject({ status: 'queued' });

  await send({}, { member: team.addMember('Noor') });
  team.now += 1;
  const { id: messageId, status } = await send({}, { at: writtenAt });
  expect(status).toBe('held');
  expect(await team.run(retryMessage, { messageId })).toMatchObject({ status: 'queued' });
});

test('a message written before a lapsed account was paid for is not sent unasked', async () => {
  const { team, send } = await setUp();
  team.store.put('accounts', { ...team.account, resumedAt: team.now });
  expect(await send({}, { at: team.now - 1 })).toMatchObject({ status: 'held' });
});

test('a scheduled message answers when it goes, is held if the customer wrote, and can be cancelled', async () => {
  const { team, conversation, send } = await setUp();
  const later = { sendAt: team.now + HOUR };
  const [first, second, third] = [await send(later), await send(later), await send(later)];
  const release = ({ id }) => team.run(releaseMessage, { messageId: id }, BY_SERVER);
  expect(conversation().waitingSince).not.toBeNull();

  await team.run(cancelMessage, { messageId: third.id });
  team.now += HOUR;
  expect(await release(first)).toMatchObject({ status: 'queued' });
  expect(conversation().waitingSince).toBeNull();
  await team.receive('+34600111222', 'Never mind');
  expect(await release(second)).toMatchObject({ status: 'held' });
  expect(await release(third)).toMatchObject({ status: 'cancelled' });
});

test('first-reply time counts a member, not a bot', async () => {
  const { team, leadId, send } = await setUp();
  await send({}, BY_SERVER);
  team.now += 5 * MINUTE;
  await send();
  expect(team.get('leads', leadId).firstReply).toMatchObject({ delay: 5 * MINUTE });
});

test('"do not contact" stops automation but not a person', async () => {
  const { team, leadId, send } = await setUp();
  await team.run(editContact, { leadId, doNotContact: true });
  await expect(send({}, BY_SERVER)).rejects.toMatchObject({ code: 'conflict' });
  expect(await send()).toMatchObject({ status: 'queued' });
});

test('"New deal" moves what was said since closing to a new lead, and leaves the sale alone', async () => {
  const { team, leadId, conversationId, conversation } = await setUp();
  team.now += HOUR;
  const { closedAt } = await team.run(moveLead, { leadId, stageId: team.stageId('Won') });
  team.now += HOUR;
  await team.receive('+34600111222', 'One more?');
  const [newLeadId, newConversationId] = [newId(), newId()];
  await team.run(startNewDeal, { conversationId, newLeadId, newConversationId });

  expect(team.timeline(newLeadId).flatMap((entry) => entry.body ?? [])).toEqual(['One more?']);
  expect(team.get('conversations', newConversationId).waitingSince).not.toBeNull();
  expect(team.get('leads', leadId)).toMatchObject({ closedAt, unreadCount: 0 });
  expect(conversation()).toMatchObject({ waitingSince: null, lastMessage: { body: 'Hola' } });
});
