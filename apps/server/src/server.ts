import { httpUrl } from './http/addresses.ts';
import { createApp } from './http/app.ts';
import { listen, stopListening } from './http/listen.ts';
import { startJobRunner, type JobRunner } from './jobs/runner.ts';
import { openServices, type ServerOptions } from './open-services.ts';
import type { Services } from './services.ts';

export interface Server {
  /** Its address on this machine. */
  url: string;
  port: number;
  services: Services;
  jobs: JobRunner;
  /** Stops taking requests and jobs, lets those under way finish, and closes the database. */
  close(): Promise<void>;
}

export async function startServer(options: ServerOptions): Promise<Server> {
  const { config, subjects } = options;
  // Closes what has been opened, last first, whether a later step fails or the server stops.
  const opened = new AsyncDisposableStack();
  const close = () => opened.disposeAsync();
  try {
    const services = opened.adopt(await openServices(options), ({ database }) => database.close());
    const app = opened.adopt(await createApp(services, subjects), stopListening);
    const port = await listen(app, config);
    const definitions = subjects.flatMap((subject) => subject.jobs ?? []);
    const jobs = opened.adopt(await startJobRunner(services, definitions), (jobs) => jobs.stop());
    const host = ['0.0.0.0', '::'].includes(config.host) ? 'localhost' : config.host;
    return { url: httpUrl(host, port), port, services, jobs, close };
  } catch (error) {
    await close();
    throw error;
  }
}
