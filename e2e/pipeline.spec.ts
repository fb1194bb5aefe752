import { App } from './pages/app.ts';
import { stageIds } from './support/business.ts';
import { expect, test } from './support/fixtures.ts';

test('Quick add names a bad field, adds the card, and warns of a duplicate', async ({
  page,
  account,
}) => {
  await account.api('PATCH', '/account', { country: 'ES' });
  const app = await App.signIn(page, account);
  await app.board.quickAdd({ 'E-mail': 'ana@', Value: 'lots' });
  await expect(app.dialog).toContainText(
    /Enter a name\..*Enter an e-mail address.*Enter a value from 0/,
  );
  await app.expectAccessible();

  for (const [name, value] of Object.entries({
    Name: 'Ana Ruiz',
    'E-mail': '',
    Phone: '+34600111222',
    Value: '500',
  })) {
    await app.field(name).fill(value);
  }
  await app.button('Save').click();
  await expect(app.board.card('Ana Ruiz', 'New')).toBeInViewport();
  await expect(app.board.total('New')).toHaveText('$500');

  await app.board.quickAdd({ Name: 'Ana', Phone: '600 111 222', Value: '1,200.50' });
  await app.button('Add another lead').click();
  await expect(app.board.total('New')).toHaveText('$1,700.50');

  await app.board.quickAdd({ Name: 'Ana', Phone: '600 111 222' });
  await expect(app.dialog).toContainText('Ana Ruiz already has this phone');
  await app.button('Open existing').click();
  await expect(page.getByRole('heading', { name: 'Ana Ruiz' })).toBeVisible();
});

test('dragging to Won closes the lead and raises the won value', async ({ page, account }) => {
  const stages = await stageIds(account.api);
  const { id } = await account.api('POST', '/leads', {
    name: 'Ana Ruiz',
    value: 500,
    stageId: stages.Proposal,
  });
  const app = await App.signIn(page, account);
  await app.board.drag('Ana Ruiz', 'Won');
  await expect(app.board.total('Won')).toContainText('$500');
  await expect.poll(async () => (await account.api('GET', `/leads/${id}`)).closedAt).not.toBeNull();

  const loadedAt = await page.evaluate(() => performance.timeOrigin);
  await app.board.card('Ana Ruiz', 'Won').click();
  await expect(app.text('Moved from Proposal to Won')).toBeVisible();
  await app.expectAccessible();
  await app.open('Dashboard');
  await expect(app.widget('Won value')).toContainText('$500');
  expect(await page.evaluate(() => performance.timeOrigin), 'no link loaded the page anew').toBe(
    loadedAt,
  );
});

test('totals count every lead, and many can be filtered, selected and moved', async ({
  page,
  account,
  isMobile,
}) => {
  const lead = (number) => ({
    name: `Lead ${number}`,
    value: 10,
    tags: number < 3 ? ['Fleet'] : [],
  });
  await Promise.all(
    Array.from({ length: 150 }, (_, number) => account.api('POST', '/leads', lead(number))),
  );
  await account.api('POST', '/leads', {
    name: 'José Núñez',
    phone: '+33639981245',
    value: 70,
    currency: 'EUR',
  });
  const app = await App.signIn(page, account);
  await expect(app.board.total('New')).toHaveText('$1,500 · €70');

  if (isMobile) {
    await app.board.swipe('José Núñez');
    await expect
      .poll(async () => (await app.board.column('New').boundingBox()).x)
      .toBeLessThan(-50);
    await expect(app.board.card('José Núñez', 'New')).toBeAttached();
  }

  await app.choose('Tag', 'Fleet');
  await page.reload();
  await expect(app.board.total('New')).toHaveText('$30');
  await app.button('Select leads').click();
  await page.getByRole('checkbox', { name: 'Select all in New' }).click();
  await app.choose('Move', 'Proposal');
  await expect(app.board.total('Proposal')).toHaveText('$30');

  await app.button('Search').click();
  for (const query of ['06 39 98 12 45', 'jose']) {
    await page.getByRole('searchbox').fill(query);
    await expect(app.dialog.getByRole('button', { name: 'José Núñez' })).toBeVisible();
  }
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'José Núñez' })).toBeVisible();
});

test('an admin adds, reorders and deletes stages', async ({ page, account }) => {
  await account.api('POST', '/leads', { name: 'Ana Ruiz' });
  const app = await App.signIn(page, account);
  await app.openSetting('Pipelines and stages');
  await app.button('Add stage').click();
  await app.field('Name').fill('Test ride');
  await app.button('Save').click();
  await app.choose('Options for Test ride', 'Move up');
  await app.choose('Options for New', 'Delete');
  await app.choose(/^Its leads go to/, 'Test ride');
  await app.button('Delete').click();

  await app.open('Pipeline');
  await expect(app.board.card('Ana Ruiz', 'Test ride')).toBeAttached();
  await expect
    .poll(async () => Object.keys(await stageIds(account.api)))
    .toEqual(['Contacted', 'Test ride', 'Proposal', 'Won', 'Lost']);
});
