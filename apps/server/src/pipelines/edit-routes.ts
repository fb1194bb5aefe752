import {
  deletePipeline,
  deleteStage,
  reorderStages,
  requirePipeline,
  savePipeline,
  saveStage,
} from '@crm/core/pipelines';
import type { Reader } from '@crm/core/store';
import { inOrder, newId } from '@crm/core/values';
import type { z } from 'zod';
import type { Api } from '../http/api.ts';
import { idParameter } from '../http/fields.ts';
import { notFound } from '../http/problem.ts';
import type { Services } from '../services.ts';
import { pipelineResource, stageResource } from './routes.ts';

const pipelineBody = savePipeline.input.pick({ name: true });
const stageBody = saveStage.input.pick({ name: true, kind: true });

export function pipelineEditRoutes(api: Api, { ledger }: Services): void {
  api.post(
    '/pipelines',
    {
      schema: {
        summary: 'Add a pipeline with the usual stages',
        body: pipelineBody,
        response: { 201: pipelineResource },
      },
    },
    async ({ session, body }, reply) => {
      const pipeline = await ledger.commit(session, async (change) =>
        present(change, (await change.run(savePipeline, { ...body, id: newId() })).id),
      );
      return reply.code(201).send(pipeline);
    },
  );

  api.patch(
    '/pipelines/:id',
    {
      schema: {
        summary: 'Rename a pipeline, or order its stages',
        params: idParameter,
        body: pipelineBody
          .extend({ stageIds: reorderStages.input.shape.stageIds })
          .partial()
          .strict(),
        response: { 200: pipelineResource },
      },
    },
    ({ session, params: { id }, body: { name, stageIds } }) =>
      ledger.commit(session, async (change) => {
        await requirePipeline(change.store, id);
        if (name) await change.run(savePipeline, { id, name });
        if (stageIds) await change.run(reorderStages, { pipelineId: id, stageIds });
        return present(change, id);
      }),
  );

  api.delete(
    '/pipelines/:id',
    {
      schema: {
        summary: 'Delete a pipeline, and move its leads',
        params: idParameter,
        querystring: deletePipeline.input.omit({ id: true }),
      },
    },
    async ({ session, params, query }, reply) => {
      await ledger.run(session, deletePipeline, { ...params, ...query });
      return reply.code(204).send();
    },
  );

  api.post(
    '/pipelines/:id/stages',
    {
      schema: {
        summary: 'Add a stage',
        params: idParameter,
        body: stageBody,
        response: { 201: stageResource },
      },
    },
    async ({ session, params, body }, reply) =>
      reply
        .code(201)
        .send(
          await ledger.run(session, saveStage, { ...body, id: newId(), pipelineId: params.id }),
        ),
  );

  api.patch(
    '/stages/:id',
    {
      schema: {
        summary: "Change a stage's name or kind",
        params: idParameter,
        body: stageResource.pick({ name: true, kind: true }).partial().strict(),
        response: { 200: stageResource },
      },
    },
    ({ session, params, body }) =>
      ledger.commit(session, async (change) => {
        const stage = await change.store.get('stages', params.id);
        if (!stage) throw notFound('stage');
        return change.run(saveStage, { ...stage, ...body });
      }),
  );

  api.delete(
    '/stages/:id',
    {
      schema: {
        summary: 'Delete a stage, and move its leads',
        params: idParameter,
        querystring: deleteStage.input.omit({ id: true }),
      },
    },
    async ({ session, params, query }, reply) => {
      await ledger.run(session, deleteStage, { ...params, ...query });
      return reply.code(204).send();
    },
  );
}

async function present(
  { store, accountId }: { store: Reader; accountId: string },
  id: string,
): Promise<z.output<typeof pipelineResource>> {
  return {
    ...(await requirePipeline(store, id)),
    accountId,
    stages: inOrder(await store.find('stages', 'pipelineId', id)),
  };
}
