import { z } from 'zod';
import { requireAssignee } from '../accounts/members.ts';
import { requireLead, saveLead } from '../leads/access.ts';
import type { Lead } from '../leads/lead.ts';
import type { Context } from '../mutation/context.ts';
import { defineMutation, requireUnusedId } from '../mutation/mutation.ts';
import { everyone } from '../mutation/permissions.ts';
import { idSchema } from '../values/id.ts';
import { textSchema } from '../values/text.ts';
import { timeSchema } from '../values/time.ts';
import type { Task } from './task.ts';

export const taskFormSchema = z.object({
  text: textSchema
    .min(1, /* i18n */ 'Say what is to be done.')
    .max(1000, /* i18n */ 'Use at most 1,000 characters.'),
  dueAt: timeSchema,
  leadId: idSchema.nullish(),
  assigneeMemberId: idSchema.optional(),
});

export const createTask = defineMutation({
  name: 'createTask',
  input: taskFormSchema.extend({ id: idSchema }),
  permission: everyone,
  offline: 'queue',
  async run(context, { id, text, dueAt, leadId, assigneeMemberId }): Promise<Task> {
    const { store, at } = context;
    await requireUnusedId(store, 'tasks', id);
    const lead = leadId ? saveLead(context, await requireLead(context, leadId)) : undefined;
    if (assigneeMemberId) await requireAssignee(store, assigneeMemberId, 'assigneeMemberId');
    const task: Task = {
      id,
      text,
      dueAt,
      leadId: lead?.id ?? null,
      assigneeMemberId: assigneeMemberId ?? (await defaultAssigneeId(context, lead)),
      done: false,
      doneAt: null,
      createdAt: at,
      editedAt: {},
    };
    store.put('tasks', task);
    return task;
  },
});

/** Whoever adds it. Automation gives it to the lead's owner, or failing that the account's. */
async function defaultAssigneeId(context: Context, lead: Lead | undefined): Promise<string> {
  if (context.member) return context.member.id;
  const team = (await context.store.all('members')).filter(({ status }) => status === 'active');
  const assignee =
    team.find(({ id }) => id === lead?.ownerMemberId) ??
    team.find(({ userId }) => userId === context.account.ownerUserId);
  if (!assignee) throw new Error('The account has no owner');
  return assignee.id;
}
