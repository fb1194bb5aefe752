import { fastifyCompress } from '@fastify/compress';
import { fastifyCookie } from '@fastify/cookie';
import { fastifyWebsocket } from '@fastify/websocket';
import { fastify, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import { requireSessions } from '../auth/authenticate.ts';
import type { Services } from '../services.ts';
import type { Subject } from '../subject.ts';
import { API_PREFIX } from './api.ts';
import { answerWithProblem } from './error-handler.ts';
import { describeApi } from './openapi.ts';
import { notFound, Problem } from './problem.ts';
import { limitRate } from './rate-limit.ts';
import { RequestLog } from './request-log.ts';
import { addSecurityHeaders } from './security-headers.ts';
import { readPage, serveWebApp } from './web-app.ts';

/** For a request's body and a socket's frame. A route that takes files sets its own. */
const SIZE_LIMIT = 1024 * 1024;
const REQUEST_TIMEOUT = 120_000;
/** Smaller answers arrive in one round trip anyway. */
const COMPRESSION_THRESHOLD = 8 * 1024;

export async function createApp(services: Services, subjects: Subject[]): Promise<FastifyInstance> {
  const { config, database, log } = services;
  const loggerInstance: FastifyBaseLogger = log;
  const app = fastify({
    loggerInstance,
    logController: new RequestLog(),
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    bodyLimit: SIZE_LIMIT,
    requestTimeout: REQUEST_TIMEOUT,
    frameworkErrors: answerWithProblem,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerWithProblem);
  await app.register(fastifyWebsocket, { options: { maxPayload: SIZE_LIMIT } });

  const page = readPage(config.webDirectory);
  addSecurityHeaders(app, config, page);
  if (page) {
    await serveWebApp(app, config.webDirectory);
  } else {
    log.warn({ directory: config.webDirectory }, 'WEB_DIR holds no app, so only the API is served');
    app.setNotFoundHandler((_request, reply) => reply.send(notFound('route')));
  }

  app.get('/healthz', async () => {
    await sql`select 1`.execute(database.query).catch(() => {
      throw new Problem(503, 'unavailable', 'The database cannot be reached.');
    });
    return { status: 'ok' };
  });
  await app.register((api) => addApi(api, services, subjects), { prefix: API_PREFIX });
  return app;
}

async function addApi(
  api: FastifyInstance,
  services: Services,
  subjects: Subject[],
): Promise<void> {
  acceptOnlyJson(api);
  api.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  await api.register(fastifyCookie);
  requireSessions(api, services);
  if (services.config.rateLimit) await limitRate(api);
  await api.register(fastifyCompress, {
    threshold: COMPRESSION_THRESHOLD,
    globalDecompression: false,
  });
  await describeApi(api);
  // Each has a scope of its own, so that its parsers and hooks touch no other subject.
  for (const subject of subjects) api.register(async (scope) => subject.routes?.(scope, services));
}

/** Many clients label every request as JSON, also a POST or DELETE that has no body. */
function acceptOnlyJson(api: FastifyInstance): void {
  const parse = api.getDefaultJsonParser('error', 'error');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body ? parse(request, body, done) : done(null)),
  );
}
