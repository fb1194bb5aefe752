import { z } from 'zod';
import { assignInTurn } from '../inbox/assign-in-turn.ts';
import { requireLead } from '../leads/access.ts';
import { assignLead } from '../leads/edit-lead.ts';
import { moveLead } from '../leads/move-lead.ts';
import { tagLead, tagSchema } from '../leads/tag-lead.ts';
import { sendMessage } from '../messaging/send-message.ts';
import type { Context } from '../mutation/context.ts';
import { runMutation } from '../mutation/mutation.ts';
import { createTask } from '../tasks/create-task.ts';
import { fillPlaceholders, placeholderSubject } from '../templates/placeholders.ts';
import { textSchema, truncate } from '../values/text.ts';
import { DAY, MINUTE } from '../values/time.ts';

export const automationTextSchema = textSchema
  .min(1, /* i18n */ 'Write something first.')
  .max(1000, /* i18n */ 'Use at most 1,000 characters.');

const badMinutes = /* i18n */ 'Choose a time of at most 90 days.';

export const minutesSchema = z
  .int(badMinutes)
  .min(0, badMinutes)
  .max((90 * DAY) / MINUTE, badMinutes);

/** An id that a form may leave unchosen. */
export const chosenId = (message: string): z.ZodString =>
  z.string(message).regex(/^[\w-]{1,64}$/, message);

/** What both a bot's step and a rule can do to a lead. */
export const leadActionSchemas = [
  z.object({ type: z.literal('setStage'), stageId: chosenId(/* i18n */ 'Choose a stage.') }),
  z.object({
    type: z.literal('createTask'),
    text: automationTextSchema,
    dueInMinutes: minutesSchema.default(60),
  }),
  /** With no member, to the next in turn. */
  z.object({
    type: z.literal('assign'),
    memberId: chosenId(/* i18n */ 'Choose someone on the team.').nullish(),
  }),
  z.object({ type: z.literal('tag'), tag: tagSchema }),
] as const;

export type LeadAction = z.output<(typeof leadActionSchemas)[number]>;

export async function actOnLead(
  context: Context,
  leadId: string,
  action: LeadAction,
): Promise<unknown> {
  switch (action.type) {
    case 'setStage':
      return runMutation(context, moveLead, { leadId, stageId: action.stageId });
    case 'createTask': {
      const text = truncate(await filled(context, leadId, action.text), 1000);
      const dueAt = context.now + action.dueInMinutes * MINUTE;
      return runMutation(context, createTask, { id: context.newId(), leadId, text, dueAt });
    }
    case 'assign':
      return action.memberId
        ? runMutation(context, assignLead, { leadId, ownerMemberId: action.memberId })
        : runMutation(context, assignInTurn, { leadId });
    case 'tag':
      return runMutation(context, tagLead, { leadId, add: [action.tag] });
  }
}

export async function say(
  context: Context,
  { id: conversationId, leadId }: { id: string; leadId: string },
  template: string,
  choices?: string[],
): Promise<void> {
  const body = await filled(context, leadId, template);
  await runMutation(context, sendMessage, { id: context.newId(), conversationId, body, choices });
}

async function filled(context: Context, leadId: string, template: string): Promise<string> {
  const subject = await placeholderSubject(context.store, await requireLead(context, leadId));
  return fillPlaceholders(template, subject).text;
}
