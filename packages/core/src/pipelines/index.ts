export * from './pipeline.ts';
export * from './stages.ts';
export { requirePipeline } from './edit-pipelines.ts';
export { MAX_STAGES } from './edit-stages.ts';
export * from './mutations.ts';
