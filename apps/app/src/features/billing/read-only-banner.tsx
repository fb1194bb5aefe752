import { accountStatus } from '@crm/core/accounts';
import { useLingui } from '@lingui/react/macro';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useClient, useNow, useSyncStatus, useViewer } from '@/data';
import { Banner, Button } from '@/ui';

export function ReadOnlyBanner(): ReactNode {
  const { t } = useLingui();
  const client = useClient();
  const now = useNow();
  const { account } = useViewer();
  const { connection } = useSyncStatus();
  if (accountStatus(account, now) === 'expired') {
    return (
      <Banner
        tone="danger"
        icon={Lock}
        message={t`This account is read-only until it is subscribed. Customers’ messages are still stored.`}
      >
        <Button label={t`Subscription`} href="/settings/subscription" />
      </Banner>
    );
  }
  if (connection !== 'offline' || !client.isUnconfirmed(now)) return null;
  return (
    <Banner
      tone="warning"
      icon={Lock}
      message={t`After a day offline, only new leads and notes can be added. Your waiting work is kept.`}
    />
  );
}
