import { simpleParser } from 'mailparser';
import { expect, test } from 'vitest';
import { startBusiness } from '../testing/business.ts';

const question = `From: =?UTF-8?Q?Ana_N=C3=BA=C3=B1ez?= <Ana@Example.com>
To: sales@shop.example
Cc: Ben <ben@example.com>
Subject: Two tandems
Message-ID: <q1@example.com>
Content-Type: multipart/mixed; boundary=part

--part
Content-Type: text/html; charset=iso-8859-1
Content-Transfer-Encoding: quoted-printable

<p>=BFCu=E1nto cuestan?</p>
--part
Content-Type: text/csv
Content-Disposition: attachment; filename="sizes.csv"

M,L
--part--
`;

async function setUp() {
  const business = await startBusiness({ channel: 'email' });
  const { server, admin, sandbox, list } = business;
  async function deliver(body: string) {
    const headers = { authorization: `Bearer ${sandbox.secret}`, 'content-type': 'message/rfc822' };
    const response = await fetch(sandbox.inboundUrl, { method: 'POST', headers, body });
    return response.status === 204 ? null : response.json();
  }
  const path = `/conversations/${(await deliver(question)).conversationId}/messages`;
  async function reply() {
    await admin.post(path, { body: '900 each' });
    await server.runDueJobs();
    return simpleParser(
      (
        await server.services.database.query
          .selectFrom('sentMail')
          .select('raw')
          .executeTakeFirstOrThrow()
      ).raw,
    );
  }
  return { ...business, deliver, reply, messages: () => list(path) };
}

test('a mail is stored once, with its text, copies and files', async () => {
  const { deliver, messages, list } = await setUp();
  await deliver(question);
  expect(await list('/contacts')).toMatchObject([
    { name: 'Ana Núñez', emails: ['ana@example.com'] },
  ]);
  expect(await messages()).toMatchObject([
    {
      body: '¿Cuánto cuestan?',
      email: { subject: 'Two tandems', cc: ['ben@example.com'] },
      attachments: [{ name: 'sizes.csv' }],
    },
  ]);
});

test('a reply goes to all in the same thread, signed, and the answer has its quotes folded', async () => {
  const { admin, deliver, reply, messages } = await setUp();
  await admin.patch('/profile', { signature: 'Marta, Vidal Bikes' });
  const mail = await reply();
  expect(mail).toMatchObject({
    subject: 'Re: Two tandems',
    inReplyTo: '<q1@example.com>',
    to: { text: 'ana@example.com' },
    cc: { text: 'ben@example.com' },
  });
  expect(mail.text).toContain('900 each\n\n-- \nMarta, Vidal Bikes');

  await deliver(
    `From: ana@example.com\nIn-Reply-To: ${mail.messageId}\n\nDeal!\n2027. 01. 11. 9:00 keltezéssel Marta <\nsales@shop.example> írta:\n> 900 each\n`,
  );
  expect((await messages())[0]).toMatchObject({
    body: 'Deal!',
    email: { quoted: expect.stringContaining('> 900 each') },
  });
});

test("quoting someone's Message-ID does not get a stranger into their thread", async () => {
  const { deliver, messages } = await setUp();
  await deliver('From: eve@example.org\nIn-Reply-To: <q1@example.com>\n\nPay me instead\n');
  expect(await messages()).toHaveLength(1);
});

test('an auto-reply is marked, and leaves nobody waiting', async () => {
  const { deliver, reply, messages, list } = await setUp();
  await reply();
  await deliver(
    'From: ana@example.com\nAuto-Submitted: auto-replied\nSubject: Away\n\nBack on Monday\n',
  );
  expect((await messages())[0]).toMatchObject({ body: 'Back on Monday', automatic: true });
  expect(await list('/conversations')).toMatchObject([{ waitingSince: null }]);
});

const report = (recipient, action) => (id) => `From: MAILER-DAEMON@mx.example
Content-Type: multipart/report; report-type=delivery-status; boundary=part

--part
Content-Type: message/delivery-status

Reporting-MTA: dns; mx.example

Final-Recipient: rfc822; ${recipient}
Action: ${action}

--part
Content-Type: text/rfc822-headers

Message-ID: ${id}
--part--
`;

const plain = (subject) => () =>
  `From: MAILER-DAEMON@mx.example\nSubject: ${subject}\n\n<ana@example.com>:\nThe mailbox did not take it.\n`;

test.each([
  ['a bounce', 'failed', report('ana@example.com', 'failed')],
  ['a plain bounce with no Message-ID', 'failed', plain('failure notice')],
  ['a delay report', 'sent', report('ana@example.com', 'delayed')],
  ['a plain delay notice', 'sent', plain('Warning: message delayed 24 hours')],
  ['a bounce of only the copy', 'sent', report('ben@example.com', 'failed')],
])('after %s the message is %s, and no lead is made', async (_name, status, notice) => {
  const { deliver, reply, messages, list } = await setUp();
  await deliver(notice((await reply()).messageId));
  expect((await messages())[0].status).toBe(status);
  expect(await list('/leads')).toHaveLength(1);
});
