import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Services } from '../services.ts';
import { readSessionCookie } from './cookie.ts';
import { checkSession, unauthenticated, type Session } from './sessions.ts';
import { readClaims } from './signing.ts';

declare module 'fastify' {
  interface FastifyRequest {
    /** Who is calling. Not set on a public route. */
    session: Session;
  }
  interface FastifyContextConfig {
    /** Lets the route be called without a session. */
    public?: boolean;
  }
}

/** Guards every route of `api`, so that a new one is private unless it says otherwise. */
export function requireSessions(api: FastifyInstance, services: Services): void {
  api.decorateRequest('session');
  api.addHook('onRequest', async (request) => {
    if (request.routeOptions.config.public) return;
    const token = readBearerToken(request) ?? readSessionCookie(services.config, request) ?? '';
    const session = readClaims(services.secrets.sessionKey, token) as Session | undefined;
    if (!session) throw unauthenticated();
    await checkSession(services, session);
    request.session = session;
  });
}

export function readBearerToken(request: FastifyRequest): string | undefined {
  return request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
}

/** For code that also runs on public routes. */
export function sessionOf(request: { session?: Session }): Session | undefined {
  return request.session;
}
