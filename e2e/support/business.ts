import { restApi, type Api } from './account.ts';

interface Received {
  messageId: string;
  conversationId: string;
  leadId: string;
}

/** Connects a Sandbox channel, and returns a way to post customers' messages to its inbound endpoint. */
export async function connectSandbox(
  api: Api,
  channel = 'whatsapp',
): Promise<(message: object) => Promise<Received>> {
  const { inboundUrl, secret } = await api<Record<'inboundUrl' | 'secret', string>>(
    'POST',
    '/connections',
    { channel, provider: 'local' },
  );
  const customer = { author: '+34600111222', name: 'Bea Soler', body: 'Is it available?' };
  return (message) => restApi('', secret)('POST', inboundUrl, { ...customer, ...message });
}

export async function stageIds(api: Api): Promise<Record<string, string>> {
  const { items } = await api<{ items: { stages: { id: string; name: string }[] }[] }>(
    'GET',
    '/pipelines',
  );
  return Object.fromEntries(
    items.flatMap(({ stages }) => stages.map(({ id, name }) => [name, id])),
  );
}

export async function inviteColleague(
  api: Api,
  email: string,
  name = 'Leo Marsh',
): Promise<{ email: string; password: string }> {
  const password = 'nine blue tandems';
  const { token } = await api<{ token: string }>('POST', '/invitations', { email, role: 'member' });
  await api('POST', '/invitations/accept', { token, name, password });
  return { email, password };
}
