export { deletePipeline, savePipeline } from './edit-pipelines.ts';
export { deleteStage, reorderStages, saveStage } from './edit-stages.ts';
