import { once } from 'node:events';
import { DAY } from '@crm/core/values';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { startBusiness } from '../testing/business.ts';
import { TEST_PASSWORD } from '../testing/users.ts';

const newcomer = { name: 'Leo Marsh', password: 'nine blue tandems' };

async function setUp(settings?) {
  const business = await startBusiness({ settings });
  const { server, admin } = business;
  return {
    ...business,
    stranger: server.client(),
    invite: async (email = 'leo@example.com') =>
      (await admin.post('/invitations', { email, role: 'member' })).body,
    accept: (token, fields = newcomer) =>
      server.client().post('/invitations/accept', { ...fields, token }),
  };
}

/** A real SMTP server on loopback, and the mails that it has taken. */
async function startMailServer() {
  const inbox = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, _session, done) =>
      void simpleParser(stream).then((mail) => inbox.push(mail) && done()),
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise((resolve) => smtp.close(resolve)));
  return { inbox, SMTP_URL: `smtp://127.0.0.1:${listener.address().port}` };
}

test('an invitation works once, and not after it is resent, revoked or a week old', async () => {
  const { server, admin, invite, accept } = await setUp();
  const [replaced, used] = [await invite(), await invite(' LEO@example.com')];
  const [revoked, old] = [await invite('b@example.com'), await invite('c@example.com')];
  await admin.delete(`/members/${revoked.memberId}`);

  expect((await accept(used.token)).status).toBe(200);
  for (const { token } of [replaced, used, revoked]) expect((await accept(token)).status).toBe(400);
  await server.advance(7 * DAY);
  expect((await accept(old.token)).status).toBe(400);
});

test('an existing user joins only with their own password, and can then switch accounts', async () => {
  const { server, admin, invite, accept } = await setUp();
  const existing = await server.signUp();
  const { token } = await invite(existing.email);
  expect((await accept(token)).status).toBe(401);
  expect((await accept(token, { ...newcomer, password: TEST_PASSWORD })).status).toBe(200);

  expect((await existing.get('/auth/accounts')).body.items).toHaveLength(2);
  expect((await existing.post('/auth/switch', { accountId: admin.accountId })).body.accountId).toBe(
    admin.accountId,
  );
  expect((await existing.get('/account')).status).toBe(401);
});

test("removal hands over open work, ends the member's sessions, and never takes the owner", async () => {
  const { server, admin, stage, list } = await setUp();
  const member = await server.addMember(admin, { role: 'admin' });
  await member.post('/leads', { name: 'Won', stageId: stage.Won });
  await member.post('/leads', { name: 'Open' });
  await member.post('/tasks', { text: 'Call', dueAt: '2027-01-31T09:00:00Z' });
  expect((await member.delete(`/members/${admin.memberId}`)).status).toBe(409);
  expect((await member.patch(`/members/${admin.memberId}`, { role: 'member' })).status).toBe(409);
  expect((await member.post('/account/owner', { memberId: member.memberId })).status).toBe(403);

  await admin.delete(`/members/${member.memberId}?reassignTo=${admin.memberId}`);
  expect((await member.get('/leads')).body.code).toBe('removed');
  expect(await list('/leads')).toMatchObject([
    { ownerMemberId: admin.memberId },
    { ownerMemberId: member.memberId },
  ]);
  expect(await list('/tasks')).toMatchObject([{ assigneeMemberId: admin.memberId }]);
});

test('the owner hands the account over, and a member manages nothing', async () => {
  const { server, admin } = await setUp();
  const member = await server.addMember(admin);
  const attempts = [
    member.post('/invitations', { email: 'x@example.com' }),
    member.delete(`/members/${admin.memberId}`),
    member.patch(`/members/${member.memberId}`, { role: 'admin' }),
    member.post('/api-keys', { name: 'Mine' }),
    member.post('/subscription', { planId: 'monthly' }),
  ];
  expect((await Promise.all(attempts)).map(({ status }) => status)).toEqual([
    403, 403, 403, 403, 403,
  ]);

  await admin.post('/account/owner', { memberId: member.memberId });
  expect((await member.delete(`/members/${admin.memberId}`)).status).toBe(204);
});

test('invitations and resets go out over SMTP, and a reset link is in no answer', async () => {
  const { inbox, SMTP_URL } = await startMailServer();
  const { server, admin, stranger, invite } = await setUp({
    SMTP_URL,
    PUBLIC_URL: 'https://crm.example.com',
  });
  const { url } = await invite();
  await server.runDueJobs();
  expect(inbox).toMatchObject([
    { to: { text: 'leo@example.com' }, text: expect.stringContaining(url) },
  ]);

  for (const email of ['nobody@example.com', admin.email]) {
    expect((await stranger.post('/auth/reset-requests', { email })).body).toEqual({
      canMail: true,
    });
  }
  await server.runDueJobs();
  const [, token] = /^https:\/\/crm\.example\.com\/reset-password#token=(\S+)$/m.exec(
    inbox[1].text,
  );
  const reset = async () =>
    (await stranger.post('/auth/reset', { token, password: newcomer.password })).status;
  expect([await reset(), await reset(), (await admin.get('/account')).status]).toEqual([
    204, 400, 401,
  ]);
  expect(
    (await stranger.post('/auth/sign-in', { email: admin.email, password: newcomer.password }))
      .status,
  ).toBe(200);
});

test('changing a password needs the current one, and signs the other devices out', async () => {
  const { admin, stranger, list } = await setUp();
  await stranger.post('/auth/sign-in', { email: admin.email, password: TEST_PASSWORD });
  const change = (currentPassword) =>
    admin.post('/auth/password', { currentPassword, password: newcomer.password });
  expect((await change('wrong')).body.errors).toMatchObject([{ field: 'currentPassword' }]);
  expect(await list('/auth/devices')).toHaveLength(2);
  await change(TEST_PASSWORD);
  expect(await list('/auth/devices')).toMatchObject([{ isCurrent: true }]);
});

test('an API key acts as the API, cannot make keys, and stops when revoked', async () => {
  const { server, admin, list } = await setUp();
  const { id, token } = (await admin.post('/api-keys', { name: 'Shop' })).body;
  const script = server.client({ authorization: `Bearer ${token}` });
  const lead = (await script.post('/leads', { name: 'Ana' })).body;
  expect(await list(`/leads/${lead.id}/timeline`)).toMatchObject([{ actor: { type: 'api', id } }]);
  expect((await script.post('/api-keys', { name: 'More' })).status).toBe(403);
  await admin.delete(`/api-keys/${id}`);
  expect((await script.get('/leads')).status).toBe(401);
});

test('a trial expires, Restore finds nothing, and subscribing revives the account', async () => {
  const { server, admin } = await setUp();
  expect((await admin.get('/subscription')).body).toMatchObject({
    status: 'trial',
    trialDaysLeft: 14,
    takesPayment: false,
  });
  await server.advance(15 * DAY);
  const stored = await server.services.database.query
    .selectFrom('accounts')
    .select('status')
    .execute();
  expect([stored, (await admin.post('/subscription/restore')).body.status]).toEqual([
    [{ status: 'expired' }],
    'expired',
  ]);
  expect((await admin.post('/leads', { name: 'Ana' })).status).toBe(402);

  await admin.post('/subscription', { planId: 'monthly' });
  await server.advance(DAY);
  expect((await admin.post('/leads', { name: 'Ana' })).status).toBe(201);
});
