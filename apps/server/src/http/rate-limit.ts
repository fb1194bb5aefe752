import { fastifyRateLimit, normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { sessionOf } from '../auth/authenticate.ts';
import { throttled } from './problem.ts';

const REQUESTS_A_MINUTE = 3_000;

/** Stops a runaway script. It counts in memory; the limits that guard passwords are in auth/. */
export async function limitRate(api: FastifyInstance): Promise<void> {
  await api.register(fastifyRateLimit, {
    max: REQUESTS_A_MINUTE,
    timeWindow: 60_000,
    // An office shares one address, so signed-in requests are counted for each member.
    keyGenerator: (request) => sessionOf(request)?.memberId ?? normalizeIP(request.ip),
    errorResponseBuilder: (_request, { ttl }) => throttled(ttl),
  });
}
