import { HOUR } from '@crm/core/values';
import { defineRecurringJob } from '../jobs/job.ts';
import type { Subject } from '../subject.ts';
import { apiKeyRoutes } from './api-key-routes.ts';
import { passwordRoutes } from './password-routes.ts';
import { authRoutes } from './routes.ts';
import { sessionRoutes } from './session-routes.ts';
import { deleteIdleSessions } from './sessions.ts';
import { deleteOldThrottles } from './throttle.ts';

const sweepAuth = defineRecurringJob({
  kind: 'sweepAuth',
  every: HOUR,
  async run(services) {
    await deleteIdleSessions(services);
    await deleteOldThrottles(services);
  },
});

export const auth: Subject = {
  routes(api, services) {
    authRoutes(api, services);
    passwordRoutes(api, services);
    sessionRoutes(api, services);
    apiKeyRoutes(api, services);
  },
  jobs: [sweepAuth],
};
