import { passwordChangeSchema, updateProfile } from '@crm/core/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLingui } from '@lingui/react/macro';
import Building from 'lucide-react-native/icons/building';
import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import {
  failureOf,
  FormDialog,
  SavedField,
  ServerList,
  useClient,
  useMutate,
  useNow,
  useServerAction,
  useServerButton,
  useServerQuery,
  useViewer,
} from '@/data';
import { formatDay, sentence } from '@/i18n';
import { switchAccount } from '@/session';
import { Badge, Button, FormTextField, ListRow, Row, Section, Switch, Text, toast } from '@/ui';
import { SettingsPage } from './settings-page';

export function ProfilePage(): ReactNode {
  const { t } = useLingui();
  const client = useClient();
  const mutate = useMutate();
  const { member } = useViewer();
  const [isChangingPassword, setChangingPassword] = useState(false);
  return (
    <SettingsPage name="profile">
      <SavedField
        label={t`Name`}
        kind="name"
        hint={member.email}
        value={member.name}
        onSave={(name) => client.mutate(updateProfile, { name })}
      />
      <SavedField
        label={t`E-mail signature`}
        multiline
        value={member.signature ?? ''}
        onSave={(signature) => client.mutate(updateProfile, { signature })}
      />
      <Switch
        label={t`I am away: assign no new leads to me`}
        checked={member.away}
        onChange={(away) => mutate(updateProfile, { away })}
      />
      <Row>
        <Button label={t`Change password`} onPress={() => setChangingPassword(true)} />
      </Row>
      <OtherAccounts />
      <ServerList<Device>
        path="/auth/devices"
        title={t`Signed-in devices`}
        renderItem={(device) => <DeviceRow key={device.id} {...device} />}
      />
      {isChangingPassword && <PasswordDialog onClose={() => setChangingPassword(false)} />}
    </SettingsPage>
  );
}

function OtherAccounts() {
  const { t } = useLingui();
  const { account } = useViewer();
  const accounts =
    useServerQuery<{ items: { accountId: string; companyName: string }[] }>('/auth/accounts').data
      ?.items ?? [];
  const others = accounts.filter(({ accountId }) => accountId !== account.id);
  if (others.length === 0) return null;
  return (
    <Section title={t`Switch account`}>
      {others.map(({ accountId, companyName }) => (
        <ListRow
          key={accountId}
          icon={Building}
          title={companyName}
          onPress={() =>
            switchAccount(accountId).catch((error: unknown) => toast(sentence(failureOf(error))))
          }
        />
      ))}
    </Section>
  );
}

interface Device {
  id: string;
  userAgent: string | null;
  isCurrent: boolean;
  lastSeenAt: string;
}

// The first that a user agent mentions: an iPhone also says Mac, and Edge also says Chrome and Safari.
/* eslint-disable lingui/no-unlocalized-strings -- proper names */
const SYSTEMS = ['iPhone', 'iPad', 'Android', 'Windows', 'Mac', 'Linux'];
const PROGRAMS = { Edg: 'Edge', Firefox: 'Firefox', Chrome: 'Chrome', Safari: 'Safari' };
/* eslint-enable lingui/no-unlocalized-strings */

function DeviceRow({ id, userAgent, isCurrent, lastSeenAt }: Device) {
  const { t } = useLingui();
  const press = useServerButton();
  const day = formatDay(Date.parse(lastSeenAt), useNow());
  const system = SYSTEMS.find((name) => userAgent?.includes(name));
  const [, program] = Object.entries(PROGRAMS).find(([mark]) => userAgent?.includes(mark)) ?? [];
  return (
    <ListRow
      icon={program && !userAgent?.includes('Mobile') ? Monitor : Smartphone}
      title={[program, system].filter(Boolean).join(' · ') || t`App or script`}
      subtitle={t`Last used: ${day}`}
      trailing={
        isCurrent ? (
          <Badge tone="accent" label={t`This device`} />
        ) : (
          <Button
            label={t`Sign out device`}
            onPress={() => press('DELETE', `/auth/devices/${id}`)}
          />
        )
      }
    />
  );
}

function PasswordDialog({ onClose }: { onClose: () => void }) {
  const { t } = useLingui();
  const call = useServerAction();
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', password: '' },
  });
  const change = (fields: object) =>
    call('POST', '/auth/password', fields).then(() => toast(t`Password changed`));
  return (
    <FormDialog
      title={t`Change password`}
      form={form}
      waitsForServer
      onSubmit={change}
      onClose={onClose}
    >
      {(submit) => (
        <>
          <FormTextField
            control={form.control}
            name="currentPassword"
            kind="password"
            autoComplete="current-password"
            label={t`Current password`}
            autoFocus
          />
          <FormTextField
            control={form.control}
            name="password"
            kind="password"
            autoComplete="new-password"
            label={t`New password`}
            onSubmitEditing={submit}
          />
          <Text variant="small" color="muted">{t`Your other devices are signed out.`}</Text>
        </>
      )}
    </FormDialog>
  );
}
