import { closingFields, stageChange } from '../leads/move-lead.ts';
import type { Context } from '../mutation/context.ts';
import { entryBase } from '../timeline/entry.ts';
import type { Stage } from './pipeline.ts';

/**
 * Removes a stage. Its leads go to `target` without firing any rule, and without counting as
 * activity, which would send every old one to every device. Bots and queued moves follow the redirect.
 */
export async function retireStage(context: Context, stage: Stage, target: Stage): Promise<void> {
  const { store, at } = context;
  for (const lead of await store.find('leads', 'stageId', stage.id)) {
    store.put('leads', {
      ...lead,
      ...(target.kind !== stage.kind && { ...closingFields(lead, target, at), updatedAt: at }),
      pipelineId: target.pipelineId,
      stageId: target.id,
    });
    store.put('timeline', { ...entryBase(context, lead.id), ...stageChange(stage, target) });
  }
  store.remove('stages', stage);
  store.put('redirects', { id: stage.id, toId: target.id });
  context.emit('stageDeleted', { stage, target });
}
