import { stageKinds } from '@crm/core/pipelines';
import { inOrder } from '@crm/core/values';
import { z } from 'zod';
import type { Api } from '../http/api.ts';
import { mapPage, pageInMemory, pageOf, pageQuery } from '../http/paging.ts';
import type { Services } from '../services.ts';

export const stageResource = z.object({
  id: z.string(),
  pipelineId: z.string(),
  name: z.string(),
  order: z.int(),
  kind: z.enum(stageKinds),
});

export const pipelineResource = z.object({
  id: z.string(),
  accountId: z.string(),
  name: z.string(),
  order: z.int(),
  stages: z.array(stageResource),
});

export function pipelineRoutes(api: Api, { ledger }: Services): void {
  api.get(
    '/pipelines',
    {
      schema: {
        summary: 'List the pipelines, with their stages',
        querystring: pageQuery,
        response: { 200: pageOf(pipelineResource) },
      },
    },
    ({ session, query }) =>
      ledger.read(session, async ({ store, account }) => {
        const page = pageInMemory(await store.all('pipelines'), query, ({ order }) => order);
        const stages = inOrder(await store.all('stages'));
        return mapPage(page, (pipeline) => ({
          ...pipeline,
          accountId: account.id,
          stages: stages.filter(({ pipelineId }) => pipelineId === pipeline.id),
        }));
      }),
  );
}
