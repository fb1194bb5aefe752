import {
  eraseContact,
  findDuplicate,
  mergeContacts,
  requireContact,
  typedAddressesSchema,
} from '@crm/core/leads';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Api } from '../http/api.ts';
import { idParameter } from '../http/fields.ts';
import { readNewestFirst } from '../http/keyset.ts';
import { mapPage, pageOf, pageQuery, searchText } from '../http/paging.ts';
import { matchingIds } from '../search/documents.ts';
import type { Services } from '../services.ts';
import { contactResource, presentContact } from './resources.ts';
import { selectVisibleLeads } from './visible-leads.ts';

const duplicateResource = z.object({ contactId: z.string(), leadId: z.string(), name: z.string() });

export function contactRoutes(api: Api, { ledger, database }: Services): void {
  api.get(
    '/contacts',
    {
      schema: {
        summary: 'List contacts, newest first',
        querystring: pageQuery.extend({ q: searchText.optional() }),
        response: { 200: pageOf(contactResource) },
      },
    },
    ({ session, query }) =>
      ledger.read(session, async (snapshot) => {
        const itsLeads = selectVisibleLeads(snapshot)
          .select('leads.id')
          .where('leads.contactId', '=', sql.ref<string>('contacts.id'));
        const contacts = snapshot.db
          .selectFrom('contacts')
          .selectAll()
          .where('accountId', '=', session.accountId)
          .where((contact) => contact.exists(itsLeads))
          .$if(Boolean(query.q), (all) =>
            all.where(
              'id',
              'in',
              matchingIds(database.dialect, session.accountId, 'contacts', query.q ?? ''),
            ),
          );
        const page = await readNewestFirst(contacts, ['contacts', 'createdAt'], query);
        return mapPage(page, (contact) => presentContact(session.accountId, contact));
      }),
  );

  api.get(
    '/contacts/:id',
    {
      schema: { summary: 'Get a contact', params: idParameter, response: { 200: contactResource } },
    },
    ({ session, params }) =>
      ledger.read(session, async (snapshot) =>
        presentContact(session.accountId, await requireContact(snapshot, params.id)),
      ),
  );

  api.post(
    '/contacts/:id/merge',
    {
      schema: {
        summary: 'Merge another contact into this one',
        params: idParameter,
        body: mergeContacts.input.omit({ contactId: true }),
        response: { 200: contactResource },
      },
    },
    async ({ session, params, body }) =>
      presentContact(
        session.accountId,
        await ledger.run(session, mergeContacts, { ...body, contactId: params.id }),
      ),
  );

  api.delete(
    '/contacts/:id',
    {
      schema: {
        summary: 'Erase a contact and all its data for good (admins)',
        params: idParameter,
      },
    },
    async ({ session, params }, reply) => {
      await ledger.run(session, eraseContact, { contactId: params.id });
      return reply.code(204).send();
    },
  );

  api.get(
    '/duplicates',
    {
      schema: {
        summary: 'Find the contact that has a phone or an e-mail address',
        querystring: typedAddressesSchema,
        response: { 200: z.object({ duplicate: duplicateResource.nullable() }) },
      },
    },
    ({ session, query }) =>
      ledger.read(session, async (snapshot) => ({
        duplicate: await findDuplicate(snapshot, query),
      })),
  );
}
