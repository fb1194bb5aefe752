import { addConnection } from '@crm/core/messaging';
import { forbidden } from '@crm/core/mutation';
import { newId } from '@crm/core/values';
import { z } from 'zod';
import { publicUrl } from '../http/addresses.ts';
import type { Api } from '../http/api.ts';
import { mapPage, pageInMemory, pageOf, pageQuery } from '../http/paging.ts';
import type { Services } from '../services.ts';
import { saveCredentials } from './credentials.ts';
import { providerOf } from './messaging-channel.ts';
import { connectionResource, connectionWithSecret, presentConnection } from './resources.ts';

const newConnectionBody = addConnection.input.omit({ id: true }).extend({
  settings: z
    .looseObject({})
    .optional()
    .describe('What the provider needs. The Sandbox needs none.'),
});

export function connectionRoutes(api: Api, services: Services): void {
  const { config, ledger } = services;

  api.get(
    '/connections',
    {
      schema: {
        summary: 'List the connected channels',
        querystring: pageQuery,
        response: { 200: pageOf(connectionResource) },
      },
    },
    (request) =>
      ledger.read(request.session, async ({ store }) => {
        const page = pageInMemory(
          await store.all('connections'),
          request.query,
          ({ createdAt }) => createdAt,
        );
        return mapPage(page, (connection) =>
          presentConnection(connection, publicUrl(config, request)),
        );
      }),
  );

  api.post(
    '/connections',
    {
      schema: {
        summary: 'Connect a channel (admins)',
        body: newConnectionBody,
        response: { 201: connectionWithSecret },
      },
    },
    async (request, reply) => {
      const { session, body } = request;
      // Asked early as well, since checking the settings may call the provider.
      const isAllowed = await ledger.read(session, async (viewer) =>
        addConnection.permission(viewer),
      );
      if (!isAllowed) throw forbidden();
      const { credentials, secret } = await providerOf(services, body.provider).connect(
        services,
        body.settings,
      );

      const connection = await ledger.commit(session, async (change) => {
        const { transaction, accountId } = change;
        const connection = await change.run(addConnection, { ...body, id: newId() });
        await saveCredentials(services, transaction, {
          accountId,
          connectionId: connection.id,
          credentials,
        });
        return connection;
      });
      return reply
        .code(201)
        .send({ ...presentConnection(connection, publicUrl(config, request)), secret });
    },
  );
}
