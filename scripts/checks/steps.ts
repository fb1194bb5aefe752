import { globSync } from 'node:fs';
import { build } from '../build/index.ts';
import { exportApp } from '../support/expo.ts';
import { appFolder, fromRoot } from '../support/paths.ts';
import { run } from '../support/run.ts';
import { requireSystemPackage } from './system-packages.ts';

export interface Step {
  /** Set-up, done once however many steps name it. */
  needs?: (() => Promise<void>)[];
  run: (args: string[], live: boolean) => Promise<unknown>;
}

const chromium = (): Promise<void> => requireSystemPackage('chromium');
const postgresql = (): Promise<void> => requireSystemPackage('postgresql');

/** Arguments from the command line follow the command, in place of `defaults`. */
function tool(command: string, defaults: string[] = [], cwd?: string): Step['run'] {
  return (args, live) =>
    run([...command.split(' '), ...(args.length > 0 ? args : defaults)], { cwd, live });
}

const typeScriptProjects = globSync('{.,apps/*,packages/*}/tsconfig.json', { cwd: fromRoot() });
// Hermes ships no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

/** Slowest first, so that no core idles at the end. */
export const checks: Record<string, Step> = {
  browser: { needs: [chromium, build], run: tool('playwright test') },
  bundles: {
    run: (args, live) =>
      exportApp('phones', ['-p', 'ios', '-p', 'android', ...bytecode, ...args], live),
  },
  lint: { run: tool('eslint --max-warnings 0') },
  native: { needs: [build], run: tool('jest', [], appFolder) },
  postgres: { needs: [postgresql], run: tool('vitest run --project postgres') },
  sqlite: { run: tool('vitest run --project sqlite') },
  types: { run: tool('tsc --build', typeScriptProjects) },
  unit: { run: tool('vitest run --project unit') },
  package: { needs: [build], run: tool('vitest run --project package') },
  unused: { run: tool('knip --files --dependencies --exports --cycles') },
  format: { run: tool('prettier --check --cache', ['.']) },
};

export const longChecks: Record<string, Step> = {
  long: { needs: [chromium, postgresql, build], run: tool('vitest run --project long') },
};
