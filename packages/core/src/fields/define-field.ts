import { z } from 'zod';
import { defineMutation } from '../mutation/mutation.ts';
import { adminsOnly } from '../mutation/permissions.ts';
import { invalid, Refusal } from '../mutation/refusal.ts';
import { idSchema } from '../values/id.ts';
import { nextOrder } from '../values/lists.ts';
import { nameSchema } from '../values/text.ts';
import { fieldTypes, MAX_CUSTOM_FIELDS, type CustomField } from './custom-field.ts';

/** Creates a custom field, or changes its name and choices. Its type stays, as values depend on it. */
export const defineField = defineMutation({
  name: 'defineField',
  input: z.object({
    id: idSchema,
    name: nameSchema,
    type: z.enum(fieldTypes),
    choices: z.array(nameSchema).max(100, /* i18n */ 'Offer at most 100 choices.').default([]),
  }),
  permission: adminsOnly,
  offline: 'refuse',
  async run({ store }, { id, name, type, choices }): Promise<CustomField> {
    const existing = await store.get('customFields', id);
    const others = (await store.all('customFields')).filter((other) => other.id !== id);
    if (others.length >= MAX_CUSTOM_FIELDS) {
      throw new Refusal('conflict', /* i18n */ 'An account takes at most 50 custom fields.');
    }
    if (others.some((other) => other.name.toLowerCase() === name.toLowerCase())) {
      throw invalid('name', /* i18n */ 'Another field has this name.');
    }
    if (existing && existing.type !== type) {
      throw invalid('type', /* i18n */ 'A field keeps its type. Add a new one instead.');
    }
    if (type === 'choice' && choices.length === 0) {
      throw invalid('choices', /* i18n */ 'Add at least one choice.');
    }
    const order = existing?.order ?? nextOrder(others);
    const field = {
      id,
      name,
      type,
      order,
      choices: type === 'choice' ? [...new Set(choices)] : [],
    };
    store.put('customFields', field);
    return field;
  },
});

/** Leads keep its values, unseen, which spares rewriting every one of them. */
export const deleteField = defineMutation({
  name: 'deleteField',
  input: z.object({ id: idSchema }),
  permission: adminsOnly,
  offline: 'refuse',
  async run({ store }, { id }): Promise<void> {
    const field = await store.get('customFields', id);
    if (!field) throw new Refusal('notFound', /* i18n */ 'This field does not exist.');
    store.remove('customFields', field);
  },
});
