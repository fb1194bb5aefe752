import { expect, test } from 'vitest';
import { startBusiness } from '../testing/business.ts';

const dueAt = '2027-01-31T09:00:00Z';

test('a change with one bad field saves none of the others', async () => {
  const { admin, addLead } = await startBusiness();
  await admin.post('/fields', { name: 'Seats', type: 'number' });
  const { id } = await addLead({ fields: { seats: 2 }, tags: ['Old'] });
  const refused = await admin.patch(`/leads/${id}`, { value: 5, fields: { Seats: 'many' } });
  expect(refused.body.errors).toMatchObject([{ field: 'fields.Seats' }]);
  expect((await admin.patch(`/leads/${id}`, { tags: ['New'] })).body).toMatchObject({
    value: 0,
    fields: { Seats: 2 },
    tags: ['New'],
  });
});

test("only an admin deletes another's lead, and restoring brings its tasks back", async () => {
  const { server, admin, addLead, list } = await startBusiness();
  const { id } = await addLead();
  await admin.post('/tasks', { text: 'Call', dueAt, leadId: id });
  expect((await (await server.addMember(admin)).delete(`/leads/${id}`)).status).toBe(403);

  await admin.delete(`/leads/${id}`);
  expect([
    await list('/leads'),
    await list('/tasks'),
    await list('/leads?deleted=true'),
  ]).toMatchObject([[], [], [{ id }]]);
  await admin.post(`/leads/${id}/restore`);
  expect(await list('/tasks')).toMatchObject([{ text: 'Call' }]);
});

test('merging keeps everything, and work aimed at the old lead still lands', async () => {
  const { admin, sandbox, addLead, list } = await startBusiness();
  const kept = await addLead({ email: 'ana@example.com', value: 300 });
  const { leadId } = (await sandbox.receive({ author: 'ana_77' })).body;
  await admin.post('/tasks', { text: 'Call', dueAt, leadId });
  const otherId = (await admin.get(`/leads/${leadId}`)).body.contactId;
  await admin.post(`/contacts/${kept.contactId}/merge`, { otherId, joinOpenLeads: true });

  await admin.post(`/leads/${leadId}/notes`, { text: 'Queued offline' });
  await sandbox.receive({ author: 'ana_77', body: 'Hello?' });
  expect(await list('/leads')).toMatchObject([{ id: kept.id, value: 300, unreadCount: 2 }]);
  expect(await list('/tasks')).toMatchObject([{ leadId: kept.id }]);
  const history = (await list(`/leads/${kept.id}/timeline`)).map(
    (entry) => entry.body ?? entry.text ?? entry.kind,
  );
  expect(history).toEqual(
    expect.arrayContaining(['Is it available?', 'merge', 'Queued offline', 'Hello?']),
  );
});

test('a connected call ends the wait, and an unanswered one does not', async () => {
  const { admin, sandbox, list } = await startBusiness();
  const { leadId } = (await sandbox.receive()).body;
  const waitAfter = async (outcome) => {
    await admin.post(`/leads/${leadId}/calls`, { outcome });
    return (await list('/conversations'))[0].waitingSince;
  };
  expect([await waitAfter('busy'), await waitAfter('connected')]).toEqual([
    expect.any(String),
    null,
  ]);
});

test('a task is completed and reopened', async () => {
  const { admin } = await startBusiness();
  const { id } = (await admin.post('/tasks', { text: 'Call', dueAt })).body;
  expect((await admin.patch(`/tasks/${id}`, { done: true })).body).toMatchObject({
    text: 'Call',
    doneAt: expect.any(String),
  });
  expect((await admin.patch(`/tasks/${id}`, { done: false })).body.doneAt).toBeNull();
});

test('a pipeline keeps an open stage, at most 20, and the kind of any that holds leads', async () => {
  const { server, admin, stage, addLead, list } = await startBusiness();
  const { pipelineId } = await addLead();
  const add = (user) => user.post(`/pipelines/${pipelineId}/stages`, { name: 'Extra' });
  expect((await admin.patch(`/stages/${stage.New}`, { kind: 'won' })).body.errors).toMatchObject([
    { field: 'kind' },
  ]);
  for (const name of ['Contacted', 'Proposal'])
    await admin.delete(`/stages/${stage[name]}?toStageId=${stage.New}`);
  expect((await admin.delete(`/stages/${stage.New}?toStageId=${stage.Won}`)).status).toBe(409);
  expect((await add(await server.addMember(admin))).body).toMatchObject({
    status: 403,
    detail: "You don't have access",
  });

  for (let count = 3; count < 20; count++) await add(admin);
  expect((await add(admin)).status).toBe(409);
  expect((await list('/pipelines'))[0].stages.slice(-3).map(({ name }) => name)).toEqual([
    'Extra',
    'Won',
    'Lost',
  ]);
});

test("a deleted pipeline's sales stay won, on the day they were", async () => {
  const { server, admin, stage, addLead } = await startBusiness();
  const { id, pipelineId, closedAt } = await addLead({ stageId: stage.Won });
  const other = (await admin.post('/pipelines', { name: 'Repairs' })).body;
  await server.advance(1000);
  await admin.delete(`/pipelines/${pipelineId}?toPipelineId=${other.id}`);
  expect((await admin.get(`/leads/${id}`)).body).toMatchObject({
    stageId: other.stages[3].id,
    closedAt,
  });
});
