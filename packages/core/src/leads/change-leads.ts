import { z } from 'zod';
import type { Context } from '../mutation/context.ts';
import { defineMutation } from '../mutation/mutation.ts';
import { everyone } from '../mutation/permissions.ts';
import { idSchema } from '../values/id.ts';
import { deleteLead, restoreLead } from './delete-lead.ts';
import { assignLead } from './edit-lead.ts';
import { moveLead } from './move-lead.ts';
import { tagLead, tagSchema } from './tag-lead.ts';

export const MAX_LEADS_A_CHANGE = 500;

const bulkChangeSchema = z.discriminatedUnion('type', [
  // Quiet unless a person has confirmed how many customers the stage's rules may message.
  z.object({ type: z.literal('move'), stageId: idSchema, quiet: z.boolean().default(true) }),
  z.object({ type: z.literal('assign'), ownerMemberId: idSchema.nullable() }),
  z.object({ type: z.literal('tag'), tag: tagSchema }),
  z.object({ type: z.enum(['delete', 'restore']) }),
]);

export type BulkChange = z.output<typeof bulkChangeSchema>;

/** One change to many leads. If it is refused for one of them, none is changed. */
export const changeLeads = defineMutation({
  name: 'changeLeads',
  input: z.object({
    leadIds: z
      .array(idSchema)
      .max(MAX_LEADS_A_CHANGE, /* i18n */ 'Change at most 500 leads at once.'),
    change: bulkChangeSchema,
  }),
  permission: everyone,
  offline: 'queue',
  async run(context, { leadIds, change }): Promise<void> {
    for (const leadId of leadIds) await changeLead(context, leadId, change);
  },
});

function changeLead(context: Context, leadId: string, change: BulkChange): Promise<unknown> {
  switch (change.type) {
    case 'move':
      return moveLead.run(context, { ...change, leadId });
    case 'assign':
      return assignLead.run(context, { ...change, leadId });
    case 'tag':
      return tagLead.run(context, { leadId, add: [change.tag], remove: [] });
    case 'delete':
      return deleteLead.run(context, { leadId });
    case 'restore':
      return restoreLead.run(context, { leadId });
  }
}
