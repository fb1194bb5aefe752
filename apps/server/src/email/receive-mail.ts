import { findMatches } from '@crm/core/leads';
import {
  attachmentSchema,
  MAX_ATTACHMENT_BYTES,
  providerKeyOf,
  receiveMessage,
  reportStatus,
  requireThread,
  type Message,
} from '@crm/core/messaging';
import { invalid } from '@crm/core/mutation';
import { compareEntries } from '@crm/core/timeline';
import { newId } from '@crm/core/values';
import { storeFile } from '../files/subject.ts';
import type { Change } from '../ledger/reactions.ts';
import type { Services } from '../services.ts';
import type { DeliveryReport } from './delivery-report.ts';

/** What mail servers commonly accept. */
export const MAX_MAIL_BYTES = 25 * 1024 * 1024;

const MOST_ATTACHMENTS = 100;

interface Mailbox {
  accountId: string;
  connectionId: string;
}

/** Returns the message that it stored or failed, or undefined for a report that changes nothing. */
export async function receiveMail(
  services: Services,
  { accountId, connectionId }: Mailbox,
  raw: Buffer,
): Promise<Message | undefined> {
  // The parsers are large, and many servers never see a mail.
  const { readMail } = await import('./read-mail.ts');
  const { from, report, ...mail } = await readMail(raw);
  if (report)
    return services.ledger.commit({ accountId }, (change) =>
      applyReport(change, connectionId, report),
    );
  if (!from) throw invalid('body', 'This mail has no From address.');
  if (
    mail.attachments.length > MOST_ATTACHMENTS ||
    mail.attachments.some(({ content }) => content.length > MAX_ATTACHMENT_BYTES)
  ) {
    throw invalid('body', 'A mail can have at most 100 attachments, of at most 16 MB each.');
  }

  const id = newId();
  const attachments = mail.attachments.map(({ name, mime, content }) => ({
    id: newId(),
    name,
    mime: attachmentSchema.shape.mime.catch('application/octet-stream').parse(mime),
    size: content.length,
    content,
  }));
  for (const file of attachments)
    await storeFile(services, { accountId, messageId: id, id: file.id }, file.content);

  return services.ledger.commit({ accountId }, async (change) => {
    const parent = await findByMessageId(
      change,
      connectionId,
      mail.envelope.references.toReversed(),
    );
    // Anyone can quote a Message-ID, so it picks the thread only among the sender's own.
    const isTheirs =
      parent &&
      (await requireThread(change, parent.conversationId)).conversation.externalId === from.address;
    return change.run(receiveMessage, {
      ...mail,
      id,
      connectionId,
      attachments,
      conversationId: isTheirs ? parent.conversationId : undefined,
      sender: { externalId: from.address, email: from.address, name: from.name },
      email: mail.envelope,
      providerId: mail.messageId,
    });
  });
}

async function applyReport(
  change: Change,
  connectionId: string,
  { hasFailed, recipients, messageIds }: DeliveryReport,
): Promise<Message | undefined> {
  if (!hasFailed) return undefined;
  const named = await findByMessageId(change, connectionId, messageIds, 'out');
  const message = named ?? (await lastSentTo(change, connectionId, recipients));
  if (!message) return undefined;
  const { conversation } = await requireThread(change, message.conversationId);
  // If only someone in copy was unreachable, the customer did get it.
  if (
    recipients.length > 0 &&
    !recipients.includes(conversation.externalId) &&
    recipients.some((each) => message.email?.cc.includes(each))
  )
    return undefined;
  const reason = /* i18n */ 'The mail bounced: the address or its server refused it.';
  return change.run(reportStatus, { messageId: message.id, status: 'failed', reason });
}

async function findByMessageId(
  { store }: Change,
  connectionId: string,
  ids: string[],
  direction?: 'out',
): Promise<Message | undefined> {
  for (const id of ids) {
    const [entry] = await store.find('timeline', 'providerKey', providerKeyOf(connectionId, id));
    if (entry?.kind === 'message' && entry.direction === (direction ?? entry.direction))
      return entry;
  }
  return undefined;
}

/** For a report that does not say which mail it is about. */
async function lastSentTo(
  { store }: Change,
  connectionId: string,
  emails: string[],
): Promise<Message | undefined> {
  const sent: Message[] = [];
  for (const lead of (await findMatches(store, { emails })).flatMap(({ leads }) => leads)) {
    for (const conversation of await store.find('conversations', 'leadId', lead.id)) {
      if (conversation.connectionId !== connectionId || !emails.includes(conversation.externalId))
        continue;
      const entries = await store.find('timeline', 'conversationId', conversation.id);
      sent.push(
        ...entries
          .filter((entry) => entry.kind === 'message')
          .filter(
            ({ direction, status }) => direction === 'out' && ['sent', 'failed'].includes(status),
          ),
      );
    }
  }
  return sent.sort(compareEntries).at(-1);
}
