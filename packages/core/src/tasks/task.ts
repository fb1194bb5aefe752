import { narrowedTo } from '../leads/access.ts';
import type { Viewer } from '../mutation/context.ts';
import type { EditTimes } from '../mutation/last-edit.ts';

export interface Task {
  id: string;
  leadId: string | null;
  assigneeMemberId: string;
  text: string;
  dueAt: number;
  done: boolean;
  doneAt: number | null;
  createdAt: number;
  editedAt: EditTimes;
}

/** For a task with no lead. A member narrowed to their own leads sees only their own. */
export function canSeeLooseTask(viewer: Viewer, task: Task): boolean {
  return (narrowedTo(viewer) ?? task.assigneeMemberId) === task.assigneeMemberId;
}

export function isOverdue({ done, dueAt }: Pick<Task, 'done' | 'dueAt'>, now: number): boolean {
  return !done && dueAt < now;
}

export type TaskGroup = 'overdue' | 'today' | 'upcoming' | 'done';

/** By the zone of the device that runs it. An overdue task is never under Today as well. */
export function groupOf(task: Task, now: number): TaskGroup {
  if (task.done) return 'done';
  if (isOverdue(task, now)) return 'overdue';
  return task.dueAt < new Date(now).setHours(24, 0, 0, 0) ? 'today' : 'upcoming';
}

/** When each lead's next open task is due, by lead id. */
export function nextDueByLead(tasks: readonly Task[]): Map<string, number> {
  const nextDue = new Map<string, number>();
  for (const { leadId, dueAt, done } of tasks) {
    if (leadId && !done) nextDue.set(leadId, Math.min(dueAt, nextDue.get(leadId) ?? dueAt));
  }
  return nextDue;
}
