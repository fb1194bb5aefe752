import { z } from 'zod';
import { defineMutation, requireUnusedId } from '../mutation/mutation.ts';
import { adminsOnly } from '../mutation/permissions.ts';
import { invalid } from '../mutation/refusal.ts';
import type { Reader } from '../store/store.ts';
import { idSchema } from '../values/id.ts';
import { nameSchema } from '../values/text.ts';
import { channels, providers, type Connection } from './conversation.ts';

export async function requireConnection(reader: Reader, id: string): Promise<Connection> {
  const connection = await reader.get('connections', id);
  if (!connection) throw invalid('connectionId', /* i18n */ 'This channel is not connected.');
  return connection;
}

/** Run by its REST route only, which stores the secrets in the same transaction. */
export const addConnection = defineMutation({
  name: 'addConnection',
  input: z.object({
    id: idSchema,
    channel: z.enum(channels),
    provider: z.enum(providers),
    name: nameSchema.default(/* i18n */ 'Sandbox'),
  }),
  permission: adminsOnly,
  offline: 'refuse',
  async run({ store, at }, input): Promise<Connection> {
    await requireUnusedId(store, 'connections', input.id);
    const connection = { ...input, createdAt: at };
    store.put('connections', connection);
    return connection;
  },
});
