import { setField } from '@crm/core/fields';
import {
  assignLead,
  changeLeads,
  correctClosingDate,
  deleteLead,
  editAddresses,
  editContact,
  editLead,
  moveLead,
  requireLead,
  restoreLead,
  setStanding,
  tagLead,
} from '@crm/core/leads';
import { invalid, Refusal } from '@crm/core/mutation';
import { decimalAmountSchema, idSchema } from '@crm/core/values';
import { z } from 'zod';
import type { Api } from '../http/api.ts';
import { idParameter, isoTimeInput } from '../http/fields.ts';
import type { Change } from '../ledger/reactions.ts';
import type { Services } from '../services.ts';
import { leadResource, presentWithContact } from './resources.ts';

export const fieldValuesSchema = z
  .record(z.string(), setField.input.shape.value)
  .describe('Custom fields, by name or id. Null clears one.');

const changesSchema = z
  .strictObject({
    ...editLead.input.omit({ leadId: true }).shape,
    ...editContact.input.omit({ leadId: true }).shape,
    value: decimalAmountSchema,
    stageId: idSchema,
    ownerMemberId: idSchema.nullable(),
    closedAt: isoTimeInput,
    standing: setStanding.input.shape.standing,
    tags: tagLead.input.shape.add.unwrap().describe('All of them: any other is removed.'),
    fields: fieldValuesSchema,
  })
  .partial();

export function changeRoutes(api: Api, { ledger }: Services): void {
  const ofOneLead = { params: idParameter, response: { 200: leadResource } };

  api.patch(
    '/leads/:id',
    {
      schema: {
        ...ofOneLead,
        summary: 'Move a lead, or change it or its contact',
        body: changesSchema,
      },
    },
    ({ session, params, body }) =>
      ledger.commit(session, async (change) => {
        await applyChanges(change, params.id, body);
        return presentWithContact(change, params.id);
      }),
  );

  api.post(
    '/leads/:id/addresses',
    {
      schema: {
        ...ofOneLead,
        summary: "Add or remove a phone or e-mail address of a lead's contact",
        body: editAddresses.input.omit({ leadId: true }),
      },
    },
    ({ session, params, body }) =>
      ledger.commit(session, async (change) => {
        await change.run(editAddresses, { ...body, leadId: params.id });
        return presentWithContact(change, params.id);
      }),
  );

  api.delete(
    '/leads/:id',
    { schema: { summary: 'Delete a lead, which can be restored', params: idParameter } },
    async ({ session, params }, reply) => {
      await ledger.run(session, deleteLead, { leadId: params.id });
      return reply.code(204).send();
    },
  );

  api.post(
    '/leads/:id/restore',
    { schema: { ...ofOneLead, summary: 'Restore a deleted lead' } },
    ({ session, params }) =>
      ledger.commit(session, async (change) => {
        await change.run(restoreLead, { leadId: params.id });
        return presentWithContact(change, params.id);
      }),
  );

  api.post(
    '/leads/changes',
    {
      schema: {
        summary: 'Move, assign, tag, delete or restore many leads',
        body: changeLeads.input,
      },
    },
    async ({ session, body }, reply) => {
      await ledger.run(session, changeLeads, body);
      return reply.code(204).send();
    },
  );
}

/** The stage comes after the rest, so that its rules see the lead as changed. */
export async function applyChanges(
  change: Change,
  leadId: string,
  changes: z.output<typeof changesSchema>,
): Promise<void> {
  const {
    name,
    company,
    doNotContact,
    standing,
    ownerMemberId,
    tags,
    fields = {},
    stageId,
    closedAt,
    ...edits
  } = changes;
  const lead = await requireLead(change, leadId);
  const contactEdits = { name, company, doNotContact };
  const hasAny = (some: object) => Object.values(some).some((value) => value !== undefined);

  if (hasAny(edits)) await change.run(editLead, { ...edits, leadId });
  if (hasAny(contactEdits)) await change.run(editContact, { ...contactEdits, leadId });
  if (standing) await change.run(setStanding, { leadId, standing });
  if (tags)
    await change.run(tagLead, {
      leadId,
      add: tags,
      remove: lead.tags.filter((tag) => !tags.includes(tag)),
    });
  for (const [key, value] of Object.entries(fields))
    await setNamedField(change, leadId, key, value);
  if (ownerMemberId !== undefined) await change.run(assignLead, { leadId, ownerMemberId });
  if (stageId) await change.run(moveLead, { leadId, stageId });
  if (closedAt !== undefined) await change.run(correctClosingDate, { leadId, closedAt });
}

async function setNamedField(
  change: Change,
  leadId: string,
  key: string,
  value: string | number | null,
): Promise<void> {
  const all = await change.store.all('customFields');
  const field = all.find(({ id, name }) => id === key || name.toLowerCase() === key.toLowerCase());
  if (!field) throw invalid(`fields.${key}`, /* i18n */ 'This field does not exist.');
  await change.run(setField, { leadId, fieldId: field.id, value }).catch((error: unknown) => {
    throw error instanceof Refusal && error.code === 'invalid'
      ? invalid(`fields.${key}`, error.message)
      : error;
  });
}
