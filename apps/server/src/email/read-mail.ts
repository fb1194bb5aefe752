import type { Envelope } from '@crm/core/messaging';
import { truncate } from '@crm/core/values';
import EmailReplyParser from 'email-reply-parser';
import { convert } from 'html-to-text';
import { simpleParser, type AddressObject, type ParsedMail } from 'mailparser';
import { readDeliveryReport, type DeliveryReport } from './delivery-report.ts';

/** Past this, text is folded away unexamined, since finding quotes in it is the slow part. */
const LONGEST_SHOWN = 20_000;
const LONGEST_KEPT = 200_000;
const MOST_REFERENCES = 20;
const MOST_COPIED = 50;

export interface InboundMail {
  from: { address: string; name: string } | undefined;
  messageId: string | undefined;
  sentAt: number | undefined;
  body: string;
  envelope: Envelope;
  attachments: { name: string; mime: string; content: Buffer }[];
  automatic: boolean;
  /** Set if it is a mail server's notice about a mail of ours. */
  report: DeliveryReport | undefined;
}

export async function readMail(raw: Buffer): Promise<InboundMail> {
  const mail = await simpleParser(raw, {
    skipHtmlToText: true,
    skipImageLinks: true,
    skipTextToHtml: true,
    keepDeliveryStatus: true,
  });
  const [from] = mailboxesOf(mail.from);
  const recipients = [...mailboxesOf(mail.to), ...mailboxesOf(mail.cc)].map(
    ({ address }) => address,
  );
  const ours =
    mailboxesOf(mail.headers.get('delivered-to') as AddressObject | undefined)[0]?.address ??
    recipients[0];
  const { body, quoted } = splitQuotes(clean(textOf(mail)));
  const references = new Set(
    [mail.references ?? [], mail.inReplyTo ?? [], mail.messageId ?? []].flat().map(clean),
  );
  const sentAt = mail.date?.getTime();
  return {
    from,
    messageId: mail.messageId && truncate(clean(mail.messageId), 500),
    sentAt: sentAt && sentAt > 0 ? Math.min(sentAt, Date.now()) : undefined,
    body,
    envelope: {
      subject: truncate(clean(mail.subject ?? '').replace(/\s+/g, ' '), 240),
      cc: [...new Set(recipients)]
        .filter((address) => address !== ours && address !== from?.address)
        .slice(0, MOST_COPIED),
      references: [...references].slice(-MOST_REFERENCES),
      ...(quoted && { quoted }),
    },
    attachments: mail.attachments.map(({ filename, contentType, content }) => ({
      name: truncate(clean(filename ?? ''), 255).trim() || 'attachment',
      mime: contentType,
      content,
    })),
    automatic: isAutomatic(mail),
    report: readDeliveryReport(mail, raw),
  };
}

/** Converted here, because mailparser gives no text for an HTML-only mail that has attachments. */
function textOf({ text, html }: ParsedMail): string {
  if (text?.trim() || !html) return text ?? '';
  const limits = { maxInputLength: 1_000_000, maxDepth: 100 };
  return convert(html, {
    wordwrap: false,
    limits,
    selectors: [{ selector: 'img', format: 'skip' }],
  });
}

/** "On … at 14:20, … wrote:" in any language: a line or two with a time of day, ending in a colon. */
const ATTRIBUTION = /\n.{0,100}\d:\d\d.{0,200}(\n.{0,200})?:$/;

function splitQuotes(text: string): { body: string; quoted: string } {
  const fragments = new EmailReplyParser().read(truncate(text, LONGEST_SHOWN)).getFragments();
  const joined = (hidden: boolean) =>
    fragments
      .filter((fragment) => fragment.isHidden() === hidden)
      .map((fragment) => fragment.getContent())
      .join('\n');
  const [shown, hidden] = [joined(false).trim(), (joined(true) + text.slice(LONGEST_SHOWN)).trim()];
  const attribution = hidden.startsWith('>') ? (ATTRIBUTION.exec(shown)?.[0] ?? '') : '';
  const body = shown.slice(0, shown.length - attribution.length).trim();
  const quoted = truncate(`${attribution}\n${hidden}`, LONGEST_KEPT).trim();
  // A mail that is all quotation, such as a bare forward, is shown as it is.
  return body ? { body, quoted } : { body: truncate(text, LONGEST_SHOWN).trim(), quoted: '' };
}

/** RFC 3834, and the headers that servers used before it. */
function isAutomatic({ headerLines, subject = '' }: ParsedMail): boolean {
  const marks =
    /^(auto-submitted:\s*(?!\s|no\b)|x-auto(reply|respond):|precedence:\s*(auto_reply|bulk|junk)|return-path:\s*<>)/i;
  return (
    headerLines.some(({ line }) => marks.test(line)) ||
    /^(auto(matic)?[ -]?reply|out of (the )?office)\b/i.test(subject)
  );
}

function mailboxesOf(
  header: AddressObject | AddressObject[] | undefined,
): { address: string; name: string }[] {
  return [header ?? []]
    .flat()
    .flatMap(({ value }) => value)
    .flatMap((mailbox) => mailbox.group ?? mailbox)
    .flatMap(({ address, name }) =>
      address ? { address: clean(address).toLowerCase(), name: clean(name) } : [],
    );
}

/** A customer's mail is never refused, so what cannot be stored is left out. */
function clean(text: string): string {
  return text.replaceAll('\0', '');
}
