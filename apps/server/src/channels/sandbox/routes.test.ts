import { DAY } from '@crm/core/values';
import { expect, test } from 'vitest';
import { connectSandbox } from '../../testing/sandbox.ts';
import { startTestServer } from '../../testing/test-server.ts';

async function setUp(settings = {}) {
  const server = await startTestServer({ settings });
  const admin = await server.signUp();
  return { server, admin, sandbox: await connectSandbox(admin) };
}

test("a stranger's message makes a contact, a lead and a waiting conversation", async () => {
  const { admin, sandbox } = await setUp();
  const { status, body } = await sandbox.receive({
    name: 'Ana Ruiz',
    sentAt: '2020-01-01T10:00:00+01:00',
  });

  expect(status).toBe(200);
  expect((await admin.get(`/leads/${body.leadId}`)).body).toMatchObject({
    ownerMemberId: null,
    unreadCount: 1,
    contact: { name: 'Ana Ruiz', phones: ['+34600111222'], source: 'inbound' },
  });
  expect((await admin.get('/conversations')).body.items).toMatchObject([
    { id: body.conversationId, channel: 'whatsapp', waitingSince: '2020-01-01T09:00:00.000Z' },
  ]);
  expect(
    (await admin.get(`/conversations/${body.conversationId}/messages`)).body.items,
  ).toMatchObject([
    {
      id: body.messageId,
      direction: 'in',
      body: 'Is it available?',
      senderMemberId: null,
      fromBot: false,
    },
  ]);
});

test('the same message twice at once is stored once, and two at once make one lead', async () => {
  const { admin, sandbox } = await setUp();
  const [first, repeat] = await Promise.all(
    ['m1', 'm1', 'm2'].map((id) => sandbox.receive({ id })),
  );

  expect(repeat.body).toEqual(first.body);
  expect((await admin.get('/leads')).body.items).toMatchObject([{ unreadCount: 2 }]);
});

test('a bad message is refused by name', async () => {
  const { sandbox } = await setUp();
  const { status, body } = await sandbox.receive({ author: '', body: 5, sentAt: 'yesterday' });
  expect([status, ...body.errors.map(({ field }) => field)]).toEqual([
    400,
    'author',
    'body',
    'sentAt',
  ]);
});

test("an expired account still stores its customers' messages", async () => {
  const { server, sandbox } = await setUp();
  await server.advance(15 * DAY);
  expect((await sandbox.receive()).status).toBe(200);
});

test("only a connection's own, latest secret lets a message in", async () => {
  const { server, admin, sandbox } = await setUp();
  const other = await connectSandbox(admin, 'sms');
  const post = async (secret) =>
    (
      await server
        .client({ authorization: `Bearer ${secret}` })
        .post(`/inbound/local/${sandbox.id}`, { author: 'a', body: 'Hi' })
    ).status;
  const { secret } = (await admin.post(`/connections/${sandbox.id}/secret`)).body;
  await server.restart();

  const statuses = await Promise.all(
    ['', admin.token, other.secret, sandbox.secret, secret].map(post),
  );
  expect(statuses).toEqual([401, 401, 401, 401, 200]);
});

test('a secret is shown once, is stored encrypted, and is for admins only', async () => {
  const { server, admin, sandbox } = await setUp();
  const member = await server.addMember(admin);
  const stored = await server.services.database.query
    .selectFrom('connectionSecrets')
    .select('sealed')
    .executeTakeFirstOrThrow();

  expect(JSON.stringify((await admin.get('/connections')).body)).not.toContain(sandbox.secret);
  expect(Buffer.from(stored.sealed, 'base64').toString()).not.toContain('secret');
  expect((await member.post(`/connections/${sandbox.id}/secret`)).status).toBe(403);
  expect((await member.post('/connections', { channel: 'sms', provider: 'local' })).status).toBe(
    403,
  );
});

test('the inbound address is under PUBLIC_URL', async () => {
  const { sandbox } = await setUp({ PUBLIC_URL: 'https://crm.example.com' });
  expect(sandbox.inboundUrl).toBe(`https://crm.example.com/api/v1/inbound/local/${sandbox.id}`);
});

test('a member writes as a customer on the Sandbox that a new account comes with', async () => {
  const server = await startTestServer();
  const member = await server.addMember(await server.signUp());
  const [connection] = (await member.get('/connections')).body.items;
  const write = (fields) =>
    member.post(`/connections/${connection.id}/customer-messages`, { author: 'ana_77', ...fields });

  const { conversationId } = (await write({ body: 'Hello' })).body;
  await write({ body: 'Anyone there?', conversationId });

  expect((await member.get('/leads')).body.items).toMatchObject([
    { ownerMemberId: null, unreadCount: 2, contact: { name: 'ana_77' } },
  ]);
});
