import { channels, providers, type Connection } from '@crm/core/messaging';
import { z } from 'zod';
import { API_PREFIX } from '../http/api.ts';
import { isoTime, toIso } from '../http/fields.ts';

export const connectionResource = z.object({
  id: z.string(),
  name: z.string(),
  channel: z.enum(channels),
  provider: z.enum(providers),
  inboundUrl: z.string().describe("Where the provider posts customers' messages."),
  createdAt: isoTime,
});

export const connectionWithSecret = connectionResource.extend({
  secret: z
    .string()
    .optional()
    .describe('The Bearer token for `inboundUrl`. It is shown only once.'),
});

export function presentConnection(
  connection: Connection,
  serverUrl: string,
): z.output<typeof connectionResource> {
  return {
    ...connection,
    inboundUrl: `${serverUrl}${API_PREFIX}/inbound/${connection.provider}/${connection.id}`,
    createdAt: toIso(connection.createdAt),
  };
}
