import { z } from 'zod';
import { claimField } from '../mutation/last-edit.ts';
import { defineMutation } from '../mutation/mutation.ts';
import { everyone } from '../mutation/permissions.ts';
import { invalid } from '../mutation/refusal.ts';
import { idSchema } from '../values/id.ts';
import { textSchema } from '../values/text.ts';
import { requireLead, saveLead } from './access.ts';
import type { Lead } from './lead.ts';

export const MAX_TAGS = 30;
const tooManyTags = /* i18n */ 'A lead takes at most 30 tags.';

export const tagSchema = textSchema
  .min(1, /* i18n */ 'Enter a tag.')
  .max(40, /* i18n */ 'Use at most 40 characters.');

export function isSameTag(a: string, b: string): boolean {
  return a.toLowerCase() === b.toLowerCase();
}

const tagsSchema = z.array(tagSchema).max(MAX_TAGS, tooManyTags).default([]);

/** Each tag is a field of its own, so two people tagging at once both have their way. */
export const tagLead = defineMutation({
  name: 'tagLead',
  input: z.object({ leadId: idSchema, add: tagsSchema, remove: tagsSchema }),
  permission: everyone,
  offline: 'queue',
  async run(context, { leadId, add, remove }): Promise<Lead> {
    let lead = await requireLead(context, leadId);
    for (const tag of [...remove, ...add]) {
      const editedAt = claimField(context, lead.editedAt, `tag:${tag.toLowerCase()}`);
      if (!editedAt) continue;
      const others = lead.tags.filter((other) => !isSameTag(other, tag));
      lead = { ...lead, editedAt, tags: add.includes(tag) ? [...others, tag] : others };
    }
    if (lead.tags.length > MAX_TAGS) throw invalid('tags', tooManyTags);
    return saveLead(context, lead);
  },
});
