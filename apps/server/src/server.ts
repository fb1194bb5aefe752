import { mkdirSync } from 'node:fs';
import type { Clock } from './clock.ts';
import type { Config } from './config/config.ts';
import { loadSecrets } from './config/secrets.ts';
import { openDatabase } from './db/open.ts';
import { createApp } from './http/app.ts';
import { startJobRunner, type JobRunner } from './jobs/runner.ts';
import type { Log } from './log.ts';
import type { Services } from './services.ts';
import type { Subject } from './subject.ts';

export interface ServerOptions {
  config: Config;
  subjects: Subject[];
  clock: Clock;
  log: Log;
}

export interface Server {
  url: string;
  services: Services;
  jobs: JobRunner;
  close(): Promise<void>;
}

export async function startServer({
  config,
  subjects,
  clock,
  log,
}: ServerOptions): Promise<Server> {
  mkdirSync(config.dataDirectory, { recursive: true, mode: 0o700 });
  const database = await openDatabase(config, log);
  const secrets = await loadSecrets(config, database);
  const services = { config, secrets, clock, log, database };
  const app = await createApp(services, subjects);
  const url = await app.listen({ port: config.port, host: config.host });
  const jobs = await startJobRunner(
    services,
    subjects.flatMap((subject) => subject.jobs ?? []),
  );
  return {
    url,
    services,
    jobs,
    async close() {
      await app.close();
      await jobs.stop();
      await database.close();
    },
  };
}
