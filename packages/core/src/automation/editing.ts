import { z } from 'zod';
import { requireAssignee } from '../accounts/members.ts';
import { defineMutation } from '../mutation/mutation.ts';
import { adminsOnly } from '../mutation/permissions.ts';
import { invalid, Refusal } from '../mutation/refusal.ts';
import { requireStage } from '../pipelines/stages.ts';
import { resolve, type Store } from '../store/store.ts';
import { idSchema } from '../values/id.ts';
import { nextOrder } from '../values/lists.ts';
import { botFormSchema, type Bot, type Step } from './bot.ts';
import { ruleFormSchema, type Rule, type RuleAction } from './rule.ts';

const MAX_BOTS = 100;
const MAX_RULES = 200;

const adminSetting = { permission: adminsOnly, offline: 'refuse' } as const;

export const saveBot = defineMutation({
  ...adminSetting,
  name: 'saveBot',
  input: botFormSchema.safeExtend({ id: idSchema }),
  async run({ store }, bot): Promise<Bot> {
    if ((await store.all('bots')).filter(({ id }) => id !== bot.id).length >= MAX_BOTS) {
      throw new Refusal('conflict', /* i18n */ 'An account takes at most 100 bots.');
    }
    for (const [index, step] of bot.steps.entries())
      await checkNames(store, step, `steps.${index}`);
    store.put('bots', bot);
    return bot;
  },
});

export const deleteBot = defineMutation({
  ...adminSetting,
  name: 'deleteBot',
  input: z.object({ id: idSchema }),
  async run({ store }, { id }): Promise<void> {
    const bot = await store.get('bots', id);
    if (!bot) throw new Refusal('notFound', /* i18n */ 'This bot does not exist.');
    if (
      (await store.all('rules')).some(
        ({ action }) => action.type === 'launchBot' && action.botId === id,
      )
    ) {
      throw new Refusal('conflict', /* i18n */ 'A rule launches this bot. Change that rule first.');
    }
    store.remove('bots', bot);
  },
});

export const saveRule = defineMutation({
  ...adminSetting,
  name: 'saveRule',
  input: ruleFormSchema.extend({ id: idSchema }),
  async run({ store }, input): Promise<Rule> {
    const rules = await store.all('rules');
    const existing = rules.find(({ id }) => id === input.id);
    if (!existing && rules.length >= MAX_RULES)
      throw new Refusal('conflict', /* i18n */ 'An account takes at most 200 rules.');
    await checkNames(store, input.action, 'action');
    const { id: stageId } = await requireStage(store, input.stageId);
    const rule = { ...input, stageId, order: existing?.order ?? nextOrder(rules) };
    store.put('rules', rule);
    return rule;
  },
});

export const deleteRule = defineMutation({
  ...adminSetting,
  name: 'deleteRule',
  input: z.object({ id: idSchema }),
  async run({ store }, { id }): Promise<void> {
    const rule = await store.get('rules', id);
    if (!rule) throw new Refusal('notFound', /* i18n */ 'This rule does not exist.');
    store.remove('rules', rule);
  },
});

/** Points bots and rules at where a deleted stage went. Its own rules move there too, switched off. */
export const followDeletedStage = defineMutation({
  ...adminSetting,
  name: 'followDeletedStage',
  input: z.object({ stageId: idSchema, targetId: idSchema }),
  run: async ({ store }, { stageId, targetId }): Promise<void> => {
    const follow = <Action extends Step | RuleAction>(action: Action): Action =>
      action.type === 'setStage' && action.stageId === stageId
        ? { ...action, stageId: targetId }
        : action;
    for (const bot of await store.all('bots'))
      store.put('bots', { ...bot, steps: bot.steps.map(follow) });
    for (const rule of await store.all('rules')) {
      const moved = rule.stageId === stageId && { stageId: targetId, active: false };
      store.put('rules', { ...rule, ...moved, action: follow(rule.action) });
    }
  },
});

async function checkNames(store: Store, action: Step | RuleAction, path: string): Promise<void> {
  if (action.type === 'setStage' && !(await resolve(store, 'stages', action.stageId))) {
    throw invalid(`${path}.stageId`, /* i18n */ 'This stage does not exist.');
  }
  if (action.type === 'assign' && action.memberId)
    await requireAssignee(store, action.memberId, `${path}.memberId`);
  if (action.type === 'launchBot' && !(await store.get('bots', action.botId))) {
    throw invalid(`${path}.botId`, /* i18n */ 'This bot does not exist.');
  }
  if (action.type === 'sendTemplate' && !(await store.get('templates', action.templateId))) {
    throw invalid(`${path}.templateId`, /* i18n */ 'This template does not exist.');
  }
}
