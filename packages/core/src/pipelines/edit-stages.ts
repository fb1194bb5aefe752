import { z } from 'zod';
import { defineMutation } from '../mutation/mutation.ts';
import { adminsOnly } from '../mutation/permissions.ts';
import { invalid, Refusal } from '../mutation/refusal.ts';
import type { Store } from '../store/store.ts';
import { idSchema } from '../values/id.ts';
import { inOrder, sortedBy } from '../values/lists.ts';
import { nameSchema } from '../values/text.ts';
import { requirePipeline } from './edit-pipelines.ts';
import { stageKinds, type Stage } from './pipeline.ts';
import { retireStage } from './retire-stage.ts';
import { firstOpenStage, requireStage } from './stages.ts';

export const MAX_STAGES = 20;

/** Adds a stage, an open one after the last open one, or changes a stage's name or kind. */
export const saveStage = defineMutation({
  name: 'saveStage',
  input: z.object({
    id: idSchema,
    pipelineId: idSchema,
    name: nameSchema,
    kind: z.enum(stageKinds).default('open'),
  }),
  permission: adminsOnly,
  offline: 'refuse',
  async run({ store }, { id, name, kind, ...input }): Promise<Stage> {
    const existing = await store.get('stages', id);
    const { id: pipelineId } = await requirePipeline(
      store,
      existing?.pipelineId ?? input.pipelineId,
    );
    const stages = inOrder(await store.find('stages', 'pipelineId', pipelineId));
    if (!existing && stages.length >= MAX_STAGES) {
      throw new Refusal('conflict', /* i18n */ 'A pipeline takes at most 20 stages.');
    }
    if (
      existing &&
      existing.kind !== kind &&
      (await store.find('leads', 'stageId', id)).length > 0
    ) {
      throw invalid('kind', /* i18n */ 'A stage that holds leads cannot change its kind.');
    }
    const others = stages.filter((other) => other.id !== id);
    const afterLastOpen = others.findLastIndex((other) => other.kind === 'open') + 1;
    const order = existing
      ? stages.findIndex((each) => each.id === id)
      : kind === 'open'
        ? afterLastOpen
        : others.length;
    const stage = { id, pipelineId, name, kind, order };
    saveOrder(store, [...others.slice(0, order), stage, ...others.slice(order)]);
    return stage;
  },
});

/** Stages that `stageIds` leaves out, such as one a colleague has just added, go last. */
export const reorderStages = defineMutation({
  name: 'reorderStages',
  input: z.object({ pipelineId: idSchema, stageIds: z.array(idSchema).max(MAX_STAGES) }),
  permission: adminsOnly,
  offline: 'refuse',
  async run({ store }, { pipelineId, stageIds }): Promise<void> {
    await requirePipeline(store, pipelineId);
    const stages = await store.find('stages', 'pipelineId', pipelineId);
    const placeOf = ({ id, order }: Stage) =>
      stageIds.includes(id) ? stageIds.indexOf(id) : MAX_STAGES + order;
    saveOrder(store, sortedBy(stages, placeOf));
  },
});

export const deleteStage = defineMutation({
  name: 'deleteStage',
  input: z.object({ id: idSchema, toStageId: idSchema }),
  permission: adminsOnly,
  offline: 'refuse',
  async run(context, { id, toStageId }): Promise<void> {
    const { store } = context;
    const stage = await store.get('stages', id);
    if (!stage) throw new Refusal('notFound', /* i18n */ 'This stage does not exist.');
    const target = await requireStage(store, toStageId);
    if (target.id === id) throw invalid('toStageId', /* i18n */ 'Choose another stage.');
    await retireStage(context, stage, target);
    saveOrder(store, inOrder(await store.find('stages', 'pipelineId', stage.pipelineId)));
  },
});

function saveOrder(store: Store, stages: Stage[]): void {
  if (!firstOpenStage(stages)) {
    throw new Refusal('conflict', /* i18n */ 'A pipeline needs at least one open stage.');
  }
  stages.forEach((stage, order) => store.put('stages', { ...stage, order }));
}
