import { editTask, isOverdue, type Task } from '@crm/core/tasks';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useMutate, useNow, useRow } from '@/data';
import { leadHref } from '@/features/shell/lead-route';
import { formatDayAndTime } from '@/i18n';
import { Avatar, Checkbox, grow, makeStyles, Pressable, Row, Text, toast } from '@/ui';

interface TaskRowProps {
  task: Task;
  showsLead?: boolean;
  onEdit: (task: Task) => void;
  onLeave?: () => void;
}

export function TaskRow({ task, showsLead, onEdit, onLeave }: TaskRowProps): ReactNode {
  const { t } = useLingui();
  const mutate = useMutate();
  const now = useNow();
  const contact = useRow('contacts', useRow('leads', task.leadId)?.contactId);
  const assignee = useRow('members', task.assigneeMemberId)?.name ?? '';
  const styles = useStyles();
  const { id, text } = task;

  async function setDone(done: boolean) {
    if (!(await mutate(editTask, { id, done })) || !done) return;
    toast(t`Task done`, {
      label: t`Undo`,
      onPress: () => void mutate(editTask, { id, done: false }),
    });
  }

  return (
    <Row style={styles.row}>
      <Checkbox hideLabel label={text} checked={task.done} onChange={setDone} />
      <Pressable
        aria-label={t`Edit task: ${text}`}
        onPress={() => onEdit(task)}
        style={[grow, styles.words]}
      >
        <Text
          color={task.done ? 'muted' : 'text'}
          numberOfLines={2}
          style={task.done && styles.done}
        >
          {text}
        </Text>
        <Text variant="caption" color={isOverdue(task, now) ? 'danger' : 'muted'}>
          {formatDayAndTime(task.dueAt, now)}
        </Text>
      </Pressable>
      {showsLead && task.leadId && contact && (
        <Pressable href={leadHref(task.leadId)} onPress={onLeave} style={styles.lead}>
          <Text variant="label" color="accent" numberOfLines={2}>
            {contact.name}
          </Text>
        </Pressable>
      )}
      <Avatar name={assignee} size={24} label={t`Assigned to ${assignee}`} />
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radius, space, target }) => ({
  row: {
    gap: space.xs,
    paddingLeft: space.sm,
    paddingRight: space.lg,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  words: { padding: space.sm, paddingLeft: space.xs, borderRadius: radius.md },
  done: { textDecorationLine: 'line-through' },
  lead: {
    maxWidth: '32%',
    minHeight: target,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
  },
}));
