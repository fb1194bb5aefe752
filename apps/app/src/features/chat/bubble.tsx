import {
  canCancel,
  cancelMessage,
  canRetry,
  retryMessage,
  type Message,
} from '@crm/core/messaging';
import type { Note } from '@crm/core/timeline';
import { useLingui } from '@lingui/react/macro';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useClient, useMutate, useNow } from '@/data';
import { AttachmentView } from '@/features/attachments/attachment-view';
import { EmailHeading, QuotedHistory } from '@/features/email/email-parts';
import { nameOfActor } from '@/features/timeline/describe-event';
import { formatDayAndTime, formatTime, useSentence } from '@/i18n';
import { Button, Chip, makeStyles, Row, Text } from '@/ui';
import { LinkedText } from './linked-text';
import { StatusMark } from './status-mark';

interface BubbleProps {
  entry: Message | Note;
  /** Set where the person here may answer as the customer. */
  onChoose?: (choice: string) => void;
}

export function Bubble({ entry, onChoose }: BubbleProps): ReactNode {
  const { t } = useLingui();
  const { replica } = useClient();
  const styles = useStyles();
  const message = entry.kind === 'message' ? entry : undefined;
  const isOurs = message?.direction !== 'in';
  const text = entry.kind === 'note' ? entry.text : entry.body;
  const label = [
    !message && t`Team note`,
    message?.automatic && t`Auto-reply`,
    message?.status === 'queued' && t`Sending`,
    nameOfActor(replica, entry.actor),
    formatTime(entry.at),
  ];
  return (
    <View role="article" style={[styles.side, isOurs && styles.ourSide]}>
      <View style={[styles.bubble, isOurs ? styles.ours : styles.theirs, !message && styles.note]}>
        {message?.email && <EmailHeading envelope={message.email} />}
        {message?.attachments.map((attachment) => (
          <AttachmentView key={attachment.id} messageId={message.id} attachment={attachment} />
        ))}
        {text !== '' && <LinkedText text={text} />}
        {message?.email?.quoted && <QuotedHistory text={message.email.quoted} />}
        <View style={styles.foot}>
          <Text variant="caption" color="muted">
            {label.filter(Boolean).join(' · ')}
          </Text>
          {message && isOurs && <StatusMark status={message.status} />}
        </View>
      </View>
      {message?.choices && (
        <Row wrap style={styles.under}>
          {message.choices.map((choice) => (
            <Chip
              key={choice}
              label={choice}
              selected
              disabled={!onChoose}
              onPress={() => onChoose?.(choice)}
            />
          ))}
        </Row>
      )}
      {message && (canRetry(message) || canCancel(message)) && <Unsent message={message} />}
    </View>
  );
}

/** Why a message has not gone, and what can be done about it. */
function Unsent({ message }: { message: Message }) {
  const { t } = useLingui();
  const sentence = useSentence();
  const mutate = useMutate();
  const now = useNow();
  const styles = useStyles();
  const { id: messageId, attempt, status, statusReason, sendAt = now } = message;
  const when = formatDayAndTime(sendAt, now);
  return (
    <Row wrap style={styles.under}>
      <Text variant="small" color={status === 'failed' ? 'danger' : 'muted'} style={styles.reason}>
        {status === 'scheduled' ? t`Goes out: ${when}` : sentence(statusReason ?? '')}
      </Text>
      {canCancel(message) && (
        <Button label={t`Cancel`} onPress={() => mutate(cancelMessage, { messageId })} />
      )}
      <Button
        icon={canCancel(message) ? undefined : RotateCw}
        label={canCancel(message) ? t`Send now` : t`Retry`}
        onPress={() => mutate(retryMessage, { messageId, attempt })}
      />
    </Row>
  );
}

const useStyles = makeStyles(({ colors, layout, radius, shadow, space }) => ({
  side: {
    alignItems: 'flex-start',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xxs + 1,
  },
  ourSide: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: layout.isPhone ? '86%' : '76%',
    gap: space.xxs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm - 2,
    borderRadius: radius.lg,
    boxShadow: shadow.card,
  },
  theirs: { borderBottomLeftRadius: radius.tail, backgroundColor: colors.bubbleIn },
  ours: { borderBottomRightRadius: radius.tail, backgroundColor: colors.bubbleOut },
  note: { backgroundColor: colors.warningSoft },
  foot: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end', gap: space.xs },
  under: { justifyContent: 'flex-end', maxWidth: '100%', rowGap: space.xxs },
  reason: { flexShrink: 1, textAlign: 'right' },
}));
