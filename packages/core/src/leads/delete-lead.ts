import { z } from 'zod';
import type { Viewer } from '../mutation/context.ts';
import { defineMutation } from '../mutation/mutation.ts';
import { adminsOnly, everyone } from '../mutation/permissions.ts';
import { forbidden } from '../mutation/refusal.ts';
import { idSchema } from '../values/id.ts';
import { requireLead, saveLead } from './access.ts';
import type { Lead } from './lead.ts';

export function canDeleteLead(viewer: Viewer, lead: Lead): boolean {
  return adminsOnly(viewer) || lead.ownerMemberId === viewer.member?.id;
}

/** Only hides the lead, and with it its tasks and conversations, so restoring brings all back. */
export const deleteLead = defineMutation({
  name: 'deleteLead',
  input: z.object({ leadId: idSchema }),
  permission: everyone,
  offline: 'queue',
  async run(context, { leadId }): Promise<Lead> {
    const before = await requireLead(context, leadId);
    if (!canDeleteLead(context, before)) throw forbidden();
    const lead = saveLead(context, { ...before, deleted: true });
    context.emit('leadDeleted', { lead });
    return lead;
  },
});

export const restoreLead = defineMutation({
  name: 'restoreLead',
  input: z.object({ leadId: idSchema }),
  permission: everyone,
  offline: 'queue',
  async run(context, { leadId }): Promise<Lead> {
    const lead = await requireLead(context, leadId);
    if (!canDeleteLead(context, lead)) throw forbidden();
    return saveLead(context, { ...lead, deleted: false });
  },
});
