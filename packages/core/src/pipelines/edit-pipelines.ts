import { z } from 'zod';
import { defineMutation } from '../mutation/mutation.ts';
import { adminsOnly } from '../mutation/permissions.ts';
import { invalid, Refusal } from '../mutation/refusal.ts';
import type { Reader } from '../store/store.ts';
import { idSchema } from '../values/id.ts';
import { inOrder, nextOrder } from '../values/lists.ts';
import { nameSchema } from '../values/text.ts';
import type { Pipeline } from './pipeline.ts';
import { retireStage } from './retire-stage.ts';
import { addDefaultStages } from './stages.ts';

const MAX_PIPELINES = 20;

export async function requirePipeline(reader: Reader, id: string): Promise<Pipeline> {
  const pipeline = await reader.get('pipelines', id);
  if (!pipeline) throw new Refusal('notFound', /* i18n */ 'This pipeline does not exist.');
  return pipeline;
}

/** Renames a pipeline, or adds one with the usual stages. */
export const savePipeline = defineMutation({
  name: 'savePipeline',
  input: z.object({ id: idSchema, name: nameSchema }),
  permission: adminsOnly,
  offline: 'refuse',
  async run(context, { id, name }): Promise<Pipeline> {
    const { store } = context;
    const pipelines = await store.all('pipelines');
    const existing = pipelines.find((pipeline) => pipeline.id === id);
    if (!existing && pipelines.length >= MAX_PIPELINES) {
      throw new Refusal('conflict', /* i18n */ 'An account takes at most 20 pipelines.');
    }
    const pipeline = { id, name, order: existing?.order ?? nextOrder(pipelines) };
    store.put('pipelines', pipeline);
    if (!existing) addDefaultStages(store, id, () => context.newId());
    return pipeline;
  },
});

export const deletePipeline = defineMutation({
  name: 'deletePipeline',
  input: z.object({ id: idSchema, toPipelineId: idSchema }),
  permission: adminsOnly,
  offline: 'refuse',
  async run(context, { id, toPipelineId }): Promise<void> {
    const { store } = context;
    const pipeline = await requirePipeline(store, id);
    if (toPipelineId === id) throw invalid('toPipelineId', /* i18n */ 'Choose another pipeline.');
    await requirePipeline(store, toPipelineId);
    const targets = inOrder(await store.find('stages', 'pipelineId', toPipelineId));
    for (const stage of await store.find('stages', 'pipelineId', id)) {
      // A sale must stay a sale, so each stage's leads go to the first stage of its kind.
      const target = targets.find(({ kind }) => kind === stage.kind);
      if (!target) {
        throw invalid('toPipelineId', /* i18n */ 'Choose a pipeline with a won and a lost stage.');
      }
      await retireStage(context, stage, target);
    }
    store.remove('pipelines', pipeline);
  },
});
