import type { Subject } from '../subject.ts';
import { syncRoutes } from './routes.ts';
import { sweepDormantLeads } from './sweep.ts';

export const sync: Subject = { routes: syncRoutes, jobs: [sweepDormantLeads] };
