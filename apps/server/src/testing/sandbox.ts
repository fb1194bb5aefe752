import { createRestClient, type Answer } from './rest-client.ts';
import type { TestUser } from './users.ts';

export interface TestSandbox {
  id: string;
  inboundUrl: string;
  secret: string;
  /** Posts a customer's message to the inbound endpoint. */
  receive(fields?: Record<string, unknown>): Promise<Answer>;
}

export async function connectSandbox(admin: TestUser, channel = 'whatsapp'): Promise<TestSandbox> {
  const { body: connection } = await admin.post('/connections', { channel, provider: 'local' });
  const [url, path] = connection.inboundUrl.split('/api/v1');
  const provider = createRestClient(url, { authorization: `Bearer ${connection.secret}` });
  const message = { author: '+34600111222', body: 'Is it available?' };
  return { ...connection, receive: (fields) => provider.post(path, { ...message, ...fields }) };
}
