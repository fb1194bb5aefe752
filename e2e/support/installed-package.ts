import { globSync, mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { webFolder } from '../../scripts/support/paths.ts';
import { run } from '../../scripts/support/run.ts';
import { createAccount } from './account.ts';
import { Server } from './server.ts';

/** A folder outside the checkout, where nothing can lean on its node_modules. */
export function scratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'crm-package-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

function filesIn(folder: string): string[] {
  return globSync('**', { cwd: folder, exclude: ['**/*.{br,gz}'] }).filter((file) =>
    statSync(join(folder, file)).isFile(),
  );
}

function withoutHashes(files: string[]): string[] {
  return files.map((file) => file.replace(/[0-9a-f]{32}/, '')).sort();
}

/** Installs the package from `source`, runs its command and compares it with this checkout. */
export async function expectInstallToServeTheApp(source: string): Promise<void> {
  const folder = scratchFolder();
  writeFileSync(join(folder, 'package.json'), '{}');
  await run(['npm', 'install', '--no-audit', source], { cwd: folder });
  await using server = await Server.launch({
    command: [join(folder, 'node_modules/.bin/messenger-sales-crm')],
  });

  const installed = join(folder, 'node_modules/messenger-sales-crm/dist/web');
  const files = filesIn(installed);
  // A git install makes a build of its own, whose bytes and so whose hashes may differ.
  expect(withoutHashes(files)).toEqual(withoutHashes(filesIn(webFolder)));
  expect(files).toEqual(expect.arrayContaining(['index.html', 'sw.js']));
  for (const file of files) {
    const served = Buffer.from(await (await fetch(`${server.url}/${file}`)).arrayBuffer());
    expect(served.equals(readFileSync(join(installed, file))), file).toBe(true);
  }

  const { api } = await createAccount(server.url);
  await api('POST', '/leads', { name: 'Rui Lopes' });
  await server.restart();
  expect(await api('GET', '/leads')).toMatchObject({ items: [{ contact: { name: 'Rui Lopes' } }] });
}
