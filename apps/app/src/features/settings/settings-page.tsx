import { useLingui } from '@lingui/react/macro';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useSyncStatus, useViewer } from '@/data';
import { Banner, EmptyState, Header, Screen } from '@/ui';
import { settingsPages } from './pages';

interface SettingsPageProps {
  /** Its name in `pages.ts`, which gives its title and who may open it. */
  name: string;
  actions?: ReactNode;
  /** The content is a list that scrolls by itself. */
  holdsList?: boolean;
  children: ReactNode;
}

export function SettingsPage({ name, actions, holdsList, children }: SettingsPageProps): ReactNode {
  const { t } = useLingui();
  const { member } = useViewer();
  const { connection } = useSyncStatus();
  const page = settingsPages.find((each) => each.name === name);
  const isAllowed = !page?.adminOnly || member.role === 'admin';
  const header = (
    <Header title={page ? t(page.title) : name} back="/settings" actions={isAllowed && actions} />
  );
  if (!isAllowed) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={Lock}
          title={t`You don't have access`}
          message={t`Only an admin can open this page.`}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} scroll={!holdsList}>
      {connection === 'offline' && (
        <Banner tone="warning" message={t`Changing settings needs a connection.`} />
      )}
      {children}
    </Screen>
  );
}
