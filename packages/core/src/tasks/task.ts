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
