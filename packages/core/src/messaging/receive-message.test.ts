import { expect, test } from 'vitest';
import { setStanding, moveLead } from '../leads/index.ts';
import { TestAccount } from '../testing/index.ts';
import { DAY, newId } from '../values/index.ts';
import { startConversation } from './index.ts';

test('a stranger becomes a contact and an unassigned lead in the first stage', async () => {
  const team = new TestAccount();
  await team.receive('34600111222', 'Is it available?');
  expect(team.all('contacts')).toMatchObject([
    { name: '+34 600 11 12 22', phones: ['+34600111222'], source: 'inbound' },
  ]);
  expect(team.all('leads')).toMatchObject([
    { stageId: team.stageId('New'), ownerMemberId: null, unreadCount: 1, source: 'whatsapp' },
  ]);
  expect(team.all('conversations')).toMatchObject([
    {
      externalId: '34600111222',
      waitingSince: team.now,
      lastMessage: { body: 'Is it available?' },
    },
  ]);
});

test('a Mexican mobile is recognised with the extra 1, and answered at the id it came from', async () => {
  const team = new TestAccount();
  const lead = await team.addLead({ phone: '+52 55 1234 5678' });
  const connectionId = team.all('connections')[0].id;
  await team.run(startConversation, { id: newId(), leadId: lead.id, connectionId });

  expect(await team.receive('5215512345678')).toMatchObject({ leadId: lead.id });
  expect(team.all('contacts')).toMatchObject([{ phones: ['+525512345678'] }]);
  expect(team.all('conversations')).toMatchObject([{ externalId: '5215512345678' }]);
});

test('a sender with no phone is known again by their id', async () => {
  const team = new TestAccount();
  const first = await team.receive('ES.77ab');
  expect(await team.receive('ES.77ab')).toMatchObject({ conversationId: first.conversationId });
  expect(team.all('contacts')).toMatchObject([{ name: 'ES.77ab', phones: [] }]);
});

test('a repeated provider id is stored once', async () => {
  const team = new TestAccount();
  const first = await team.receive('ES.77ab', 'Hola', { providerId: 'm1' });
  expect(await team.receive('ES.77ab', 'Hola', { providerId: 'm1' })).toEqual(first);
  expect(team.all('leads')).toMatchObject([{ unreadCount: 1 }]);
});

test('a won lead takes messages for three days, and then a new lead opens for its owner', async () => {
  const team = new TestAccount();
  const lead = await team.addLead({ phone: '+34600111222', value: 50000 });
  const won = await team.run(moveLead, { leadId: lead.id, stageId: team.stageId('Won') });
  team.now += 3 * DAY;
  const thanks = await team.receive('+34600111222', 'Thanks!');
  expect(thanks.leadId).toBe(lead.id);

  team.now += 1;
  const { conversationId } = thanks;
  const { leadId } = await team.receive('+34600111222', 'One more?', { conversationId });
  expect(team.get('leads', leadId)).toMatchObject({
    value: 0,
    closedAt: null,
    ownerMemberId: team.owner.id,
  });
  expect(team.get('leads', lead.id)).toMatchObject({ value: 50000, closedAt: won.closedAt });
});

test('a deleted lead is passed over', async () => {
  const team = new TestAccount();
  const lead = await team.addLead({ phone: '+34600111222' });
  team.store.put('leads', { ...lead, deleted: true });
  const { leadId } = await team.receive('+34600111222');
  expect(team.get('leads', leadId)).toMatchObject({ deleted: false, contactId: lead.contactId });
});

test.each([
  ['supplier', 1],
  ['spam', 0],
])('a %s makes no new lead, and leaves %d unread', async (standing, unreadCount) => {
  const team = new TestAccount();
  const { id: leadId } = await team.addLead({
    phone: '+34600111222',
    stageId: team.stageId('Lost'),
  });
  await team.run(setStanding, { leadId, standing });
  team.now += 10 * DAY;
  await team.receive('+34600111222');
  expect(team.all('leads')).toMatchObject([{ id: leadId, unreadCount }]);
});

test('an auto-reply is shown, but leaves nobody waiting', async () => {
  const team = new TestAccount();
  await team.receive('ana@example.com', 'I am away', { automatic: true });
  expect(team.all('conversations')).toMatchObject([
    { waitingSince: null, lastMessage: { body: 'I am away' } },
  ]);
});
