import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { serverBundle } from '../../scripts/support/paths.ts';

export interface ServerOptions {
  /** The built server by default. */
  command?: string[];
  settings?: Record<string, string>;
}

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** The real server in a process of its own. Its port and data outlive a restart. */
export class Server {
  readonly url: string;
  /** What every run so far has printed. */
  output = '';
  readonly #folder = mkdtempSync(join(tmpdir(), 'crm-server-'));
  readonly dataDirectory = join(this.#folder, 'data');
  readonly #command: string[];
  readonly #env: NodeJS.ProcessEnv;
  #child: ChildProcess | undefined;

  private constructor(port: number, { command, settings }: ServerOptions) {
    this.url = `http://127.0.0.1:${port}`;
    this.#command = command ?? [process.execPath, serverBundle];
    // Nothing else is inherited, so a developer's own DATABASE_URL is never touched.
    this.#env = {
      PATH: process.env.PATH,
      PORT: String(port),
      DATA_DIR: this.dataDirectory,
      RATE_LIMIT: 'off',
      ...settings,
    };
  }

  static async launch(options: ServerOptions = {}): Promise<Server> {
    const server = new Server(await freePort(), options);
    await server.start();
    return server;
  }

  /** Resolves once the server answers. */
  async start(): Promise<void> {
    const [program = '', ...args] = this.#command;
    const child = spawn(program, args, { cwd: this.#folder, env: this.#env });
    this.#child = child;
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text: string) => (this.output += text));
    }
    await once(child, 'spawn');
    while (!(await this.#isHealthy())) {
      if (!this.#isRunning()) throw new Error(`The server did not start:\n${this.output}`);
      await sleep(25);
    }
  }

  /** A clean shutdown. */
  stop(): Promise<void> {
    return this.#end('SIGTERM');
  }

  /** A crash: the server gets no chance to tidy up. */
  kill(): Promise<void> {
    return this.#end('SIGKILL');
  }

  async restart(): Promise<void> {
    await this.stop();
    await this.start();
  }

  async [Symbol.asyncDispose](): Promise<void> {
    await this.stop();
    rmSync(this.#folder, { recursive: true, force: true });
  }

  #isRunning(): boolean {
    return this.#child?.exitCode === null && this.#child.signalCode === null;
  }

  #isHealthy(): Promise<boolean> {
    return fetch(`${this.url}/healthz`).then(
      (response) => response.ok,
      () => false,
    );
  }

  async #end(signal: NodeJS.Signals): Promise<void> {
    if (!this.#child || !this.#isRunning()) return;
    this.#child.kill(signal);
    await once(this.#child, 'exit');
  }
}
