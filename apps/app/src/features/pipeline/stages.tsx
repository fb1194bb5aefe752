import type { Stage } from '@crm/core/pipelines';
import { inOrder } from '@crm/core/values';
import type { ReactNode } from 'react';
import { useRows, useRowsBy } from '@/data';
import { StageIcon, type SelectOption } from '@/ui';

export function useStages(pipelineId: string): Stage[] {
  return inOrder(useRowsBy('stages', 'pipelineId', pipelineId));
}

/** A stage's icon, filled as far as the stage is along its pipeline. */
export function StageMark({ stage }: { stage: Stage }): ReactNode {
  const open = useStages(stage.pipelineId).filter(({ kind }) => kind === 'open');
  return <StageIcon kind={stage.kind} progress={Math.max(0, open.indexOf(stage)) / open.length} />;
}

/** Every stage of the account, those of `pipelineId` first and the others with their pipeline's name. */
export function useStageOptions(pipelineId?: string): SelectOption<string>[] {
  const pipelines = inOrder(useRows('pipelines'));
  const stages = inOrder(useRows('stages'));
  const first = pipelines.find(({ id }) => id === pipelineId) ?? pipelines[0];
  return [first, ...pipelines.filter((pipeline) => pipeline !== first)].flatMap((pipeline) =>
    stages
      .filter((stage) => stage.pipelineId === pipeline?.id)
      .map((stage) => ({
        value: stage.id,
        label: stage.name,
        detail: pipeline === first ? undefined : pipeline?.name,
        leading: <StageMark stage={stage} />,
      })),
  );
}
