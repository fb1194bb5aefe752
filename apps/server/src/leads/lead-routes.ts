import {
  addLeadToContact,
  createLead,
  findDuplicate,
  leadFormSchema,
  moveLead,
  requireLead,
  type Lead,
  type Reading,
} from '@crm/core/leads';
import { decimalAmountSchema, idSchema, newId } from '@crm/core/values';
import { z } from 'zod';
import type { Api } from '../http/api.ts';
import { idParameter } from '../http/fields.ts';
import { readNewestFirst } from '../http/keyset.ts';
import { mapPage, pageOf, pageQuery } from '../http/paging.ts';
import { Problem } from '../http/problem.ts';
import { selectByIds } from '../ledger/rows.ts';
import type { Services } from '../services.ts';
import { leadResource, presentLead } from './resources.ts';
import { selectVisibleLeads } from './visible-leads.ts';

const newLeadBody = leadFormSchema.extend({
  value: decimalAmountSchema.prefault(0),
  allowDuplicate: z
    .boolean()
    .default(false)
    .describe('Adds the lead to a matching contact instead of answering 409.'),
});

const leadChanges = z.strictObject({ stageId: idSchema.optional() });

export function leadRoutes(api: Api, { ledger }: Services): void {
  api.post(
    '/leads',
    {
      schema: {
        summary: 'Add a lead and its contact',
        body: newLeadBody,
        response: { 201: leadResource },
      },
    },
    async ({ session, body }, reply) => {
      const lead = await ledger.commit(session, async (change) => {
        const duplicate = await findDuplicate(change, body);
        const input = { ...body, id: newId(), contactId: duplicate?.contactId ?? newId() };
        // Core's refusals, such as that of an expired account, come before the warning.
        const lead = await change.run(duplicate ? addLeadToContact : createLead, input);
        if (duplicate && !body.allowDuplicate) {
          throw new Problem(
            409,
            'duplicate',
            'A contact already has this phone or e-mail address.',
            { ...duplicate },
          );
        }
        return withContact(change, lead);
      });
      return reply.code(201).send(lead);
    },
  );

  api.get(
    '/leads',
    {
      schema: {
        summary: 'List leads, newest first',
        querystring: pageQuery,
        response: { 200: pageOf(leadResource) },
      },
    },
    ({ session, query }) =>
      ledger.read(session, async (snapshot) => {
        const page = await readNewestFirst(
          selectVisibleLeads(snapshot).selectAll(),
          ['leads', 'createdAt'],
          query,
        );
        const contactIds = page.items.map((lead) => lead.contactId);
        const contacts = await selectByIds(snapshot.db, session.accountId, 'contacts', contactIds);
        const contactsById = new Map(contacts.map((contact) => [contact.id, contact]));
        return mapPage(page, (lead) =>
          presentLead(session.accountId, lead, contactsById.get(lead.contactId)),
        );
      }),
  );

  api.get(
    '/leads/:id',
    { schema: { summary: 'Get a lead', params: idParameter, response: { 200: leadResource } } },
    ({ session, params }) =>
      ledger.read(session, async (snapshot) =>
        withContact(snapshot, await requireLead(snapshot, params.id)),
      ),
  );

  api.patch(
    '/leads/:id',
    {
      schema: {
        summary: 'Move a lead to another stage',
        params: idParameter,
        body: leadChanges,
        response: { 200: leadResource },
      },
    },
    ({ session, params: { id: leadId }, body: { stageId } }) =>
      ledger.commit(session, async (change) => {
        if (stageId) await change.run(moveLead, { leadId, stageId });
        return withContact(change, await requireLead(change, leadId));
      }),
  );
}

async function withContact(
  { store, account }: Reading,
  lead: Lead,
): Promise<z.output<typeof leadResource>> {
  const contact = await store.get('contacts', lead.contactId);
  return presentLead(account.id, lead, contact);
}
