import type { Lead } from '../leads/lead.ts';
import type { Message } from '../timeline/entry.ts';

/** What a mutation announces. A device ignores these; the server reacts in the same transaction. */
export interface Events {
  /** By being created or moved. A move that lost to a later one announces nothing. */
  leadEnteredStage: { lead: Lead; fromStageId: string | null };
  leadAssigned: { lead: Lead };
  leadDeleted: { lead: Lead };
  messageQueued: { message: Message };
  messageReceived: { message: Message };
}
