import { hash } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { Config } from '../config/config.ts';
import { isHttps } from './addresses.ts';

/** `page` is the app's HTML, whose own inline scripts are the only ones allowed to run. */
export function addSecurityHeaders(app: FastifyInstance, config: Config, page = ''): void {
  const inlineScripts = [...page.matchAll(/<script[^>]*>(.*?)<\/script>/gs)]
    .flatMap(([, code]) => code || [])
    .map((code) => `'sha256-${hash('sha256', code, 'base64')}'`);

  // Built once: @fastify/helmet would build it again for each request.
  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", ...inlineScripts],
        // React Native for Web writes its styles into the page as it runs.
        styleSrc: ["'self'", "'unsafe-inline'"],
        // A picked file is read from its blob: address.
        connectSrc: ["'self'", 'blob:'],
        imgSrc: ["'self'", 'data:', 'blob:'],
        mediaSrc: ["'self'", 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    referrerPolicy: { policy: 'same-origin' },
    xFrameOptions: { action: 'deny' },
    // Over plain HTTP on a local network, browsers ignore these and log an error for it.
    strictTransportSecurity: isHttps(config) && { includeSubDomains: false },
    crossOriginOpenerPolicy: isHttps(config),
    originAgentCluster: isHttps(config),
  });
  app.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, () => done()),
  );
}
