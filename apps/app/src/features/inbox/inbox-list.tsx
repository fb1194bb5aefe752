import { channels } from '@crm/core/messaging';
import { useLingui } from '@lingui/react/macro';
import { FlashList } from '@shopify/flash-list';
import { router, usePathname } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactNode } from 'react';
import { useRows, useSyncStatus } from '@/data';
import { WriteAsCustomerButton } from '@/features/sandbox/write-as-customer-button';
import { SearchButton } from '@/features/search/search-button';
import { usePageTitle } from '@/platform/page-title';
import {
  ChannelIcon,
  Chip,
  ChipMenu,
  ChipRow,
  EmptyState,
  Header,
  Screen,
  Tabs,
  useChannelName,
  useLayout,
} from '@/ui';
import { ConversationRow } from './conversation-row';
import { useInbox, useInboxFilter, type InboxFilter } from './use-inbox';

const setFilter = (changes: InboxFilter) => router.setParams(changes);

export function InboxList(): ReactNode {
  const { t } = useLingui();
  const { isPhone } = useLayout();
  const { loaded } = useSyncStatus();
  const filter = useInboxFilter();
  const conversations = useInbox(filter);
  const hasAny = useRows('conversations').length > 0;
  const [, , openId] = usePathname().split('/');
  const isAnswerNext = filter.show === 'next';
  usePageTitle(t`Inbox`);
  const views = [
    { value: 'all', label: t`All chats` },
    { value: 'next', label: t`Answer next` },
  ];
  return (
    <Screen header={<Header title={t`Inbox`} actions={isPhone && <SearchButton />} />}>
      <Tabs
        label={t`View`}
        tabs={views}
        value={isAnswerNext ? 'next' : 'all'}
        onChange={(view) => setFilter({ show: view === 'next' ? 'next' : undefined })}
      />
      <Filters {...filter} />
      {conversations.length > 0 || !loaded ? (
        <FlashList
          // Afresh for each filter: at the top, and with its rows in reading order rather than recycled.
          key={JSON.stringify(filter)}
          data={conversations}
          keyExtractor={({ id }) => id}
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => (
            <ConversationRow conversation={item} filter={filter} isOpen={item.id === openId} />
          )}
        />
      ) : hasAny ? (
        <EmptyState
          icon={CircleCheck}
          title={isAnswerNext ? t`No customer is waiting` : t`No chats match`}
          message={t`Change the filters to see other chats.`}
        />
      ) : (
        <EmptyState
          icon={MessagesSquare}
          title={t`No chats yet`}
          message={t`Messages from every channel arrive here. See how by writing to yourself.`}
        >
          <WriteAsCustomerButton />
        </EmptyState>
      )}
    </Screen>
  );
}

function Filters({ show, owner, channel }: InboxFilter) {
  const { t } = useLingui();
  const channelName = useChannelName();
  const toggle = (value: InboxFilter['show'], label: string) =>
    show !== 'next' && (
      <Chip
        label={label}
        selected={show === value}
        onPress={() => setFilter({ show: show === value ? undefined : value })}
      />
    );
  return (
    <ChipRow>
      {toggle('unread', t`Unread`)}
      {toggle('waiting', t`Needs reply`)}
      <ChipMenu
        title={t`Owner`}
        anyLabel={t`All`}
        options={[
          { value: 'mine', label: t`Mine` },
          { value: 'none', label: t`Unassigned` },
        ]}
        value={owner}
        onChange={(value) => setFilter({ owner: value })}
      />
      <ChipMenu
        title={t`Channel`}
        anyLabel={t`All channels`}
        options={channels.map((value) => ({
          value,
          label: channelName(value),
          leading: <ChannelIcon channel={value} decorative />,
        }))}
        value={channel}
        onChange={(value) => setFilter({ channel: value })}
      />
      {toggle('spam', t`Spam`)}
    </ChipRow>
  );
}

/** The inbox's own address: the list on a phone, and on a desktop the pane beside it. */
export function InboxHome(): ReactNode {
  const { t } = useLingui();
  if (useLayout().isPhone) return <InboxList />;
  return (
    <EmptyState
      icon={MessagesSquare}
      title={t`Choose a chat`}
      message={t`“Answer next” puts the customer who needs you most on top.`}
    />
  );
}
