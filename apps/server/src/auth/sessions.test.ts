import { DAY } from '@crm/core/values';
import { expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../testing/test-server.ts';
import { signUpForm, TEST_PASSWORD } from '../testing/users.ts';
import { SESSIONS_TOPIC } from './sessions.ts';

async function signUpInBrowser(server: TestServer) {
  const { body, headers } = await server
    .client()
    .post('/auth/sign-up', signUpForm({ cookie: true }));
  const [cookie, ...attributes] = headers.getSetCookie()[0].split('; ');
  return { body, cookie, attributes };
}

function canOpenSocket(server: TestServer, headers: Record<string, string>) {
  const socket = new WebSocket(`${server.url}/api/v1/sync/socket`, { headers });
  return new Promise((resolve) => {
    socket.onopen = () => resolve(true);
    socket.onerror = () => resolve(false);
  }).finally(() => socket.close());
}

test('a session survives a restart, and sign-out ends that one alone', async () => {
  const server = await startTestServer();
  const phone = await server.signUp();
  const { body } = await server
    .client()
    .post('/auth/sign-in', { email: phone.email, password: TEST_PASSWORD });
  const laptop = server.client({ authorization: `Bearer ${body.token}` });
  await server.restart();
  const ended: string[] = [];
  server.services.database.wakeups.listen(SESSIONS_TOPIC, (id) => ended.push(id));

  expect((await phone.post('/auth/sign-out')).status).toBe(204);
  expect(ended).toHaveLength(1);
  expect(await phone.get('/account')).toMatchObject({
    status: 401,
    body: { code: 'unauthenticated' },
  });
  expect((await laptop.get('/account')).status).toBe(200);
});

test('a missing, garbled or altered token is refused', async () => {
  const server = await startTestServer();
  const admin = await server.signUp();
  const member = await server.addMember(admin);
  const claims = Buffer.from(member.token, 'base64url').toString();
  const altered = Buffer.from(claims.replace(member.memberId, admin.memberId)).toString(
    'base64url',
  );

  for (const authorization of ['', 'Bearer', 'Bearer a.b', `Bearer ${altered}`]) {
    expect((await server.client({ authorization }).get('/account')).status).toBe(401);
  }
});

test('a removed member is told so, also after their session was swept away', async () => {
  const server = await startTestServer();
  const admin = await server.signUp();
  const member = await server.addMember(admin);
  await server.services.ledger.commit(admin, async ({ store }) => {
    store.put('members', { ...(await store.get('members', member.memberId)), status: 'removed' });
  });

  expect(await member.get('/leads')).toMatchObject({ status: 401, body: { code: 'removed' } });
  const signIn = await server
    .client()
    .post('/auth/sign-in', { email: member.email, password: TEST_PASSWORD });
  expect(signIn.status).toBe(401);
  await server.advance(100 * DAY);
  expect(await server.services.database.query.selectFrom('sessions').selectAll().execute()).toEqual(
    [],
  );
  expect((await member.get('/leads')).body.code).toBe('removed');
});

test('a session lasts while it is used, and ends after 90 idle days', async () => {
  const server = await startTestServer();
  const admin = await server.signUp();

  for (const [days, status] of [
    [89, 200],
    [89, 200],
    [90, 401],
  ]) {
    server.clock.advance(days * DAY);
    expect((await admin.get('/account')).status).toBe(status);
  }
});

test("a browser's session is a cookie that scripts cannot read and other sites cannot use", async () => {
  const server = await startTestServer();
  const { body, cookie, attributes } = await signUpInBrowser(server);
  const addLead = (headers) =>
    server.client({ cookie, ...headers }).post('/leads', { name: 'Ana' });

  expect(Object.keys(body)).toEqual(['accountId', 'memberId']);
  expect(attributes).toEqual(expect.arrayContaining(['HttpOnly', 'SameSite=Lax']));
  expect(attributes).not.toContain('Secure');
  expect((await addLead({ origin: server.url })).status).toBe(201);
  for (const origin of ['https://example.com', 'http://127.0.0.1:1', 'null']) {
    expect(await addLead({ origin })).toMatchObject({ status: 403, body: { code: 'crossOrigin' } });
  }
  expect(await canOpenSocket(server, { cookie, origin: server.url })).toBe(true);
  expect(await canOpenSocket(server, { cookie, origin: 'https://example.com' })).toBe(false);
  expect(await canOpenSocket(server, {})).toBe(false);

  const signOut = await server.client({ cookie }).post('/auth/sign-out');
  expect(signOut.headers.getSetCookie()[0]).toContain('Max-Age=0');
});

test('behind HTTPS the cookie is Secure, and the public origin may use it', async () => {
  const PUBLIC_URL = 'https://crm.example.com';
  const server = await startTestServer({ settings: { PUBLIC_URL } });
  const { cookie, attributes } = await signUpInBrowser(server);

  expect(cookie).toMatch(/^__Host-/);
  expect(attributes).toContain('Secure');
  expect(
    (await server.client({ cookie, origin: PUBLIC_URL }).post('/leads', { name: 'Ana' })).status,
  ).toBe(201);
});
