import { pathToFileURL } from 'node:url';
import { test } from 'vitest';
import { fromRoot } from '../../scripts/support/paths.ts';
import { run } from '../../scripts/support/run.ts';
import { expectInstallToServeTheApp, scratchFolder } from '../support/installed-package.ts';

test('a git URL installs elsewhere and serves the same app', async () => {
  // A scratch repository of the working tree, so that uncommitted changes are tested too.
  const repository = scratchFolder();
  const git = ['git', `--git-dir=${repository}/.git`, `--work-tree=${fromRoot()}`];
  const author = ['-c', 'user.name=Test', '-c', 'user.email=test@example.com'];
  await run(['git', 'init', repository]);
  await run([...git, 'add', '--all']);
  await run([...git, ...author, 'commit', '--message', 'Working tree']);

  await expectInstallToServeTheApp(`git+${pathToFileURL(repository).href}`);
});
