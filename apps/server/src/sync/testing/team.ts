import type { Member } from '@crm/core/accounts';
import { newId } from '@crm/core/values';
import { onTestFinished, vi } from 'vitest';
import { startTestServer, TEST_PASSWORD, type TestUser } from '../../testing/test-server.ts';
import { TestDevice } from './test-device.ts';

/** A server with one account, whose owner has a phone and a desktop. */
export async function startTeam() {
  const server = await startTestServer();
  const owner = await server.signUp();
  const { accountId } = owner;
  vi.setSystemTime(server.clock.now());
  onTestFinished(() => void vi.useRealTimers());

  return {
    server,
    owner,
    phone: await TestDevice.open(server, owner),
    desktop: await TestDevice.open(server, owner),

    /** For the server and the devices alike. */
    async pass(milliseconds: number) {
      vi.setSystemTime(Date.now() + milliseconds);
      await server.advance(milliseconds);
    },

    /** Changes a stored row directly, as features outside sync do. */
    edit(table, id: string, fields: object) {
      return server.services.ledger.commit({ accountId }, async ({ store }) => {
        store.put(table, { ...(await store.get(table, id)), ...fields });
      });
    },

    async addColleague(): Promise<TestUser> {
      const { email, ...elsewhere } = await server.signUp({ name: 'Leo Marsh' });
      const { ledger } = server.services;
      const member = await ledger.read(elsewhere, ({ store }) =>
        store.get('members', elsewhere.memberId),
      );
      await ledger.commit({ accountId }, async ({ store }) => {
        store.put('members', { ...(member as Member), id: newId(), role: 'member' });
      });
      const { body } = await server
        .client()
        .post('/auth/sign-in', { email, password: TEST_PASSWORD, accountId });
      return { ...server.client({ authorization: `Bearer ${body.token}` }), ...body, email };
    },
  };
}
