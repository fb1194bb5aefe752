import { requireLead } from '@crm/core/leads';
import { requireThread } from '@crm/core/messaging';
import {
  presenceSchema,
  syncRequestSchema,
  timelinesRequestSchema,
  type Loan,
} from '@crm/core/sync';
import { idSchema } from '@crm/core/values';
import { z } from 'zod';
import { unauthenticated } from '../auth/sessions.ts';
import type { Api } from '../http/api.ts';
import type { AccountSnapshot } from '../ledger/ledger.ts';
import type { Services } from '../services.ts';
import { isOwnDevice } from './device.ts';
import { pull } from './pages.ts';
import { push } from './push.ts';
import { PRESENCE_TOPIC, Sockets } from './sockets.ts';
import { readTimelines } from './timelines.ts';
import { readUnits, unitsFor } from './units.ts';

const params = z.object({ id: idSchema });

/** The app's own protocol. It is left out of the OpenAPI document, as scripts use REST. */
export function syncRoutes(api: Api, services: Services): void {
  const { ledger } = services;

  api.post(
    '/sync',
    { schema: { hide: true, body: syncRequestSchema } },
    async ({ session, body }) => {
      if (!isOwnDevice(session, body)) throw unauthenticated();
      if (body.mutations.length > 0) {
        await ledger.commit(session, (change) => push(change, body, body.mutations));
      }
      return ledger.read(session, (snapshot) => pull(snapshot, body, body.cursor));
    },
  );

  api.post(
    '/sync/timelines',
    { schema: { hide: true, body: timelinesRequestSchema } },
    ({ session, body }) => ledger.read(session, (snapshot) => readTimelines(snapshot, body)),
  );

  api.get('/sync/leads/:id', { schema: { hide: true, params } }, (request) =>
    ledger.read(request.session, async (snapshot) => {
      const lead = await requireLead(snapshot, request.params.id);
      return lend(snapshot, lead.id, lead.id);
    }),
  );

  api.get('/sync/conversations/:id', { schema: { hide: true, params } }, (request) =>
    ledger.read(request.session, async (snapshot) => {
      const { lead, conversation } = await requireThread(snapshot, request.params.id);
      return lend(snapshot, conversation.id, lead.id);
    }),
  );

  api.post(
    '/sync/presence',
    { schema: { hide: true, body: presenceSchema } },
    async ({ session, body }, reply) => {
      const { accountId, memberId } = session;
      await ledger.read(session, (snapshot) => requireThread(snapshot, body.conversationId));
      await services.database.write(async ({ wake }) =>
        wake(PRESENCE_TOPIC, JSON.stringify({ ...body, accountId, memberId })),
      );
      return reply.code(204).send();
    },
  );

  const sockets = new Sockets(services);
  api.addHook('onClose', () => sockets.close());
  api.get('/sync/socket', { schema: { hide: true }, websocket: true }, (socket, { session }) =>
    sockets.accept(socket, session),
  );
}

async function lend(snapshot: AccountSnapshot, id: string, leadId: string): Promise<Loan> {
  return {
    id,
    units: unitsFor(snapshot, await readUnits(snapshot, snapshot.account.id, [leadId])),
  };
}
