export interface Pipeline {
  id: string;
  name: string;
  order: number;
}

export const stageKinds = ['open', 'won', 'lost'] as const;

export interface Stage {
  id: string;
  pipelineId: string;
  name: string;
  order: number;
  kind: (typeof stageKinds)[number];
}
