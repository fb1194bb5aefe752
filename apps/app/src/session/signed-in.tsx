import type { Client } from '@crm/client';
import { useLingui } from '@lingui/react/macro';
import { Redirect, usePathname } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useSyncExternalStore, type ReactNode } from 'react';
import { ClientProvider } from '@/data';
import { useSlot } from '@/platform/slot';
import { Button, EmptyState, Screen } from '@/ui';
import { restoreSession, session, signOut } from './session';

/** Shows its children once there is an account to show, and otherwise the way to one. */
export function SignedIn({ children }: { children: ReactNode }): ReactNode {
  const { t } = useLingui();
  const state = useSlot(session);
  const isHome = ['/', '/pipeline'].includes(usePathname());
  switch (state.status) {
    case 'opening':
      return null;
    case 'open':
      return <Loaded client={state.client}>{children}</Loaded>;
    case 'signedOut':
      return <Redirect href={state.because || !isHome ? '/sign-in' : '/welcome'} />;
    case 'storageFailed':
      return (
        <Screen>
          <EmptyState
            icon={HardDrive}
            title={t`This device’s storage cannot be used`}
            message={t`Free some space, or allow this site to store data, and try again.`}
          >
            <Button label={t`Retry`} variant="primary" onPress={restoreSession} />
          </EmptyState>
        </Screen>
      );
  }
}

function Loaded({ client, children }: { client: Client; children: ReactNode }) {
  const { t } = useLingui();
  const { replica, connection } = client;
  const hasAccount = useSyncExternalStore(replica.subscribe, () => replica.reading !== undefined);
  const state = useSyncExternalStore(connection.state.subscribe, connection.state.get);
  if (hasAccount) return <ClientProvider client={client}>{children}</ClientProvider>;
  if (state !== 'offline') return null;
  return (
    <Screen>
      <EmptyState
        icon={CloudOff}
        title={t`The server cannot be reached`}
        message={t`This device needs a connection once, to fetch your account.`}
      >
        <Button label={t`Retry`} variant="primary" onPress={() => connection.reconnect()} />
        <Button label={t`Sign out`} onPress={signOut} />
      </EmptyState>
    </Screen>
  );
}
