import { z } from 'zod';
import { idSchema } from '../values/id.ts';
import { nameSchema } from '../values/text.ts';
import { automationTextSchema, leadActionSchemas, minutesSchema } from './actions.ts';

export const MAX_STEPS = 50;
export const MAX_CHOICES = 10;

/** The contact's own fields that an answer can be saved to. Anything else is a custom field's id. */
export const contactTargets = ['name', 'phone', 'email', 'company'] as const;

/** The index of a later step. */
const jumpSchema = z.int().min(0).nullish();

const waiting = {
  saveTo: idSchema.nullish(),
  timeoutMinutes: minutesSchema.nullish(),
  /** Where a timeout goes on from. Without it, a timeout ends the bot. */
  timeoutGoTo: jumpSchema,
};

const stepKindSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('send'), text: automationTextSchema }),
  z.object({ type: z.literal('waitReply'), ...waiting }),
  z.object({
    type: z.literal('ask'),
    text: automationTextSchema,
    /** A choice with no `goTo` goes on to the next step. */
    choices: z
      .array(z.object({ label: nameSchema, goTo: jumpSchema }))
      .min(2, /* i18n */ 'Offer at least two choices.')
      .max(MAX_CHOICES, /* i18n */ 'Offer at most 10 choices.'),
    ...waiting,
  }),
  ...leadActionSchemas,
  /** Closes a branch, so that it does not run on into the next. */
  z.object({ type: z.literal('end') }),
]);

/** `delayMinutes` is a wait before the step. */
const stepSchema = stepKindSchema.and(z.object({ delayMinutes: minutesSchema.nullish() }));

export type Step = z.output<typeof stepSchema>;

function jumpsOf(step: Step): (number | null | undefined)[] {
  const choices = step.type === 'ask' ? step.choices.map(({ goTo }) => goTo) : [];
  return step.type === 'ask' || step.type === 'waitReply' ? [...choices, step.timeoutGoTo] : [];
}

export const botFormSchema = z
  .object({
    name: nameSchema,
    active: z.boolean().default(false),
    steps: z.array(stepSchema).max(MAX_STEPS, /* i18n */ 'A bot takes at most 50 steps.'),
  })
  .superRefine(({ active, steps }, context) => {
    const refuse = (path: (string | number)[], message: string): void =>
      context.addIssue({ code: 'custom', path, message });
    if (active && steps.length === 0)
      refuse(['active'], /* i18n */ 'A bot with no steps cannot be activated.');
    // Jumps only go forward, which keeps a bot a readable list that always ends.
    steps.forEach((step, index) => {
      if (
        jumpsOf(step).some((to) => typeof to === 'number' && (to <= index || to >= steps.length))
      ) {
        refuse(['steps', index, 'type'], /* i18n */ 'A step can only go on to a later one.');
      }
    });
  });

export interface Bot extends z.output<typeof botFormSchema> {
  id: string;
}

export const runStates = ['running', 'waiting', 'finished', 'stopped', 'failed'] as const;

/** Lives on the server only. Devices know of it through its conversation's `botRunId`. */
export interface BotRun {
  id: string;
  botId: string;
  conversationId: string;
  /** As they were at launch, whatever is edited later. */
  botName: string;
  steps: Step[];
  stepIndex: number;
  state: (typeof runStates)[number];
  /** When its delay or its timeout ends. */
  wakeAt: number | null;
  /** The current step's delay is over, or its question has been repeated. */
  stepProgress: 'new' | 'delayed' | 'repeated';
  /** The conversation's `inboundCount` when it began to wait. Only a later message answers it. */
  seenCount: number;
  startedAt: number;
}

export function isActive({ state }: BotRun): boolean {
  return state === 'running' || state === 'waiting';
}
