import { z } from 'zod';
import { requireContact } from '../leads/access.ts';
import { defineMutation, requireUnusedId } from '../mutation/mutation.ts';
import { everyone } from '../mutation/permissions.ts';
import { invalid, Refusal } from '../mutation/refusal.ts';
import { entryBase } from '../timeline/entry.ts';
import { emailSchema } from '../values/email.ts';
import { idSchema } from '../values/id.ts';
import { longTextSchema, shortTextSchema, textSchema } from '../values/text.ts';
import { timeSchema } from '../values/time.ts';
import type { Conversation } from './conversation.ts';
import { dispatch } from './dispatch.ts';
import { attachmentSchema, MAX_ATTACHMENTS, type Envelope, type Message } from './message.ts';
import { requireThread, saveThread } from './threads.ts';

/** What the author of an e-mail may set. Left out, it is a reply to all in the same thread. */
export const envelopeSchema = z.object({
  subject: textSchema
    .max(250, /* i18n */ 'Use at most 250 characters.')
    .regex(/^[^\r\n]*$/, /* i18n */ 'Keep the subject to one line.')
    .optional(),
  cc: z.array(emailSchema).max(50, /* i18n */ 'Copy in at most 50 people.').optional(),
});

export const sendMessage = defineMutation({
  name: 'sendMessage',
  input: z.object({
    id: idSchema,
    conversationId: idSchema,
    body: longTextSchema.or(textSchema.max(0)).default(''),
    attachments: z
      .array(attachmentSchema)
      .max(MAX_ATTACHMENTS, /* i18n */ 'Attach at most 10 files to a message.')
      .default([]),
    choices: z.array(shortTextSchema.min(1)).max(10).optional(),
    email: envelopeSchema.optional(),
    sendAt: timeSchema.optional(),
    /** The conversation's `inboundCount` as the author saw it; all of it if left out. */
    seenCount: z.int().min(0).optional(),
  }),
  permission: everyone,
  offline: 'queue',
  async run(context, input): Promise<Message> {
    const { id, body, attachments, choices, sendAt, seenCount = Infinity } = input;
    if (!body && attachments.length === 0)
      throw invalid('body', /* i18n */ 'Write something first.');
    await requireUnusedId(context.store, 'timeline', id);
    const thread = await requireThread(context, input.conversationId);
    const { lead, conversation } = thread;
    if (!context.member && (await requireContact(context, lead.contactId)).doNotContact) {
      throw new Refusal('conflict', /* i18n */ 'This contact is marked "do not contact".');
    }

    const message: Message = {
      ...entryBase(context, lead.id, id),
      kind: 'message',
      conversationId: conversation.id,
      direction: 'out',
      body,
      attachments,
      ...(choices && { choices }),
      ...(conversation.channel === 'email' && { email: envelopeOf(conversation, input.email) }),
      ...(sendAt && { sendAt }),
      status: 'scheduled',
      statusReason: null,
      providerKey: null,
      inboundCount: Math.min(seenCount, conversation.inboundCount),
      handledBefore: null,
      attempt: 1,
      attemptedAt: null,
    };
    if (!sendAt) return dispatch(context, thread, message);
    await saveThread(context, thread, message);
    context.emit('messageScheduled', { message, sendAt });
    return message;
  },
});

/** A subject that differs from the thread's begins a new thread. */
export function envelopeOf(
  { envelope: last }: Conversation,
  { subject, cc = last?.cc ?? [] }: z.output<typeof envelopeSchema> = {},
): Envelope {
  const topicOf = (text = ''): string => text.replace(/^(re:\s*)+/i, '');
  const continues = last && (subject === undefined || topicOf(subject) === topicOf(last.subject));
  return continues
    ? { subject: subject ?? `Re: ${topicOf(last.subject)}`.trim(), cc, references: last.references }
    : { subject: subject ?? '', cc, references: [] };
}
