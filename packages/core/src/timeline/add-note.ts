import { z } from 'zod';
import { requireLead, saveLead } from '../leads/access.ts';
import { defineMutation, requireUnusedId } from '../mutation/mutation.ts';
import { everyone } from '../mutation/permissions.ts';
import { idSchema } from '../values/id.ts';
import { longTextSchema } from '../values/text.ts';
import { entryBase, type Note } from './entry.ts';

export const addNote = defineMutation({
  name: 'addNote',
  input: z.object({ id: idSchema, leadId: idSchema, text: longTextSchema }),
  permission: everyone,
  offline: 'queue',
  async run(context, { id, leadId, text }): Promise<Note> {
    await requireUnusedId(context.store, 'timeline', id);
    const lead = await requireLead(context, leadId);
    const note: Note = { ...entryBase(context, lead.id, id), kind: 'note', text };
    context.store.put('timeline', note);
    saveLead(context, lead);
    return note;
  },
});
