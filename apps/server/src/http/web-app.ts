import { existsSync, readFileSync } from 'node:fs';
import { extname, join, relative } from 'node:path';
import { fastifyStatic } from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from './problem.ts';

/** Expo puts a hash of the content in the names of the files in these folders. */
const HASHED_FILE = /^(_expo[/\\]static|assets)[/\\]/;

/** The app's one page, or nothing if the app has not been built. */
export function readPage(directory: string): string | undefined {
  const file = join(directory, 'index.html');
  return existsSync(file) ? readFileSync(file, 'utf8') : undefined;
}

/** Serves the built app, from the `.br` and `.gz` files beside the originals where it can. */
export async function serveWebApp(app: FastifyInstance, directory: string): Promise<void> {
  await app.register(fastifyStatic, {
    root: directory,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, file) {
      const isHashed = HASHED_FILE.test(relative(directory, file));
      reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });

  // Each view of the app has its own URL. A missing file must not be answered with the page,
  // which a browser would then cache as a script.
  app.setNotFoundHandler((request, reply) => {
    const [path = ''] = request.url.split('?');
    const isView =
      ['GET', 'HEAD'].includes(request.method) && !path.startsWith('/api/') && !extname(path);
    return isView ? reply.sendFile('index.html') : reply.send(notFound('route'));
  });
}
