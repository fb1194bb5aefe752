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

const PARTS = [
  { name: 'server', script: 'server.ts', inputs: ['apps/server/**'], output: serverBundle },
  {
    name: 'web app',
    script: 'web.ts',
    inputs: ['apps/app/*', 'apps/app/{src,assets,public}/**', 'packages/client/src/**'],
    output: webFolder,
  },
];

/** Builds whatever in dist/ is out of date. */
export async function build(): Promise<void> {
  for (const { name, script, inputs, output } of PARTS) {
    await unlessUpToDate({ inputs: [...SHARED_INPUTS, ...inputs], output }, async () => {
      // Progress goes to stderr because `npm pack` prints the tarball's name on stdout.
      console.error(`Building the ${name}…`);
      // A process of its own keeps the bundlers out of the memory of the server that follows.
      await run([process.execPath, fromRoot('scripts/build', script)]);
    });
  }
}
