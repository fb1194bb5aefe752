import { cancelMessage, requireThread, retryMessage, sendMessage } from '@crm/core/messaging';
import type { Message } from '@crm/core/timeline';
import { idSchema, newId } from '@crm/core/values';
import type { Api } from '../http/api.ts';
import { idParameter, isoTimeInput } from '../http/fields.ts';
import { readNewestFirst } from '../http/keyset.ts';
import { mapPage, pageOf, pageQuery } from '../http/paging.ts';
import { selectRows } from '../ledger/rows.ts';
import type { Services } from '../services.ts';
import { messageResource, presentMessage } from '../timeline/resources.ts';

export function messageRoutes(api: Api, { ledger }: Services): void {
  api.get(
    '/conversations/:id/messages',
    {
      schema: {
        summary: "List a conversation's messages, newest first",
        params: idParameter,
        querystring: pageQuery,
        response: { 200: pageOf(messageResource) },
      },
    },
    ({ session, params, query }) =>
      ledger.read(session, async (snapshot) => {
        const { conversation } = await requireThread(snapshot, params.id);
        const messages = selectRows(snapshot.db, session.accountId, 'timeline')
          .where('conversationId', '=', conversation.id)
          .where('kind', '=', 'message');
        const page = await readNewestFirst(messages, ['timeline', 'at'], query);
        return mapPage(page, (entry) => presentMessage(entry as Message));
      }),
  );

  api.post(
    '/conversations/:id/messages',
    {
      schema: {
        summary: 'Queue a message to the customer',
        params: idParameter,
        body: sendMessage.input.pick({ body: true, attachments: true, email: true }).extend({
          id: idSchema
            .optional()
            .describe('Needed with attachments, which are uploaded under it first.'),
          sendAt: isoTimeInput.optional(),
        }),
        response: { 201: messageResource },
      },
    },
    async ({ session, params, body }, reply) => {
      const input = { ...body, id: body.id ?? newId(), conversationId: params.id };
      return reply.code(201).send(presentMessage(await ledger.run(session, sendMessage, input)));
    },
  );

  api.post(
    '/messages/:id/cancel',
    {
      schema: {
        summary: 'Cancel a scheduled or held message',
        params: idParameter,
        response: { 200: messageResource },
      },
    },
    async ({ session, params }) =>
      presentMessage(await ledger.run(session, cancelMessage, { messageId: params.id })),
  );

  api.post(
    '/messages/:id/retry',
    {
      schema: {
        summary: 'Queue a failed, held or unknown message again',
        params: idParameter,
        response: { 200: messageResource },
      },
    },
    async ({ session, params }) =>
      presentMessage(await ledger.run(session, retryMessage, { messageId: params.id })),
  );
}
