import type { Account, Member } from '../accounts/account.ts';
import type { Bot, BotRun } from '../automation/bot.ts';
import type { Rule, RuleChain } from '../automation/rule.ts';
import type { Layout } from '../dashboard/layout.ts';
import type { CustomField } from '../fields/custom-field.ts';
import type { Contact } from '../leads/contact.ts';
import type { Lead } from '../leads/lead.ts';
import type { Connection, Conversation } from '../messaging/conversation.ts';
import type { Pipeline, Stage } from '../pipelines/pipeline.ts';
import type { Task } from '../tasks/task.ts';
import type { Template } from '../templates/template.ts';
import type { TimelineEntry } from '../timeline/entry.ts';

/** Left behind by a merge or a deletion, so that work queued against the old id still lands. */
export interface Redirect {
  id: string;
  toId: string;
}

/** The rows of one account, by table. */
export interface Rows {
  accounts: Account;
  members: Member;
  pipelines: Pipeline;
  stages: Stage;
  connections: Connection;
  customFields: CustomField;
  templates: Template;
  layouts: Layout;
  contacts: Contact;
  leads: Lead;
  conversations: Conversation;
  tasks: Task;
  timeline: TimelineEntry;
  bots: Bot;
  rules: Rule;
  botRuns: BotRun;
  ruleChains: RuleChain;
  redirects: Redirect;
}

export type Table = keyof Rows;

/** The fields to find rows by. A list field finds its row by any one of its values. */
interface Indexes {
  stages: 'pipelineId';
  contacts: 'matchKeys';
  leads: 'contactId' | 'stageId' | 'ownerMemberId';
  conversations: 'leadId';
  tasks: 'leadId' | 'assigneeMemberId';
  timeline: 'leadId' | 'conversationId' | 'providerKey';
}

export type Index<T extends Table> = T extends keyof Indexes ? Indexes[T] : never;
