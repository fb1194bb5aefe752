import type { Subject } from '../subject.ts';
import { timelineRoutes } from './routes.ts';

export const timeline: Subject = { routes: timelineRoutes };
