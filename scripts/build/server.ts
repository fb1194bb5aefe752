import { globSync, rmSync } from 'node:fs';
import { build } from 'esbuild';
import { fromRoot } from '../support/paths.ts';

const source = fromRoot('apps/server/src');

for (const stale of globSync('dist/*.js', { cwd: fromRoot() })) rmSync(fromRoot(stale));

await build({
  absWorkingDir: source,
  // Every `name.worker.ts` becomes `dist/name.worker.js`, beside `main.js`.
  entryPoints: ['main.ts', ...globSync('**/*.worker.ts', { cwd: source })],
  entryNames: '[name]',
  outdir: fromRoot('dist'),
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node24',
  // An optional add-on of pg, which is never loaded.
  external: ['pg-native'],
  // The bundled CommonJS packages still `require` Node's own modules.
  banner: {
    js: "const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);",
  },
});
