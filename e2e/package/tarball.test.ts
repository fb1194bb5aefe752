import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'vitest';
import { run } from '../../scripts/support/run.ts';
import { expectInstallToServeTheApp, scratchFolder } from '../support/installed-package.ts';

test('the npm pack tarball installs elsewhere and serves the same app', async () => {
  const folder = scratchFolder();
  await run(['npm', 'pack', '--pack-destination', folder]);
  await expectInstallToServeTheApp(join(folder, readdirSync(folder)[0]!));
});
