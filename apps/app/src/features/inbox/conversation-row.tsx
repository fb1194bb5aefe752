import { hasWaitedTooLong, windowClosesAt } from '@crm/core/inbox';
import { unreadCountOf, type Conversation } from '@crm/core/messaging';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useNow, useRow, useViewer } from '@/data';
import { StatusMark } from '@/features/chat/status-mark';
import { formatDuration, formatRecent } from '@/i18n';
import {
  Avatar,
  Badge,
  ChannelIcon,
  CountBadge,
  grow,
  makeStyles,
  Pressable,
  Row,
  Text,
} from '@/ui';
import type { InboxFilter } from './use-inbox';

interface ConversationRowProps {
  conversation: Conversation;
  /** Goes along to the chat's address, so that the list beside it keeps it. */
  filter: InboxFilter;
  isOpen: boolean;
}

export function ConversationRow({ conversation, filter, isOpen }: ConversationRowProps): ReactNode {
  const { t } = useLingui();
  const { id, channel, lastMessage, lastMessageAt } = conversation;
  const name = useRow('contacts', useRow('leads', conversation.leadId)?.contactId)?.name;
  const now = useNow();
  const styles = useStyles();
  const unread = unreadCountOf(conversation);
  return (
    <Pressable
      href={{ pathname: '/inbox/[id]', params: { ...filter, id } }}
      aria-current={isOpen ? 'page' : undefined}
      style={[styles.row, isOpen && styles.open]}
      hoverStyle={isOpen ? styles.open : undefined}
    >
      <Avatar name={name} size={42} badge={<ChannelIcon channel={channel} size={18} />} />
      <View style={[grow, styles.words]}>
        <Row>
          <Text variant="strong" numberOfLines={1} style={grow}>
            {name}
          </Text>
          <Text variant="caption" color={unread > 0 ? 'accent' : 'muted'}>
            {formatRecent(lastMessageAt, now)}
          </Text>
        </Row>
        <Row style={styles.line}>
          {lastMessage?.direction === 'out' && <StatusMark status={lastMessage.status} />}
          <Text
            variant="small"
            color={unread > 0 ? 'text' : 'muted'}
            numberOfLines={1}
            style={grow}
          >
            {lastMessage?.body ?? t`No messages yet`}
          </Text>
          {unread > 0 && (
            <CountBadge
              count={unread}
              label={plural(unread, { one: '# unread message', other: '# unread messages' })}
            />
          )}
        </Row>
        {conversation.waitingSince !== null && (
          <Wait conversation={conversation} showsWindow={filter.show === 'next'} />
        )}
      </View>
    </Pressable>
  );
}

function Wait({ conversation, showsWindow }: { conversation: Conversation; showsWindow: boolean }) {
  const { t } = useLingui();
  const { account } = useViewer();
  const now = useNow();
  const waited = formatDuration(now - (conversation.waitingSince ?? now));
  const closesAt = showsWindow ? windowClosesAt(conversation, now) : null;
  const left = formatDuration((closesAt ?? now) - now);
  return (
    <Row wrap>
      <Badge
        tone={hasWaitedTooLong(account, conversation, now) ? 'danger' : 'warning'}
        label={t`Waiting ${waited}`}
      />
      {closesAt !== null && <Text variant="caption" color="muted">{t`${left} left to reply`}</Text>}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  row: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm + 2,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  open: { backgroundColor: colors.accentSoft },
  words: { gap: space.xxs },
  line: { gap: space.xs },
}));
