import { useLingui } from '@lingui/react/macro';
import { useIsFocused, usePathname } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState, type ReactNode } from 'react';
import { useSyncStatus, useViewer } from '@/data';
import { usePageTitle } from '@/platform/page-title';
import { Button, EmptyState, Header, Screen } from '@/ui';
import { useWidgets } from './use-widgets';
import { WidgetEditor } from './widget-editor';
import { WidgetGrid } from './widget-grid';

export function DashboardScreen(): ReactNode {
  const { t } = useLingui();
  const { member } = useViewer();
  const { loaded } = useSyncStatus();
  const [widgets, setWidgets] = useWidgets();
  const [isEditing, setEditing] = useState(false);
  const isUnderLead = usePathname().startsWith('/leads/');
  // Behind another tab, nothing is counted.
  const isShown = useIsFocused() || isUnderLead;
  usePageTitle(t`Dashboard`);
  const edit = (
    <Button
      label={isEditing ? t`Done` : t`Edit`}
      variant={isEditing ? 'primary' : 'secondary'}
      onPress={() => setEditing(!isEditing)}
    />
  );
  return (
    <Screen
      header={
        <Header
          title={t`Dashboard`}
          subtitle={member.role === 'admin' ? t`The whole team` : t`Your own figures`}
          actions={edit}
        />
      }
    >
      {isEditing ? (
        <WidgetEditor widgets={widgets} onChange={setWidgets} />
      ) : !loaded ? (
        <EmptyState
          icon={ChartColumn}
          title={t`Fetching your leads`}
          message={t`The figures show once all of them are here.`}
        />
      ) : widgets.length === 0 ? (
        <EmptyState
          icon={ChartColumn}
          title={t`No widgets`}
          message={t`Choose Edit to add some.`}
        />
      ) : (
        isShown && <WidgetGrid widgets={widgets} />
      )}
    </Screen>
  );
}
