import type { Subject } from '../subject.ts';
import { contactRoutes } from './contact-routes.ts';
import { leadRoutes } from './lead-routes.ts';

export const leads: Subject = {
  routes(api, services) {
    leadRoutes(api, services);
    contactRoutes(api, services);
  },
};
