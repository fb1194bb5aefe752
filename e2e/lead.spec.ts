import { App } from './pages/app.ts';
import { expect, test } from './support/fixtures.ts';

const yesterday = () => new Date(Date.now() - 86_400_000).toISOString();

test('a lead is edited, called, deleted, and restored with its tasks by Undo', async ({
  page,
  account,
}) => {
  await account.api('POST', '/fields', { name: 'Size', type: 'choice', choices: ['S', 'M'] });
  const { id } = await account.api('POST', '/leads', { name: 'Ana Ruiz', phone: '+34600111222' });
  const app = await App.signIn(page, account);
  await app.board.card('Ana Ruiz').click();

  await app.openTab('Info');
  await app.field('Add a phone').fill('call me');
  await app.field('Value').fill('750');
  await expect(app.text('Enter a phone number with digits in it.')).toBeVisible();
  await app.field('Add a phone').fill('+34 911 222 333');
  await app.choose(/^Size/, 'M');
  await expect
    .poll(() => account.api('GET', `/leads/${id}`))
    .toMatchObject({
      value: 750,
      fields: { Size: 'M' },
      contact: { phones: ['+34600111222', '+34911222333'] },
    });
  await app.expectAccessible();

  await app.choose('More actions', 'Log a received call');
  await app.dialog.getByText('No answer').click();
  await app.button('Save').click();
  await app.button('Add task').click();
  await app.field('What to do').fill('Call back');
  await app.button('Next week').click();
  await app.button('Save').click();
  await app.openTab('Timeline');
  await expect(app.text('Call received: No answer')).toBeVisible();

  await app.choose('More actions', 'Delete');
  await app.button('Delete').click();
  await expect(app.board.column('New')).toContainText('No leads in this stage');
  await app.button('Undo').click();
  await app.open('Tasks');
  await expect(page.getByRole('link', { name: 'Ana Ruiz' }).last()).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Call back' })).toBeVisible();
});

test('a task due yesterday is overdue until it is done, on a dashboard that follows its member', async ({
  page,
  account,
  openDevice,
}) => {
  await account.api('POST', '/tasks', { text: 'Send the quote', dueAt: yesterday() });
  const app = await App.signIn(page, account);
  await app.open('Dashboard');
  await expect(app.widget('Conversion rate')).toContainText('—');
  await app.expectAccessible();
  await app.widget('Overdue tasks').getByRole('button', { name: '1' }).click();
  await expect(app.dialog).toContainText('Send the quote');
  await app.dialog.getByRole('button', { name: 'Close' }).click();

  await app.button('Edit').click();
  await app.choose('Options for New leads', 'Remove');
  await app.choose(
    page
      .getByRole('group', { name: 'Won value', exact: true })
      .getByRole('button', { name: /^Period/ }),
    '7 days',
  );
  await app.button('Done').click();
  const other = await App.signIn(await openDevice(), account);
  await other.open('Dashboard');
  await expect(other.widget('Won value')).toContainText('7 days');
  await expect(other.widget('New leads')).toBeHidden();

  await app.open('Tasks');
  await expect(page.getByRole('heading', { name: 'Overdue · 1' })).toBeVisible();
  await app.expectAccessible();
  await page.getByRole('checkbox', { name: 'Send the quote' }).click();
  await expect(other.widget('Overdue tasks').getByRole('button')).toHaveText('0');
});
