import type { Lead } from '../leads/lead.ts';
import type { Message } from '../messaging/message.ts';
import type { Stage } from '../pipelines/pipeline.ts';
import type { Actor } from './context.ts';

/** What a mutation announces. A device ignores these; the server reacts in the same transaction. */
export interface Events {
  /** By being created or by a move that stood. `quiet` asks that no customer be messaged for it. */
  leadEnteredStage: { lead: Lead; fromStageId: string | null; actor: Actor; quiet: boolean };
  leadDeleted: { lead: Lead };
  stageDeleted: { stage: Stage; target: Stage };
  messagesErased: { messages: Message[] };
  botRunScheduled: { runId: string; wakeAt: number };
  idleRuleArmed: { ruleId: string; leadId: string; checkAt: number };
  messageQueued: { message: Message };
  messageScheduled: { message: Message; sendAt: number };
  messageReceived: { message: Message };
}
