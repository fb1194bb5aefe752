import { checkIdleRule, wakeBot } from '@crm/core/automation';
import { idSchema } from '@crm/core/values';
import { z } from 'zod';
import { defineJob, unlessErased } from '../jobs/job.ts';

export const wakeBotJob = defineJob({
  kind: 'wakeBot',
  payload: z.object({ runId: idSchema }),
  run: ({ ledger }, payload, { accountId }) =>
    unlessErased(ledger.run({ accountId }, wakeBot, payload)),
});

export const idleRuleJob = defineJob({
  kind: 'checkIdleRule',
  payload: z.object({ ruleId: idSchema, leadId: idSchema }),
  run: ({ ledger }, payload, { accountId }) => ledger.run({ accountId }, checkIdleRule, payload),
});
