import { DAY, HOUR, MINUTE } from '@crm/core/values';
import { expect, test } from 'vitest';
import { startBusiness } from '../testing/business.ts';

const send = (text, fields?) => ({ type: 'send', text, ...fields });

async function launch(steps) {
  const business = await startBusiness();
  const { admin, sandbox, sent } = business;
  const { conversationId, leadId } = (await sandbox.receive({ name: 'Ana Ruiz' })).body;
  const bot = (await admin.post('/bots', { name: 'Concierge', active: true, steps })).body;
  const launchAgain = (fields?) =>
    admin.post(`/conversations/${conversationId}/bot-runs`, { botId: bot.id, ...fields });
  const run = (await launchAgain()).body;
  const state = async () => (await admin.get(`/bot-runs/${run.id}`)).body.state;
  return {
    ...business,
    bot,
    run,
    leadId,
    conversationId,
    launchAgain,
    state,
    said: () => sent(conversationId),
  };
}

test('a run keeps its steps, waits through a restart, and does each step once', async () => {
  const { server, admin, bot, said, state } = await launch([
    send('Hi {first_name}'),
    send('Still there?', { delayMinutes: 5 }),
  ]);
  await admin.patch(`/bots/${bot.id}`, { steps: [send('Changed')] });
  await server.advance(4 * MINUTE);
  await server.restart();
  expect([await said(), await state()]).toEqual([['Hi Ana'], 'running']);
  await server.advance(MINUTE);
  await server.advance(HOUR);
  expect([await said(), await state()]).toEqual([['Hi Ana', 'Still there?'], 'finished']);
});

test('one bot runs in a chat, unless it is replaced', async () => {
  const { admin, launchAgain, state } = await launch([{ type: 'waitReply' }]);
  expect((await launchAgain()).status).toBe(409);
  const { body: second } = await launchAgain({ replace: true });
  expect([await state(), second.state]).toEqual(['stopped', 'waiting']);
  await admin.delete(`/bot-runs/${second.id}`);
  expect((await admin.get(`/bot-runs/${second.id}`)).body.state).toBe('stopped');
});

test('a question is repeated once, branches on its answer, and answers are saved', async () => {
  const { admin, sandbox, leadId, said } = await launch([
    { type: 'ask', text: 'For whom?', choices: [{ label: 'Me' }, { label: 'My café', goTo: 2 }] },
    { type: 'end' },
    send('Your e-mail?'),
    { type: 'waitReply', saveTo: 'email' },
    { type: 'tag', tag: 'Business' },
  ]);
  for (const body of ['What?', 'MY CAFE!', 'Sure, it is Ana@example.com.'])
    await sandbox.receive({ body });
  expect(await said()).toEqual(['For whom?', 'For whom?', 'Your e-mail?']);
  expect((await admin.get(`/leads/${leadId}`)).body).toMatchObject({
    tags: ['Business'],
    contact: { emails: ['ana@example.com'] },
  });
});

test('a timeout goes where it is told', async () => {
  const { server, said } = await launch([
    { type: 'waitReply', timeoutMinutes: 30, timeoutGoTo: 2 },
    { type: 'end' },
    send('Hello?'),
  ]);
  await server.advance(30 * MINUTE);
  expect(await said()).toEqual(['Hello?']);
});

test.each([
  [
    'A member replied.',
    ({ admin, conversationId }) =>
      admin.post(`/conversations/${conversationId}/messages`, { body: 'Hi' }),
  ],
  [
    'The lead was closed.',
    ({ admin, leadId, stage }) => admin.patch(`/leads/${leadId}`, { stageId: stage.Lost }),
  ],
  ['This lead was deleted.', ({ admin, leadId }) => admin.delete(`/leads/${leadId}`)],
])('a bot stops, and the timeline says: %s', async (reason, act) => {
  const business = await launch([send('Later', { delayMinutes: 5 })]);
  await act(business);
  await business.server.advance(HOUR);
  expect(await business.said()).not.toContain('Later');
  expect(await business.list(`/leads/${business.leadId}/timeline`)).toContainEqual(
    expect.objectContaining({ event: 'stopped', reason }),
  );
});

test('a bot says nothing to a contact marked "do not contact"', async () => {
  const { server, admin, leadId, said, state } = await launch([send('Later', { delayMinutes: 5 })]);
  await admin.patch(`/leads/${leadId}`, { doNotContact: true });
  await server.advance(HOUR);
  expect([await said(), await state()]).toEqual([[], 'failed']);
});

test('a bot pauses while the account is expired, and what came due is then held', async () => {
  const { server, admin, list, conversationId, said } = await launch([
    send('Later', { delayMinutes: 15 * 24 * 60 }),
  ]);
  await server.advance(16 * DAY);
  expect(await said()).toEqual([]);
  await admin.post('/subscription', { planId: 'monthly' });
  await server.advance(HOUR);
  expect((await list(`/conversations/${conversationId}/messages`))[0]).toMatchObject({
    body: 'Later',
    status: 'held',
  });
});

test.each([
  ['active', []],
  ['steps.0.text', [send('')]],
  ['steps.0.stageId', [{ type: 'setStage', stageId: 'nowhere' }]],
  ['steps.1.type', [send('Hi'), { type: 'waitReply', timeoutMinutes: 1, timeoutGoTo: 0 }]],
])('a bot with a bad %s is refused', async (field, steps) => {
  const { admin } = await startBusiness();
  expect(
    (await admin.post('/bots', { name: 'Bad', active: true, steps })).body.errors,
  ).toMatchObject([{ field }]);
});
