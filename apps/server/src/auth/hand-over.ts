import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Services } from '../services.ts';
import { setSessionCookie } from './cookie.ts';
import type { Session } from './sessions.ts';
import { signClaims } from './signing.ts';

export const cookie = z
  .boolean()
  .default(false)
  .describe('Sets an HttpOnly cookie in place of answering with the token.');

export const sessionResource = z.object({ accountId: z.string(), memberId: z.string() });

export const newSessionResource = sessionResource.extend({ token: z.string().optional() });

export function handOver(
  { config, secrets }: Services,
  session: Session,
  reply: FastifyReply,
  asCookie: boolean,
): z.output<typeof newSessionResource> {
  const token = signClaims(secrets.sessionKey, session);
  if (!asCookie) return { ...session, token };
  setSessionCookie(config, reply, token);
  return session;
}
