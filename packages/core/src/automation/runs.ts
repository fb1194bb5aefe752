import { z } from 'zod';
import type { Conversation } from '../messaging/conversation.ts';
import { requireThread } from '../messaging/threads.ts';
import type { Context } from '../mutation/context.ts';
import { defineMutation, requireUnusedId } from '../mutation/mutation.ts';
import { everyone, serverOnly } from '../mutation/permissions.ts';
import { invalid, Refusal } from '../mutation/refusal.ts';
import { entryBase } from '../timeline/entry.ts';
import { idSchema } from '../values/id.ts';
import { textSchema } from '../values/text.ts';
import type { BotRun } from './bot.ts';
import type { BotEntry } from './entries.ts';

/** Makes a run, and never a message. The server takes the first step. */
export const launchBot = defineMutation({
  name: 'launchBot',
  input: z.object({
    id: idSchema,
    conversationId: idSchema,
    botId: idSchema,
    replace: z.boolean().default(false),
  }),
  permission: everyone,
  offline: 'refuse',
  async run(context, { id, conversationId, botId, replace }): Promise<BotRun> {
    const { store, now } = context;
    await requireUnusedId(store, 'botRuns', id);
    const { lead, conversation } = await requireThread(context, conversationId);
    const bot = await store.get('bots', botId);
    if (!bot?.active)
      throw invalid('botId', /* i18n */ 'This bot does not exist, or is not active.');
    if (lead.deleted) throw new Refusal('conflict', /* i18n */ 'This lead was deleted.');
    if (conversation.botRunId && !replace)
      throw new Refusal('conflict', /* i18n */ 'A bot is running in this chat already.');
    await endRun(context, conversation, 'stopped', /* i18n */ 'Another bot replaced it.');

    const run: BotRun = {
      id,
      botId,
      conversationId: conversation.id,
      botName: bot.name,
      steps: bot.steps,
      stepIndex: 0,
      state: 'running',
      wakeAt: now,
      stepProgress: 'new',
      seenCount: conversation.inboundCount,
      startedAt: now,
    };
    store.put('conversations', { ...conversation, botRunId: id });
    store.put('botRuns', run);
    store.put('timeline', {
      ...entryBase(context, lead.id),
      kind: 'bot',
      botName: bot.name,
      event: 'started',
      reason: null,
    });
    context.emit('botRunScheduled', { runId: id, wakeAt: now });
    return run;
  },
});

/** Names the run that was seen, so that a slow Stop never hits the one that replaced it. */
export const stopBot = defineMutation({
  name: 'stopBot',
  input: z.object({ conversationId: idSchema, runId: idSchema }),
  permission: everyone,
  offline: 'queue',
  async run(context, { conversationId, runId }): Promise<void> {
    const { conversation } = await requireThread(context, conversationId);
    if (conversation.botRunId === runId) await endRun(context, conversation, 'stopped', null);
  },
});

/** Stops a lead's bots, or only the one in `conversationId`, because a person has taken over. */
export const interruptBots = defineMutation({
  name: 'interruptBots',
  input: z.object({ leadId: idSchema, conversationId: idSchema.optional(), reason: textSchema }),
  permission: serverOnly,
  offline: 'refuse',
  async run(context, { leadId, conversationId, reason }): Promise<void> {
    for (const conversation of await context.store.find('conversations', 'leadId', leadId)) {
      if (conversation.id === (conversationId ?? conversation.id))
        await endRun(context, conversation, 'stopped', reason);
    }
  },
});

export async function endRun(
  context: Context,
  conversation: Conversation,
  state: Exclude<BotEntry['event'], 'started'>,
  reason: string | null,
): Promise<void> {
  const { store } = context;
  if (!conversation.botRunId) return;
  store.put('conversations', { ...conversation, botRunId: null });
  const run = await store.get('botRuns', conversation.botRunId);
  if (!run) return;
  store.put('botRuns', { ...run, state, wakeAt: null });
  store.put('timeline', {
    ...entryBase(context, conversation.leadId),
    kind: 'bot',
    botName: run.botName,
    event: state,
    reason,
  });
}
