import { z } from 'zod';
import { claimField, type EditTimes } from '../mutation/last-edit.ts';
import { defineMutation } from '../mutation/mutation.ts';
import { idSchema } from '../values/id.ts';
import { periods } from './periods.ts';

export const MAX_WIDGETS = 12;

export const widgetTypes = [
  'wonValue',
  'newLeads',
  'conversionRate',
  'customersWaiting',
  'openTasks',
  'overdueTasks',
  'firstReplyTime',
  'leadsByStage',
  'wonByMember',
  'wonBySource',
] as const;

export const widgetSchema = z.object({
  id: idSchema,
  type: z.enum(widgetTypes),
  period: z.enum(periods),
});

export type Widget = z.output<typeof widgetSchema>;

/** One member's widgets, in order. Its id is the member's. */
export interface Layout {
  id: string;
  widgets: Widget[];
  editedAt: EditTimes;
}

export const defaultWidgets: Widget[] = widgetTypes.map((type) => ({
  id: type,
  type,
  period: 'd30',
}));

export const saveLayout = defineMutation({
  name: 'saveLayout',
  input: z.object({
    widgets: z
      .array(widgetSchema)
      .max(MAX_WIDGETS, /* i18n */ 'A dashboard takes at most 12 widgets.')
      .refine(
        (widgets) => new Set(widgets.map(({ id }) => id)).size === widgets.length,
        /* i18n */ 'Give each widget its own id.',
      ),
  }),
  permission: ({ member }) => member !== null,
  offline: 'queue',
  async run(context, { widgets }): Promise<void> {
    const id = context.member?.id ?? '';
    const before = await context.store.get('layouts', id);
    const editedAt = claimField(context, before?.editedAt ?? {}, 'widgets');
    if (editedAt) context.store.put('layouts', { id, widgets, editedAt });
  },
});
