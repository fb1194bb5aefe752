import { withNumberedChoices, type Conversation, type Message } from '@crm/core/messaging';
import { memberIdOf } from '@crm/core/timeline';
import type { Mail } from '../mail/mail-transport.ts';
import type { Services } from '../services.ts';

interface Outgoing {
  accountId: string;
  /** The connection's own address. */
  address: string;
  conversation: Conversation;
  message: Message;
  /** The content of each of its attachments. */
  files: Buffer[];
}

export async function composeMail(
  { ledger }: Services,
  { accountId, address, conversation, message, files }: Outgoing,
): Promise<Mail & { messageId: string }> {
  const { companyName, author } = await ledger.read({ accountId }, async ({ account, store }) => ({
    companyName: account.companyName,
    author: await store.get('members', memberIdOf(message) ?? ''),
  }));
  const { subject = '', cc = [], references = [] } = message.email ?? {};
  const mailbox = (each: string) => ({ name: '', address: each });
  return {
    // Each attempt has its own, so that a late bounce of the first cannot fail the second.
    messageId: `<${message.id}.${message.attempt}@${address.split('@')[1]}>`,
    from: { name: author ? `${author.name} (${companyName})` : companyName, address },
    to: mailbox(conversation.externalId),
    cc: cc.map(mailbox),
    subject: subject || companyName,
    inReplyTo: references.at(-1),
    references,
    text: [withNumberedChoices(message), author?.signature].filter(Boolean).join('\n\n-- \n'),
    attachments: message.attachments.map(({ name, mime }, index) => ({
      filename: name,
      contentType: mime,
      content: files[index],
    })),
    // Asks the customer's auto-responder not to answer a machine.
    headers: author ? {} : { 'Auto-Submitted': 'auto-replied' },
  };
}
