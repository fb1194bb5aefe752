import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { delimiter } from 'node:path';
import { fromRoot } from './paths.ts';

/** A failure whose message says it all, so it is shown without a stack trace. */
export class TaskError extends Error {}

export interface RunOptions {
  cwd?: string;
  env?: Record<string, string>;
  /** Shows output as it comes. Otherwise it is shown only if the command fails. */
  live?: boolean;
}

/** Runs a command to its end, with the project's own tools on the PATH. */
export async function run(command: string[], options: RunOptions = {}): Promise<void> {
  const [program = '', ...args] = command;
  const path = [fromRoot('node_modules/.bin'), process.env.PATH].join(delimiter);
  const child = spawn(program, args, {
    cwd: options.cwd ?? fromRoot(),
    env: { ...process.env, PATH: path, ...options.env },
    stdio: options.live ? 'inherit' : ['ignore', 'pipe', 'pipe'],
  });

  const output: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr]) {
    stream?.on('data', (chunk: Buffer) => output.push(chunk));
  }
  await once(child, 'close');
  if (child.exitCode !== 0) {
    throw new TaskError(`${Buffer.concat(output).toString()}\`${command.join(' ')}\` failed.`);
  }
}
