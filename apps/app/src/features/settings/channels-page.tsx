import { channels, type Connection } from '@crm/core/messaging';
import { sortedBy } from '@crm/core/values';
import { useLingui } from '@lingui/react/macro';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useRows, useServerButton, useViewer } from '@/data';
import { WriteAsCustomerButton } from '@/features/sandbox/write-as-customer-button';
import { Button, ChannelIcon, confirm, ListRow, Menu, Row, Section, useChannelName } from '@/ui';
import { SecretDialog } from './secret-dialog';
import { SettingsPage } from './settings-page';

interface Endpoint {
  inboundUrl: string;
  secret: string;
}

export function ChannelsPage(): ReactNode {
  const { t } = useLingui();
  const press = useServerButton();
  const channelName = useChannelName();
  const isAdmin = useViewer().member.role === 'admin';
  const connections = sortedBy(useRows('connections'), ({ createdAt }) => createdAt);
  const [endpoint, setEndpoint] = useState<Endpoint>();

  async function renew({ id }: Connection) {
    const question = {
      title: t`Make a new secret?`,
      message: t`Any earlier secret of this channel stops working.`,
      confirmLabel: t`Make a secret`,
    };
    if (await confirm(question))
      setEndpoint(await press<Endpoint>('POST', `/connections/${id}/secret`));
  }

  const add = isAdmin && (
    <Menu
      title={t`Add a Sandbox channel`}
      items={channels.map((channel) => ({
        label: channelName(channel),
        leading: <ChannelIcon channel={channel} decorative />,
        onSelect: () =>
          void press<Endpoint>('POST', '/connections', { channel, provider: 'local' }).then(
            setEndpoint,
          ),
      }))}
      trigger={(props) => (
        <Button {...props} icon={Plus} label={t`Add channel`} variant="primary" />
      )}
    />
  );
  return (
    <SettingsPage name="channels" actions={add}>
      <Section
        footer={t`In the Sandbox nothing leaves the server. Messages arrive from “Write as a customer”, or from a script.`}
      >
        {connections.map((connection) => (
          <ListRow
            key={connection.id}
            leading={<ChannelIcon channel={connection.channel} size={28} decorative />}
            title={channelName(connection.channel)}
            subtitle={connection.name}
            trailing={isAdmin && <Button label={t`New secret`} onPress={() => renew(connection)} />}
          />
        ))}
      </Section>
      <Row>
        <WriteAsCustomerButton variant="ghost" />
      </Row>
      {endpoint && (
        <SecretDialog
          title={t`For scripts`}
          message={t`A script delivers customers’ messages to this address, with the secret as its Bearer token. The secret is not shown again.`}
          values={[
            { label: t`Inbound address`, value: endpoint.inboundUrl },
            { label: t`Secret`, value: endpoint.secret },
          ]}
          onClose={() => setEndpoint(undefined)}
        />
      )}
    </SettingsPage>
  );
}
