import { z } from 'zod';
import { requireLead } from '../leads/access.ts';
import { assignLead } from '../leads/edit-lead.ts';
import { defineMutation } from '../mutation/mutation.ts';
import { serverOnly } from '../mutation/permissions.ts';
import { idSchema } from '../values/id.ts';

/** Gives an unassigned sale to the next member who is not away. With none, it stays unassigned. */
export const assignInTurn = defineMutation({
  name: 'assignInTurn',
  input: z.object({ leadId: idSchema }),
  permission: serverOnly,
  offline: 'refuse',
  async run(context, { leadId }): Promise<void> {
    const { store, account } = context;
    const lead = await requireLead(context, leadId);
    if (lead.ownerMemberId !== null || lead.notASale) return;
    for (const ownerMemberId of account.rotation) {
      const member = await store.get('members', ownerMemberId);
      if (member?.status !== 'active' || member.away) continue;
      const others = account.rotation.filter((id) => id !== ownerMemberId);
      store.put('accounts', { ...account, rotation: [...others, ownerMemberId] });
      await assignLead.run(context, { leadId, ownerMemberId });
      return;
    }
  },
});
