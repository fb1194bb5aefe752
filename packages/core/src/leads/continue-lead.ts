import { z } from 'zod';
import { defineMutation, requireUnusedId } from '../mutation/mutation.ts';
import { adminsOnly, everyone } from '../mutation/permissions.ts';
import { invalid } from '../mutation/refusal.ts';
import { requireStage } from '../pipelines/stages.ts';
import { idSchema } from '../values/id.ts';
import { timeSchema } from '../values/time.ts';
import { requireLead, saveLead } from './access.ts';
import { isOpen, type Lead } from './lead.ts';
import { startLead } from './start-lead.ts';

/** Carries a won lead on in another pipeline with no value, so the sale is counted exactly once. */
export const continueLead = defineMutation({
  name: 'continueLead',
  input: z.object({ id: idSchema, leadId: idSchema, stageId: idSchema }),
  permission: everyone,
  offline: 'queue',
  async run(context, { id, leadId, stageId }): Promise<Lead> {
    await requireUnusedId(context.store, 'leads', id);
    const won = await requireLead(context, leadId);
    const { contactId, source, ownerMemberId, title, currency, tags, fields } = won;
    const kept = { contactId, source, ownerMemberId, title, currency, tags, fields };
    const stage = await requireStage(context.store, stageId);
    return startLead(context, stage, { ...kept, id, continuesLeadId: won.id });
  },
});

export const correctClosingDate = defineMutation({
  name: 'correctClosingDate',
  input: z.object({ leadId: idSchema, closedAt: timeSchema }),
  permission: adminsOnly,
  offline: 'queue',
  async run(context, { leadId, closedAt }): Promise<Lead> {
    const lead = await requireLead(context, leadId);
    if (isOpen(lead)) throw invalid('closedAt', /* i18n */ 'This lead is not closed.');
    if (closedAt > context.now) throw invalid('closedAt', /* i18n */ 'Choose a time in the past.');
    return saveLead(context, { ...lead, closedAt });
  },
});
