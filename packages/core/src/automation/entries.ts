import type { EntryBase } from '../timeline/entry.ts';
import type { RuleAction } from './rule.ts';

export interface BotEntry extends EntryBase {
  kind: 'bot';
  botName: string;
  event: 'started' | 'finished' | 'stopped' | 'failed';
  /** In plain words. */
  reason: string | null;
}

export interface RuleEntry extends EntryBase {
  kind: 'rule';
  ruleName: string;
  action: RuleAction['type'];
  /** Why it could not, in plain words. */
  failure: string | null;
}

export type AutomationEntry = BotEntry | RuleEntry;
