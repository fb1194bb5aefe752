import { App } from './pages/app.ts';
import { connectSandbox } from './support/business.ts';
import { expect, test } from './support/fixtures.ts';

test('work done offline survives a reload, is listed, and reaches a second device', async ({
  page,
  account,
  openDevice,
}) => {
  await (
    await connectSandbox(account.api)
  )({});
  const [app, other] = [
    await App.signIn(page, account),
    await App.signIn(await openDevice(), account),
  ];
  await app.openChat('Bea Soler');
  await expect(app.chat.bubble('Is it available?')).toBeVisible();
  await app.goOffline();

  await app.chat.send('It is, until Friday');
  await expect(app.chat.bubble('until Friday')).toContainText('Sending');
  await app.open('Pipeline');
  await app.board.moveByMenu('Bea Soler', 'Contacted');
  await app.board.card('Bea Soler', 'Contacted').click();
  await app.field('Note').fill('Wants it in red');
  await app.button('Add note').click();
  await expect(page.getByRole('log', { name: 'Timeline' })).toContainText('Wants it in red');

  await page.reload();
  await expect(page.getByRole('log', { name: 'Timeline' })).toContainText(
    /Wants it in red.*Moved from New to Contacted.*Is it available/,
  );
  await app.button(/^Offline/).click();
  await expect(app.dialog).toContainText(/until Friday.*Contacted.*Wants it in red/);
  await app.dialog.getByRole('button', { name: 'Close' }).click();

  await app.goOnline();
  await other.board.card('Bea Soler', 'Contacted').click();
  await expect(other.page.getByRole('log', { name: 'Timeline' })).toContainText(
    /Wants it in red.*until Friday/,
  );
});

test('two tabs share one outbox, and each change is saved once', async ({
  page,
  account,
  context,
}) => {
  const first = await App.signIn(page, account);
  const second = new App(await context.newPage());
  await second.page.goto('/pipeline');
  await expect(second.board.column('New')).toBeVisible();
  await first.goOffline();

  await first.board.quickAdd({ Name: 'Ana Ruiz', Value: '1' });
  await second.board.quickAdd({ Name: 'Ben Okafor', Value: '20' });
  await expect(first.board.total('New')).toHaveText('$21');
  await first.goOnline();

  await expect.poll(async () => (await account.api('GET', '/leads')).items.length).toBe(2);
  await account.api('POST', '/leads', { name: 'Chloe Moreau', value: 300 });
  for (const { board } of [first, second]) await expect(board.total('New')).toHaveText('$321');
});
