import { beginSend, sendMessage } from '@crm/core/messaging';
import { DAY, newId } from '@crm/core/values';
import { expect, test } from 'vitest';
import type { MessagingChannel } from '../channels/messaging-channel.ts';
import { sandboxProvider } from '../channels/sandbox/provider.ts';
import { connectSandbox } from '../testing/sandbox.ts';
import { startTestServer } from '../testing/test-server.ts';

/** With `send`, the Sandbox stands in for a provider that behaves that way. */
async function setUp(send?: MessagingChannel['send'], author = '+34600111222') {
  const local = { ...sandboxProvider, ...(send && { open: async () => ({ send }) }) };
  const server = await startTestServer({ extraSubjects: [{ providers: { local } }] });
  const admin = await server.signUp();
  const sandbox = await connectSandbox(admin);
  const { conversationId } = (await sandbox.receive({ author })).body;
  const path = `/conversations/${conversationId}/messages`;

  async function replies() {
    await server.runDueJobs();
    const { items } = (await admin.get(path)).body;
    return items.filter(({ direction }) => direction === 'out').reverse();
  }
  return {
    server,
    admin,
    sandbox,
    conversationId,
    replies,
    reply: (body) => admin.post(path, { body }),
  };
}

test('a reply is queued, then sent, and answers the customer', async () => {
  const { admin, conversationId, reply, replies } = await setUp();

  expect(await reply('Yes')).toMatchObject({
    status: 201,
    body: { status: 'queued', senderMemberId: admin.memberId },
  });
  expect(await replies()).toMatchObject([{ body: 'Yes', status: 'sent' }]);
  expect((await admin.get(`/conversations/${conversationId}`)).body).toMatchObject({
    unreadCount: 0,
    waitingSince: null,
    lastMessage: { body: 'Yes', status: 'sent' },
  });
});

test('the Sandbox fails the first try to an address ending in 0000, and a retry goes through', async () => {
  const { admin, conversationId, reply, replies } = await setUp(undefined, '+34 600 110 000');
  const { id } = (await reply('Yes')).body;

  expect(await replies()).toMatchObject([
    { status: 'failed', statusReason: expect.stringContaining('0000') },
  ]);
  expect((await admin.get(`/conversations/${conversationId}`)).body.waitingSince).not.toBeNull();
  expect((await admin.post(`/messages/${id}/retry`)).body.status).toBe('queued');
  expect(await replies()).toMatchObject([{ status: 'sent', statusReason: null }]);
});

test('messages go out in order and once each, past a failed and an unknown one', async () => {
  const sent: string[] = [];
  const slowProvider = Promise.withResolvers();
  const { server, reply, replies } = await setUp(async (_conversation, { body }) => {
    if (body === 'slow') await slowProvider.promise;
    sent.push(body);
    if (body === 'lost') throw new DOMException('The operation timed out', 'TimeoutError');
    return body === 'refused' ? { status: 'failed', reason: 'Blocked' } : { status: 'sent' };
  });
  for (const body of ['slow', 'refused', 'lost', 'last']) await reply(body);
  slowProvider.resolve();

  expect((await replies()).map(({ status }) => status)).toEqual([
    'sent',
    'failed',
    'unknown',
    'sent',
  ]);
  await server.advance(DAY);
  expect(sent).toEqual(['slow', 'refused', 'lost', 'last']);
});

test('an attempt that a crash cut short becomes unknown, and only a person sends it again', async () => {
  let sends = 0;
  const { server, admin, conversationId, replies } = await setUp(async () => ({
    status: 'sent',
    providerId: `${++sends}`,
  }));
  const id = newId();
  // What a crash leaves behind: the attempt on record, and its job still to run.
  await server.services.ledger.commit({ accountId: admin.accountId }, async (change) => {
    await change.run(sendMessage, { id, conversationId, body: 'Yes' });
    await change.run(beginSend, { messageId: id });
  });

  expect(await replies()).toMatchObject([{ status: 'unknown' }]);
  expect(sends).toBe(0);
  await Promise.all([admin.post(`/messages/${id}/retry`), admin.post(`/messages/${id}/retry`)]);
  expect(await replies()).toMatchObject([{ status: 'sent' }]);
  expect(sends).toBe(1);
});

test('a member writes first, and the answer joins that conversation', async () => {
  const { admin, sandbox } = await setUp();
  const open = async (lead) => {
    const { id } = (await admin.post('/leads', lead)).body;
    return admin.post(`/leads/${id}/conversations`, { connectionId: sandbox.id });
  };

  const { status, body } = await open({ name: 'Bea', phone: '600 333 444' });
  expect([status, body.externalId]).toEqual([201, '+34600333444']);
  expect((await sandbox.receive({ author: '34600333444' })).body.conversationId).toBe(body.id);
  expect((await open({ name: 'No phone' })).body.errors).toMatchObject([{ field: 'connectionId' }]);
});
