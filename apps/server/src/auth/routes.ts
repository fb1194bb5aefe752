import { signInSchema, signUpSchema } from '@crm/core/accounts';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Api } from '../http/api.ts';
import type { Services } from '../services.ts';
import { clearSessionCookie, setSessionCookie } from './cookie.ts';
import { endSession, type Session } from './sessions.ts';
import { signIn } from './sign-in.ts';
import { checkMaySignUp } from './sign-up-policy.ts';
import { signUp } from './sign-up.ts';
import { signClaims } from './signing.ts';

const cookie = z
  .boolean()
  .default(false)
  .describe('Sets an HttpOnly cookie in place of answering with the token.');
const setupToken = z.string().optional().describe('From the set-up link printed at start.');

const sessionResource = z.object({ accountId: z.string(), memberId: z.string() });
const newSessionResource = sessionResource.extend({ token: z.string().optional() });

export function authRoutes(api: Api, services: Services): void {
  const { config, secrets, database } = services;

  function handOver(session: Session, reply: FastifyReply, asCookie: boolean) {
    const token = signClaims(secrets.sessionKey, session);
    if (!asCookie) return { ...session, token };
    setSessionCookie(config, reply, token);
    return session;
  }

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
      return reply.code(201).send(handOver(session, reply, body.cookie));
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
      return handOver(session, reply, body.cookie);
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
