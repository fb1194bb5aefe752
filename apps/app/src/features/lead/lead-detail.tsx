import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { AbsentLead, useLead, useRowsBy } from '@/data';
import { LeadTasks } from '@/features/tasks/lead-tasks';
import { LeadTimeline } from '@/features/timeline/lead-timeline';
import { Header, IconButton, Screen, Tabs, useLayout } from '@/ui';
import { LeadInfo } from './lead-info';
import { LeadMenu } from './lead-menu';
import { LeadNotices } from './lead-notices';
import { LeadSummary } from './lead-summary';

interface LeadDetailProps {
  leadId: string;
  /** Left out beside a chat, where it is always open and the messages show already. */
  onClose?: () => void;
}

export function LeadDetail({ leadId, onClose }: LeadDetailProps): ReactNode {
  const { t } = useLingui();
  const { isDesktop } = useLayout();
  const found = useLead(leadId);
  const { tab = onClose ? 'timeline' : 'info' } = useLocalSearchParams<{ tab?: string }>();
  const tasks = useRowsBy('tasks', 'leadId', found.status === 'ready' ? found.lead.id : '');
  const close = onClose && isDesktop && <IconButton icon={X} label={t`Close`} onPress={onClose} />;
  if (found.status !== 'ready') {
    return (
      <Screen header={<Header title={t`Lead`} back="/pipeline" actions={close} />}>
        <AbsentLead {...found} />
      </Screen>
    );
  }

  const { lead, contact } = found;
  const actions = (
    <>
      <LeadMenu lead={lead} contact={contact} onDeleted={onClose} />
      {close}
    </>
  );
  const tabs = [
    { value: 'timeline', label: t`Timeline` },
    {
      value: 'tasks',
      label: t`Tasks`,
      count: tasks.filter(({ done }) => !done).length || undefined,
    },
    { value: 'info', label: t`Info` },
  ];
  const subtitle = [lead.title, contact.company].filter(Boolean).join(' · ') || undefined;
  return (
    <Screen
      header={
        <Header title={contact.name} subtitle={subtitle} back="/pipeline" actions={actions} />
      }
    >
      <LeadNotices lead={lead} contact={contact} />
      <LeadSummary lead={lead} contact={contact} offersMessage={onClose !== undefined} />
      <Tabs
        label={t`Lead`}
        tabs={tabs}
        value={tab}
        onChange={(value) => router.setParams({ tab: value })}
      />
      {tab === 'timeline' && <LeadTimeline leadId={lead.id} />}
      {tab === 'tasks' && <LeadTasks leadId={lead.id} />}
      {tab === 'info' && <LeadInfo lead={lead} contact={contact} />}
    </Screen>
  );
}
