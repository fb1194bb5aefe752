import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { createAccount, type Account } from './account.ts';
import { BrowserErrors, SERVER_DOWN } from './browser-errors.ts';
import { SCREENS, type Screen } from './screens.ts';
import { Server } from './server.ts';

interface TestFixtures {
  /** `test.use({ privateServer: true })` gives each test a server that it may stop or kill. */
  privateServer: boolean;
  server: Server;
  /** A new business on that server, made through the REST API. No browser is signed in to it. */
  account: Account;
  /** Another device, with storage of its own. By default it has the other screen size. */
  openDevice: (screen?: Screen) => Promise<Page>;
  browserErrors: BrowserErrors;
}

interface WorkerFixtures {
  sharedServer: Server;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  sharedServer: [
    async ({}, use) => {
      await using server = await Server.launch();
      await use(server);
    },
    { scope: 'worker' },
  ],

  privateServer: [false, { option: true }],

  server: async ({ privateServer, sharedServer }, use, testInfo) => {
    await using ownServer = privateServer ? await Server.launch() : undefined;
    const server = ownServer ?? sharedServer;
    const logStart = server.output.length;
    await use(server);
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server log', { body: server.output.slice(logStart) });
    }
  },

  baseURL: ({ server }, use) => use(server.url),

  account: async ({ server }, use) => use(await createAccount(server.url)),

  browserErrors: async ({ privateServer }, use) => {
    const errors = new BrowserErrors();
    if (privateServer) errors.allow(SERVER_DOWN);
    await use(errors);
    expect(errors.unexpected(), 'errors in the browser').toEqual([]);
  },

  context: async ({ context, browserErrors }, use) => {
    browserErrors.watch(context);
    await use(context);
  },

  openDevice: async ({ browser, baseURL, isMobile, browserErrors }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (screen = isMobile ? 'desktop' : 'phone') => {
      const context = await browser.newContext({ ...SCREENS[screen], baseURL });
      contexts.push(context);
      browserErrors.watch(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
