import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Config } from '../config/config.ts';
import { isHttps } from '../http/addresses.ts';
import { Problem } from '../http/problem.ts';

/** The longest that browsers allow, in seconds. The server decides when the session ends. */
const COOKIE_LIFETIME = 400 * 24 * 60 * 60;

function cookieName(config: Config, request: FastifyRequest): string {
  if (config.publicUrl) return isHttps(config) ? '__Host-crm_session' : 'crm_session';
  // Cookies ignore ports, so a demo and a real server on one machine would sign each other out.
  return `crm_session_${request.port ?? 80}`;
}

const attributes = (config: Config) =>
  ({ path: '/', httpOnly: true, sameSite: 'lax', secure: isHttps(config) }) as const;

export function setSessionCookie(config: Config, reply: FastifyReply, token: string): void {
  reply.setCookie(cookieName(config, reply.request), token, {
    ...attributes(config),
    maxAge: COOKIE_LIFETIME,
  });
}

export function clearSessionCookie(config: Config, reply: FastifyReply): void {
  reply.clearCookie(cookieName(config, reply.request), attributes(config));
}

/** Browsers attach the cookie for other pages too, so those may not write or open a socket with it. */
export function readSessionCookie(config: Config, request: FastifyRequest): string | undefined {
  const token = request.cookies[cookieName(config, request)];
  const onlyReads = ['GET', 'HEAD'].includes(request.method) && !request.ws;
  if (token && !onlyReads && isFromAnotherOrigin(config, request)) {
    throw new Problem(
      403,
      'crossOrigin',
      'This request came from another site. If the server is behind a proxy, set its PUBLIC_URL.',
    );
  }
  return token;
}

function isFromAnotherOrigin(config: Config, { headers, host }: FastifyRequest): boolean {
  // Every browser names the origin of a write or a socket, so a request without one is a script's.
  const { origin } = headers;
  if (origin === undefined || origin === config.publicUrl) return false;
  const site = headers['sec-fetch-site'];
  return site ? site !== 'same-origin' : URL.parse(origin)?.host !== host;
}
