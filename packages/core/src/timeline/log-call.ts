import { z } from 'zod';
import { requireLead, saveLead } from '../leads/access.ts';
import { markHandled } from '../messaging/mark-read.ts';
import { defineMutation, requireUnusedId } from '../mutation/mutation.ts';
import { everyone } from '../mutation/permissions.ts';
import { idSchema } from '../values/id.ts';
import { longTextSchema, optional } from '../values/text.ts';
import { callOutcomes, entryBase, type CallLog } from './entry.ts';

export const logCall = defineMutation({
  name: 'logCall',
  input: z.object({
    id: idSchema,
    leadId: idSchema,
    direction: z.enum(['in', 'out']).default('out'),
    outcome: z.enum(callOutcomes),
    note: optional(longTextSchema),
    /** Each conversation's `inboundCount` as the caller saw it, by id; all of it if left out. */
    seenCounts: z.record(idSchema, z.int().min(0)).optional(),
  }),
  permission: everyone,
  offline: 'queue',
  async run(context, { id, leadId, seenCounts, ...call }): Promise<CallLog> {
    const { store } = context;
    await requireUnusedId(store, 'timeline', id);
    const lead = saveLead(context, await requireLead(context, leadId));
    const entry: CallLog = { ...entryBase(context, lead.id, id), kind: 'call', ...call };
    store.put('timeline', entry);
    if (call.outcome !== 'connected') return entry;
    for (const { id: conversationId } of await store.find('conversations', 'leadId', lead.id)) {
      const seenCount = seenCounts ? (seenCounts[conversationId] ?? 0) : Infinity;
      await markHandled.run(context, { conversationId, seenCount });
    }
    return entry;
  },
});
