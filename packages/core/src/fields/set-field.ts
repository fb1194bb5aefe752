import { z } from 'zod';
import { requireLead, saveLead } from '../leads/access.ts';
import type { Lead } from '../leads/lead.ts';
import { keepLostEdits } from '../leads/lost-edits.ts';
import { claimField } from '../mutation/last-edit.ts';
import { defineMutation } from '../mutation/mutation.ts';
import { everyone } from '../mutation/permissions.ts';
import { invalid, parseOrRefuse } from '../mutation/refusal.ts';
import { idSchema } from '../values/id.ts';
import { valueSchemaOf } from './custom-field.ts';

/** Null clears the field. */
export const setField = defineMutation({
  name: 'setField',
  input: z.object({
    leadId: idSchema,
    fieldId: idSchema,
    value: z.union([z.string(), z.number()]).nullable(),
  }),
  permission: everyone,
  offline: 'queue',
  async run(context, { leadId, fieldId, ...given }): Promise<Lead> {
    const lead = await requireLead(context, leadId);
    const field = await context.store.get('customFields', fieldId);
    if (!field) throw invalid('fieldId', /* i18n */ 'This field does not exist.');
    const { value } = parseOrRefuse(z.object({ value: valueSchemaOf(field).nullable() }), given);

    const editedAt = claimField(context, lead.editedAt, `field:${fieldId}`);
    if (!editedAt) {
      keepLostEdits(context, lead.id, [[fieldId, value]]);
      return lead;
    }
    const { [fieldId]: _previous, ...others } = lead.fields;
    const fields = value === null || value === '' ? others : { ...others, [fieldId]: value };
    return saveLead(context, { ...lead, fields, editedAt });
  },
});
