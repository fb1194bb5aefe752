import { isOpen, type Lead } from '@crm/core/leads';
import { isOverdue } from '@crm/core/tasks';
import { useLingui } from '@lingui/react/macro';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactNode } from 'react';
import { useNow, useRowsBy } from '@/data';
import { Badge, Icon } from '@/ui';

/** On a card, when the lead's next task is overdue or there is none. */
export function NextTaskBadge({ lead }: { lead: Lead }): ReactNode {
  const { t } = useLingui();
  const now = useNow();
  const tasks = useRowsBy('tasks', 'leadId', lead.id);
  if (tasks.some((task) => isOverdue(task, now))) return <Badge tone="danger" label={t`Overdue`} />;
  const lacksOne = isOpen(lead) && tasks.every(({ done }) => done);
  return lacksOne && <Icon icon={CalendarOff} size={14} label={t`No next task`} />;
}
