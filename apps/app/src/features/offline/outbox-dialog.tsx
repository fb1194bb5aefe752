import type { OutboxEntry } from '@crm/client';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useClient, useNow, useOutbox } from '@/data';
import { formatDayAndTime, formatNumber, useSentence } from '@/i18n';
import { opensOffline } from '@/platform/updates';
import { Banner, Button, Dialog, makeStyles, Section, Text } from '@/ui';
import { describeEntry } from './describe-entry';

const MOST_LISTED = 100;

export function OutboxDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useLingui();
  const { waiting, refused } = useOutbox();
  const more = formatNumber(waiting.length - MOST_LISTED);
  return (
    <Dialog title={t`Waiting to be sent`} onClose={onClose}>
      {!opensOffline && (
        <Banner
          tone="warning"
          message={t`Keep this page open: reloading it offline needs HTTPS. Your work is saved either way.`}
        />
      )}
      {refused.length > 0 && (
        <Section title={t`Not saved`}>
          {refused.slice(0, MOST_LISTED).map((entry) => (
            <Entry key={entry.counter} entry={entry} />
          ))}
        </Section>
      )}
      {waiting.length === 0 ? (
        <Text color="muted">{t`Nothing is waiting. What you do offline is saved here and sent when the connection is back.`}</Text>
      ) : (
        <Section footer={waiting.length > MOST_LISTED ? t`And ${more} more.` : undefined}>
          {waiting.slice(0, MOST_LISTED).map((entry) => (
            <Entry key={entry.counter} entry={entry} />
          ))}
        </Section>
      )}
    </Dialog>
  );
}

function Entry({ entry }: { entry: OutboxEntry }) {
  const { t } = useLingui();
  const client = useClient();
  const now = useNow();
  const sentence = useSentence();
  const styles = useStyles();
  const { action, who, text } = describeEntry(client, entry);
  return (
    <View style={styles.entry}>
      <Text variant="caption" color="muted">
        {[t(action), who, formatDayAndTime(entry.at, now)].filter(Boolean).join(' · ')}
      </Text>
      {text !== '' && <Text selectable>{text}</Text>}
      {entry.reason && (
        <View style={styles.refusal}>
          <Text variant="small" color="danger" style={styles.reason}>
            {sentence(entry.reason.message)}
          </Text>
          <Button label={t`Dismiss`} onPress={() => client.dismiss(entry.counter)} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  entry: { gap: space.xxs, padding: space.md },
  refusal: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  reason: { flex: 1 },
}));
