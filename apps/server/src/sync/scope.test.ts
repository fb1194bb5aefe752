import { createLead } from '@crm/core/leads';
import { sendMessage } from '@crm/core/messaging';
import { addNote } from '@crm/core/timeline';
import { DAY, newId } from '@crm/core/values';
import { expect, test } from 'vitest';
import { startTeam } from './testing/team.ts';
import { TestDevice } from './testing/test-device.ts';

const namesOn = (device) =>
  device
    .all('contacts')
    .map(({ name }) => name)
    .sort();

test('a first load and a large change both arrive whole, in pages', async () => {
  const { server, owner, phone } = await startTeam();
  await server.services.ledger.commit(owner, async (change) => {
    for (let count = 0; count < 1300; count++) {
      await change.run(createLead, { id: newId(), contactId: newId(), name: `Lead ${count}` });
    }
  });
  const fresh = await TestDevice.open(server, owner);
  expect(fresh.client.loaded.get()).toBe(true);
  expect(fresh.all('leads')).toHaveLength(1300);
  await expect.poll(() => phone.all('leads').length).toBe(1300);
});

test('the latest 50 entries are there offline, and older ones come from the server', async () => {
  const { server, owner, desktop } = await startTeam();
  const leadId = await desktop.addLead();
  await desktop.sync();
  await server.services.ledger.commit(owner, async (change) => {
    for (let count = 1; count <= 70; count++) {
      await change.run(
        addNote,
        { id: newId(), leadId, text: `Note ${count}` },
        { at: change.now + count },
      );
    }
  });
  const device = await TestDevice.open(server, owner);
  await device.client.backfill.run();
  await device.setNetwork('down');
  await device.restart();

  const latest = await device.timeline(leadId);
  expect([latest.length, latest[0].text]).toEqual([50, 'Note 21']);
  expect(device.client.timelines.stateOf(leadId)).toEqual({ status: 'ready', hasOlder: true });

  await device.setNetwork('up');
  await device.client.timelines.loadMore(leadId);
  expect(await device.timeline(leadId)).toHaveLength(71);
  expect(device.client.timelines.stateOf(leadId).hasOlder).toBe(false);
});

test('a member is sent only what their rights allow, as those rights change', async () => {
  const { server, owner, desktop, edit, addColleague } = await startTeam();
  const colleague = await addColleague();
  const device = await TestDevice.open(server, colleague);
  const leadId = await desktop.addLead({ name: 'Ana Ruiz', phone: '+34600111222' });
  await expect.poll(() => namesOn(device)).toEqual(['Ana Ruiz']);

  await owner.patch('/account', { ownLeadsOnly: true });
  await expect.poll(() => namesOn(device)).toEqual([]);
  await expect(device.client.borrow('leads', leadId)).rejects.toMatchObject({ status: 404 });
  expect((await colleague.post('/sync/timelines', { leadIds: [leadId] })).body).toEqual([]);

  await device.addLead({ name: 'Ana R.', phone: '600111222' });
  await device.sync();
  await desktop.sync();
  expect(device.all('contacts')).toMatchObject([{ duplicateOfContactId: null }]);
  expect(desktop.all('contacts').filter((contact) => contact.duplicateOfContactId)).toHaveLength(1);

  await edit('leads', leadId, { ownerMemberId: colleague.memberId });
  await expect.poll(() => namesOn(device)).toEqual(['Ana R.', 'Ana Ruiz']);
  expect(await device.timeline(leadId)).toMatchObject([{ kind: 'created' }]);

  await edit('members', colleague.memberId, { status: 'removed' });
  await expect.poll(device.client.connection.state.get).toBe('removed');
});

test("another account's devices are sent nothing", async () => {
  const { server, phone } = await startTeam();
  const stranger = await TestDevice.open(server, await server.signUp());
  const leadId = await phone.addLead();
  await phone.sync();
  await stranger.sync();
  expect(stranger.all('leads')).toEqual([]);
  await expect(stranger.client.borrow('leads', leadId)).rejects.toMatchObject({ status: 404 });
});

test('a lead closed over 90 days ago leaves devices, can be borrowed, and returns when touched', async () => {
  const { owner, phone, desktop, pass } = await startTeam();
  await owner.post('/subscription', { planId: 'yearly' });
  await phone.addLead({ name: 'Still Open' });
  const leadId = await phone.addLead({ name: 'Long Won' });
  await phone.move(leadId, 'Won');
  for (const days of [45, 46]) {
    await phone.sync();
    await pass(days * DAY);
  }
  await expect.poll(() => namesOn(desktop)).toEqual(['Still Open']);

  await phone.sync();
  await phone.client.borrow('leads', leadId);
  await phone.note(leadId, 'Back for more');
  await expect.poll(() => namesOn(desktop)).toEqual(['Long Won', 'Still Open']);
});

test('after a restore a device reloads, keeps its outbox, and its messages are held', async () => {
  const { server, owner, phone, pass, edit } = await startTeam();
  const [{ id }] = phone.all('connections');
  const { body } = await owner.post(`/connections/${id}/customer-messages`, {
    author: '+34600111222',
    body: 'Hola',
  });
  await phone.sync();
  await phone.setNetwork('down');
  await phone.client.mutate(sendMessage, {
    id: newId(),
    conversationId: body.conversationId,
    body: 'Hello',
  });
  await pass(1000);
  await edit('accounts', owner.accountId, { restoredAt: server.clock.now() });

  await phone.setNetwork('up');
  expect(await phone.timeline(body.leadId)).toContainEqual(
    expect.objectContaining({ body: 'Hello', status: 'held' }),
  );
});

test('devices find their way back to a restarted server', async () => {
  const { server, phone, desktop } = await startTeam();
  let leadId;
  await server.restart(async () => {
    leadId = await phone.addLead();
  });
  await expect.poll(() => desktop.stageOf(leadId)).toBe('New');
});
