import { pathToFileURL } from 'node:url';
import { build } from './build/index.ts';
import { runChecks } from './checks/run-checks.ts';
import { checks, longChecks } from './checks/steps.ts';
import { installDependencies } from './install.ts';
import { fromRoot, serverBundle, webFolder } from './support/paths.ts';
import { TaskError } from './support/run.ts';

type Task = (args: string[]) => Promise<void>;

/** The program takes over this process, so signals and the exit code need no forwarding. */
function buildAndRun(program: string): Task {
  return async (args) => {
    await build();
    process.env.WEB_DIR ??= webFolder;
    process.argv = [process.execPath, program, ...args];
    await import(pathToFileURL(program).href);
  };
}

const tasks: Record<string, Task> = {
  build,
  start: buildAndRun(serverBundle),
  demo: buildAndRun(fromRoot('apps/server/src/demo/main.ts')),
  bench: buildAndRun(fromRoot('bench/main.ts')),
  test: (args) => runChecks(checks, args),
  'test:long': (args) => runChecks(longChecks, args),
};

// npm scripts name their task first. Without one this is the package's command, which serves.
const args = process.argv.slice(2);
const [, name = 'start'] = args[0] === '--task' ? args.splice(0, 2) : [];

try {
  const task = tasks[name];
  if (!task) throw new TaskError(`There is no task named "${name}".`);
  await installDependencies();
  await task(args);
} catch (error) {
  if (!(error instanceof TaskError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
