import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Redirect, usePathname } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useOutbox, useViewer } from '@/data';
import { signOut } from '@/session';
import { Avatar, confirm, Header, ListRow, Screen, useLayout } from '@/ui';
import { settingsPages } from './pages';

export function SettingsList(): ReactNode {
  const { t } = useLingui();
  const { account, member } = useViewer();
  const { waiting, refused } = useOutbox();
  const pathname = usePathname();
  const unsent = waiting.length + refused.length;

  async function confirmSignOut() {
    const maySignOut =
      unsent === 0 ||
      (await confirm({
        title: plural(unsent, {
          one: '# change has not been sent',
          other: '# changes have not been sent',
        }),
        message: t`Signing out deletes unsent work from this device. Connect first to keep it.`,
        confirmLabel: t`Sign out and lose it`,
        destructive: true,
      }));
    if (maySignOut) await signOut();
  }

  return (
    <Screen header={<Header title={t`Settings`} />}>
      <ScrollView>
        <ListRow
          leading={<Avatar name={member.name} />}
          title={member.name}
          subtitle={account.companyName}
        />
        {settingsPages
          .filter(({ adminOnly }) => !adminOnly || member.role === 'admin')
          .map(({ name, title, icon }) => (
            <ListRow
              key={name}
              title={t(title)}
              icon={icon}
              href={`/settings/${name}`}
              selected={`${pathname}/`.startsWith(`/settings/${name}/`)}
            />
          ))}
        <ListRow title={t`Sign out`} icon={LogOut} destructive onPress={confirmSignOut} />
      </ScrollView>
    </Screen>
  );
}

/** A desktop shows the list beside every page, so there it opens the first. */
export function SettingsHome(): ReactNode {
  return useLayout().isPhone ? <SettingsList /> : <Redirect href="/settings/profile" />;
}
