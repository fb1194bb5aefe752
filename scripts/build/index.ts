import { exportApp } from '../support/expo.ts';
import { fromRoot, serverBundle, webFolder } from '../support/paths.ts';
import { run } from '../support/run.ts';
import { unlessUpToDate } from '../support/up-to-date.ts';

const SHARED_INPUTS = [
  'package.json',
  'package-lock.json',
  'tsconfig.base.json',
  'packages/*/package.json',
  'packages/core/src/**',
  'scripts/{build,support}/**',
];
const SERVER_INPUTS = [...SHARED_INPUTS, 'apps/server/**'];
const WEB_INPUTS = [
  ...SHARED_INPUTS,
  'apps/app/*',
  'apps/app/{src,assets,public}/**',
  'packages/client/src/**',
];

/** A process of its own keeps the bundlers out of the memory of the server that follows. */
function runScript(name: string, ...args: string[]): Promise<void> {
  return run([process.execPath, fromRoot('scripts/build', name), ...args]);
}

/** Builds what is out of date in dist/. Progress goes to stderr, as stdout is `npm pack`'s. */
export async function build(): Promise<void> {
  await unlessUpToDate({ inputs: SERVER_INPUTS, output: serverBundle }, async () => {
    console.error('Building the server…');
    await runScript('server.ts');
  });
  await unlessUpToDate({ inputs: WEB_INPUTS, output: webFolder }, async () => {
    console.error('Building the web app…');
    await runScript('web.ts', await exportApp('web', ['--platform', 'web']));
  });
}
