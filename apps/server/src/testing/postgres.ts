import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, globSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const run = promisify(execFile);

export interface Postgres {
  url: string;
  stop(): Promise<void>;
}

/** Starts a throwaway PostgreSQL on a free port. `settings` are those of postgresql.conf. */
export async function startPostgres(settings: string[] = []): Promise<Postgres> {
  const directory = mkdtempSync(join(tmpdir(), 'crm-postgres-'));
  // PostgreSQL refuses to run as root.
  const owner = process.getuid?.() === 0 ? await findUser('nobody') : undefined;
  if (owner) chownSync(directory, owner.uid, owner.gid);
  const tool = (name: string, ...parameters: string[]) =>
    run(findTool(name), ['--pgdata', join(directory, 'data'), ...parameters], {
      ...owner,
      cwd: directory,
    });

  const port = await findFreePort();
  const options = [
    `port=${port}`,
    'listen_addresses=127.0.0.1',
    `unix_socket_directories=${directory}`,
    ...settings,
  ];
  await tool(
    'initdb',
    '--username=crm',
    '--auth=trust',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  );
  await tool('pg_ctl', 'start', '--log=log', `--options=-c ${options.join(' -c ')}`);
  return {
    url: `postgres://crm@127.0.0.1:${port}/postgres`,
    async stop() {
      await tool('pg_ctl', 'stop', '--mode=immediate');
      rmSync(directory, { recursive: true });
    },
  };
}

/** Vitest's global set-up: one PostgreSQL for the run, in which each test server makes a database. */
export default async function setup(): Promise<() => Promise<void>> {
  const postgres = await startPostgres(['fsync=off', 'max_connections=300']);
  process.env.TEST_POSTGRES_URL = postgres.url;
  return postgres.stop;
}

/** Debian keeps the server's programs off the PATH. */
function findTool(name: string): string {
  return globSync(`/usr/lib/postgresql/*/bin/${name}`).sort().at(-1) ?? name;
}

async function findUser(name: string): Promise<{ uid: number; gid: number }> {
  const id = async (flag: string) => Number((await run('id', [flag, name])).stdout);
  return { uid: await id('-u'), gid: await id('-g') };
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await promisify(server.close.bind(server))();
  return port;
}
