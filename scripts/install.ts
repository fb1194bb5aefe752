import { existsSync } from 'node:fs';
import { fromRoot } from './support/paths.ts';
import { run } from './support/run.ts';
import { unlessUpToDate } from './support/up-to-date.ts';

const NPM_OPTIONS = [
  // Without this, `prepare` would call the launcher again.
  '--ignore-scripts',
  // Neither NODE_ENV=production nor the settings of an outer npm may leave out the build tools.
  '--include=dev',
  '--global=false',
  '--dry-run=false',
  '--no-audit',
  '--no-fund',
];

/** Brings node_modules in line with the lockfile. */
export async function installDependencies(): Promise<void> {
  await unlessUpToDate(
    {
      inputs: ['package.json', 'package-lock.json', '{apps,packages}/*/package.json', 'patches/*'],
      output: fromRoot('node_modules'),
    },
    async () => {
      console.error('Installing dependencies…');
      // `npm ci` starts by deleting everything, where `npm install` changes only what differs.
      const action = existsSync(fromRoot('node_modules')) ? ['install', '--no-save'] : ['ci'];
      await run(['npm', ...action, ...NPM_OPTIONS]);
      await run([fromRoot('node_modules/.bin/patch-package'), '--error-on-fail']);
    },
  );
}
