import { DAY, HOUR } from '@crm/core/values';
import { expect, test } from 'vitest';
import { startBusiness } from '../testing/business.ts';

async function setUp() {
  const business = await startBusiness();
  const { admin, stage, list } = business;
  const template = (await admin.post('/templates', { name: 'Hello', body: 'Hi {first_name}' }))
    .body;
  return {
    ...business,
    greet: { type: 'sendTemplate', templateId: template.id },
    async addRule(stageName, trigger, action, conditions?) {
      const rule = {
        name: `${stageName} rule`,
        stageId: stage[stageName],
        trigger,
        action,
        conditions,
      };
      expect((await admin.post('/rules', rule)).status).toBe(201);
    },
    firings: async (leadId) =>
      (await list(`/leads/${leadId}/timeline`)).filter(({ kind }) => kind === 'rule'),
  };
}

const enter = { type: 'enter' };

test('rules that point at each other fire once each, however long they wait', async () => {
  const { server, stage, addRule, addLead, firings, admin } = await setUp();
  await addRule('New', enter, { type: 'setStage', stageId: stage.Contacted });
  await addRule(
    'Contacted',
    { type: 'idle', minutes: 60 },
    { type: 'setStage', stageId: stage.New },
  );
  const { id } = await addLead();
  for (let hour = 0; hour < 4; hour++) await server.advance(HOUR);
  expect(await firings(id)).toMatchObject([
    { ruleName: 'Contacted rule' },
    { ruleName: 'New rule' },
  ]);
  expect((await admin.get(`/leads/${id}`)).body.stageId).toBe(stage.New);
});

test('an idle rule leaves old leads alone, and counts from the last activity', async () => {
  const { server, admin, addRule, addLead, firings } = await setUp();
  const old = await addLead();
  await addRule('New', { type: 'idle', minutes: 120 }, { type: 'createTask', text: 'Chase' });
  const { id } = await addLead();
  await server.advance(HOUR);
  await admin.post(`/leads/${id}/notes`, { text: 'Spoke' });
  await server.advance(HOUR);
  expect(await firings(id)).toEqual([]);
  await server.advance(HOUR);
  expect([(await firings(id)).length, await firings(old.id)]).toEqual([1, []]);
});

test('a greeting goes once a day, and only under its conditions', async () => {
  const { server, sandbox, addRule, greet, sent } = await setUp();
  await addRule('New', { type: 'message' }, greet, { channel: 'whatsapp' });
  await addRule('New', { type: 'message' }, greet, { minValue: 100 });
  const { conversationId } = (await sandbox.receive({ name: 'Ana Ruiz' })).body;
  await sandbox.receive();
  expect(await sent(conversationId)).toEqual(['Hi Ana']);
  await server.advance(DAY);
  await sandbox.receive();
  expect(await sent(conversationId)).toHaveLength(2);
});

test("a stranger's first message starts a bot but does not answer it", async () => {
  const { admin, sandbox, addRule, sent } = await setUp();
  const steps = [
    { type: 'send', text: 'Your name?' },
    { type: 'waitReply' },
    { type: 'send', text: 'Thanks' },
  ];
  const bot = (await admin.post('/bots', { name: 'Bot', active: true, steps })).body;
  await addRule('New', enter, { type: 'launchBot', botId: bot.id });
  expect(await sent((await sandbox.receive()).body.conversationId)).toEqual(['Your name?']);
});

test('a bulk move messages nobody, even through further rules, unless it is confirmed', async () => {
  const { admin, stage, list, addRule, addLead, greet } = await setUp();
  await addRule('Contacted', enter, { type: 'setStage', stageId: stage.Proposal });
  await addRule('Proposal', enter, greet);
  const move = async (phone, fields?) =>
    admin.post('/leads/changes', {
      leadIds: [(await addLead({ phone })).id],
      change: { type: 'move', stageId: stage.Contacted, ...fields },
    });
  await move('600111222');
  expect(await list('/conversations')).toEqual([]);
  await move('600333444', { quiet: false });
  expect(await list('/conversations')).toMatchObject([{ lastMessage: { body: 'Hi Ana' } }]);
});

test('the timeline says why a rule could not act', async () => {
  const { addRule, addLead, greet, firings } = await setUp();
  await addRule('New', enter, greet);
  expect(await firings((await addLead()).id)).toMatchObject([
    { failure: 'This contact has no address on a connected channel.' },
  ]);
});

test("a deleted stage's leads, and the rules that name it, go where the admin says", async () => {
  const { admin, stage, list, addRule, addLead } = await setUp();
  const { id } = await addLead({ stageId: stage.Contacted });
  await addRule('New', enter, { type: 'setStage', stageId: stage.Contacted });
  await addRule('Contacted', enter, { type: 'tag', tag: 'Warm' });
  await admin.delete(`/stages/${stage.Contacted}?toStageId=${stage.Proposal}`);

  expect((await admin.get(`/leads/${id}`)).body).toMatchObject({
    stageId: stage.Proposal,
    tags: [],
  });
  expect(await list('/rules')).toMatchObject([
    { action: { stageId: stage.Proposal } },
    { stageId: stage.Proposal, active: false },
  ]);
  expect((await addLead({ stageId: stage.Contacted })).stageId).toBe(stage.Proposal);
});

test('new chats are assigned in turn, past anyone who is away', async () => {
  const { server, admin, sandbox, list } = await setUp();
  const [leo, noor] = [await server.addMember(admin), await server.addMember(admin)];
  await admin.patch('/account', { rotation: [admin.memberId, leo.memberId, noor.memberId] });
  await leo.patch('/profile', { away: true });
  for (const author of ['a', 'b', 'c']) await sandbox.receive({ author });
  expect((await list('/leads')).map(({ ownerMemberId }) => ownerMemberId)).toEqual([
    admin.memberId,
    noor.memberId,
    admin.memberId,
  ]);
});
