import { expect, test } from 'vitest';
import { startTestServer } from '../testing/test-server.ts';

test('only an admin changes the settings, and only those that are theirs to change', async () => {
  const server = await startTestServer();
  const admin = await server.signUp();
  const member = await server.addMember(admin);

  expect(await member.patch('/account', { currency: 'USD' })).toMatchObject({
    status: 403,
    body: { detail: "You don't have access" },
  });
  expect((await admin.patch('/account', { status: 'active' })).body.errors).toMatchObject([
    { field: 'status' },
  ]);
  expect((await admin.patch('/account', { currency: 'mxn' })).status).toBe(200);
  expect((await member.get('/account')).body).toMatchObject({
    currency: 'MXN',
    country: 'ES',
    status: 'trial',
  });
});

test('members are paged in the order that they joined', async () => {
  const server = await startTestServer();
  const admin = await server.signUp();
  const member = await server.addMember(admin);

  const first = (await admin.get('/members?limit=1')).body;
  const second = (await admin.get(`/members?limit=1&cursor=${first.next}`)).body;
  expect(first.items).toMatchObject([{ id: admin.memberId }]);
  expect(second).toMatchObject({ items: [{ id: member.memberId }], next: null });
});
