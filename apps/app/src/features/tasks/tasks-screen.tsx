import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useRows, useViewer } from '@/data';
import { usePageTitle } from '@/platform/page-title';
import { Button, Chip, ChipRow, Header, IconButton, Screen, useLayout } from '@/ui';
import { TaskDialog } from './task-dialog';
import { TaskList } from './task-list';

export function TasksScreen(): ReactNode {
  const { t } = useLingui();
  const { isPhone } = useLayout();
  const { member } = useViewer();
  const { of, done } = useLocalSearchParams<{ of?: 'everyone'; done?: 'shown' }>();
  const [isAdding, setAdding] = useState(false);
  const add = () => setAdding(true);
  const deletedIds = new Set(useRows('leads').flatMap(({ id, deleted }) => (deleted ? id : [])));
  const tasks = useRows('tasks').filter(
    (task) =>
      (done ?? !task.done) &&
      (of ?? task.assigneeMemberId === member.id) &&
      !deletedIds.has(task.leadId ?? ''),
  );
  usePageTitle(t`Tasks`);
  return (
    <Screen
      header={
        <Header
          title={t`Tasks`}
          actions={
            !isPhone && <Button icon={Plus} label={t`Add task`} variant="primary" onPress={add} />
          }
        />
      }
    >
      <ChipRow>
        <Chip label={t`Mine`} selected={!of} onPress={() => router.setParams({ of: undefined })} />
        <Chip
          label={t`Everyone’s`}
          selected={!!of}
          onPress={() => router.setParams({ of: 'everyone' })}
        />
        <Chip
          label={t`Show done`}
          selected={!!done}
          onPress={() => router.setParams({ done: done ? undefined : 'shown' })}
        />
      </ChipRow>
      <TaskList tasks={tasks} />
      {isPhone && <IconButton icon={Plus} label={t`Add task`} variant="floating" onPress={add} />}
      {isAdding && <TaskDialog onClose={() => setAdding(false)} />}
    </Screen>
  );
}
