import { sendMessage } from '@crm/core/messaging';
import { DAY, HOUR, newId } from '@crm/core/values';
import { expect, test, vi } from 'vitest';
import { startTeam } from './testing/team.ts';
import { TestDevice } from './testing/test-device.ts';

const textsOf = (entries) => entries.flatMap((entry) => entry.text ?? []);

test('work done offline survives a restart and reaches the other device live', async () => {
  const { phone, desktop } = await startTeam();
  await phone.setNetwork('down');
  const leadId = await phone.addLead();
  await phone.note(leadId, 'Wants it in red');
  await phone.move(leadId, 'Proposal');

  await phone.restart();
  expect(phone.client.connection.state.get()).toBe('offline');
  expect(phone.stageOf(leadId)).toBe('Proposal');
  expect(textsOf(await phone.timeline(leadId))).toEqual(['Wants it in red']);

  await phone.setNetwork('up');
  expect(phone.outbox).toEqual({ waiting: [], refused: [] });
  await expect.poll(() => desktop.stageOf(leadId)).toBe('Proposal');
  expect(await desktop.timeline(leadId)).toEqual(await phone.timeline(leadId));
});

test('a send whose answer is lost is pushed again and stored once', async () => {
  const { owner, phone } = await startTeam();
  const [{ id }] = phone.all('connections');
  const { body } = await owner.post(`/connections/${id}/customer-messages`, {
    author: '+34600111222',
    body: 'Hola',
  });
  const { conversationId } = body;
  await phone.sync();

  await phone.setNetwork('losingAnswers');
  await phone.client.mutate(sendMessage, { id: newId(), conversationId, body: 'Hello' });
  await phone.sync();
  await phone.sync();
  expect(phone.outbox.waiting).toHaveLength(1);

  await phone.setNetwork('up');
  expect(phone.outbox).toEqual({ waiting: [], refused: [] });
  const messages = await owner.get(`/conversations/${conversationId}/messages`);
  expect(messages.body.items.map((message) => message.body).sort()).toEqual(['Hello', 'Hola']);
});

test('the edit made last wins, not the one that arrived last', async () => {
  const { phone, desktop, pass } = await startTeam();
  const leadId = await phone.addLead();
  await phone.sync();
  await phone.setNetwork('down');
  await phone.move(leadId, 'Lost');
  await pass(HOUR);
  await desktop.sync();
  await desktop.move(leadId, 'Won');
  await desktop.sync();
  await pass(HOUR);

  await phone.setNetwork('up');
  expect(phone.stageOf(leadId)).toBe('Won');
  expect(await phone.timeline(leadId)).toContainEqual(
    expect.objectContaining({ toStageName: 'Lost', superseded: true }),
  );
});

test('an edit beats a value its author had seen, even if their clock then jumps by days', async () => {
  const { server, phone, desktop } = await startTeam();
  const leadId = await desktop.addLead();
  await desktop.move(leadId, 'Contacted');
  await desktop.sync();
  await phone.sync();
  await phone.setNetwork('down');
  await phone.move(leadId, 'Won');
  vi.setSystemTime(Date.now() + 3 * DAY);

  await phone.setNetwork('up');
  expect(phone.get('leads', leadId)).toMatchObject({ closedAt: server.clock.now() });
});

test('a refused change is rolled back and kept with its text, and those behind it go through', async () => {
  const { server, owner, desktop, edit, addColleague } = await startTeam();
  await edit('accounts', owner.accountId, { ownLeadsOnly: true });
  const device = await TestDevice.open(server, await addColleague());
  const takenId = await device.addLead();
  await device.sync();
  await device.setNetwork('down');
  await device.note(takenId, 'Call on Friday');
  const keptId = await device.addLead({ name: 'Ben Okafor' });
  await edit('leads', takenId, { ownerMemberId: owner.memberId });

  await device.setNetwork('losingAnswers');
  await device.setNetwork('up');
  await device.restart();
  expect(device.all('leads').map(({ id }) => id)).toEqual([keptId]);
  expect(device.outbox).toMatchObject({
    waiting: [],
    refused: [{ input: { text: 'Call on Friday' }, reason: { code: 'notFound' } }],
  });
  await expect.poll(() => desktop.all('leads')).toHaveLength(2);

  await device.client.dismiss(device.outbox.refused[0].counter);
  expect(device.outbox.refused).toEqual([]);
});

test('queued work waits while the account is expired, and goes once it is paid', async () => {
  const { owner, phone, pass } = await startTeam();
  await phone.setNetwork('down');
  const leadId = await phone.addLead();
  await pass(15 * DAY);
  await phone.setNetwork('up');
  expect(phone.outbox).toMatchObject({ waiting: [{ name: 'createLead' }], refused: [] });
  expect(phone.stageOf(leadId)).toBe('New');

  await owner.post('/subscription', { planId: 'yearly' });
  await expect.poll(() => phone.outbox.waiting).toEqual([]);
  expect((await owner.get(`/leads/${leadId}`)).status).toBe(200);
});

test('an ended session closes the socket and pauses the queue without dropping it', async () => {
  const { owner, phone } = await startTeam();
  await owner.post('/auth/sign-out');
  await expect.poll(phone.client.connection.state.get).toBe('signedOut');
  await phone.addLead();
  await phone.restart();
  expect(phone.outbox.waiting).toHaveLength(1);
});

test("one member's queue is never applied under another's session", async () => {
  const { phone, addColleague } = await startTeam();
  const colleague = await addColleague();
  const { device } = phone.client;
  const mutations = [
    {
      counter: 1,
      name: 'createLead',
      input: { id: 'a', contactId: 'b', name: 'Ana' },
      age: 0,
      seenAt: 0,
    },
  ];
  expect((await colleague.post('/sync', { ...device, cursor: null, mutations })).status).toBe(401);
  expect((await colleague.get('/leads')).body.items).toEqual([]);
});

test('a long queue of long notes goes in several pushes, in order', async () => {
  const { phone } = await startTeam();
  await phone.setNetwork('down');
  const leadId = await phone.addLead();
  const texts = Array.from({ length: 40 }, (_, index) => `${index} ${'漢'.repeat(15_000)}`);
  for (const text of texts) await phone.note(leadId, text);
  await phone.setNetwork('up');
  expect(phone.outbox).toEqual({ waiting: [], refused: [] });
  expect(textsOf(await phone.timeline(leadId))).toEqual(texts);
});

test('after a day without the server, a paid account takes only new leads and notes', async () => {
  const { owner, phone, pass } = await startTeam();
  await owner.post('/subscription', { planId: 'monthly' });
  await phone.sync();
  await phone.setNetwork('down');
  await pass(DAY + HOUR);
  const leadId = await phone.addLead();
  await phone.note(leadId, 'Met at the fair');
  await expect(phone.move(leadId, 'Won')).rejects.toMatchObject({ code: 'expired' });

  await phone.setNetwork('up');
  await phone.move(leadId, 'Won');
  expect(phone.stageOf(leadId)).toBe('Won');
});
