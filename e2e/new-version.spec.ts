import { appendFileSync, cpSync, globSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { webFolder } from '../scripts/support/paths.ts';
import { App } from './pages/app.ts';
import { createAccount } from './support/account.ts';
import { expect, test } from './support/fixtures.ts';
import { Server } from './support/server.ts';

test('an open app moves to a new version by itself', async ({ browser }, { outputDir }) => {
  const WEB_DIR = join(outputDir, 'web');
  cpSync(webFolder, WEB_DIR, { recursive: true });
  await using server = await Server.launch({ settings: { WEB_DIR } });
  await using context = await browser.newContext({ baseURL: server.url });
  const page = await context.newPage();
  const app = await App.signIn(page, await createAccount(server.url));
  await app.goOffline();

  const [html, worker] = [join(WEB_DIR, 'index.html'), join(WEB_DIR, 'sw.js')];
  for (const copy of globSync('{index.html,sw.js}.*', { cwd: WEB_DIR }))
    rmSync(join(WEB_DIR, copy));
  appendFileSync(html, '<meta name="version" content="next">');
  writeFileSync(
    worker,
    readFileSync(worker, 'utf8').replace(/(url:"index.html",revision:")\w+/, '$1next'),
  );
  await server.restart();
  await context.setOffline(false);

  await expect(page.locator('meta[name=version]')).toBeAttached();
  await expect(app.board.column('New')).toBeVisible();
});
