import { newContact } from '@crm/core/leads';
import { matchContacts } from '@crm/core/search';
import { expect, test } from 'vitest';
import { startBusiness } from '../testing/business.ts';

const people = [
  { name: 'José Núñez', phone: '+33639981245', company: 'Straße & Søn' },
  { name: 'Łukasz 山田太郎', email: 'l.nowak@example.com' },
];

test('the server and a device find the same contacts, whatever the spelling', async () => {
  const { addLead, list } = await startBusiness();
  const contacts = [];
  for (const person of people) {
    const { contact } = await addLead(person);
    contacts.push(newContact(contact, contact));
  }
  const [jose, lukasz] = people.map(({ name }) => [name]);
  const cases = {
    jose,
    'NUN jo': jose,
    '06 39 98 12 45': jose,
    '+33 (0)6.39.98': jose,
    '1245': jose,
    'strasse son': jose,
    lukasz,
    太郎: lukasz,
    'L.Nowak@example.com': lukasz,
    'jose nowak': [],
    '" OR * & \' :* \\': [],
    '%': [],
  };
  for (const [query, names] of Object.entries(cases)) {
    const found = await list(`/leads?q=${encodeURIComponent(query)}`);
    expect([query, found.map(({ contact }) => contact.name)]).toEqual([query, names]);
    expect([query, matchContacts(contacts, query).map(({ name }) => name)]).toEqual([query, names]);
  }
});

test('search follows edits, rights and erasure, and keeps to its account', async () => {
  const { server, admin, sandbox, list } = await startBusiness();
  const member = await server.addMember(admin);
  const { leadId } = (await sandbox.receive({ name: 'Ana', body: '¿Tienen el TÁNDEM rojo?' })).body;
  const { contactId } = (
    await admin.patch(`/leads/${leadId}`, { name: 'Bea', ownerMemberId: admin.memberId })
  ).body;
  await admin.patch('/account', { ownLeadsOnly: true });

  expect([await list('/contacts?q=ana'), await list('/contacts?q=bea')]).toMatchObject([
    [],
    [{ name: 'Bea' }],
  ]);
  expect(await list('/messages?q=tandem')).toMatchObject([{ contactName: 'Bea' }]);
  for (const other of [member, await server.signUp()]) {
    for (const path of ['/messages?q=tandem', '/leads?q=bea', '/contacts?q=bea'])
      expect((await other.get(path)).body.items).toEqual([]);
  }
  await admin.delete(`/contacts/${contactId}`);
  expect(
    await server.services.database.query.selectFrom('searchDocuments').selectAll().execute(),
  ).toEqual([]);
});
