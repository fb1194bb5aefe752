import { invalid } from '../mutation/refusal.ts';
import { resolve, type Reader, type Store } from '../store/store.ts';
import { inOrder } from '../values/lists.ts';
import type { Stage } from './pipeline.ts';

const defaultStages: Pick<Stage, 'name' | 'kind'>[] = [
  { name: /* i18n */ 'New', kind: 'open' },
  { name: /* i18n */ 'Contacted', kind: 'open' },
  { name: /* i18n */ 'Proposal', kind: 'open' },
  { name: /* i18n */ 'Won', kind: 'won' },
  { name: /* i18n */ 'Lost', kind: 'lost' },
];

export function addDefaultStages(store: Store, pipelineId: string, newId: () => string): void {
  defaultStages.forEach((stage, order) =>
    store.put('stages', { id: newId(), pipelineId, order, ...stage }),
  );
}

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
