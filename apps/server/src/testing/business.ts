import { startTestServer } from './test-server.ts';
import { connectSandbox } from './sandbox.ts';

/** A server with one Spanish account and a Sandbox channel, and short ways to ask after them. */
export async function startBusiness(
  options: { channel?: string; account?: object; settings?: Record<string, string> } = {},
) {
  const server = await startTestServer({ settings: options.settings });
  const admin = await server.signUp({ ...options.account });
  const list = async (path: string) => (await admin.get(path)).body.items;
  const [{ stages }] = await list('/pipelines');
  return {
    server,
    admin,
    list,
    sandbox: await connectSandbox(admin, options.channel),
    stage: Object.fromEntries(stages.map(({ id, name }) => [name, id])),
    addLead: async (fields = {}) =>
      (await admin.post('/leads', { name: 'Ana Ruiz', ...fields })).body,
    /** The text of what went out, oldest first. */
    async sent(conversationId: string) {
      const messages = await list(`/conversations/${conversationId}/messages`);
      return messages
        .filter(({ direction }) => direction === 'out')
        .map(({ body }) => body)
        .reverse();
    },
  };
}
