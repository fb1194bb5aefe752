import { z } from 'zod';
import { accountStatus } from '../accounts/account.ts';
import { isWorkingTime } from '../accounts/working-hours.ts';
import { requireContact, requireLead } from '../leads/access.ts';
import { isSale, type Lead } from '../leads/lead.ts';
import { isSameTag } from '../leads/tag-lead.ts';
import type { Conversation } from '../messaging/conversation.ts';
import { addressOn, startConversation } from '../messaging/start-conversation.ts';
import type { Context } from '../mutation/context.ts';
import { defineMutation, runMutation } from '../mutation/mutation.ts';
import { serverOnly } from '../mutation/permissions.ts';
import { Refusal } from '../mutation/refusal.ts';
import { entryBase } from '../timeline/entry.ts';
import { idSchema } from '../values/id.ts';
import { inOrder, sortedBy } from '../values/lists.ts';
import { DAY, MINUTE } from '../values/time.ts';
import { actOnLead, say } from './actions.ts';
import { writesToCustomer, type Rule, type RuleChain } from './rule.ts';
import { launchBot } from './runs.ts';

/** A rule writes to a customer at most this often, so that each of their messages is not greeted anew. */
const WRITING_PAUSE = DAY;

/** Fires the rules of a lead's stage for something that has just happened, and arms its idle rules. */
export const fireRules = defineMutation({
  name: 'fireRules',
  input: z.object({
    leadId: idSchema,
    stageId: idSchema,
    /** Null for activity that fires nothing by itself, such as a member's reply. */
    trigger: z.enum(['enter', 'message']).nullable(),
    conversationId: idSchema.optional(),
    /** Given when a person or the customer did it, which begins a new chain. */
    begins: z.object({ quiet: z.boolean() }).optional(),
    /** A bot took this message as its answer, so no rule answers it too. */
    isAnswered: z.boolean().default(false),
  }),
  permission: serverOnly,
  offline: 'refuse',
  async run(
    context,
    { leadId, stageId, trigger, conversationId, begins, isAnswered },
  ): Promise<void> {
    const { store, now } = context;
    const active = (await store.all('rules')).filter((rule) => rule.active);
    if (active.length === 0) return;
    if (begins)
      store.put('ruleChains', { ...(await chainOf(context, leadId)), ...begins, firedIds: [] });
    for (const rule of inOrder(active.filter((each) => each.stageId === stageId))) {
      if (rule.trigger.type === 'idle') {
        context.emit('idleRuleArmed', {
          ruleId: rule.id,
          leadId,
          checkAt: now + rule.trigger.minutes * MINUTE,
        });
      } else if (rule.trigger.type === trigger && !(isAnswered && writesToCustomer(rule))) {
        await fire(context, rule, leadId, conversationId);
      }
    }
  },
});

/** Only activity arms an idle rule, so a new one never fires on leads that were lying there already. */
export const checkIdleRule = defineMutation({
  name: 'checkIdleRule',
  input: z.object({ ruleId: idSchema, leadId: idSchema }),
  permission: serverOnly,
  offline: 'refuse',
  async run(context, { ruleId, leadId }): Promise<void> {
    const rule = await context.store.get('rules', ruleId);
    const lead = await context.store.get('leads', leadId);
    if (!rule?.active || rule.trigger.type !== 'idle' || lead?.stageId !== rule.stageId) return;
    const checkAt = lead.updatedAt + rule.trigger.minutes * MINUTE;
    if (checkAt > context.now) context.emit('idleRuleArmed', { ruleId, leadId, checkAt });
    else await fire(context, rule, leadId, undefined);
  },
});

async function fire(
  server: Context,
  rule: Rule,
  leadId: string,
  conversationId: string | undefined,
): Promise<void> {
  const context: Context = { ...server, actor: { type: 'rule', id: rule.id } };
  const { store, account, now } = context;
  const lead = await requireLead(context, leadId);
  const chain = await chainOf(context, leadId);
  const conversations = sortedBy(
    await store.find('conversations', 'leadId', leadId),
    (each) => -each.lastMessageAt,
  );
  const conversation = conversations.find(({ id }) => id === conversationId) ?? conversations[0];
  const writes = writesToCustomer(rule);
  const isSilenced = writes && (chain.quiet || now - (chain.wroteAt[rule.id] ?? 0) < WRITING_PAUSE);
  if (isSilenced || chain.firedIds.includes(rule.id) || accountStatus(account, now) === 'expired')
    return;
  if (!applies(context, rule, lead, conversation)) return;

  const entry = {
    ...entryBase(context, leadId),
    kind: 'rule',
    ruleName: rule.name,
    action: rule.action.type,
  } as const;
  const failure = await act(context, rule, lead, conversation).then(
    () => null,
    (error: unknown) => (error instanceof Refusal ? error.message : Promise.reject(error as Error)),
  );
  store.put('timeline', { ...entry, failure });
  store.put('ruleChains', {
    ...chain,
    firedIds: [...chain.firedIds, rule.id],
    wroteAt: writes && !failure ? { ...chain.wroteAt, [rule.id]: now } : chain.wroteAt,
  });
}

function applies(
  { account, now }: Context,
  rule: Rule,
  lead: Lead,
  conversation: Conversation | undefined,
): boolean {
  const { channel, source, tag, minValue, hours } = rule.conditions;
  return (
    isSale(lead) &&
    lead.stageId === rule.stageId &&
    (!channel || channel === conversation?.channel) &&
    (!source || source === lead.source) &&
    (!tag || lead.tags.some((other) => isSameTag(other, tag))) &&
    // The amount is in the account's currency, and currencies are never compared.
    (!minValue || (lead.currency === account.currency && lead.value >= minValue)) &&
    (!hours || isWorkingTime(account, now) === (hours === 'inside'))
  );
}

async function act(
  context: Context,
  { action }: Rule,
  lead: Lead,
  latest: Conversation | undefined,
): Promise<unknown> {
  if (action.type !== 'launchBot' && action.type !== 'sendTemplate')
    return actOnLead(context, lead.id, action);
  const conversation = latest ?? (await writeFirst(context, lead));
  if (action.type === 'launchBot') {
    return runMutation(context, launchBot, {
      id: context.newId(),
      conversationId: conversation.id,
      botId: action.botId,
    });
  }
  const template = await context.store.get('templates', action.templateId);
  if (!template) throw new Refusal('notFound', /* i18n */ 'This template does not exist.');
  return say(context, conversation, template.body);
}

async function writeFirst(context: Context, lead: Lead): Promise<Conversation> {
  const contact = await requireContact(context, lead.contactId);
  const connections = sortedBy(await context.store.all('connections'), (each) => each.createdAt);
  const connection = connections.find((each) => addressOn(each, contact));
  if (!connection)
    throw new Refusal('conflict', /* i18n */ 'This contact has no address on a connected channel.');
  return runMutation(context, startConversation, {
    id: context.newId(),
    leadId: lead.id,
    connectionId: connection.id,
  });
}

async function chainOf({ store }: Context, id: string): Promise<RuleChain> {
  return (await store.get('ruleChains', id)) ?? { id, firedIds: [], quiet: false, wroteAt: {} };
}
