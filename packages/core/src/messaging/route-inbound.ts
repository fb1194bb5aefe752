import { leadsOfContact, requireContact } from '../leads/access.ts';
import { matchKeysOf, newContact, withAddresses, type Addresses } from '../leads/contact.ts';
import { findMatches, type Match } from '../leads/duplicates.ts';
import { isOpen, type Lead } from '../leads/lead.ts';
import { startLead } from '../leads/start-lead.ts';
import type { Context } from '../mutation/context.ts';
import { invalid } from '../mutation/refusal.ts';
import { requireStage } from '../pipelines/stages.ts';
import { formatPhone } from '../values/phone.ts';
import { MAX_NAME_LENGTH, truncate } from '../values/text.ts';
import { DAY } from '../values/time.ts';
import type { Connection, Conversation } from './conversation.ts';
import { newConversation, requireThread, type Thread } from './threads.ts';

/** A "thanks!" this soon after closing is not a new deal. */
const AFTERCARE_PERIOD = 3 * DAY;

/** The customer as a channel describes them. The phone and e-mail address are normalised. */
export interface Sender {
  externalId: string;
  name?: string | null;
  phone?: string | null;
  email?: string | null;
  /** A machine wrote, as in an out-of-office reply. */
  automatic?: boolean;
}

/** Finds or makes the contact, lead and conversation that a customer's message belongs to. */
export async function routeInbound(
  context: Context,
  connection: Connection,
  sender: Sender,
): Promise<Thread> {
  const addresses: Addresses = {
    identities: [{ connectionId: connection.id, externalId: sender.externalId }],
    phones: sender.phone ? [sender.phone] : [],
    emails: sender.email ? [sender.email] : [],
  };
  const matches = await findMatches(context.store, addresses);
  const known = matches.find(({ leads }) => leads.length > 0) ?? matches[0];
  const contact = known
    ? withAddresses(known.contact, addresses)
    : newContact(
        { id: context.newId(), name: nameOf(sender), source: 'inbound', createdAt: context.at },
        addresses,
      );
  // A changed contact resends all its leads to every device, so an unchanged one is left alone.
  if (contact.matchKeys.length !== known?.contact.matchKeys.length) {
    context.store.put('contacts', contact);
  }
  return threadFor(context, connection, sender, { contact, leads: known?.leads ?? [] });
}

/** The same, for a message that names its conversation. It stays there while that lead is current. */
export async function routeReply(
  context: Context,
  connection: Connection,
  conversationId: string,
  { automatic }: { automatic?: boolean },
): Promise<Thread> {
  const thread = await requireThread(context, conversationId);
  if (thread.conversation.connectionId !== connection.id) {
    throw invalid('conversationId', /* i18n */ 'This conversation is on another connection.');
  }
  if (automatic || (!thread.lead.deleted && isOpen(thread.lead))) return thread;
  const contact = await requireContact(context, thread.lead.contactId);
  const leads = await leadsOfContact(context.store, contact.id);
  const sender = { externalId: thread.conversation.externalId };
  return threadFor(context, connection, sender, { contact, leads });
}

async function threadFor(
  context: Context,
  connection: Connection,
  sender: Sender,
  match: Match,
): Promise<Thread> {
  const lead =
    currentLead(match, context.at) ??
    (sender.automatic ? match.leads[0] : undefined) ??
    (await nextLead(context, connection, match, sender));
  const { externalId } = sender;
  const existing = (await context.store.find('conversations', 'leadId', lead.id)).find(
    (conversation) => conversation.connectionId === connection.id && reaches(conversation, sender),
  );
  const conversation = existing
    ? { ...existing, externalId }
    : newConversation(connection, {
        id: context.newId(),
        leadId: lead.id,
        externalId,
        lastMessageAt: context.at,
      });
  return { lead, conversation };
}

function currentLead({ contact, leads }: Match, at: number): Lead | undefined {
  if (contact.standing !== 'customer') return leads[0];
  return leads.find(isOpen) ?? leads.find((lead) => at - (lead.closedAt ?? 0) <= AFTERCARE_PERIOD);
}

/** A returning customer goes back to whoever looked after them, if they are still on the team. */
async function nextLead(
  context: Context,
  connection: Connection,
  match: Match,
  { automatic = false }: Sender,
): Promise<Lead> {
  const ownerId = match.leads[0]?.ownerMemberId;
  const owner = ownerId ? await context.store.get('members', ownerId) : undefined;
  return startLead(context, await requireStage(context.store), {
    id: context.newId(),
    contactId: match.contact.id,
    source: connection.channel,
    ownerMemberId: owner?.status === 'active' ? owner.id : null,
    // Their message still needs a lead to be kept under.
    notASale: automatic || match.contact.standing !== 'customer',
  });
}

/** A conversation that we began holds the phone as we dialled it, not as the provider writes it. */
function reaches({ externalId }: Conversation, sender: Sender): boolean {
  if (externalId === sender.externalId || externalId === sender.email) return true;
  if (!sender.phone) return false;
  const dialled = externalId.replace(/^(?=\d)/, '+');
  const [ours, theirs] = matchKeysOf({ phones: [dialled, sender.phone] });
  return ours === theirs;
}

function nameOf({ name, phone, email, externalId }: Sender): string {
  return truncate(name ?? (phone ? formatPhone(phone) : (email ?? externalId)), MAX_NAME_LENGTH);
}
