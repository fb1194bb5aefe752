import { request } from 'node:http';
import { DAY, MINUTE } from '@crm/core/values';
import { expect, test } from 'vitest';
import { startTestServer } from '../testing/test-server.ts';
import { signUpForm, TEST_PASSWORD } from '../testing/users.ts';
import { createSetupLink } from './sign-up-policy.ts';

const forwarded = { 'x-forwarded-for': '203.0.113.7' };

test('sign-up opens a 14-day trial with an admin and five stages', async () => {
  const server = await startTestServer();
  const admin = await server.signUp({ email: ' Marta@Example.com ' });

  expect((await admin.get('/account')).body).toMatchObject({
    id: admin.accountId,
    companyName: 'Vidal Bikes',
    status: 'trial',
    trialEndsAt: new Date(server.clock.now() + 14 * DAY).toISOString(),
  });
  expect((await admin.get('/members')).body).toMatchObject({
    items: [{ id: admin.memberId, email: 'marta@example.com', role: 'admin', status: 'active' }],
    next: null,
  });
  expect((await admin.get('/pipelines')).body.items).toMatchObject([
    { stages: ['New', 'Contacted', 'Proposal', 'Won', 'Lost'].map((name) => ({ name })) },
  ]);
  const users = await server.services.database.query.selectFrom('users').selectAll().execute();
  expect(JSON.stringify(users)).not.toContain(TEST_PASSWORD);
});

test('each bad field is named', async () => {
  const server = await startTestServer();
  const form = signUpForm({ name: ' ', email: 'marta', password: 'short', timeZone: 'Mars' });
  const { status, body } = await server.client().post('/auth/sign-up', form);

  expect(status).toBe(400);
  expect(body.errors.map(({ field }) => field)).toEqual(['name', 'email', 'password', 'timeZone']);
});

test('one e-mail address signing up twice at once makes one account', async () => {
  const server = await startTestServer();
  const answers = await Promise.all(
    ['marta@example.com', 'MARTA@example.com'].map((email) =>
      server.client().post('/auth/sign-up', signUpForm({ email })),
    ),
  );

  expect(answers.map(({ status }) => status).sort()).toEqual([201, 409]);
  expect(answers.find(({ status }) => status === 409)?.body.errors).toMatchObject([
    { field: 'email' },
  ]);
  expect(
    await server.services.database.query.selectFrom('accounts').select('id').execute(),
  ).toHaveLength(1);
});

test('by default, a request through a proxy needs a set-up link less than a day old', async () => {
  const server = await startTestServer();
  const setupToken = createSetupLink(server.services, server.url).split('#setup=')[1];
  const signUp = (setupToken) =>
    server.client(forwarded).post('/auth/sign-up', signUpForm({ setupToken }));

  expect(await signUp(undefined)).toMatchObject({ status: 403, body: { code: 'signUpClosed' } });
  expect((await signUp((await server.signUp()).token)).status).toBe(403);
  expect((await signUp(setupToken)).status).toBe(201);
  await server.advance(DAY);
  expect((await signUp(setupToken)).status).toBe(403);
});

test.each([{ host: 'crm.example.com' }, { origin: 'https://crm.example.com' }])(
  'a request with %o is not from this machine',
  async (headers) => {
    const server = await startTestServer();
    // `fetch` does not let a caller set the Host header.
    const status = await new Promise((resolve) => {
      const options = {
        method: 'POST',
        headers: { ...headers, 'content-type': 'application/json' },
      };
      request(`${server.url}/api/v1/auth/sign-up`, options, (response) =>
        resolve(response.resume().statusCode),
      ).end(JSON.stringify(signUpForm()));
    });
    expect(status).toBe(403);
  },
);

test('open sign-up takes ten accounts from one address in 15 minutes', async () => {
  const server = await startTestServer({ settings: { SIGN_UP: 'open', RATE_LIMIT: 'on' } });
  const signUp = async () =>
    (await server.client(forwarded).post('/auth/sign-up', signUpForm())).status;

  expect(await Promise.all(Array.from({ length: 10 }, signUp))).toEqual(Array(10).fill(201));
  expect(await signUp()).toBe(429);
  await server.advance(15 * MINUTE);
  expect(await signUp()).toBe(201);
});
