import type { ReactNode } from 'react';
import { useRowsBy } from '@/data';
import { TaskList } from './task-list';

export function LeadTasks({ leadId }: { leadId: string }): ReactNode {
  return <TaskList tasks={useRowsBy('tasks', 'leadId', leadId)} leadId={leadId} />;
}
