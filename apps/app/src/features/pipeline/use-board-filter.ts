import { arrangeLeads, boardFilterSchema, type BoardFilter, type Lead } from '@crm/core/leads';
import { nextDueByLead } from '@crm/core/tasks';
import { router, useLocalSearchParams } from 'expo-router';
import { useReplica } from '@/data';

export interface BoardFiltering {
  filter: BoardFilter;
  setFilter: (changes: Partial<BoardFilter>) => void;
  arrange: (leads: readonly Lead[]) => Lead[];
}

/** The filter is kept in the address, so that Back and reload keep it and it can be shared. */
export function useBoardFilter(): BoardFiltering {
  const { owner, tag, source, task, field, is, sort } = useLocalSearchParams();
  const filter = boardFilterSchema.parse({ owner, tag, source, task, field, is, sort });
  // Followed only when they matter, or each finished task would sort every column again.
  const needsTasks = filter.task !== undefined || filter.sort === 'task';
  const tasks = useReplica((replica) => (needsTasks ? replica.table('tasks').all() : undefined));
  const nextDue = nextDueByLead(tasks ?? []);
  return {
    filter,
    setFilter: (changes) => router.setParams(changes),
    arrange: (leads) => arrangeLeads(leads, filter, nextDue),
  };
}
