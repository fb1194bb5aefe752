import { assignInTurn } from '@crm/core/inbox';
import { deleteTemplate, saveTemplate } from '@crm/core/templates';
import { settingRoutes } from '../http/setting-routes.ts';
import type { Subject } from '../subject.ts';

export const inbox: Subject = {
  routes: (api, services) =>
    settingRoutes(api, services, {
      path: '/templates',
      noun: 'template',
      table: 'templates',
      form: saveTemplate.input.omit({ id: true }),
      save: saveTemplate,
      remove: deleteTemplate,
    }),
  reactions: {
    async leadEnteredStage(change, { lead, actor }) {
      if (actor.type === 'customer') await change.run(assignInTurn, { leadId: lead.id });
    },
  },
};
