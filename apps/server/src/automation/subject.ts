import {
  botFormSchema,
  deleteBot,
  deleteRule,
  launchBot,
  ruleFormSchema,
  runStates,
  saveBot,
  saveRule,
  stopBot,
  type BotRun,
} from '@crm/core/automation';
import type { Reading } from '@crm/core/leads';
import { requireThread } from '@crm/core/messaging';
import { decimalAmountSchema, newId, toDecimal } from '@crm/core/values';
import { z } from 'zod';
import type { Api } from '../http/api.ts';
import { idParameter, isoTime, toIso } from '../http/fields.ts';
import { notFound } from '../http/problem.ts';
import { settingRoutes } from '../http/setting-routes.ts';
import type { Services } from '../services.ts';
import type { Subject } from '../subject.ts';
import { idleRuleJob, wakeBotJob } from './jobs.ts';
import { reactions } from './reactions.ts';

const runResource = z.object({
  id: z.string(),
  botId: z.string(),
  conversationId: z.string(),
  stepIndex: z.int(),
  state: z.enum(runStates),
  startedAt: isoTime,
});

const conditions = ruleFormSchema.shape.conditions
  .unwrap()
  .extend({ minValue: decimalAmountSchema.nullish() });

export const automation: Subject = {
  reactions,
  jobs: [wakeBotJob, idleRuleJob],
  routes(api, services) {
    settingRoutes(api, services, {
      path: '/bots',
      noun: 'bot',
      table: 'bots',
      form: botFormSchema,
      save: saveBot,
      remove: deleteBot,
    });
    settingRoutes(api, services, {
      path: '/rules',
      noun: 'rule',
      table: 'rules',
      form: ruleFormSchema.extend({ conditions: conditions.prefault({}) }),
      save: saveRule,
      remove: deleteRule,
      present(rule) {
        const { minValue } = rule.conditions;
        return {
          ...rule,
          conditions: { ...rule.conditions, minValue: minValue && toDecimal(minValue) },
        };
      },
    });
    runRoutes(api, services);
  },
};

function runRoutes(api: Api, { ledger }: Services): void {
  api.post(
    '/conversations/:id/bot-runs',
    {
      schema: {
        summary: 'Launch a bot; 409 if one is running, unless `replace` is set',
        params: idParameter,
        body: launchBot.input.pick({ botId: true, replace: true }),
        response: { 201: runResource },
      },
    },
    async ({ session, params, body }, reply) => {
      const run = await ledger.commit(session, async (change) => {
        const { id } = await change.run(launchBot, {
          ...body,
          id: newId(),
          conversationId: params.id,
        });
        return requireRun(change, id);
      });
      return reply.code(201).send(presentRun(run));
    },
  );

  api.get(
    '/bot-runs/:id',
    { schema: { summary: 'Get a bot run', params: idParameter, response: { 200: runResource } } },
    ({ session, params }) =>
      ledger.read(session, async (snapshot) => presentRun(await requireRun(snapshot, params.id))),
  );

  api.delete(
    '/bot-runs/:id',
    { schema: { summary: 'Stop a bot run', params: idParameter } },
    async ({ session, params }, reply) => {
      await ledger.commit(session, async (change) => {
        const { id: runId, conversationId } = await requireRun(change, params.id);
        await change.run(stopBot, { runId, conversationId });
      });
      return reply.code(204).send();
    },
  );
}

async function requireRun(reading: Reading, id: string): Promise<BotRun> {
  const run = await reading.store.get('botRuns', id);
  if (!run) throw notFound('bot run');
  await requireThread(reading, run.conversationId);
  return run;
}

function presentRun(run: BotRun): z.output<typeof runResource> {
  return { ...run, startedAt: toIso(run.startedAt) };
}
