import { z } from 'zod';
import { claimField } from '../mutation/last-edit.ts';
import { defineMutation } from '../mutation/mutation.ts';
import { everyone } from '../mutation/permissions.ts';
import type { Stage } from '../pipelines/pipeline.ts';
import { requireStage } from '../pipelines/stages.ts';
import { entryBase, type EntryBase } from '../timeline/entry.ts';
import { idSchema } from '../values/id.ts';
import { requireLead, saveLead } from './access.ts';
import type { StageChange } from './entries.ts';
import type { Lead } from './lead.ts';

/** Owns the stage, the closing fields and the history row, which must change together. */
export const moveLead = defineMutation({
  name: 'moveLead',
  input: z.object({ leadId: idSchema, stageId: idSchema, quiet: z.boolean().default(false) }),
  permission: everyone,
  offline: 'queue',
  async run(context, { leadId, stageId, quiet }): Promise<Lead> {
    const { store, at } = context;
    const lead = await requireLead(context, leadId);
    const to = await requireStage(store, stageId);
    const editedAt = claimField(context, lead.editedAt, 'stageId');

    if (to.id === lead.stageId) {
      // Nothing shows, but an older move that is still on its way must lose to this one.
      if (editedAt) store.put('leads', { ...lead, editedAt });
      return lead;
    }

    const from = await requireStage(store, lead.stageId);
    store.put('timeline', {
      ...entryBase(context, lead.id),
      ...stageChange(from, to),
      superseded: !editedAt,
    });
    if (!editedAt) return lead;

    const moved = saveLead(context, {
      ...lead,
      ...(to.kind !== from.kind && closingFields(lead, to, at)),
      pipelineId: to.pipelineId,
      stageId: to.id,
      movedAt: at,
      editedAt,
    });
    context.emit('leadEnteredStage', {
      lead: moved,
      fromStageId: from.id,
      actor: context.actor,
      quiet,
    });
    return moved;
  },
});

export function stageChange(from: Stage, to: Stage): Omit<StageChange, keyof EntryBase> {
  return {
    kind: 'stageChange',
    fromStageId: from.id,
    fromStageName: from.name,
    toStageId: to.id,
    toStageName: to.name,
    superseded: false,
  };
}

export function closingFields(lead: Lead, stage: Stage, at: number): Partial<Lead> {
  return stage.kind === 'open'
    ? { closedAt: null, closedOwnerMemberId: null }
    : { closedAt: at, closedOwnerMemberId: lead.ownerMemberId };
}
