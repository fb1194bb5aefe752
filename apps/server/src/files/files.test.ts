import { MAX_ATTACHMENT_BYTES } from '@crm/core/messaging';
import { HOUR } from '@crm/core/values';
import { expect, test } from 'vitest';
import { startBusiness } from '../testing/business.ts';

const path = '/api/v1/messages/m1/files/f1';

async function setUp() {
  const business = await startBusiness();
  const { server, admin, sandbox } = business;
  const { conversationId, leadId } = (await sandbox.receive()).body;
  const request = ({ token }, init = {}) =>
    fetch(server.url + path, {
      ...init,
      headers: { authorization: `Bearer ${token}`, ...init.headers },
    });
  return {
    ...business,
    leadId,
    conversationId,
    request,
    upload: (body) =>
      request(admin, {
        method: 'PUT',
        body,
        headers: { 'content-type': 'application/octet-stream' },
      }),
    send: (name, mime) =>
      admin.post(`/conversations/${conversationId}/messages`, {
        id: 'm1',
        attachments: [{ id: 'f1', name, mime, size: 9 }],
      }),
  };
}

test('a picture is served in ranges to those who see its lead, never changes, and goes when erased', async () => {
  const { server, admin, leadId, request, upload, send } = await setUp();
  await upload('a picture');
  expect((await send('bike.png', 'image/png')).body.attachments).toMatchObject([
    { url: path, mime: 'image/png' },
  ]);
  await upload('another');
  const part = await request(admin, { headers: { range: 'bytes=2-' } });
  expect([part.status, part.headers.get('content-type'), await part.text()]).toEqual([
    206,
    'image/png',
    'picture',
  ]);

  await admin.patch('/account', { ownLeadsOnly: true });
  for (const other of [await server.addMember(admin), await server.signUp()])
    expect((await request(other)).status).toBe(404);

  await admin.delete(`/contacts/${(await admin.get(`/leads/${leadId}`)).body.contactId}`);
  await server.runDueJobs();
  expect(
    await server.services.files.get({ accountId: admin.accountId, messageId: 'm1', id: 'f1' }),
  ).toBeUndefined();
});

test.each(['text/html', 'image/svg+xml'])('%s is only ever a download', async (mime) => {
  const { admin, request, upload, send } = await setUp();
  await upload('<script>1</script>');
  await send('a"\r\nb é.html', mime);
  expect(Object.fromEntries((await request(admin)).headers)).toMatchObject({
    'content-type': 'application/octet-stream',
    'content-disposition': "attachment; filename*=UTF-8''a%22%0D%0Ab%20%C3%A9.html",
    'x-content-type-options': 'nosniff',
  });
});

test('a message whose file never came fails, and one that claims too large a file is refused', async () => {
  const { server, admin, list, conversationId, send } = await setUp();
  await send('bike.png', 'image/png');
  await server.runDueJobs();
  expect((await list(`/conversations/${conversationId}/messages`))[0]).toMatchObject({
    status: 'failed',
  });
  const attachments = [
    { id: 'f2', name: 'film.mp4', mime: 'video/mp4', size: MAX_ATTACHMENT_BYTES + 1 },
  ];
  expect(
    (await admin.post(`/conversations/${conversationId}/messages`, { attachments })).body.errors,
  ).toMatchObject([{ field: 'attachments.0.size' }]);
});

test('a scheduled message goes at its time, and blocks nothing meanwhile', async () => {
  const { server, admin, list, conversationId } = await setUp();
  const messages = `/conversations/${conversationId}/messages`;
  const statuses = async () => (await list(messages)).slice(0, 2).map(({ status }) => status);
  await admin.post(messages, {
    body: 'Later',
    sendAt: new Date(server.clock.now() + HOUR).toISOString(),
  });
  await admin.post(messages, { body: 'Now' });
  await server.advance(HOUR - 1);
  expect(await statuses()).toEqual(['sent', 'scheduled']);
  await server.advance(1);
  expect(await statuses()).toEqual(['sent', 'sent']);
});
