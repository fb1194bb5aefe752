import { z } from 'zod';
import { requireContact } from '../leads/access.ts';
import { defineMutation } from '../mutation/mutation.ts';
import { serverOnly } from '../mutation/permissions.ts';
import { entryBase } from '../timeline/entry.ts';
import { emailSchema } from '../values/email.ts';
import { idSchema } from '../values/id.ts';
import { phoneFromAddress, type Country } from '../values/phone.ts';
import { optional, textSchema } from '../values/text.ts';
import { timeSchema } from '../values/time.ts';
import { requireConnection } from './connections.ts';
import type { Conversation } from './conversation.ts';
import { providerKeyOf } from './delivery.ts';
import { attachmentSchema, type Message } from './message.ts';
import { routeInbound, routeReply, type Sender } from './route-inbound.ts';
import { saveThread, withSeenHandled } from './threads.ts';

const providerIdSchema = textSchema
  .min(1, /* i18n */ 'Enter a phone number, an e-mail address or an id.')
  .max(512, /* i18n */ 'Use at most 512 characters.');

/** A customer's message as the Sandbox takes it. */
export const customerMessageSchema = z.object({
  author: providerIdSchema,
  name: optional(textSchema),
  body: textSchema.min(1, /* i18n */ 'Write something first.'),
  conversationId: idSchema.optional(),
});

/** The Sandbox has one free-form address, where real providers say what kind theirs is. */
export function senderFromAddress(author: string, name: string | null, country: Country): Sender {
  const email = emailSchema.safeParse(author).data;
  return { externalId: email ?? author, name, email, phone: phoneFromAddress(author, country) };
}

export const receiveMessage = defineMutation({
  name: 'receiveMessage',
  input: z.object({
    /** Given when its attachments were stored first, since they are stored under it. */
    id: idSchema.optional(),
    connectionId: idSchema,
    conversationId: idSchema.optional(),
    sender: z.object({
      externalId: providerIdSchema,
      name: optional(textSchema),
      phone: optional(textSchema),
      email: optional(textSchema),
    }),
    body: textSchema,
    attachments: z.array(attachmentSchema).default([]),
    email: z
      .object({
        subject: textSchema,
        cc: z.array(textSchema),
        references: z.array(textSchema),
        quoted: textSchema.optional(),
      })
      .optional(),
    automatic: z.boolean().optional(),
    providerId: providerIdSchema.optional(),
    sentAt: timeSchema.optional(),
  }),
  permission: serverOnly,
  offline: 'refuse',
  async run(serverContext, input): Promise<Message> {
    const { store, now } = serverContext;
    const connection = await requireConnection(store, input.connectionId);
    const providerKey = input.providerId ? providerKeyOf(connection.id, input.providerId) : null;
    const [repeated] = providerKey ? await store.find('timeline', 'providerKey', providerKey) : [];
    if (repeated?.kind === 'message') return repeated;

    const at = Math.min(input.sentAt ?? now, now);
    const context = { ...serverContext, at, actor: { type: 'customer' } } as const;
    const { lead, conversation } = input.conversationId
      ? await routeReply(context, connection, input.conversationId, input)
      : await routeInbound(context, connection, { ...input.sender, automatic: input.automatic });

    const { id, body, attachments, email, automatic } = input;
    const message: Message = {
      ...entryBase(context, lead.id, id),
      kind: 'message',
      conversationId: conversation.id,
      direction: 'in',
      body,
      attachments,
      ...(email && { email }),
      ...(automatic && { automatic }),
      status: 'delivered',
      statusReason: null,
      providerKey,
      inboundCount: conversation.inboundCount + (automatic ? 0 : 1),
      handledBefore: null,
      attempt: 0,
      attemptedAt: null,
    };
    const isSpam = (await requireContact(context, lead.contactId)).standing === 'spam';
    const counted = automatic ? conversation : withInbound(conversation, message);
    const saved = isSpam ? await withSeenHandled(context, counted, Infinity) : counted;
    await saveThread(context, { lead, conversation: saved }, message);
    if (!isSpam) context.emit('messageReceived', { message });
    return message;
  },
});

function withInbound(conversation: Conversation, { at, inboundCount }: Message): Conversation {
  return {
    ...conversation,
    inboundCount,
    lastInboundAt: Math.max(conversation.lastInboundAt ?? at, at),
    waitingSince: Math.min(conversation.waitingSince ?? at, at),
  };
}
