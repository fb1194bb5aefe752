import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import type { Config } from '../config/config.ts';
import { StartupError } from '../startup-error.ts';

/** How long requests and sockets get to finish when the server stops. */
const GRACE_PERIOD = 3_000;

/** Returns the port, which the system chooses when PORT is 0. */
export async function listen(app: FastifyInstance, { host, port }: Config): Promise<number> {
  const unknownHost = `HOST ${host} is not an address of this machine.`;
  const advice: Record<string, string> = {
    EADDRINUSE: `Port ${port} is already in use. Stop the program that has it, or set PORT to another.`,
    EACCES: `This user may not listen on port ${port}. Set PORT to 1024 or above.`,
    EADDRNOTAVAIL: unknownHost,
    ENOTFOUND: unknownHost,
    EAI_AGAIN: unknownHost,
  };
  await app.listen({ host, port }).catch((error: unknown) => {
    const message = advice[String((error as NodeJS.ErrnoException).code)];
    throw message ? new StartupError(message) : error;
  });
  return (app.server.address() as AddressInfo).port;
}

export async function stopListening(app: FastifyInstance): Promise<void> {
  // A phone that has lost its signal would never finish its side.
  const deadline = setTimeout(() => {
    app.server.closeAllConnections();
    for (const socket of app.websocketServer.clients) socket.terminate();
  }, GRACE_PERIOD);
  await app.close();
  clearTimeout(deadline);
}
