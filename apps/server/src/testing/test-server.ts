import type { Member } from '@crm/core/accounts';
import { onTestFinished } from 'vitest';
import { parseConfig, type Environment } from '../config/config.ts';
import { createLog } from '../log.ts';
import { startServer, type Server } from '../server.ts';
import type { Services } from '../services.ts';
import type { Subject } from '../subject.ts';
import { subjects } from '../subjects.ts';
import { createTestClock, type TestClock } from './clock.ts';
import { createRestClient, type RestClient } from './rest-client.ts';
import { createTestStorage } from './storage.ts';
import { addMember, signUp, type TestUser } from './users.ts';

export { TEST_PASSWORD, type TestUser } from './users.ts';

export interface TestServer {
  url: string;
  readonly services: Services;
  clock: TestClock;
  /** Every line logged so far. */
  logs: string[];
  /** The API as a stranger sees it, or with the headers given. */
  client(headers?: Record<string, string>): RestClient;
  /** Opens a new account. */
  signUp(fields?: Record<string, unknown>): Promise<TestUser>;
  /** Adds a colleague to the account of `admin`, and signs them in. */
  addMember(admin: TestUser, fields?: Partial<Member>): Promise<TestUser>;
  runDueJobs(): Promise<void>;
  /** Moves the clock on, and runs the jobs that have come due. */
  advance(milliseconds: number): Promise<void>;
  /** Stops, and starts again on the same data and port. */
  restart(whileStopped?: () => Promise<void>): Promise<void>;
}

interface TestServerOptions {
  settings?: Environment;
  extraSubjects?: Subject[];
}

/** Starts the real server on an empty database, and removes both when the current test ends. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const storage = await createTestStorage();
  const clock = createTestClock();
  const logs: string[] = [];
  const log = createLog('debug', {
    write(line) {
      logs.push(line);
      if (line.startsWith('{"level":50')) process.stderr.write(line);
    },
  });
  const start = (PORT: string) =>
    startServer({
      config: parseConfig({ PORT, RATE_LIMIT: 'off', ...storage.settings, ...options.settings }),
      subjects: [...subjects, ...(options.extraSubjects ?? [])],
      clock,
      log,
    });

  let server: Server;
  onTestFinished(async () => {
    await server?.close();
    await storage.remove();
  });
  server = await start('0');
  const { url } = server;

  return {
    url,
    get services() {
      return server.services;
    },
    clock,
    logs,
    client: (headers) => createRestClient(url, headers),
    signUp: (fields) => signUp(url, fields),
    addMember: (admin, fields) => addMember(server, admin.accountId, fields),
    runDueJobs: () => server.jobs.runDue(),
    advance(milliseconds) {
      clock.advance(milliseconds);
      return server.jobs.runDue();
    },
    async restart(whileStopped) {
      await server.close();
      await whileStopped?.();
      server = await start(new URL(url).port);
    },
  };
}
