import { z } from 'zod';
import { leadSources } from '../leads/lead.ts';
import { tagSchema } from '../leads/tag-lead.ts';
import { channels } from '../messaging/conversation.ts';
import { idSchema } from '../values/id.ts';
import { hundredthsSchema } from '../values/money.ts';
import { nameSchema, optional } from '../values/text.ts';
import { chosenId, leadActionSchemas, minutesSchema } from './actions.ts';

const actionSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('launchBot'), botId: chosenId(/* i18n */ 'Choose a bot.') }),
  z.object({
    type: z.literal('sendTemplate'),
    templateId: chosenId(/* i18n */ 'Choose a template.'),
  }),
  ...leadActionSchemas,
]);

export type RuleAction = z.output<typeof actionSchema>;

export const ruleFormSchema = z.object({
  name: nameSchema,
  stageId: idSchema,
  active: z.boolean().default(true),
  trigger: z.discriminatedUnion('type', [
    z.object({ type: z.enum(['enter', 'message']) }),
    z.object({
      type: z.literal('idle'),
      minutes: minutesSchema.min(1, /* i18n */ 'Choose a time.'),
    }),
  ]),
  /** All that are given must hold. */
  conditions: z
    .object({
      channel: z.enum(channels).nullish(),
      source: z.enum(leadSources).nullish(),
      tag: optional(tagSchema),
      minValue: hundredthsSchema.nullish(),
      hours: z.enum(['inside', 'outside']).nullish(),
    })
    .prefault({}),
  action: actionSchema,
});

export interface Rule extends z.output<typeof ruleFormSchema> {
  id: string;
  order: number;
}

/**
 * What rules have done to one lead, whose id it shares. A chain begins when a person or the customer
 * acts, and a rule fires once in a chain, however long it takes. So rules cannot loop.
 */
export interface RuleChain {
  id: string;
  firedIds: string[];
  /** It began with an import or a bulk move, so it messages nobody. */
  quiet: boolean;
  /** When each rule last wrote to the customer. This outlives chains. */
  wroteAt: Record<string, number>;
}

export function writesToCustomer({ action }: Rule): boolean {
  return action.type === 'launchBot' || action.type === 'sendTemplate';
}

/** Whether a lead that enters the stage may be written to, there or wherever rules move it on to. */
export function mayMessage(rules: readonly Rule[], stageId: string): boolean {
  const reached = new Set([stageId]);
  const unprompted = rules.filter(({ active, trigger }) => active && trigger.type !== 'message');
  for (const from of reached) {
    for (const rule of unprompted.filter((each) => each.stageId === from)) {
      if (writesToCustomer(rule)) return true;
      if (rule.action.type === 'setStage') reached.add(rule.action.stageId);
    }
  }
  return false;
}
