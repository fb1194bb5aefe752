import type { Subject } from '../subject.ts';
import { pipelineEditRoutes } from './edit-routes.ts';
import { pipelineRoutes } from './routes.ts';

export const pipelines: Subject = {
  routes(api, services) {
    pipelineRoutes(api, services);
    pipelineEditRoutes(api, services);
  },
};
