import { z } from 'zod';
import { accountStatus } from '../accounts/account.ts';
import type { Conversation } from '../messaging/conversation.ts';
import { requireMessage, requireThread } from '../messaging/threads.ts';
import type { Context } from '../mutation/context.ts';
import { defineMutation } from '../mutation/mutation.ts';
import { serverOnly } from '../mutation/permissions.ts';
import { Refusal } from '../mutation/refusal.ts';
import { idSchema } from '../values/id.ts';
import { HOUR, MINUTE } from '../values/time.ts';
import { actOnLead, say } from './actions.ts';
import { matchChoice, saveAnswer } from './answers.ts';
import { isActive, type BotRun, type Step } from './bot.ts';
import { endRun } from './runs.ts';

// A run's place is saved in the transaction that does its steps, so each is done exactly once.

/** Goes on with a run whose delay or timeout has ended. Harmless at any other time. */
export const wakeBot = defineMutation({
  name: 'wakeBot',
  input: z.object({ runId: idSchema }),
  permission: serverOnly,
  offline: 'refuse',
  async run(serverContext, { runId }): Promise<void> {
    const { store, account, now } = serverContext;
    const run = await store.get('botRuns', runId);
    if (!run || !isActive(run) || run.wakeAt === null || run.wakeAt > now) return;
    if (accountStatus(account, now) === 'expired') {
      serverContext.emit('botRunScheduled', { runId, wakeAt: now + HOUR });
      return;
    }
    // Dated when it was due if that was during a lapse, so that what it sends is held.
    const context = asBot(serverContext, run, run.wakeAt < account.resumedAt ? run.wakeAt : now);
    const step = run.steps[run.stepIndex];
    const hasTimedOut = run.state === 'waiting' && step && waits(step);
    await proceed(context, hasTimedOut ? movedTo(run, step.timeoutGoTo ?? run.steps.length) : run);
  },
});

/** Gives a customer's message to the bot that is waiting for it. Returns whether there was one. */
export const answerBot = defineMutation({
  name: 'answerBot',
  input: z.object({ messageId: idSchema }),
  permission: serverOnly,
  offline: 'refuse',
  async run(serverContext, { messageId }): Promise<boolean> {
    const { store, account, now } = serverContext;
    const { message, conversation } = await requireMessage(serverContext, messageId);
    const run = conversation.botRunId
      ? await store.get('botRuns', conversation.botRunId)
      : undefined;
    const step = run?.steps[run.stepIndex];
    const isAnswer =
      run?.state === 'waiting' && !message.automatic && message.inboundCount > run.seenCount;
    if (!isAnswer || !step || !waits(step) || accountStatus(account, now) === 'expired')
      return false;

    const context = asBot(serverContext, run, now);
    const choice =
      step.type === 'ask'
        ? matchChoice(step.choices, message.body)
        : { label: message.body, goTo: null };
    if (choice) {
      if (step.saveTo) await saveAnswer(context, conversation.leadId, step.saveTo, choice.label);
      await proceed(context, movedTo(run, choice.goTo ?? run.stepIndex + 1));
    } else if (run.stepProgress === 'repeated') {
      await endRun(
        context,
        conversation,
        'stopped',
        /* i18n */ 'The customer picked none of the choices.',
      );
    } else {
      await proceed(context, { ...run, stepProgress: 'repeated' });
    }
    return true;
  },
});

/** Takes steps until the run must wait, or ends. */
async function proceed(context: Context, run: BotRun): Promise<void> {
  const { conversation } = await requireThread(context, run.conversationId);
  const step = run.steps[run.stepIndex];
  context.store.put('botRuns', run);
  if (conversation.botRunId !== run.id) {
    context.store.put('botRuns', { ...run, state: 'stopped', wakeAt: null });
    return;
  }
  if (!step) return endRun(context, conversation, 'finished', null);
  if (step.delayMinutes && run.stepProgress === 'new') {
    park(context, { ...run, state: 'running', stepProgress: 'delayed' }, step.delayMinutes);
    return;
  }

  try {
    await perform(context, conversation, step);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return endRun(context, conversation, 'failed', error.message);
  }
  if (!waits(step))
    return proceed(
      context,
      movedTo(run, step.type === 'end' ? run.steps.length : run.stepIndex + 1),
    );
  park(
    context,
    { ...run, state: 'waiting', seenCount: conversation.inboundCount },
    step.timeoutMinutes,
  );
}

async function perform(context: Context, conversation: Conversation, step: Step): Promise<unknown> {
  switch (step.type) {
    case 'send':
      return say(context, conversation, step.text);
    case 'ask':
      return say(
        context,
        conversation,
        step.text,
        step.choices.map(({ label }) => label),
      );
    case 'waitReply':
    case 'end':
      return undefined;
    default:
      return actOnLead(context, conversation.leadId, step);
  }
}

function park(context: Context, run: BotRun, minutes: number | null | undefined): void {
  const wakeAt = minutes ? context.now + minutes * MINUTE : null;
  context.store.put('botRuns', { ...run, wakeAt });
  if (wakeAt !== null) context.emit('botRunScheduled', { runId: run.id, wakeAt });
}

function waits(step: Step): step is Extract<Step, { type: 'ask' | 'waitReply' }> {
  return step.type === 'ask' || step.type === 'waitReply';
}

function movedTo(run: BotRun, stepIndex: number): BotRun {
  return { ...run, stepIndex, state: 'running', stepProgress: 'new' };
}

/** A run from before a restore knows nothing of it, so `seenAt` has its messages held. */
function asBot(context: Context, run: BotRun, at: number): Context {
  return { ...context, actor: { type: 'bot', id: run.botId }, at, seenAt: run.startedAt };
}
