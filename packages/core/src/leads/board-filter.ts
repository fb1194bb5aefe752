import { z } from 'zod';
import { sortedBy } from '../values/lists.ts';
import { leadSources, type Lead } from './lead.ts';
import { isSameTag } from './tag-lead.ts';

const anyText = z.string().optional().catch(undefined);

/** Read from an address, so a part that makes no sense is dropped rather than refused. */
export const boardFilterSchema = z.object({
  /** A member's id, or `none`. */
  owner: anyText,
  tag: anyText,
  source: z.enum(leadSources).optional().catch(undefined),
  task: z.literal('none').optional().catch(undefined),
  /** A custom field's id, and the value that it `is`. */
  field: anyText,
  is: anyText,
  sort: z.enum(['value', 'active', 'task', 'oldest']).optional().catch(undefined),
});

export type BoardFilter = z.output<typeof boardFilterSchema>;

/** `nextDue` holds the due time of each lead's next open task. */
export function arrangeLeads(
  leads: readonly Lead[],
  { owner, tag, source, task, field, is, sort }: BoardFilter,
  nextDue: ReadonlyMap<string, number>,
): Lead[] {
  const ranks = {
    newest: (lead: Lead) => -lead.movedAt,
    oldest: (lead: Lead) => lead.movedAt,
    value: (lead: Lead) => -lead.value,
    active: (lead: Lead) => -lead.updatedAt,
    task: (lead: Lead) => nextDue.get(lead.id) ?? Number.MAX_SAFE_INTEGER,
  };
  const matching = leads.filter(
    (lead) =>
      (!owner || owner === (lead.ownerMemberId ?? 'none')) &&
      (!tag || lead.tags.some((other) => isSameTag(other, tag))) &&
      (!source || source === lead.source) &&
      (!task || !nextDue.has(lead.id)) &&
      (!field || String(lead.fields[field]) === is),
  );
  return sortedBy(matching, ranks[sort ?? 'newest']);
}

/** Each tag in use, once whatever its case, in alphabetical order. */
export function tagsIn(leads: readonly Lead[]): string[] {
  const tags = leads.flatMap((lead) => (lead.deleted ? [] : lead.tags));
  const distinct = new Map(tags.map((tag) => [tag.toLowerCase(), tag]));
  return [...distinct.values()].sort((a, b) => a.localeCompare(b));
}
