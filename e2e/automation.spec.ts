import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { App } from './pages/app.ts';
import { connectSandbox, stageIds } from './support/business.ts';
import { expect, test } from './support/fixtures.ts';

test('a bot is written, rehearsed, launched and stopped', async ({ page, account }) => {
  const { conversationId } = await (await connectSandbox(account.api))({});
  const app = await App.signIn(page, account);
  await app.openSetting('Bots');
  await app.button('New bot').click();
  await app.field('Name').fill('Concierge');
  await page.getByRole('switch', { name: 'Active' }).click();
  await app.button('Save').click();
  await expect(app.dialog).toContainText('A bot with no steps cannot be activated.');

  await app.choose('Add step', 'Send a message');
  await app.field('Text').fill('Hello {first_name}');
  await app.choose('Add step', 'Wait for a reply');
  await app.expectAccessible();
  await app.button('Rehearse').click();
  await expect(app.dialog).toContainText('Hello Sam');
  await app.field('Answer as the customer').fill('Hi');
  await app.button('Answer').click();
  await expect(app.dialog).toContainText('finished');
  await app.dialog.getByRole('button', { name: 'Close' }).click();
  await app.button('Save').click();

  await app.openChat('Bea Soler');
  await app.choose('Bot', 'Concierge');
  await expect(app.chat.bubble('Hello Bea')).toContainText('Bot');
  await expect(app.text('Bot running')).toBeVisible();
  const { items } = await account.api('GET', `/conversations/${conversationId}/messages`);
  expect(items).toMatchObject([{ body: 'Hello Bea', fromBot: true }, { direction: 'in' }]);
  await app.button('Stop').click();
  await expect(app.text('“Concierge” was stopped')).toBeVisible();
});

test.describe(() => {
  test.use({ privateServer: true });

  test('rules and a bot qualify a stranger through a crash, with the rep offline', async ({
    page,
    account,
    server,
  }) => {
    const { api } = account;
    const stages = await stageIds(api);
    const receive = await connectSandbox(api);
    await api('POST', '/bots', {
      name: 'Qualify',
      active: true,
      steps: [
        {
          type: 'ask',
          text: 'When?',
          choices: [{ label: 'Some day' }, { label: 'This week', goTo: 2 }],
        },
        { type: 'end' },
        { type: 'send', text: 'Great, we will call you', delayMinutes: 60 },
        { type: 'createTask', text: 'Call {name}' },
        { type: 'setStage', stageId: stages.Proposal },
      ],
    });
    const app = await App.signIn(page, account);
    await app.button('Rules').click();
    await app.button('Add rule to New').click();
    await app.choose(/^Then/, 'Assign');
    await app.choose(/^Assign to/, 'Ana Costa');
    await app.button('Save').click();
    await app.button('Add rule to New').click();
    await app.choose(/^Bot/, 'Qualify');
    await app.button('Save').click();
    await expect.poll(async () => (await api('GET', '/rules')).items.length).toBe(2);
    await app.goOffline();

    const { leadId, conversationId } = await receive({});
    await receive({ body: '2' });
    const sent = async () =>
      (await api('GET', `/conversations/${conversationId}/messages`)).items
        .filter(({ fromBot }) => fromBot)
        .map(({ body, status }) => [body, status]);
    await expect.poll(sent).toEqual([['When?', 'sent']]);
    await server.kill();
    // The hour passes while the server is down.
    using database = new DatabaseSync(join(server.dataDirectory, 'crm.sqlite'));
    database.exec(
      'update botRuns set wakeAt = wakeAt - 3600000; update jobs set runAt = runAt - 3600000',
    );
    await server.start();

    await expect.poll(sent).toEqual([
      ['Great, we will call you', 'sent'],
      ['When?', 'sent'],
    ]);
    expect((await api('GET', `/tasks?leadId=${leadId}`)).items).toMatchObject([
      { text: 'Call Bea Soler' },
    ]);
    await app.goOnline();
    await expect(
      app.board.card('Bea Soler', 'Proposal').getByLabel('Owner: Ana Costa'),
    ).toBeAttached();
  });
});
