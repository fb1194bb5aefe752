import type { Context } from '../mutation/context.ts';
import type { Stage } from '../pipelines/pipeline.ts';
import { entryBase } from '../timeline/entry.ts';
import type { Lead } from './lead.ts';

type NewLead = Pick<Lead, 'id' | 'contactId' | 'source' | 'ownerMemberId'> & Partial<Lead>;

/** Every lead begins here, however it was captured. */
export function startLead(
  context: Context,
  stage: Stage,
  fields: NewLead,
  { quiet } = { quiet: false },
): Lead {
  const { store, account, at } = context;
  const closed = stage.kind !== 'open';
  const lead: Lead = {
    pipelineId: stage.pipelineId,
    stageId: stage.id,
    title: null,
    value: 0,
    currency: account.currency,
    tags: [],
    fields: {},
    movedAt: at,
    closedAt: closed ? at : null,
    closedOwnerMemberId: closed ? fields.ownerMemberId : null,
    lostReason: null,
    continuesLeadId: null,
    firstReply: null,
    unreadCount: 0,
    notASale: false,
    deleted: false,
    historyVersion: 0,
    createdAt: at,
    updatedAt: at,
    editedAt: {},
    ...fields,
  };
  store.put('leads', lead);
  store.put('timeline', { ...entryBase(context, lead.id), kind: 'created', stageId: stage.id });
  context.emit('leadEnteredStage', { lead, fromStageId: null, actor: context.actor, quiet });
  return lead;
}
