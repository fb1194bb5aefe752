import { requireContact, requireLead } from '@crm/core/leads';
import type { Message } from '@crm/core/messaging';
import { sql } from 'kysely';
import { z } from 'zod';
import { readNewestFirst } from '../http/keyset.ts';
import { pageOf, pageQuery, searchText } from '../http/paging.ts';
import { selectVisibleLeads } from '../leads/visible-leads.ts';
import type { Subject } from '../subject.ts';
import { messageResource, presentMessage } from '../timeline/resources.ts';
import { matchingIds } from './documents.ts';

export const search: Subject = {
  routes(api, { ledger, database }) {
    api.get(
      '/messages',
      {
        schema: {
          summary: 'Search the text of messages, newest first',
          querystring: pageQuery.extend({ q: searchText }),
          response: { 200: pageOf(messageResource.extend({ contactName: z.string() })) },
        },
      },
      ({ session, query }) =>
        ledger.read(session, async (snapshot) => {
          const itsLead = selectVisibleLeads(snapshot)
            .select('leads.id')
            .where('leads.id', '=', sql.ref<string>('timeline.leadId'));
          const found = snapshot.db
            .selectFrom('timeline')
            .selectAll()
            .where('accountId', '=', session.accountId)
            .where(
              'id',
              'in',
              matchingIds(database.dialect, session.accountId, 'timeline', query.q),
            )
            .where((entry) => entry.exists(itsLead));
          const page = await readNewestFirst(found, ['timeline', 'at'], query);
          const items = [];
          for (const message of page.items) {
            const { contactId } = await requireLead(snapshot, message.leadId);
            const { name } = await requireContact(snapshot, contactId);
            items.push({ ...presentMessage(message as Message), contactName: name });
          }
          return { ...page, items };
        }),
    );
  },
};
