import { HOUR, MINUTE } from '@crm/core/values';
import { expect, test } from 'vitest';
import { startBusiness } from '../testing/business.ts';

test('figures keep currencies apart, and leave out deleted leads and those that are no sale', async () => {
  const { admin, stage, addLead } = await startBusiness();
  expect((await admin.get('/dashboard')).body).toMatchObject({
    wonValue: {},
    conversionRate: null,
  });
  await addLead({ value: 0.1, stageId: stage.Won });
  await addLead({ value: 0.2, stageId: stage.Won });
  await addLead({ value: 70, currency: 'USD', stageId: stage.Won });
  await addLead({ stageId: stage.Lost });
  await addLead();
  const deleted = await addLead({ value: 900, stageId: stage.Won });
  await admin.post('/tasks', { text: 'Hidden', dueAt: '2020-01-01T00:00:00Z', leadId: deleted.id });
  await admin.post('/tasks', { text: 'Late', dueAt: '2020-01-01T00:00:00Z' });
  await admin.post('/tasks', { text: 'Later', dueAt: '2999-01-01T00:00:00Z' });
  await admin.delete(`/leads/${deleted.id}`);
  await admin.patch(`/leads/${(await addLead()).id}`, { notASale: true });

  expect((await admin.get('/dashboard?period=today')).body).toMatchObject({
    wonValue: { EUR: 0.3, USD: 70 },
    newLeads: 5,
    conversionRate: 0.75,
    openTasks: 2,
    overdueTasks: 1,
    leadsByStage: { [stage.New]: 1 },
    wonValueBySource: { manual: { EUR: 0.3, USD: 70 } },
  });
});

test('a member gets their own figures, and a sale stays with whoever owned it at closing', async () => {
  const { server, admin, stage, addLead } = await startBusiness();
  const member = await server.addMember(admin);
  await addLead({ value: 100, stageId: stage.Won });
  const { id } = (await member.post('/leads', { name: 'Ben', value: 20, stageId: stage.Won })).body;
  await admin.patch(`/leads/${id}`, { ownerMemberId: admin.memberId });

  expect((await member.get('/dashboard')).body.wonValue).toEqual({ EUR: 20 });
  expect((await admin.get('/dashboard')).body.wonValueByMember).toEqual({
    [admin.memberId]: { EUR: 100 },
    [member.memberId]: { EUR: 20 },
  });
});

test('customers wait until a member answers, and the median of those waits is kept', async () => {
  const { server, admin, sandbox } = await startBusiness();
  const chats = [];
  for (const author of ['a', 'b', 'c'])
    chats.push((await sandbox.receive({ author })).body.conversationId);
  for (const [index, wait] of [10 * MINUTE, HOUR].entries()) {
    await server.advance(wait);
    await admin.post(`/conversations/${chats[index]}/messages`, { body: 'Hi' });
  }
  expect((await admin.get('/dashboard')).body).toMatchObject({
    customersWaiting: 1,
    medianFirstReplySeconds: 40 * 60,
  });
});

test('a dashboard takes 12 widgets', async () => {
  const { admin, list } = await startBusiness();
  const widgets = (length) =>
    Array.from({ length }, (_, id) => ({ id: `w${id}`, type: 'newLeads', period: 'd7' }));
  expect((await admin.put('/widgets', { widgets: widgets(13) })).status).toBe(400);
  await admin.put('/widgets', { widgets: widgets(12) });
  expect(await list('/widgets')).toHaveLength(12);
});
