import { createHash, hash } from 'node:crypto';
import { existsSync, globSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';
import { fromRoot } from './paths.ts';

export interface Target {
  /** Glob patterns. Tests and their helpers never count. */
  inputs: string[];
  output: string;
  root?: string;
}

const NOT_AN_INPUT = /^(node_modules|testing)$|\.test\.tsx?$/;

function fingerprint(inputs: string[], root: string): string {
  const files = globSync(inputs, {
    cwd: root,
    withFileTypes: true,
    exclude: (entry) => NOT_AN_INPUT.test(entry.name),
  })
    .filter((entry) => entry.isFile() && !NOT_AN_INPUT.test(entry.name))
    .map((entry) => join(entry.parentPath, entry.name));

  const digest = createHash('sha256');
  for (const file of files.sort()) {
    digest.update(`${relative(root, file)}\0${hash('sha256', readFileSync(file))}`);
  }
  return digest.digest('hex');
}

/** Calls `make` unless the output was last made from inputs with exactly this content. */
export async function unlessUpToDate(target: Target, make: () => Promise<void>): Promise<void> {
  const { inputs, output, root = fromRoot() } = target;
  const stamp = join(root, '.cache/stamps', relative(root, output));
  const current = fingerprint(inputs, root);
  if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === current) return;

  // An interrupted run must not leave the old stamp vouching for half an output.
  rmSync(stamp, { force: true });
  await make();
  mkdirSync(dirname(stamp), { recursive: true });
  writeFileSync(stamp, current);
}
