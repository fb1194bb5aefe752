import type { Subject } from '../subject.ts';
import { accountRoutes } from './routes.ts';

export const accounts: Subject = { routes: accountRoutes };
