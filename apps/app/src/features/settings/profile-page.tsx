import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useViewer } from '@/data';
import { ListRow, Section } from '@/ui';
import { SettingsPage } from './settings-page';

export function ProfilePage(): ReactNode {
  const { t } = useLingui();
  const { member } = useViewer();
  return (
    <SettingsPage name="profile">
      <Section>
        <ListRow title={member.name} subtitle={t`Name`} />
        <ListRow title={member.email} subtitle={t`E-mail`} />
      </Section>
    </SettingsPage>
  );
}
