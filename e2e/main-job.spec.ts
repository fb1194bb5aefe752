import { App } from './pages/app.ts';
import { restApi } from './support/account.ts';
import { connectSandbox } from './support/business.ts';
import { expect, test } from './support/fixtures.ts';

test.use({ privateServer: true });

test('a customer writes, a rep answers, the deal is won, and it all survives a restart', async ({
  page,
  openDevice,
  server,
}) => {
  const user = { email: 'marta@example.com', password: 'seven green bicycles' };
  const rep = new App(page);
  await page.goto('/');
  await rep.expectAccessible();
  await rep.button('Start free trial').click();
  await rep.field('Name').fill('Marta Vidal');
  await rep.field('E-mail').fill(user.email);
  await page.getByLabel('Password', { exact: true }).fill(user.password);
  await rep.field('Company name').fill('Vidal Bikes');
  await page.keyboard.press('Enter');

  for (const stage of ['New', 'Contacted', 'Proposal', 'Won', 'Lost']) {
    await expect(rep.board.column(stage)).toContainText('No leads in this stage');
  }
  await rep.openSetting('Subscription');
  await expect(rep.text('14 days left')).toBeVisible();
  await rep.open('Pipeline');

  const other = await App.signIn(await openDevice(), user);
  const { token } = await restApi(server.url)('POST', '/auth/sign-in', user);
  const receive = await connectSandbox(restApi(server.url, token));
  await receive({});
  for (const { board } of [rep, other]) {
    await expect(board.card('Bea Soler', 'New').getByLabel('1 unread message')).toBeVisible();
  }
  await rep.expectAccessible();

  await rep.openChat('Bea Soler');
  await rep.chat.send('Yes, it is!');
  await expect(rep.chat.status('Yes, it is!', 'Sent')).toBeVisible();
  await rep.expectAccessible();
  await rep.open('Pipeline');
  await rep.board.drag('Bea Soler', 'Won');
  await expect(other.board.card('Bea Soler', 'Won').getByLabel('Owner: Marta Vidal')).toBeVisible();

  await server.restart();
  await receive({ body: 'Thanks!' });
  await expect(other.board.card('Bea Soler', 'Won').getByLabel('1 unread message')).toBeVisible();
  const fresh = await App.signIn(await openDevice(), user);
  await fresh.board.card('Bea Soler', 'Won').click();
  await expect(fresh.page.getByRole('log', { name: 'Timeline' })).toContainText(
    /Thanks!.*Moved from New to Won.*Yes, it is!.*Is it available\?/,
  );
});

test('signing out forgets the account in every tab', async ({ page, account, context }) => {
  const app = await App.signIn(page, account);
  const tab = await context.newPage();
  await tab.goto('/inbox');
  await expect(tab.getByText('No chats yet')).toBeVisible();
  await app.open('Settings');
  await app.button('Sign out').click();

  await expect(tab).toHaveURL('/sign-in');
  await expect
    .poll(() =>
      page.evaluate(() =>
        indexedDB
          .databases()
          .then((all) => all.map(({ name }) => name).filter((name) => name?.startsWith('crm'))),
      ),
    )
    .toEqual([]);
  await expect.poll(() => context.cookies()).toEqual([]);
});
