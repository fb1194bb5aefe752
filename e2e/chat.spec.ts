import { App } from './pages/app.ts';
import { connectSandbox, inviteColleague } from './support/business.ts';
import { expect, test } from './support/fixtures.ts';

test('a new account tries the Sandbox: a template, a kept draft, a failed send and its retry', async ({
  page,
  account,
}) => {
  const app = await App.signIn(page, account);
  await app.openSetting('Templates');
  await app.button('New template').click();
  await app.field('Name').fill('Greeting');
  await app.field('Text').fill('Hi {name}');
  await app.button('Save').click();

  await app.open('Inbox');
  await app.button('Write as a customer').click();
  await app.field('Their name').fill('Ana');
  await app.field('Their phone, e-mail or user name').fill('+34600110000');
  await app.button('Send as customer').click();
  await expect(app.chat.bubble('Is it still available?')).toBeVisible();

  await app.choose('Templates', 'Greeting');
  await expect(app.chat.composer).toHaveValue('Hi Ana');
  await page.reload();
  await expect(app.chat.composer).toHaveValue('Hi Ana');
  await app.chat.composer.fill('/gre');
  await app.button(/^Greeting/).click();
  await app.button('Send').click();

  await expect(app.chat.status('Hi Ana', 'Failed')).toBeVisible();
  await app.button('Retry').click();
  await expect(app.chat.status('Hi Ana', 'Sent')).toBeVisible();
});

test('colleagues see each other in a chat, and an attachment waits offline', async ({
  page,
  account,
  openDevice,
}) => {
  const receive = await connectSandbox(account.api);
  await receive({
    author: '+34600333444',
    name: 'Early Bird',
    sentAt: new Date(Date.now() - 600_000).toISOString(),
  });
  await receive({});
  const app = await App.signIn(page, account);
  await app.open('Inbox');
  await app.openTab('Answer next');
  await expect(page.getByRole('link', { name: 'left to reply' })).toContainText([
    /Early Bird.*Waiting \d+ min/,
    /Bea Soler/,
  ]);

  const colleague = await App.signIn(
    await openDevice('desktop'),
    await inviteColleague(account.api, `leo.${account.email}`),
  );
  await app.openChat('Bea Soler');
  await colleague.openChat('Bea Soler');
  await expect(app.text('Also here: Leo Marsh')).toBeVisible();

  await colleague.chat.send('Yes, we have it');
  await expect(app.chat.status('Yes, we have it', 'Sent')).toBeVisible();

  await app.goOffline();
  const picture = await page.screenshot({ clip: { x: 0, y: 0, width: 40, height: 30 } });
  const chooser = page.waitForEvent('filechooser');
  await (page.viewportSize().width < 900
    ? app.choose('Attach', 'File')
    : app.button('Attach').click());
  await (await chooser).setFiles({ name: 'bike.png', mimeType: 'image/png', buffer: picture });
  await expect(app.button('Remove bike.png')).toBeVisible();
  await app.chat.send('Here it is');
  await expect(app.chat.bubble('Here it is')).toContainText('Sending');
  await page.reload();
  await expect(app.button('Enlarge bike.png')).toBeVisible();

  await app.goOnline();
  await expect(colleague.chat.status('Here it is', 'Sent')).toBeVisible();
  await expect(colleague.page.getByRole('img', { name: 'bike.png' }).last()).toHaveJSProperty(
    'naturalWidth',
    40,
  );
});
