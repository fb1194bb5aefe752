import type { Generated } from 'kysely';
import type { SendMailOptions } from 'nodemailer';
import type { Clock } from '../clock.ts';
import type { Database } from '../db/database.ts';

export interface MailTables {
  sentMail: {
    number: Generated<number>;
    accountId: string;
    messageId: string | null;
    raw: string;
    sentAt: number;
  };
}

export type Mail = Pick<
  SendMailOptions,
  | 'from'
  | 'to'
  | 'cc'
  | 'subject'
  | 'text'
  | 'messageId'
  | 'inReplyTo'
  | 'references'
  | 'attachments'
  | 'headers'
>;

export interface MailTransport {
  /** Whether mail leaves this server. */
  delivers: boolean;
  /** `origin` names the account, and the message if it is one to a customer. */
  send(mail: Mail, origin: { accountId: string; messageId?: string }): Promise<void>;
}

// Attachments are always given as bytes, so no field of a mail may name a file or an address to fetch.
const CONTAINED = { disableFileAccess: true, disableUrlAccess: true };

/** Records each mail in the database exactly as it would have gone out. */
export function localTransport(database: Database, clock: Clock): MailTransport {
  return {
    delivers: false,
    async send(mail, { accountId, messageId = null }) {
      const { createTransport } = await import('nodemailer');
      const { message } = await createTransport({
        streamTransport: true,
        buffer: true,
        ...CONTAINED,
      }).sendMail(mail);
      const row = {
        accountId,
        messageId,
        raw: (message as Buffer).toString(),
        sentAt: clock.now(),
      };
      await database.write(({ db }) => db.insertInto('sentMail').values(row).execute());
    },
  };
}

export function smtpTransport(url: string): MailTransport {
  return {
    delivers: true,
    async send(mail) {
      const { createTransport } = await import('nodemailer');
      await createTransport(url).sendMail({ ...mail, ...CONTAINED });
    },
  };
}
