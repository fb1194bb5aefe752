import { isIP } from 'node:net';
import { DAY } from '@crm/core/values';
import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import { Problem } from '../http/problem.ts';
import type { Services } from '../services.ts';
import { readClaims, signClaims } from './signing.ts';
import { spendAttempt } from './throttle.ts';

const SETUP_LINK_LIFETIME = DAY;
const FORWARDING_HEADER = /^(forwarded|via|x-forwarded-.+|x-real-ip|.+-(client|connecting)-ip)$/;

/** The token is in the fragment, which browsers send to no server or proxy. */
export function createSetupLink({ secrets, clock }: Services, serverUrl: string): string {
  const expiresAt = clock.now() + SETUP_LINK_LIFETIME;
  return `${serverUrl}/sign-up#setup=${signClaims(secrets.setupKey, expiresAt)}`;
}

/** Throws unless the SIGN_UP setting lets this request open an account. */
export async function checkMaySignUp(
  services: Services,
  request: FastifyRequest,
  setupToken = '',
): Promise<void> {
  if (isFromThisMachine(request)) return;
  const { config, secrets, clock } = services;
  const linkExpiresAt = Number(readClaims(secrets.setupKey, setupToken) ?? 0);
  if (config.signUp === 'local' && linkExpiresAt <= clock.now()) {
    throw new Problem(
      403,
      'signUpClosed',
      /* i18n */ 'This server takes no sign-ups from other devices. Ask for an invitation, or use the set-up link that it prints at each start.',
    );
  }
  await spendAttempt(services, [{ subject: ['sign-up', normalizeIP(request.ip)], attempts: 10 }]);
}

function isFromThisMachine({ socket, headers }: FastifyRequest): boolean {
  const { remoteAddress = '', localAddress } = socket;
  // A proxy on this machine connects from it too, and so does a browser here that shows a page
  // whose domain was pointed at 127.0.0.1. They give themselves away by these headers.
  const urls = [`http://${headers.host}`, ...(headers.origin ? [headers.origin] : [])];
  return (
    (remoteAddress === localAddress || remoteAddress.startsWith('127.')) &&
    !Object.keys(headers).some((name) => FORWARDING_HEADER.test(name)) &&
    urls.every(hasNoDomain)
  );
}

function hasNoDomain(url: string): boolean {
  const hostname = URL.parse(url)?.hostname ?? '';
  return hostname === 'localhost' || isIP(hostname.replace(/^\[|\]$/g, '')) !== 0;
}
