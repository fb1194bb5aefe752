import { MINUTE } from '@crm/core/values';
import { expect, test } from 'vitest';
import { startTestServer, TEST_PASSWORD } from '../testing/test-server.ts';

test('sign-in ignores the case of the address and the encoding of an accent', async () => {
  const server = await startTestServer();
  const admin = await server.signUp({ email: 'marta@example.com', password: 'contrase\u00f1a' });
  const { status, body } = await server
    .client()
    .post('/auth/sign-in', { email: ' MARTA@example.com', password: 'contrasen\u0303a' });

  expect(status).toBe(200);
  const session = await server
    .client({ authorization: `Bearer ${body.token}` })
    .get('/auth/session');
  expect(session.body).toEqual({ accountId: admin.accountId, memberId: admin.memberId });
});

test('a wrong password and an unknown address get the same answer', async () => {
  const server = await startTestServer();
  const { email } = await server.signUp();
  const signIn = (email) => server.client().post('/auth/sign-in', { email, password: 'a guess' });

  const wrongPassword = await signIn(email);
  expect(wrongPassword).toMatchObject({ status: 401, body: { code: 'credentials' } });
  expect((await signIn('nobody@example.com')).body).toEqual(wrongPassword.body);
});

test('a user of several accounts enters the one named, or else the one last used', async () => {
  const server = await startTestServer();
  const [own, joined, foreign] = await Promise.all([
    server.signUp(),
    server.signUp(),
    server.signUp(),
  ]);
  await server.addMember(joined, { email: own.email });
  const signIn = async (accountId?: string) =>
    (
      await server
        .client()
        .post('/auth/sign-in', { email: own.email, password: TEST_PASSWORD, accountId })
    ).body;

  expect((await signIn()).accountId).toBe(joined.accountId);
  expect((await signIn(own.accountId)).memberId).toBe(own.memberId);
  expect((await signIn()).accountId).toBe(own.accountId);
  expect(await signIn(foreign.accountId)).toMatchObject({ status: 401, code: 'notMember' });
});

test('ten wrong guesses stop their sender for 15 minutes, across a restart, and no one else', async () => {
  const server = await startTestServer({ settings: { RATE_LIMIT: 'on', TRUST_PROXY: 'loopback' } });
  const { email } = await server.signUp();
  const signIn = (password, ip = '203.0.113.7') =>
    server.client({ 'x-forwarded-for': ip }).post('/auth/sign-in', { email, password });

  expect((await signIn(TEST_PASSWORD)).status).toBe(200);
  const guesses = await Promise.all(Array.from({ length: 12 }, () => signIn('a guess')));
  expect(guesses.map(({ status }) => status).sort()).toEqual([...Array(10).fill(401), 429, 429]);

  await server.restart();
  const refused = await signIn(TEST_PASSWORD);
  expect([refused.status, refused.headers.get('retry-after')]).toEqual([429, '900']);
  expect((await signIn(TEST_PASSWORD, '203.0.113.8')).status).toBe(200);
  await server.advance(15 * MINUTE);
  expect((await signIn(TEST_PASSWORD)).status).toBe(200);
});

test('a forwarded address counts only from a trusted proxy', async () => {
  const server = await startTestServer({ settings: { RATE_LIMIT: 'on' } });
  const guess = (_, index) =>
    server
      .client({ 'x-forwarded-for': `203.0.113.${index}` })
      .post('/auth/sign-in', { email: 'marta@example.com', password: 'a guess' });

  const guesses = await Promise.all(Array.from({ length: 11 }, guess));
  expect(guesses.filter(({ status }) => status === 429)).toHaveLength(1);
});
