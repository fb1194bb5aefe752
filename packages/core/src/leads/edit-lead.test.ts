import { expect, test } from 'vitest';
import { TestAccount } from '../testing/index.ts';
import { HOUR } from '../values/index.ts';
import { editAddresses, editLead, tagLead } from './index.ts';

test('each field goes to the edit made last, and the timeline keeps the value that lost', async () => {
  const team = new TestAccount();
  const { id: leadId } = await team.addLead();
  const nine = team.now;
  team.now += HOUR;
  await team.run(editLead, { leadId, value: 700, lostReason: 'Price' });

  const lead = await team.run(editLead, { leadId, value: 500, title: 'Two bikes' }, { at: nine });
  expect(lead).toMatchObject({ value: 700, title: 'Two bikes', lostReason: 'Price' });
  expect(team.timeline(leadId).filter(({ kind }) => kind === 'lostEdit')).toMatchObject([
    { field: 'value', value: 500 },
  ]);
});

test('tags are added and removed one by one, whatever their case', async () => {
  const team = new TestAccount();
  const { id: leadId } = await team.addLead();
  const nine = team.now;
  team.now += HOUR;
  await team.run(tagLead, { leadId, add: ['VIP', 'Fleet'] });
  await team.run(tagLead, { leadId, remove: ['vip'] });
  const lead = await team.run(tagLead, { leadId, add: ['Vip', 'Repair'] }, { at: nine });
  expect(lead.tags).toEqual(['Fleet', 'Repair']);
});

test('a replaced phone no longer matches, and one that another contact has is flagged', async () => {
  const team = new TestAccount();
  const other = await team.addLead({ phone: '+34600999888' });
  const { id: leadId } = await team.addLead({ phone: '+34600111222' });
  expect(
    await team.run(editAddresses, { leadId, remove: '+34600111222', phone: '600 999 888' }),
  ).toMatchObject({
    phones: ['+34600999888'],
    matchKeys: ['phone:+34600999888'],
    duplicateOfContactId: other.contactId,
  });
});
