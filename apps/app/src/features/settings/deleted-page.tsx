import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useServerButton } from '@/data';
import { useErase } from '@/features/lead/use-erase';
import { ServerLeads } from '@/features/search/server-leads';
import { Button, Text } from '@/ui';
import { SettingsPage } from './settings-page';

export function DeletedPage(): ReactNode {
  const { t } = useLingui();
  const press = useServerButton();
  const erase = useErase();
  return (
    <SettingsPage name="deleted">
      <Text color="muted">{t`Restoring brings a lead back with its tasks and chats. Erasing destroys its contact and all of that contact’s leads.`}</Text>
      <View>
        <ServerLeads
          query={{ deleted: 'true' }}
          emptyText={t`No deleted leads`}
          rowProps={({ id, contact }) => ({
            href: undefined,
            style: { paddingHorizontal: 0 },
            trailing: (
              <>
                <Button label={t`Erase`} variant="danger" onPress={() => erase(contact)} />
                <Button label={t`Restore`} onPress={() => press('POST', `/leads/${id}/restore`)} />
              </>
            ),
          })}
        />
      </View>
    </SettingsPage>
  );
}
