import { mkdirSync } from 'node:fs';
import { appFolder, fromRoot } from './paths.ts';
import { run } from './run.ts';

/** Runs `expo export` and answers with the folder that it wrote. */
export async function exportApp(name: string, args: string[], live = false): Promise<string> {
  // Metro keeps its caches in the temporary folder. One inside the checkout survives a restart
  // and is not shared with other checkouts.
  const cache = fromRoot('.cache/metro', name);
  mkdirSync(cache, { recursive: true });
  const output = fromRoot('.cache/export', name);
  await run(['expo', 'export', '--output-dir', output, ...args], {
    cwd: appFolder,
    env: { TMPDIR: cache, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    live,
  });
  return output;
}
