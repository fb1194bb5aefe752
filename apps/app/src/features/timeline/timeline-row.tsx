import type { Message, TimelineEntry } from '@crm/core/timeline';
import { useLingui } from '@lingui/react/macro';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useClient, useNow, useRow } from '@/data';
import { LinkedText } from '@/features/chat/linked-text';
import { formatDayAndTime } from '@/i18n';
import { ChannelIcon, grow, Icon, makeStyles, Pressable, Text } from '@/ui';
import { describeEvent, nameOfActor } from './describe-event';

export function TimelineRow({ entry }: { entry: TimelineEntry }): ReactNode {
  const { t } = useLingui();
  const { replica } = useClient();
  const styles = useStyles();
  const byline = [nameOfActor(replica, entry.actor), formatDayAndTime(entry.at, useNow())]
    .filter(Boolean)
    .join(' · ');
  if (entry.kind === 'message') return <MessageRow message={entry} byline={byline} />;
  const event =
    entry.kind === 'note'
      ? { icon: StickyNote, text: t`Note`, detail: entry.text }
      : describeEvent(replica, entry);
  if (!event) return null;
  return (
    <View style={styles.row}>
      <Icon icon={event.icon} size={18} />
      <View style={[grow, styles.words]}>
        {entry.kind !== 'note' && <Text variant="small">{event.text}</Text>}
        {Boolean(event.detail) && (
          <View style={entry.kind === 'note' && styles.note}>
            <LinkedText text={event.detail ?? ''} />
          </View>
        )}
        <Text variant="caption" color="muted">
          {byline}
        </Text>
      </View>
    </View>
  );
}

function MessageRow({ message, byline }: { message: Message; byline: string }) {
  const conversation = useRow('conversations', message.conversationId);
  const styles = useStyles();
  return (
    <Pressable href={`/inbox/${message.conversationId}`} style={styles.row}>
      <ChannelIcon channel={conversation?.channel ?? 'webchat'} size={18} />
      <View style={[grow, styles.words]}>
        <Text
          numberOfLines={4}
          style={[styles.message, message.direction === 'out' && styles.ours]}
        >
          {message.body || message.attachments.map(({ name }) => name).join(', ')}
        </Text>
        <Text variant="caption" color="muted">
          {byline}
        </Text>
      </View>
    </Pressable>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => {
  const card = { paddingHorizontal: space.md, paddingVertical: space.sm, borderRadius: radius.md };
  return {
    row: {
      flexDirection: 'row',
      gap: space.md,
      paddingHorizontal: space.lg,
      paddingVertical: space.sm,
    },
    words: { gap: space.xxs },
    note: { ...card, backgroundColor: colors.warningSoft },
    message: { ...card, alignSelf: 'flex-start', maxWidth: '100%', backgroundColor: colors.canvas },
    ours: { backgroundColor: colors.bubbleOut },
  };
});
