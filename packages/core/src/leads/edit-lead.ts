import { z } from 'zod';
import { requireAssignee } from '../accounts/members.ts';
import { applyEdits } from '../mutation/last-edit.ts';
import { defineMutation } from '../mutation/mutation.ts';
import { everyone } from '../mutation/permissions.ts';
import { entryBase } from '../timeline/entry.ts';
import { idSchema } from '../values/id.ts';
import { currencySchema, hundredthsSchema } from '../values/money.ts';
import { optional, shortTextSchema } from '../values/text.ts';
import { requireLead, saveLead } from './access.ts';
import type { Lead } from './lead.ts';
import { keepLostEdits } from './lost-edits.ts';

export const editLead = defineMutation({
  name: 'editLead',
  input: z.object({
    leadId: idSchema,
    title: optional(shortTextSchema).optional(),
    value: hundredthsSchema.optional(),
    currency: currencySchema.optional(),
    lostReason: optional(shortTextSchema).optional(),
    notASale: z.boolean().optional(),
  }),
  permission: everyone,
  offline: 'queue',
  async run(context, { leadId, ...edits }): Promise<Lead> {
    const { row, lost } = applyEdits(context, await requireLead(context, leadId), edits);
    keepLostEdits(context, row.id, lost);
    return saveLead(context, row);
  },
});

export const assignLead = defineMutation({
  name: 'assignLead',
  input: z.object({ leadId: idSchema, ownerMemberId: idSchema.nullable() }),
  permission: everyone,
  offline: 'queue',
  async run(context, { leadId, ownerMemberId }): Promise<Lead> {
    const before = await requireLead(context, leadId);
    if (ownerMemberId) await requireAssignee(context.store, ownerMemberId, 'ownerMemberId');
    const { row, lost } = applyEdits(context, before, { ownerMemberId });
    keepLostEdits(context, row.id, lost);
    const lead = saveLead(context, row);
    if (lead.ownerMemberId !== before.ownerMemberId) {
      context.store.put('timeline', {
        ...entryBase(context, lead.id),
        kind: 'assignment',
        ownerMemberId,
      });
    }
    return lead;
  },
});
