import { groupOf, type Task, type TaskGroup } from '@crm/core/tasks';
import { groupBy, sortedBy } from '@crm/core/values';
import { useLingui } from '@lingui/react/macro';
import { FlashList } from '@shopify/flash-list';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { useNow } from '@/data';
import { formatNumber } from '@/i18n';
import { EmptyState, makeStyles, Text } from '@/ui';
import { TaskDialog } from './task-dialog';
import { TaskRow } from './task-row';

const GROUPS = ['overdue', 'today', 'upcoming', 'done'] as const;

interface TaskListProps {
  tasks: readonly Task[];
  leadId?: string;
  /** Called when a task's lead is opened. */
  onLeave?: () => void;
}

export function TaskList({ tasks, leadId, onLeave }: TaskListProps): ReactNode {
  const { t } = useLingui();
  const now = useNow();
  const styles = useStyles();
  const [edited, setEdited] = useState<Task>();
  const names = { overdue: t`Overdue`, today: t`Today`, upcoming: t`Upcoming`, done: t`Done` };
  const groups = groupBy(
    sortedBy(tasks, (task) => (task.doneAt ? -task.doneAt : task.dueAt)),
    (task) => groupOf(task, now),
  );
  const rows = GROUPS.flatMap<TaskGroup | Task>((group) =>
    groups.has(group) ? [group, ...(groups.get(group) ?? [])] : [],
  );
  return (
    <>
      {rows.length === 0 ? (
        <EmptyState
          icon={CircleCheck}
          title={t`No tasks`}
          message={t`Add a task so that the next step is not forgotten.`}
        />
      ) : (
        <FlashList
          data={rows}
          keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
          getItemType={(row) => typeof row}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          renderItem={({ item }) =>
            typeof item === 'string' ? (
              <Text
                variant="label"
                color={item === 'overdue' ? 'danger' : 'muted'}
                heading={2}
                style={styles.heading}
              >
                {`${names[item]} · ${formatNumber(groups.get(item)?.length ?? 0)}`}
              </Text>
            ) : (
              <TaskRow task={item} showsLead={!leadId} onEdit={setEdited} onLeave={onLeave} />
            )
          }
        />
      )}
      {edited && <TaskDialog task={edited} leadId={leadId} onClose={() => setEdited(undefined)} />}
    </>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  list: { paddingBottom: 88 },
  heading: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: colors.sunken,
  },
}));
