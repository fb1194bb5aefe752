import { markHandled, requireThread, startConversation } from '@crm/core/messaging';
import { newId } from '@crm/core/values';
import { sql } from 'kysely';
import type { Api } from '../http/api.ts';
import { idParameter } from '../http/fields.ts';
import { readNewestFirst } from '../http/keyset.ts';
import { mapPage, pageOf, pageQuery } from '../http/paging.ts';
import { selectVisibleLeads } from '../leads/visible-leads.ts';
import type { Services } from '../services.ts';
import { conversationResource, presentConversation } from './resources.ts';

export function conversationRoutes(api: Api, { ledger }: Services): void {
  api.get(
    '/conversations',
    {
      schema: {
        summary: 'List conversations, the most recently active first',
        querystring: pageQuery,
        response: { 200: pageOf(conversationResource) },
      },
    },
    ({ session, query }) =>
      ledger.read(session, async (snapshot) => {
        const itsLead = selectVisibleLeads(snapshot)
          .select('leads.id')
          .where('leads.id', '=', sql.ref<string>('conversations.leadId'));
        const conversations = snapshot.db
          .selectFrom('conversations')
          .selectAll()
          .where('accountId', '=', session.accountId)
          .where((conversation) => conversation.exists(itsLead));
        const page = await readNewestFirst(
          conversations,
          ['conversations', 'lastMessageAt'],
          query,
        );
        return mapPage(page, presentConversation);
      }),
  );

  api.get(
    '/conversations/:id',
    {
      schema: {
        summary: 'Get a conversation',
        params: idParameter,
        response: { 200: conversationResource },
      },
    },
    ({ session, params }) =>
      ledger.read(session, async (snapshot) =>
        presentConversation((await requireThread(snapshot, params.id)).conversation),
      ),
  );

  api.post(
    '/conversations/:id/handled',
    {
      schema: { summary: 'Mark a conversation as read and needing no reply', params: idParameter },
    },
    async ({ session, params }, reply) => {
      await ledger.run(session, markHandled, {
        conversationId: params.id,
        seenCount: Number.MAX_SAFE_INTEGER,
      });
      return reply.code(204).send();
    },
  );

  api.post(
    '/leads/:id/conversations',
    {
      schema: {
        summary: "Open a lead's conversation on a connection, to write first",
        params: idParameter,
        body: startConversation.input.pick({ connectionId: true }),
        response: { 201: conversationResource },
      },
    },
    async ({ session, params, body }, reply) => {
      const input = { ...body, id: newId(), leadId: params.id };
      const conversation = await ledger.run(session, startConversation, input);
      return reply.code(201).send(presentConversation(conversation));
    },
  );
}
