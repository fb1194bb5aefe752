import { expect, test } from 'vitest';
import { connectSandbox } from '../testing/sandbox.ts';
import { startTestServer, type TestUser } from '../testing/test-server.ts';

/** A customer who has written, and whom the admin has claimed by answering. */
async function setUp() {
  const server = await startTestServer();
  const admin = await server.signUp();
  const sandbox = await connectSandbox(admin);
  const { leadId, conversationId } = (await sandbox.receive()).body;
  const reply = (await admin.post(`/conversations/${conversationId}/messages`, { body: 'Yes' }))
    .body;
  const { contactId, stageId } = (await admin.get(`/leads/${leadId}`)).body;

  async function reach(user: TestUser) {
    const answers = await Promise.all([
      user.get(`/leads/${leadId}`),
      user.patch(`/leads/${leadId}`, { stageId }),
      user.get(`/leads/${leadId}/timeline`),
      user.post(`/leads/${leadId}/notes`, { text: 'Note' }),
      user.post(`/leads/${leadId}/conversations`, { connectionId: sandbox.id }),
      user.get(`/contacts/${contactId}`),
      user.get(`/conversations/${conversationId}`),
      user.get(`/conversations/${conversationId}/messages`),
      user.post(`/conversations/${conversationId}/messages`, { body: 'Hello' }),
      user.post(`/messages/${reply.id}/retry`),
      user.post(`/connections/${sandbox.id}/customer-messages`, {
        author: 'a',
        body: 'Hi',
        conversationId,
      }),
    ]);
    const lists = await Promise.all(
      ['/leads', '/contacts', '/conversations'].map((path) => user.get(path)),
    );
    return {
      statuses: [...new Set(answers.map(({ status }) => status))].sort(),
      listed: lists.map(({ body }) => body.items.length),
      isDuplicate: (await user.get('/duplicates?phone=600111222')).body.duplicate !== null,
    };
  }
  return { server, admin, sandbox, stageId, reach };
}

const everything = { statuses: [200, 201], listed: [1, 1, 1], isDuplicate: true };
const nothing = { statuses: [404], listed: [0, 0, 0], isDuplicate: false };

test("another account's admin reaches nothing", async () => {
  const { server, sandbox, stageId, reach } = await setUp();
  const outsider = await server.signUp();

  expect(await reach(outsider)).toEqual(nothing);
  expect((await outsider.post('/leads', { name: 'Ana', stageId })).status).toBe(400);
  expect((await outsider.post(`/connections/${sandbox.id}/secret`)).status).toBe(404);
});

test('a member reaches every lead, until narrowed to their own and unassigned ones', async () => {
  const { server, admin, sandbox, reach } = await setUp();
  const member = await server.addMember(admin);
  expect(await reach(member)).toEqual(everything);

  await admin.patch('/account', { ownLeadsOnly: true });
  expect(await reach(member)).toEqual(nothing);
  expect(await reach(admin)).toEqual(everything);
  const asHiddenCustomer = { author: '+34600111222', body: 'Hi' };
  expect(
    (await member.post(`/connections/${sandbox.id}/customer-messages`, asHiddenCustomer)).status,
  ).toBe(403);

  const unassigned = (await sandbox.receive({ author: '+34600333444' })).body.leadId;
  const hiddenDuplicate = (await member.post('/leads', { name: 'Ana', phone: '600111222' })).body
    .id;
  expect((await member.get('/leads')).body.items.map(({ id }) => id)).toEqual([
    hiddenDuplicate,
    unassigned,
  ]);
});
