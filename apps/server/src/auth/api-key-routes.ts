import { adminsOnly, forbidden } from '@crm/core/mutation';
import { nameSchema, newId } from '@crm/core/values';
import { z } from 'zod';
import type { Api } from '../http/api.ts';
import { idParameter, isoTime, toIso } from '../http/fields.ts';
import { pageOf } from '../http/paging.ts';
import { notFound } from '../http/problem.ts';
import type { Services } from '../services.ts';
import { endSession, requirePerson, type Session } from './sessions.ts';
import { signClaims } from './signing.ts';

const keyResource = z.object({
  id: z.string(),
  name: z.string(),
  memberId: z.string(),
  createdAt: isoTime,
});

/** A key is a session that never lapses, with its maker's rights. History names it as the API. */
export function apiKeyRoutes(api: Api, { database, ledger, secrets, clock }: Services): void {
  async function keysOf(session: Session) {
    if (
      !(await ledger.read(requirePerson(session), (snapshot) =>
        Promise.resolve(adminsOnly(snapshot)),
      ))
    )
      throw forbidden();
    const keys = await database.query
      .selectFrom('sessions')
      .selectAll()
      .where('accountId', '=', session.accountId)
      .where('apiKeyName', 'is not', null)
      .orderBy('id')
      .execute();
    return keys.map((key) => ({
      ...key,
      name: key.apiKeyName ?? '',
      createdAt: toIso(key.createdAt),
    }));
  }

  api.get(
    '/api-keys',
    { schema: { summary: 'List the API keys (admins)', response: { 200: pageOf(keyResource) } } },
    async ({ session }) => ({ items: await keysOf(session), next: null }),
  );

  api.post(
    '/api-keys',
    {
      schema: {
        summary: 'Make an API key, shown this once (admins)',
        body: z.object({ name: nameSchema }),
        response: { 201: keyResource.extend({ token: z.string() }) },
      },
    },
    async ({ session, body: { name } }, reply) => {
      await keysOf(session);
      const key = { ...session, id: newId() };
      const now = clock.now();
      await database.write(({ db }) =>
        db
          .insertInto('sessions')
          .values({ ...key, apiKeyName: name, createdAt: now, lastSeenAt: now })
          .execute(),
      );
      const token = signClaims(secrets.sessionKey, {
        ...key,
        actor: { type: 'api', id: key.id },
      } satisfies Session);
      return reply.code(201).send({ ...key, name, token, createdAt: toIso(now) });
    },
  );

  api.delete(
    '/api-keys/:id',
    { schema: { summary: 'Revoke an API key (admins)', params: idParameter } },
    async ({ session, params }, reply) => {
      if (!(await keysOf(session)).some(({ id }) => id === params.id)) throw notFound('API key');
      await database.write((transaction) => endSession(transaction, params.id));
      return reply.code(204).send();
    },
  );
}
