import type { Subject } from '../subject.ts';
import { connectionRoutes } from './routes.ts';

export const channels: Subject = { routes: connectionRoutes };
