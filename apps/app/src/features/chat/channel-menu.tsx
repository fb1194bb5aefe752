import type { Contact, Lead } from '@crm/core/leads';
import { addressOn, channels, startConversation } from '@crm/core/messaging';
import { newId } from '@crm/core/values';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { useMutate, useRows, useRowsBy } from '@/data';
import { ChannelIcon, Menu, useChannelName, type MenuItem } from '@/ui';

interface ChannelMenuProps {
  lead: Lead;
  contact: Contact;
  currentId?: string;
  /** Skips the menu when there is only one way to reach them. */
  opensTheOnlyOne?: boolean;
  trigger: ComponentProps<typeof Menu>['trigger'];
}

/** Every way to write to a lead: its chats, the channels to start one on, and those not connected. */
export function ChannelMenu({
  lead,
  contact,
  currentId,
  opensTheOnlyOne,
  trigger,
}: ChannelMenuProps): ReactNode {
  const { t } = useLingui();
  const mutate = useMutate();
  const channelName = useChannelName();
  const connections = useRows('connections');
  const conversations = useRowsBy('conversations', 'leadId', lead.id);
  const open = (id: string) => router[currentId ? 'replace' : 'navigate'](`/inbox/${id}`);

  async function start(connectionId: string) {
    const id = newId();
    if (await mutate(startConversation, { id, leadId: lead.id, connectionId })) open(id);
  }

  const items = channels.flatMap((channel): MenuItem[] => {
    const item = (detail: string, onSelect?: () => void, id?: string): MenuItem => ({
      label: channelName(channel),
      leading: <ChannelIcon channel={channel} disabled={!onSelect} decorative />,
      detail,
      checked: currentId ? id === currentId : undefined,
      disabled: !onSelect,
      onSelect: () => onSelect?.(),
    });
    const chats = conversations.filter((each) => each.channel === channel);
    const unused = connections.filter(
      (each) =>
        each.channel === channel && !chats.some(({ connectionId }) => connectionId === each.id),
    );
    if (chats.length + unused.length === 0) return [item(t`Not connected`)];
    return [
      ...chats.map(({ id, externalId }) => item(externalId, () => open(id), id)),
      ...unused.map((connection) =>
        addressOn(connection, contact)
          ? item(t`Start a chat`, () => void start(connection.id))
          : item(t`No address`),
      ),
    ];
  });

  const usable = items.filter(({ disabled }) => !disabled);
  const [only] = opensTheOnlyOne && usable.length === 1 ? usable : [];
  const [chat] = opensTheOnlyOne && conversations.length === 1 ? conversations : [];
  if (chat) return trigger({ onPress: () => open(chat.id) });
  return only ? (
    trigger({ onPress: only.onSelect })
  ) : (
    <Menu title={t`Channel`} items={items} trigger={trigger} />
  );
}
