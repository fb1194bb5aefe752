import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { App } from './pages/app.ts';
import { expect, test } from './support/fixtures.ts';

test("an invited member sees an admin's changes live, until they are removed", async ({
  page,
  account,
  openDevice,
  browserErrors,
}) => {
  const admin = await App.signIn(page, account);
  await admin.openSetting('Team');
  await admin.button('Invite').click();
  await admin.field('E-mail').fill(`leo.${account.email}`);
  await page.keyboard.press('Enter');
  const link = await admin.field('Invitation link').inputValue();
  await admin.button('Done').click();
  await admin.expectAccessible();

  const member = new App(await openDevice());
  await member.page.goto(link);
  await member.field('Name').fill('Leo Marsh');
  await member.page.getByLabel('Password', { exact: true }).fill('nine blue tandems');
  await member.button('Join').click();
  await expect(member.board.column('New')).toBeVisible();

  await admin.open('Pipeline');
  await admin.board.quickAdd({ Name: 'Ana Ruiz' });
  await expect(member.board.card('Ana Ruiz')).toBeVisible();
  await admin.openSetting('Team');
  await page.getByRole('switch', { name: /only their own/ }).click();
  await expect(member.board.card('Ana Ruiz')).toBeHidden();
  await member.page.goto('/settings/team');
  await expect(member.text("You don't have access")).toBeVisible();

  browserErrors.allow(/status of 401|WebSocket/);
  await admin.choose('Options for Leo Marsh', 'Remove from team');
  await admin.button('Remove').click();
  await expect(member.text('You are no longer a member')).toBeVisible();
});

test.describe(() => {
  test.use({ privateServer: true });

  test('an ended trial is read-only until someone subscribes', async ({
    page,
    account,
    server,
  }) => {
    await account.api('POST', '/leads', { name: 'Ana Ruiz' });
    await server.stop();
    using database = new DatabaseSync(join(server.dataDirectory, 'crm.sqlite'));
    database.exec('update accounts set trialEndsAt = 1');
    await server.start();

    const app = await App.signIn(page, account);
    await expect(app.text('This account is read-only')).toBeVisible();
    await app.board.quickAdd({ Name: 'Ben Okafor' });
    await expect(app.dialog).toContainText('read-only');
    await app.dialog.getByRole('button', { name: 'Close' }).click();
    await app.button('Discard').click();

    await page.getByRole('link', { name: 'Subscription' }).click();
    await expect(app.text('This server takes no payment')).toBeVisible();
    await app.button('Subscribe').click();
    await expect(app.text('You are subscribed')).toBeVisible();
    await app.open('Pipeline');
    await app.board.moveByMenu('Ana Ruiz', 'Contacted');
    await expect(app.board.card('Ana Ruiz', 'Contacted')).toBeAttached();
  });
});
