import { z } from 'zod';
import { defineMutation } from '../mutation/mutation.ts';
import { everyone } from '../mutation/permissions.ts';
import { Refusal } from '../mutation/refusal.ts';
import { idSchema } from '../values/id.ts';
import { nameSchema, textSchema } from '../values/text.ts';
import type { Template } from './template.ts';

const MAX_TEMPLATES = 500;

export const saveTemplate = defineMutation({
  name: 'saveTemplate',
  input: z.object({
    id: idSchema,
    name: nameSchema,
    body: textSchema
      .min(1, /* i18n */ 'Write something first.')
      .max(1000, /* i18n */ 'Use at most 1,000 characters.'),
  }),
  permission: everyone,
  offline: 'refuse',
  async run({ store }, template): Promise<Template> {
    const others = (await store.all('templates')).filter(({ id }) => id !== template.id);
    if (others.length >= MAX_TEMPLATES) {
      throw new Refusal('conflict', /* i18n */ 'An account takes at most 500 templates.');
    }
    store.put('templates', template);
    return template;
  },
});

export const deleteTemplate = defineMutation({
  name: 'deleteTemplate',
  input: z.object({ id: idSchema }),
  permission: everyone,
  offline: 'refuse',
  async run({ store }, { id }): Promise<void> {
    const template = await store.get('templates', id);
    if (!template) throw new Refusal('notFound', /* i18n */ 'This template does not exist.');
    store.remove('templates', template);
  },
});
