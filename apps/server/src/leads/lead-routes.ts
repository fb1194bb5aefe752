import {
  addLeadToContact,
  createLead,
  findDuplicate,
  leadFormSchema,
  requireLead,
  tagLead,
} from '@crm/core/leads';
import { decimalAmountSchema, idSchema, newId } from '@crm/core/values';
import { z } from 'zod';
import type { Api } from '../http/api.ts';
import { idParameter, isoTimeInput } from '../http/fields.ts';
import { readNewestFirst } from '../http/keyset.ts';
import { pageOf, pageQuery, searchText } from '../http/paging.ts';
import { Problem } from '../http/problem.ts';
import { selectByIds } from '../ledger/rows.ts';
import { matchingIds } from '../search/documents.ts';
import type { Services } from '../services.ts';
import { applyChanges, fieldValuesSchema } from './change-routes.ts';
import { leadResource, presentLead, presentWithContact } from './resources.ts';
import { selectVisibleLeads } from './visible-leads.ts';

const newLeadBody = leadFormSchema.extend({
  value: decimalAmountSchema.prefault(0),
  tags: tagLead.input.shape.add.unwrap().optional(),
  fields: fieldValuesSchema.optional(),
  allowDuplicate: z
    .boolean()
    .default(false)
    .describe('Adds the lead to a matching contact instead of answering 409.'),
});

const leadQuery = pageQuery.extend({
  q: searchText.optional(),
  stageId: idSchema.optional(),
  ownerMemberId: idSchema.optional(),
  closedBefore: isoTimeInput.optional(),
  deleted: z.stringbool().default(false).describe('Lists the deleted leads instead.'),
});

export function leadRoutes(api: Api, { ledger, database }: Services): void {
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
        const { tags, fields } = body;
        if (tags ?? fields) await applyChanges(change, lead.id, { tags, fields });
        return presentWithContact(change, lead.id);
      });
      return reply.code(201).send(lead);
    },
  );

  api.get(
    '/leads',
    {
      schema: {
        summary: 'List leads, newest first',
        querystring: leadQuery,
        response: { 200: pageOf(leadResource) },
      },
    },
    ({ session, query }) =>
      ledger.read(session, async (snapshot) => {
        const { q, stageId, ownerMemberId, closedBefore, deleted } = query;
        let leads = selectVisibleLeads(snapshot, { deleted }).selectAll();
        if (q)
          leads = leads.where(
            'contactId',
            'in',
            matchingIds(database.dialect, session.accountId, 'contacts', q),
          );
        if (stageId) leads = leads.where('stageId', '=', stageId);
        if (ownerMemberId) leads = leads.where('ownerMemberId', '=', ownerMemberId);
        if (closedBefore) leads = leads.where('closedAt', '<', closedBefore);
        const page = await readNewestFirst(leads, ['leads', 'createdAt'], query);
        const contactIds = page.items.map((lead) => lead.contactId);
        const contacts = await selectByIds(snapshot.db, session.accountId, 'contacts', contactIds);
        const contactsById = new Map(contacts.map((contact) => [contact.id, contact]));
        const items = [];
        for (const lead of page.items)
          items.push(await presentLead(snapshot, lead, contactsById.get(lead.contactId)));
        return { ...page, items };
      }),
  );

  api.get(
    '/leads/:id',
    { schema: { summary: 'Get a lead', params: idParameter, response: { 200: leadResource } } },
    ({ session, params }) =>
      ledger.read(session, async (snapshot) =>
        presentWithContact(snapshot, (await requireLead(snapshot, params.id)).id),
      ),
  );
}
