import { DAY, MINUTE } from '@crm/core/values';
import { expect, test } from 'vitest';
import { startTestServer } from '../testing/test-server.ts';

async function setUp() {
  const server = await startTestServer();
  const admin = await server.signUp();
  const [{ stages }] = (await admin.get('/pipelines')).body.items;
  return { server, admin, stage: Object.fromEntries(stages.map(({ name, id }) => [name, id])) };
}

test('a new lead starts in the first stage, with its contact and a decimal value', async () => {
  const { server, admin, stage } = await setUp();
  const name = `Ana "'; -- <b>رويز</b> 🚲`;
  const created = await admin.post('/leads', {
    name,
    phone: '600 111 222',
    email: 'Ana@Example.com',
    value: 19.99,
  });

  expect(created).toMatchObject({
    status: 201,
    body: {
      stageId: stage.New,
      ownerMemberId: admin.memberId,
      value: 19.99,
      currency: 'EUR',
      closedAt: null,
      createdAt: new Date(server.clock.now()).toISOString(),
      contact: { name, phones: ['+34600111222'], emails: ['ana@example.com'], source: 'manual' },
    },
  });
  await server.restart();
  expect((await admin.get(`/leads/${created.body.id}`)).body).toEqual(created.body);
  expect((await admin.get('/leads')).body).toEqual({ items: [created.body], next: null });
  expect((await admin.get('/contacts')).body.items).toEqual([created.body.contact]);
});

test('bad input names its field and saves nothing', async () => {
  const { admin } = await setUp();
  const faults = [
    { name: '' },
    { name: 'x'.repeat(121) },
    { name: 'A\0' },
    { value: -1 },
    { value: 1.005 },
    { value: '5' },
    { value: 1e9 },
    { email: 'ana' },
    { phone: 'none' },
    { currency: 'euro' },
    { stageId: 'missing' },
  ];
  for (const fault of faults) {
    const { status, body } = await admin.post('/leads', {
      name: 'Ana',
      phone: '600111222',
      ...fault,
    });
    expect([status, body.errors[0].field]).toEqual([400, Object.keys(fault)[0]]);
  }
  expect((await admin.post('/leads', { name: 'Ana', phone: '600111222' })).status).toBe(201);
});

test('a duplicate answers 409, also in a race, unless another lead is asked for', async () => {
  const { admin } = await setUp();
  const answers = await Promise.all(
    ['+34600111222', '600 111 222'].map((phone) => admin.post('/leads', { name: 'Ana', phone })),
  );
  const [{ body: lead }, refused] = answers.sort((first, second) => first.status - second.status);
  const duplicate = { contactId: lead.contactId, leadId: lead.id, name: 'Ana' };

  expect(refused).toMatchObject({ status: 409, body: duplicate });
  expect((await admin.get('/duplicates?phone=600111222&country=ES')).body).toEqual({ duplicate });
  expect((await admin.get('/duplicates?phone=600111223&email=')).body).toEqual({ duplicate: null });

  const another = await admin.post('/leads', {
    name: 'Ana',
    phone: '600111222',
    allowDuplicate: true,
  });
  expect(another).toMatchObject({ status: 201, body: { contactId: lead.contactId } });
  expect((await admin.get('/leads')).body.items).toHaveLength(2);
  expect((await admin.get('/contacts')).body.items).toHaveLength(1);
});

test('moves and notes make the timeline, and winning sets closedAt', async () => {
  const { server, admin, stage } = await setUp();
  const path = `/leads/${(await admin.post('/leads', { name: 'Ana' })).body.id}`;
  await server.advance(MINUTE);
  const at = new Date(server.clock.now()).toISOString();

  expect((await admin.patch(path, { stageId: stage.Won })).body).toMatchObject({
    stageId: stage.Won,
    closedAt: at,
  });
  await admin.patch(path, { stageId: stage.Won });
  const note = await admin.post(`${path}/notes`, { text: 'Paid\nin cash' });

  expect(note.status).toBe(201);
  expect((await admin.get(`${path}/timeline`)).body.items).toMatchObject([
    { id: note.body.id, kind: 'note', text: 'Paid\nin cash', memberId: admin.memberId },
    { kind: 'stageChange', fromStageId: stage.New, toStageId: stage.Won, at },
    { kind: 'created' },
  ]);
  expect((await admin.patch(path, { stageId: stage.New })).body.closedAt).toBeNull();
  expect((await admin.patch(path, { closedAt: at })).body.errors).toMatchObject([
    { field: 'closedAt' },
  ]);
});

test('pages neither skip nor repeat while leads are added, also within one millisecond', async () => {
  const { server, admin } = await setUp();
  for (const name of ['1', '2', '3', '4', '5', '6']) {
    await admin.post('/leads', { name });
    if (name === '3') server.clock.advance(1);
  }

  const pages = [];
  for (let query = 'limit=2'; query;) {
    const { items, next } = (await admin.get(`/leads?${query}`)).body;
    pages.push(items.map(({ contact }) => contact.name).join());
    query = next && `limit=2&cursor=${next}`;
    await admin.post('/leads', { name: 'newer' });
  }

  expect(pages).toEqual(['6,5', '4,3', '2,1']);
  expect((await admin.get('/leads?limit=501&cursor=x')).body.errors).toMatchObject([
    { field: 'limit' },
    { field: 'cursor' },
  ]);
});

test('an expired account can read but not write', async () => {
  const { server, admin } = await setUp();
  const lead = { name: 'Ana', phone: '600111222' };
  await admin.post('/leads', lead);
  await server.advance(14 * DAY + 1);

  expect((await admin.get('/account')).body.status).toBe('expired');
  expect((await admin.get('/leads')).body.items).toHaveLength(1);
  expect(await admin.post('/leads', lead)).toMatchObject({
    status: 402,
    body: { code: 'expired' },
  });
});
