import { onTestFinished, vi } from 'vitest';
import { startTestServer } from '../../testing/test-server.ts';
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
    addColleague: () => server.addMember(owner),
  };
}
