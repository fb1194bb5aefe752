import { signInSchema, signUpSchema } from '@crm/core/accounts';
import { z } from 'zod';
import type { Api } from '../http/api.ts';
import type { Services } from '../services.ts';
import { clearSessionCookie } from './cookie.ts';
import { cookie, handOver, newSessionResource, sessionResource } from './hand-over.ts';
import { endSession } from './sessions.ts';
import { signIn } from './sign-in.ts';
import { checkMaySignUp } from './sign-up-policy.ts';
import { signUp } from './sign-up.ts';

const setupToken = z.string().optional().describe('From the set-up link printed at start.');

export function authRoutes(api: Api, services: Services): void {
  const { config, database } = services;

  api.post(
    '/auth/sign-up',
    {
      config: { public: true },
      schema: {
        summary: 'Open an account with a 14-day trial',
        body: signUpSchema.extend({ cookie, setupToken }),
        response: { 201: newSessionResource },
      },
    },
    async (request, reply) => {
      const { body, headers } = request;
      await checkMaySignUp(services, request, body.setupToken);
      const session = await signUp(services, body, headers['user-agent']);
      return reply.code(201).send(handOver(services, session, reply, body.cookie));
    },
  );

  api.post(
    '/auth/sign-in',
    {
      config: { public: true },
      schema: {
        summary: 'Start a session, in the account last used unless one is named',
        body: signInSchema.extend({ cookie }),
        response: { 200: newSessionResource },
      },
    },
    async ({ body, ip, headers }, reply) => {
      const session = await signIn(services, body, { ip, userAgent: headers['user-agent'] });
      return handOver(services, session, reply, body.cookie);
    },
  );

  api.post(
    '/auth/sign-out',
    { schema: { summary: 'End this session', response: { 204: z.undefined() } } },
    async ({ session }, reply) => {
      await database.write((transaction) => endSession(transaction, session.id));
      clearSessionCookie(config, reply);
      return reply.code(204).send();
    },
  );

  api.get(
    '/auth/session',
    { schema: { summary: 'Who is signed in', response: { 200: sessionResource } } },
    async ({ session }) => session,
  );
}
