import { idSchema } from '@crm/core/values';
import { z } from 'zod';
import type { Api } from '../http/api.ts';
import { idParameter, isoTime, toIso } from '../http/fields.ts';
import { pageOf } from '../http/paging.ts';
import { notFound } from '../http/problem.ts';
import type { Services } from '../services.ts';
import { cookie, handOver, newSessionResource } from './hand-over.ts';
import { endSession, requirePerson, startSession, type Session } from './sessions.ts';

const deviceResource = z.object({
  id: z.string(),
  userAgent: z.string().nullable(),
  isCurrent: z.boolean(),
  createdAt: isoTime,
  lastSeenAt: isoTime,
});

/** A user's own devices and accounts. */
export function sessionRoutes(api: Api, services: Services): void {
  const { database, clock } = services;
  const devicesOf = (session: Session) =>
    database.query
      .selectFrom('sessions')
      .selectAll()
      .where('userId', '=', requirePerson(session).userId)
      .where('apiKeyName', 'is', null);
  const accountsOf = (session: Session) =>
    database.query
      .selectFrom('members')
      .innerJoin('accounts', 'accounts.id', 'members.accountId')
      .select(['accountId', 'members.id as memberId', 'companyName'])
      .where('userId', '=', requirePerson(session).userId)
      .where('members.status', '=', 'active');

  api.get(
    '/auth/devices',
    {
      schema: { summary: 'List your signed-in devices', response: { 200: pageOf(deviceResource) } },
    },
    async ({ session }) => {
      const devices = await devicesOf(session).orderBy('lastSeenAt', 'desc').execute();
      const items = devices.map((device) => ({
        ...device,
        isCurrent: device.id === session.id,
        createdAt: toIso(device.createdAt),
        lastSeenAt: toIso(device.lastSeenAt),
      }));
      return { items, next: null };
    },
  );

  api.delete(
    '/auth/devices/:id',
    { schema: { summary: 'Sign one of your devices out', params: idParameter } },
    async ({ session, params }, reply) => {
      if (!(await devicesOf(session).where('id', '=', params.id).executeTakeFirst()))
        throw notFound('device');
      await database.write((transaction) => endSession(transaction, params.id));
      return reply.code(204).send();
    },
  );

  api.get(
    '/auth/accounts',
    {
      schema: {
        summary: 'List the accounts that you belong to',
        response: { 200: pageOf(z.object({ accountId: z.string(), companyName: z.string() })) },
      },
    },
    async ({ session }) => ({
      items: await accountsOf(session).orderBy('companyName').execute(),
      next: null,
    }),
  );

  api.post(
    '/auth/switch',
    {
      schema: {
        summary: 'End this session and start one in another of your accounts',
        body: z.object({ accountId: idSchema, cookie }),
        response: { 200: newSessionResource },
      },
    },
    async ({ session, body, headers }, reply) => {
      const membership = await accountsOf(session)
        .where('accountId', '=', body.accountId)
        .executeTakeFirst();
      if (!membership) throw notFound('account');
      const next = await database.write(async (transaction) => {
        await endSession(transaction, session.id);
        return startSession(
          transaction,
          { ...membership, userId: session.userId },
          { userAgent: headers['user-agent'], now: clock.now() },
        );
      });
      return handOver(services, next, reply, body.cookie);
    },
  );
}
