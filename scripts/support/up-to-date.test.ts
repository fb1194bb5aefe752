import { mkdirSync, mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeEach, expect, test } from 'vitest';
import { unlessUpToDate } from './up-to-date.ts';

let root: string;
const target = () => ({ root, inputs: ['src/**'], output: join(root, 'out.js') });
const write = (file: string, text: string) => writeFileSync(join(root, file), text);

async function rebuilds() {
  let made = false;
  await unlessUpToDate(target(), async () => {
    made = true;
    write('out.js', 'built');
  });
  return made;
}

beforeEach(async () => {
  root = mkdtempSync(join(tmpdir(), 'up-to-date-'));
  mkdirSync(join(root, 'src/testing'), { recursive: true });
  write('src/a.ts', 'one');
  await rebuilds();
  return () => rmSync(root, { recursive: true });
});

test.each([
  ['a file is saved unchanged', () => write('src/a.ts', 'one')],
  ['a test is added', () => write('src/a.test.ts', 'test')],
  ['a test helper is added', () => write('src/testing/helper.ts', 'helper')],
])('skips the work when %s', async (_, change) => {
  change();
  expect(await rebuilds()).toBe(false);
});

test.each([
  ['a file changes', () => write('src/a.ts', 'two')],
  ['a file is renamed', () => renameSync(join(root, 'src/a.ts'), join(root, 'src/b.ts'))],
  ['the output is deleted', () => rmSync(join(root, 'out.js'))],
])('does the work once more when %s', async (_, change) => {
  change();
  expect([await rebuilds(), await rebuilds()]).toEqual([true, false]);
});

test('does not trust the output of a failed run, even after its change is undone', async () => {
  write('src/a.ts', 'broken');
  await expect(unlessUpToDate(target(), () => Promise.reject(new Error('no')))).rejects.toThrow();
  write('src/a.ts', 'one');
  expect(await rebuilds()).toBe(true);
});
