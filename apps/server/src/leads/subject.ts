import type { Subject } from '../subject.ts';
import { changeRoutes } from './change-routes.ts';
import { contactRoutes } from './contact-routes.ts';
import { leadRoutes } from './lead-routes.ts';

export const leads: Subject = {
  routes(api, services) {
    leadRoutes(api, services);
    changeRoutes(api, services);
    contactRoutes(api, services);
  },
};
