import { expect, test } from 'vitest';
import { TestAccount } from '../testing/index.ts';
import { DAY, newId } from '../values/index.ts';
import { addLeadToContact, createLead, findDuplicate, typedAddressesSchema } from './index.ts';

function duplicateOf(team, typed, member = team.owner) {
  const reading = { store: team.store, account: team.account, member };
  return findDuplicate(reading, typedAddressesSchema.parse(typed));
}

test('a new lead starts in the first open stage, owned by whoever added it', async () => {
  const team = new TestAccount();
  const lead = await team.addLead({
    value: 50000,
    phone: '600 111 222',
    email: ' Ana@Example.com',
  });
  expect(lead).toMatchObject({
    stageId: team.stageId('New'),
    ownerMemberId: team.owner.id,
    value: 50000,
    currency: 'EUR',
    closedAt: null,
  });
  expect(team.get('contacts', lead.contactId)).toMatchObject({
    phones: ['+34600111222'],
    emails: ['ana@example.com'],
  });
});

test.each([
  ['name', { name: ' ' }],
  ['name', { name: 'x'.repeat(121) }],
  ['name', { name: 'A\0na' }],
  ['email', { email: 'ana@' }],
  ['phone', { phone: 'call me' }],
  ['value', { value: 99_999_999_901 }],
  ['stageId', { stageId: 'nowhere' }],
])('a bad %s is refused by name, and nothing is saved', async (field, form) => {
  const team = new TestAccount();
  await expect(team.addLead(form)).rejects.toMatchObject({ code: 'invalid', errors: [{ field }] });
  expect(team.all('contacts')).toEqual([]);
});

test('an id in use is never overwritten', async () => {
  const team = new TestAccount();
  const { id } = await team.addLead();
  const again = team.run(createLead, { id, contactId: newId(), name: 'Eve' });
  await expect(again).rejects.toMatchObject({ code: 'conflict' });
});

test('a duplicate is found in any spelling, and accepted but flagged if saved anyway', async () => {
  const team = new TestAccount();
  const { id: leadId, contactId } = await team.addLead({ phone: '+34600111222' });
  expect(await duplicateOf(team, { phone: '600 111 222' })).toEqual({
    leadId,
    contactId,
    name: 'Ana Ruiz',
  });
  expect(await duplicateOf(team, { phone: '600 111 222', country: 'PL' })).toBeNull();

  const second = await team.addLead({ phone: '600111222' });
  expect(team.get('contacts', second.contactId).duplicateOfContactId).toBe(contactId);
});

test('a deleted lead, or one hidden from the member, never blocks a new one', async () => {
  const team = new TestAccount({ ownLeadsOnly: true });
  const lead = await team.addLead({ email: 'ana@example.com' });
  expect(await duplicateOf(team, { email: 'ana@example.com' }, team.addMember('Leo'))).toBeNull();
  team.store.put('leads', { ...lead, deleted: true });
  expect(await duplicateOf(team, { email: 'ana@example.com' })).toBeNull();
});

test('another lead for a contact keeps the details typed with it', async () => {
  const team = new TestAccount();
  const { contactId } = await team.addLead({ phone: '+34600111222' });
  const form = { name: 'Ana', phone: '600111222', email: 'ana@example.com', company: 'Acme' };
  await team.run(addLeadToContact, { ...form, id: newId(), contactId });
  expect(team.all('leads')).toHaveLength(2);
  expect(team.all('contacts')).toMatchObject([
    { name: 'Ana Ruiz', phones: ['+34600111222'], emails: ['ana@example.com'], company: 'Acme' },
  ]);
});

test('once the trial is over people cannot edit, but customers are still heard', async () => {
  const team = new TestAccount();
  team.now += 14 * DAY + 1;
  await expect(team.addLead()).rejects.toMatchObject({ code: 'expired' });
  expect(await team.receive('+34600111222')).toMatchObject({ body: 'Hola' });
});
