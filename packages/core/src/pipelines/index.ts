export * from './pipeline.ts';
export * from './stages.ts';
