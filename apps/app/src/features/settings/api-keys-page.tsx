import { nameSchema } from '@crm/core/values';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLingui } from '@lingui/react/macro';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import {
  FormDialog,
  ServerList,
  useClient,
  useNow,
  useServerAction,
  useServerButton,
} from '@/data';
import { formatDay } from '@/i18n';
import { Button, confirm, FormTextField, ListRow, Text } from '@/ui';
import { SecretDialog } from './secret-dialog';
import { SettingsPage } from './settings-page';

interface Key {
  id: string;
  name: string;
  createdAt: string;
}

export function ApiKeysPage(): ReactNode {
  const { t } = useLingui();
  const now = useNow();
  const press = useServerButton();
  const address = `${useClient().api.baseUrl}/openapi.json`;
  const [isAdding, setAdding] = useState(false);
  const [token, setToken] = useState<string>();

  async function revoke({ id, name }: Key) {
    const question = {
      title: t`Revoke ${name}?`,
      message: t`Whatever uses it stops working at once.`,
      confirmLabel: t`Revoke`,
      destructive: true,
    };
    if (await confirm(question)) await press('DELETE', `/api-keys/${id}`);
  }

  return (
    <SettingsPage
      name="api-keys"
      actions={
        <Button icon={Plus} label={t`New key`} variant="primary" onPress={() => setAdding(true)} />
      }
    >
      <Text
        color="muted"
        selectable
      >{t`A key lets a script act with your rights, for as long as you are on the team. The API is described at ${address}`}</Text>
      <ServerList<Key>
        path="/api-keys"
        renderItem={(key) => (
          <ListRow
            key={key.id}
            icon={KeyRound}
            title={key.name}
            subtitle={formatDay(Date.parse(key.createdAt), now)}
            trailing={<Button label={t`Revoke`} onPress={() => revoke(key)} />}
          />
        )}
      />
      {isAdding && <NewKeyDialog onMade={setToken} onClose={() => setAdding(false)} />}
      {token && (
        <SecretDialog
          title={t`Your new key`}
          message={t`Copy it now. It is not shown again.`}
          values={[{ label: t`Key`, value: token }]}
          onClose={() => setToken(undefined)}
        />
      )}
    </SettingsPage>
  );
}

const schema = z.object({ name: nameSchema });

function NewKeyDialog({
  onMade,
  onClose,
}: {
  onMade: (token: string) => void;
  onClose: () => void;
}) {
  const { t } = useLingui();
  const call = useServerAction();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { name: '' } });
  const make = async (fields: object) =>
    onMade((await call<{ token: string }>('POST', '/api-keys', fields)).token);
  return (
    <FormDialog title={t`New key`} form={form} waitsForServer onSubmit={make} onClose={onClose}>
      {(submit) => (
        <FormTextField
          control={form.control}
          name="name"
          label={t`What it is for`}
          autoFocus
          onSubmitEditing={submit}
        />
      )}
    </FormDialog>
  );
}
