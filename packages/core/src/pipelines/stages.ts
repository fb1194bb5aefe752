import { invalid } from '../mutation/refusal.ts';
import { resolve, type Reader } from '../store/store.ts';
import { inOrder } from '../values/order.ts';
import type { Stage } from './pipeline.ts';

export function firstOpenStage(stages: readonly Stage[]): Stage | undefined {
  return inOrder(stages).find((stage) => stage.kind === 'open');
}

/** With no id, the stage that new leads start in: the first open one of the first pipeline. */
export async function requireStage(reader: Reader, id?: string | null): Promise<Stage> {
  const stage = id ? await resolve(reader, 'stages', id) : await startingStage(reader);
  if (!stage) throw invalid('stageId', /* i18n */ 'This stage does not exist.');
  return stage;
}

async function startingStage(reader: Reader): Promise<Stage | undefined> {
  const [pipeline] = inOrder(await reader.all('pipelines'));
  return pipeline && firstOpenStage(await reader.find('stages', 'pipelineId', pipeline.id));
}
