import { parseOrRefuse, type Mutation } from '@crm/core/mutation';
import type { Rows } from '@crm/core/store';
import { newId } from '@crm/core/values';
import { z } from 'zod';
import type { Services } from '../services.ts';
import type { Api } from './api.ts';
import { idParameter } from './fields.ts';
import { mapPage, pageInMemory, pageOf, pageQuery } from './paging.ts';
import { notFound } from './problem.ts';

type SettingTable = 'bots' | 'rules' | 'templates' | 'customFields';

interface Setting<T extends SettingTable> {
  path: string;
  /** In the singular. */
  noun: string;
  table: T;
  /** The fields of `save`'s input, less the id. */
  form: z.ZodObject;
  save: Mutation;
  remove: Mutation;
  /** For the few fields that the API writes differently, such as money. */
  present?: (row: Rows[T]) => object;
}

/** List, create, change and delete, for a small table whose rows are saved whole. */
export function settingRoutes<T extends SettingTable>(
  api: Api,
  { ledger }: Services,
  { path, noun, table, form, save, remove, present = (row) => row }: Setting<T>,
): void {
  const resource = z
    .looseObject({ id: z.string(), accountId: z.string() })
    .describe(`The fields that adding a ${noun} takes, with its id.`);
  const shown = (row: unknown, accountId: string) =>
    ({ ...present(row as Rows[T]), accountId }) as z.output<typeof resource>;

  api.get(
    path,
    {
      schema: {
        summary: `List each ${noun}`,
        querystring: pageQuery,
        response: { 200: pageOf(resource) },
      },
    },
    ({ session, query }) =>
      ledger.read(session, async ({ store }) =>
        mapPage(pageInMemory(await store.all(table), query), (row) =>
          shown(row, session.accountId),
        ),
      ),
  );

  api.post(
    path,
    { schema: { summary: `Add a ${noun}`, body: form, response: { 201: resource } } },
    async ({ session, body }, reply) =>
      reply
        .code(201)
        .send(shown(await ledger.run(session, save, { ...body, id: newId() }), session.accountId)),
  );

  api.patch(
    `${path}/:id`,
    {
      schema: {
        summary: `Change a ${noun}`,
        params: idParameter,
        body: z.partialRecord(z.enum(Object.keys(form.shape)), z.unknown()),
        response: { 200: resource },
      },
    },
    ({ session, params: { id }, body }) =>
      ledger.commit(session, async (change) => {
        const row = await change.store.get(table, id);
        if (!row) throw notFound(noun);
        const fields = parseOrRefuse(form, { ...present(row), ...body });
        return shown(await change.run(save, { ...fields, id }), session.accountId);
      }),
  );

  api.delete(
    `${path}/:id`,
    { schema: { summary: `Delete a ${noun}`, params: idParameter } },
    async ({ session, params }, reply) => {
      await ledger.run(session, remove, params);
      return reply.code(204).send();
    },
  );
}
