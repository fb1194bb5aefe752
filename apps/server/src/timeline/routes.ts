import { requireLead } from '@crm/core/leads';
import { addNote, logCall } from '@crm/core/timeline';
import { newId } from '@crm/core/values';
import type { Api } from '../http/api.ts';
import { idParameter } from '../http/fields.ts';
import { readNewestFirst } from '../http/keyset.ts';
import { mapPage, pageOf, pageQuery } from '../http/paging.ts';
import { selectRows } from '../ledger/rows.ts';
import type { Services } from '../services.ts';
import { commonFields, entryResource, noteResource, presentEntry } from './resources.ts';

export function timelineRoutes(api: Api, { ledger }: Services): void {
  api.get(
    '/leads/:id/timeline',
    {
      schema: {
        summary: "List a lead's messages, notes and stage changes, newest first",
        params: idParameter,
        querystring: pageQuery,
        response: { 200: pageOf(entryResource) },
      },
    },
    ({ session, params, query }) =>
      ledger.read(session, async (snapshot) => {
        const lead = await requireLead(snapshot, params.id);
        const entries = selectRows(snapshot.db, session.accountId, 'timeline').where(
          'leadId',
          '=',
          lead.id,
        );
        return mapPage(await readNewestFirst(entries, ['timeline', 'at'], query), presentEntry);
      }),
  );

  api.post(
    '/leads/:id/notes',
    {
      schema: {
        summary: 'Add a note',
        params: idParameter,
        body: addNote.input.pick({ text: true }),
        response: { 201: noteResource },
      },
    },
    async ({ session, params, body }, reply) => {
      const note = await ledger.run(session, addNote, { ...body, id: newId(), leadId: params.id });
      return reply.code(201).send({ ...note, ...commonFields(note) });
    },
  );

  api.post(
    '/leads/:id/calls',
    {
      schema: {
        summary: 'Log a call',
        params: idParameter,
        body: logCall.input.pick({ direction: true, outcome: true, note: true }),
        response: { 201: entryResource },
      },
    },
    async ({ session, params, body }, reply) =>
      reply
        .code(201)
        .send(
          presentEntry(
            await ledger.run(session, logCall, { ...body, id: newId(), leadId: params.id }),
          ),
        ),
  );
}
