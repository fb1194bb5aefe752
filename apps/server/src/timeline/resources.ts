import { attachmentPath } from '@crm/core/messaging';
import {
  memberIdOf,
  messageStatuses,
  type EntryBase,
  type Message,
  type TimelineEntry,
} from '@crm/core/timeline';
import { toDecimal } from '@crm/core/values';
import { z } from 'zod';
import { API_PREFIX } from '../http/api.ts';
import { isoTime, toIso } from '../http/fields.ts';

const entry = z.object({
  id: z.string(),
  leadId: z.string(),
  at: isoTime,
  actor: z.object({ type: z.string(), id: z.string().optional() }),
  memberId: z.string().nullable(),
});

export const noteResource = entry.extend({ kind: z.literal('note'), text: z.string() });

export const messageResource = entry.extend({
  kind: z.literal('message'),
  conversationId: z.string(),
  direction: z.enum(['in', 'out']),
  body: z.string(),
  attachments: z.array(
    z.object({ url: z.string(), mime: z.string(), name: z.string(), size: z.int() }),
  ),
  choices: z.array(z.string()).optional(),
  email: z
    .object({ subject: z.string(), cc: z.array(z.string()), quoted: z.string().optional() })
    .optional(),
  automatic: z.boolean().describe('An auto-reply, which needs no answer.'),
  sendAt: isoTime.nullable(),
  senderMemberId: z.string().nullable(),
  fromBot: z.boolean(),
  status: z.enum(messageStatuses),
  statusReason: z.string().nullable(),
  createdAt: isoTime,
});

export const entryResource = z.union([
  entry.extend({
    kind: z.literal('stageChange'),
    fromStageId: z.string(),
    fromStageName: z.string(),
    toStageId: z.string(),
    toStageName: z.string(),
    superseded: z
      .boolean()
      .describe('A later move had already arrived, so this one changed nothing.'),
  }),
  noteResource,
  messageResource,
  entry.extend({ kind: z.string() }).loose().describe('Any other event, with fields of its own.'),
]);

export function commonFields(entry: EntryBase): { at: string; memberId: string | null } {
  return { at: toIso(entry.at), memberId: memberIdOf(entry) };
}

export function presentMessage(message: Message): z.output<typeof messageResource> {
  const common = commonFields(message);
  return {
    ...message,
    ...common,
    attachments: message.attachments.map((attachment) => ({
      ...attachment,
      url: API_PREFIX + attachmentPath(message.id, attachment),
    })),
    automatic: message.automatic ?? false,
    sendAt: toIso(message.sendAt ?? null),
    senderMemberId: common.memberId,
    fromBot: message.actor.type === 'bot',
    createdAt: common.at,
  };
}

export function presentEntry(entry: TimelineEntry): z.output<typeof entryResource> {
  if (entry.kind === 'message') return presentMessage(entry);
  const shown = { ...entry, ...commonFields(entry) };
  if (entry.kind === 'merge' && entry.joined)
    return { ...shown, joined: { ...entry.joined, value: toDecimal(entry.joined.value) } };
  return entry.kind === 'lostEdit' && entry.field === 'value'
    ? { ...shown, value: toDecimal(Number(entry.value)) }
    : shown;
}
