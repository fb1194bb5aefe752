import { defineField, deleteField } from '@crm/core/fields';
import { settingRoutes } from '../http/setting-routes.ts';
import type { Subject } from '../subject.ts';

export const fields: Subject = {
  routes: (api, services) =>
    settingRoutes(api, services, {
      path: '/fields',
      noun: 'custom field',
      table: 'customFields',
      form: defineField.input.omit({ id: true }),
      save: defineField,
      remove: deleteField,
    }),
};
