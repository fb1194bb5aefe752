import type { Thread } from '@crm/core/messaging';
import type { TimelineEntry } from '@crm/core/timeline';
import { sortedBy } from '@crm/core/values';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useClient, useNow, useRowsBy, useTimeline } from '@/data';
import { describeEvent } from '@/features/timeline/describe-event';
import { HistoryStatus } from '@/features/timeline/history-status';
import { formatDay } from '@/i18n';
import { ChannelIcon, ListRow, makeStyles, Section, Text } from '@/ui';
import { Bubble } from './bubble';

interface MessageListProps extends Thread {
  onChoose: ((choice: string) => void) | undefined;
}

export function MessageList({ lead, conversation, onChoose }: MessageListProps): ReactNode {
  const { t } = useLingui();
  const { entries, ...history } = useTimeline(lead.id);
  const styles = useStyles();
  const newestFirst = entries
    .filter((entry) =>
      entry.kind === 'message'
        ? entry.conversationId === conversation.id
        : entry.kind !== 'created',
    )
    .reverse();
  return (
    <FlatList
      inverted
      role="log"
      aria-label={t`Messages`}
      data={newestFirst}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <ChatEntry
          entry={item}
          previousAt={newestFirst[index + 1]?.at}
          onChoose={item.id === conversation.lastMessage?.id ? onChoose : undefined}
        />
      )}
      initialNumToRender={16}
      keyboardShouldPersistTaps="handled"
      onEndReached={() => history.status === 'ready' && history.hasOlder && history.loadOlder()}
      ListFooterComponent={
        history.hasOlder ? (
          <HistoryStatus {...history} />
        ) : (
          <EarlierChats lead={lead} conversation={conversation} />
        )
      }
      style={styles.ground}
      contentContainerStyle={styles.entries}
    />
  );
}

interface ChatEntryProps {
  entry: TimelineEntry;
  previousAt: number | undefined;
  onChoose: MessageListProps['onChoose'];
}

function ChatEntry({ entry, previousAt, onChoose }: ChatEntryProps) {
  const { replica } = useClient();
  const now = useNow();
  const styles = useStyles();
  const day = formatDay(entry.at, now);
  const event = describeEvent(replica, entry);
  return (
    <View>
      {(previousAt === undefined || formatDay(previousAt, now) !== day) && (
        <Text variant="caption" color="muted" style={styles.day}>
          {day}
        </Text>
      )}
      {(entry.kind === 'message' || entry.kind === 'note') && (
        <Bubble entry={entry} onChoose={onChoose} />
      )}
      {event && (
        <Text variant="caption" color="muted" center style={styles.event}>
          {[event.text, event.detail].filter(Boolean).join(' · ')}
        </Text>
      )}
    </View>
  );
}

/** The contact's chats under the leads that came before this one. */
function EarlierChats({ lead }: Thread) {
  const { t } = useLingui();
  const { replica } = useClient();
  const now = useNow();
  const styles = useStyles();
  const earlier = useRowsBy('leads', 'contactId', lead.contactId)
    .filter((other) => other.createdAt < lead.createdAt && !other.deleted)
    .flatMap((other) => replica.table('conversations').find('leadId', other.id));
  if (earlier.length === 0) return null;
  return (
    <View style={styles.earlier}>
      <Section title={t`Earlier conversations`}>
        {sortedBy(earlier, (each) => each.lastMessageAt).map(
          ({ id, channel, lastMessage, lastMessageAt }) => (
            <ListRow
              key={id}
              href={`/inbox/${id}`}
              leading={<ChannelIcon channel={channel} />}
              title={formatDay(lastMessageAt, now)}
              subtitle={lastMessage?.body}
            />
          ),
        )}
      </Section>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  ground: { flex: 1, backgroundColor: colors.chatGround },
  entries: { paddingVertical: space.sm },
  day: {
    alignSelf: 'center',
    marginVertical: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.full,
    backgroundColor: colors.bubbleIn,
  },
  event: { paddingHorizontal: space.xl, paddingVertical: space.xs + 2 },
  earlier: { padding: space.md },
}));
