import {
  answerBot,
  fireRules,
  followDeletedStage,
  interruptBots,
  wakeBot,
} from '@crm/core/automation';
import { isOpen, requireLead } from '@crm/core/leads';
import type { Actor } from '@crm/core/mutation';
import type { Reactions } from '../ledger/reactions.ts';
import { idleRuleJob, wakeBotJob } from './jobs.ts';

const isAutomation = ({ type }: Actor): boolean => type === 'bot' || type === 'rule';

export const reactions: Reactions = {
  async leadEnteredStage(change, { lead, actor, quiet }) {
    if (!isOpen(lead) && !isAutomation(actor)) {
      await change.run(interruptBots, {
        leadId: lead.id,
        reason: /* i18n */ 'The lead was closed.',
      });
    }
    const begins = isAutomation(actor) ? undefined : { quiet };
    await change.run(fireRules, {
      leadId: lead.id,
      stageId: lead.stageId,
      trigger: 'enter',
      begins,
    });
  },

  async messageReceived(change, { message }) {
    if (message.automatic) return;
    const { id: messageId, leadId, conversationId } = message;
    const { stageId } = await requireLead(change, leadId);
    // The chain begins before the bot answers, since the bot may move the lead and so fire rules.
    await change.run(fireRules, { leadId, stageId, trigger: null, begins: { quiet: false } });
    const isAnswered = await change.run(answerBot, { messageId });
    await change.run(fireRules, {
      leadId,
      stageId,
      conversationId,
      trigger: 'message',
      isAnswered,
    });
  },

  async messageQueued(change, { message: { actor, leadId, conversationId } }) {
    if (actor.type !== 'member') return;
    await change.run(interruptBots, {
      leadId,
      conversationId,
      reason: /* i18n */ 'A member replied.',
    });
    const { stageId } = await requireLead(change, leadId);
    await change.run(fireRules, { leadId, stageId, trigger: null, begins: { quiet: false } });
  },

  leadDeleted: (change, { lead }) =>
    change.run(interruptBots, { leadId: lead.id, reason: /* i18n */ 'This lead was deleted.' }),

  stageDeleted: (change, { stage, target }) =>
    change.run(followDeletedStage, { stageId: stage.id, targetId: target.id }),

  botRunScheduled: (change, { runId, wakeAt }) =>
    wakeAt <= change.now
      ? change.run(wakeBot, { runId })
      : wakeBotJob.schedule(
          change.transaction,
          { runId },
          { accountId: change.accountId, runAt: wakeAt, key: runId },
        ),

  idleRuleArmed: ({ transaction, accountId }, { ruleId, leadId, checkAt }) =>
    idleRuleJob.schedule(
      transaction,
      { ruleId, leadId },
      { accountId, runAt: checkAt, key: `${ruleId}/${leadId}` },
    ),
};
