import { z } from 'zod';
import { requireAssignee } from '../accounts/members.ts';
import { requireLead, saveLead, type Reading } from '../leads/access.ts';
import { keepLostEdits } from '../leads/lost-edits.ts';
import { applyEdits } from '../mutation/last-edit.ts';
import { defineMutation } from '../mutation/mutation.ts';
import { everyone } from '../mutation/permissions.ts';
import { Refusal } from '../mutation/refusal.ts';
import { idSchema } from '../values/id.ts';
import { taskFormSchema } from './create-task.ts';
import { canSeeLooseTask, type Task } from './task.ts';

/** A task is seen through its lead, if it has one. */
export async function requireTask(reading: Reading, id: string): Promise<Task> {
  const task = await reading.store.get('tasks', id);
  if (task?.leadId) await requireLead(reading, task.leadId);
  if (task && (task.leadId || canSeeLooseTask(reading, task))) return task;
  throw new Refusal('notFound', /* i18n */ 'This task does not exist.');
}

export const editTask = defineMutation({
  name: 'editTask',
  input: taskFormSchema.partial().extend({ id: idSchema, done: z.boolean().optional() }),
  permission: everyone,
  offline: 'queue',
  async run(context, { id, ...edits }): Promise<Task> {
    const before = await requireTask(context, id);
    const { assigneeMemberId } = edits;
    if (assigneeMemberId)
      await requireAssignee(context.store, assigneeMemberId, 'assigneeMemberId');
    const leadId = edits.leadId && (await requireLead(context, edits.leadId)).id;
    const { row, lost } = applyEdits(context, before, { ...edits, leadId });
    const task = { ...row, doneAt: row.done ? (row.doneAt ?? context.at) : null };
    context.store.put('tasks', task);
    if (task.leadId) {
      saveLead(context, await requireLead(context, task.leadId));
      keepLostEdits(
        context,
        task.leadId,
        lost.filter(([field]) => field === 'text'),
      );
    }
    return task;
  },
});

export const deleteTask = defineMutation({
  name: 'deleteTask',
  input: z.object({ id: idSchema }),
  permission: everyone,
  offline: 'queue',
  async run(context, { id }): Promise<void> {
    context.store.remove('tasks', await requireTask(context, id));
  },
});
