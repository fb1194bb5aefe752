import type { ParsedMail } from 'mailparser';

/** A report's own part comes first, and the returned mail's headers right after it. */
const EXAMINED_BYTES = 200_000;

export interface DeliveryReport {
  /** False for a notice that the mail is only delayed, or has arrived. */
  hasFailed: boolean;
  recipients: string[];
  /** Every Message-ID that it mentions, one of which may be that of our mail. */
  messageIds: string[];
}

/** Reads RFC 3464's reports, and the plain text that qmail, Exim, Yahoo and Gmail send instead. */
export function readDeliveryReport(mail: ParsedMail, raw: Buffer): DeliveryReport | undefined {
  const source = `${raw.subarray(0, EXAMINED_BYTES).toString('latin1')}\n${mail.text?.slice(0, EXAMINED_BYTES) ?? ''}`;
  const type = mail.headerLines.find(({ key }) => key === 'content-type')?.line ?? '';
  const isFromServer = /^(mailer-daemon|postmaster)(@|$)/i.test(
    mail.from?.value[0]?.address || (mail.from?.text ?? ''),
  );
  if (!/report-type="?delivery-status/i.test(type) && !isFromServer) return undefined;

  const all = (pattern: RegExp) => [
    ...new Set(Array.from(source.matchAll(pattern), ([, found = '']) => found)),
  ];
  const messageIds = all(/^[> ]*(?:message-id|in-reply-to):\s{0,20}(<[^<>\s\0]{1,300}>)/gim).slice(
    0,
    10,
  );
  const blocks = source.split(/\r?\n\r?\n/).filter((block) => /^final-recipient:/im.test(block));
  if (blocks.length > 0) {
    const failed = blocks.filter((block) => /^action:\s*failed/im.test(block));
    const recipients = failed.flatMap((block) =>
      addressesIn(block.match(/^(?:final|original)-recipient:.*/gim)?.join(' ')),
    );
    return { hasFailed: failed.length > 0, recipients: [...new Set(recipients)], messageIds };
  }

  // The explanation ends where the copy of our mail begins.
  const [explanation] = (mail.text ?? '')
    .slice(0, 5000)
    .split(/^(?:-{2,}|received:|return-path:)/im);
  const isDelay = /delay|warning|will (be )?retr|still (being )?(re)?tr/i.test(mail.subject ?? '');
  return { hasFailed: !isDelay, recipients: isDelay ? [] : addressesIn(explanation), messageIds };
}

function addressesIn(text = ''): string[] {
  return [...new Set(text.toLowerCase().match(/[\w.+-]{1,64}@[\w-]{1,63}(?:\.[\w-]{1,63})+/g))];
}
