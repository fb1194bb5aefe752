// Turns Expo's web export into dist/web.
import { globSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { webFolder } from '../support/paths.ts';

async function writeServiceWorker(folder: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: join(folder, 'sw.js'),
    globDirectory: folder,
    globPatterns: ['**/*'],
    // This also replaces the default, which would drop fonts that come from node_modules.
    globIgnores: ['metadata.json'],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\b/,
    maximumFileSizeToCacheInBytes: 10_000_000,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(api|healthz)([/?]|$)/],
    // A new version waits until the page posts SKIP_WAITING, at a moment that loses no typing.
    skipWaiting: false,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  // A file left out of the cache would only show as a broken reload while offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

async function precompress(file: string): Promise<void> {
  const content = await readFile(file);
  // Brotli's two highest levels take many times as long, on every build, for a little less size.
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content, { params }));
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
}

const exported = process.argv[2];
if (!exported) throw new Error("Name the folder of Expo's web export.");

await writeServiceWorker(exported);
const compressible = globSync('**/*.{html,js,css,json,webmanifest,svg,ttf,wasm}', {
  cwd: exported,
});
await Promise.all(compressible.map((file) => precompress(join(exported, file))));

// Swapped in last, so a running server keeps its app during the build and after a failed one.
await rm(webFolder, { recursive: true, force: true });
await mkdir(dirname(webFolder), { recursive: true });
await rename(exported, webFolder);
