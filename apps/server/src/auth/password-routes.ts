import { passwordChangeSchema, passwordResetSchema } from '@crm/core/accounts';
import { invalid } from '@crm/core/mutation';
import { emailSchema } from '@crm/core/values';
import { normalizeIP } from '@fastify/rate-limit';
import { z } from 'zod';
import type { Transaction } from '../db/database.ts';
import { publicUrl } from '../http/addresses.ts';
import type { Api } from '../http/api.ts';
import { Problem } from '../http/problem.ts';
import { systemMailJob } from '../mail/subject.ts';
import type { Services } from '../services.ts';
import { issueLink, readLink, useUpLink } from './links.ts';
import { hashPassword } from './passwords.ts';
import { endSession, requirePerson } from './sessions.ts';
import { checkPassword } from './sign-in.ts';
import { spendAttempt } from './throttle.ts';

export function passwordRoutes(api: Api, services: Services): void {
  const { database, clock, config, mail } = services;

  api.post(
    '/auth/password',
    {
      schema: {
        summary: 'Change your password, which signs out your other devices',
        body: passwordChangeSchema,
      },
    },
    async ({ session, body, ip }, reply) => {
      requirePerson(session);
      const { email } = await database.query
        .selectFrom('users')
        .select('email')
        .where('id', '=', session.userId)
        .executeTakeFirstOrThrow();
      await checkPassword(services, { email, password: body.currentPassword }, ip).catch(
        (error: unknown) => {
          // A 401 would tell the app that its session has ended.
          throw error instanceof Problem && error.status === 401
            ? invalid('currentPassword', /* i18n */ 'This is not your current password.')
            : error;
        },
      );
      const passwordHash = await hashPassword(body.password);
      await database.write((transaction) =>
        replacePassword(transaction, session.userId, passwordHash, session.id),
      );
      return reply.code(204).send();
    },
  );

  api.post(
    '/auth/reset-requests',
    {
      config: { public: true },
      schema: {
        summary: 'Mail a reset link. The answer is the same whether or not the address is known',
        body: z.object({ email: emailSchema }),
        response: {
          202: z.object({ canMail: z.boolean().describe('If not, the operator must reset it.') }),
        },
      },
    },
    async (request, reply) => {
      const { email } = request.body;
      await spendAttempt(services, [
        { subject: ['reset', email], attempts: 3 },
        { subject: ['reset from', normalizeIP(request.ip)], attempts: 20 },
      ]);
      await database.write(async (transaction) => {
        const user = await transaction.db
          .selectFrom('users')
          .select(['id', 'lastAccountId'])
          .where('email', '=', email)
          .executeTakeFirst();
        if (!user || !mail.delivers) return;
        const { url } = await issueLink(transaction, {
          kind: 'reset',
          ids: [user.id],
          baseUrl: publicUrl(config, request),
          now: clock.now(),
        });
        const text = `Choose a new password within the hour:\n\n${url}\n\nIf you did not ask for this, ignore it. Your password stays as it is.`;
        await systemMailJob.schedule(
          transaction,
          { to: email, subject: 'Reset your password', text },
          { accountId: user.lastAccountId ?? '' },
        );
      });
      return reply.code(202).send({ canMail: mail.delivers });
    },
  );

  api.post(
    '/auth/reset',
    {
      config: { public: true },
      schema: {
        summary: 'Set a new password, which signs out every device',
        body: passwordResetSchema,
      },
    },
    async ({ body }, reply) => {
      const [userId = ''] = await readLink(
        { db: database.query },
        'reset',
        body.token,
        clock.now(),
      );
      const passwordHash = await hashPassword(body.password);
      await database.write(async (transaction) => {
        await useUpLink(transaction, body.token);
        await replacePassword(transaction, userId, passwordHash);
      });
      return reply.code(204).send();
    },
  );
}

async function replacePassword(
  transaction: Transaction,
  userId: string,
  passwordHash: string,
  keptSessionId?: string,
): Promise<void> {
  const { db } = transaction;
  await db.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
  await db.deleteFrom('links').where('subject', '=', `reset/${userId}`).execute();
  const sessions = await db
    .selectFrom('sessions')
    .select('id')
    .where('userId', '=', userId)
    .where('apiKeyName', 'is', null)
    .execute();
  for (const { id } of sessions) if (id !== keptSessionId) await endSession(transaction, id);
}
