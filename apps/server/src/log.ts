import { pino, type DestinationStream, type Logger } from 'pino';
import type { Config } from './config/config.ts';

export type Log = Logger;

/** Writes JSON lines, to standard output unless given a destination. */
export function createLog(level: Config['logLevel'], destination?: DestinationStream): Log {
  // Fastify and its plugins put whole URLs, with their query strings, under these names.
  const redact = { paths: ['path', 'req.url'], remove: true };
  return pino({ level, redact, serializers: { err: describeError } }, destination);
}

/** Errors carry rows, request bodies and headers in their other properties, so those stay out. */
function describeError(error: NodeJS.ErrnoException): object {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}
