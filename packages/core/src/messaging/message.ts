import { z } from 'zod';
import type { EntryBase } from '../timeline/entry.ts';
import { idSchema } from '../values/id.ts';
import { textSchema } from '../values/text.ts';

/** The most that WhatsApp carries as audio or video, and that e-mail carries once encoded. */
export const MAX_ATTACHMENT_BYTES = 16 * 1024 * 1024;
export const MAX_ATTACHMENTS = 10;
export const TOO_LARGE = /* i18n */ 'A file can be at most 16 MB.';

export const attachmentSchema = z.object({
  id: idSchema,
  name: textSchema.min(1).max(255, /* i18n */ 'Give the file a shorter name.'),
  mime: z.string().regex(/^[\w.+-]{1,100}\/[\w.+-]{1,100}$/, /* i18n */ 'This is not a file type.'),
  size: z.int().min(0).max(MAX_ATTACHMENT_BYTES, TOO_LARGE),
  /** Set for a voice note, in milliseconds. */
  duration: z.int().min(0).optional(),
});

export type Attachment = z.output<typeof attachmentSchema>;

/** Where an attachment is uploaded to and read from, under the API's address. */
export function attachmentPath(messageId: string, attachment: { id: string }): string {
  return `/messages/${messageId}/files/${attachment.id}`;
}

/** Only these are ever shown in place. Anything else, SVG and HTML above all, is a download. */
export function mediaKindOf(mime: string): 'image' | 'audio' | 'video' | 'file' {
  if (/^image\/(png|jpeg|gif|webp)$/.test(mime)) return 'image';
  if (/^audio\/(mpeg|mp4|m4a|x-m4a|aac|ogg|webm|wav)$/.test(mime)) return 'audio';
  return /^video\/(mp4|webm)$/.test(mime) ? 'video' : 'file';
}

export interface Envelope {
  subject: string;
  /** Everyone on the mail but the customer and ourselves: those that reply-all reaches. */
  cc: string[];
  /** The Message-IDs of the thread, oldest first. An inbound mail's own is the last. */
  references: string[];
  /** The earlier mails that an inbound one quoted: folded away, but kept. */
  quoted?: string;
}

/** In the order that a status may advance. `unknown` means the send may or may not have happened. */
export const messageStatuses = [
  'cancelled',
  'scheduled',
  'held',
  'queued',
  'unknown',
  'sent',
  'failed',
  'delivered',
  'read',
] as const;

export type MessageStatus = (typeof messageStatuses)[number];

export interface Message extends EntryBase {
  kind: 'message';
  conversationId: string;
  direction: 'in' | 'out';
  body: string;
  attachments: Attachment[];
  /** Answers to pick from: buttons where the channel has them, and a numbered list elsewhere. */
  choices?: string[];
  email?: Envelope;
  /** Written by a machine, such as an out-of-office reply. It needs no answer and fires nothing. */
  automatic?: boolean;
  /** When a scheduled message is to go. */
  sendAt?: number;
  status: MessageStatus;
  /** Why it failed, is held or is unknown, in plain words. */
  statusReason: string | null;
  /** The connection and the provider's id for the message, which together never repeat. */
  providerKey: string | null;
  /** How many messages the customer had sent: up to this one if inbound, or as seen by a reply. */
  inboundCount: number;
  /** The conversation's `handledCount` before this reply, to go back to if the reply fails. */
  handledBefore: number | null;
  /** Goes up each time a person retries. */
  attempt: number;
  /** Set before the provider is called, so that a crash can never lead to a second send. */
  attemptedAt: number | null;
}

/** The text for a channel that has no buttons. */
export function withNumberedChoices({ body, choices = [] }: Message): string {
  const lines = choices.map((choice, index) => `${index + 1}. ${choice}`);
  return lines.length > 0 ? `${body}\n\n${lines.join('\n')}` : body;
}
