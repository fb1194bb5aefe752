import type { Subject } from '../subject.ts';
import { pipelineRoutes } from './routes.ts';

export const pipelines: Subject = { routes: pipelineRoutes };
