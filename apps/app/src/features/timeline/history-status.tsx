import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Timeline } from '@/data';
import { Banner, Button, makeStyles } from '@/ui';

/** At the old end of a history. It never lets "not loaded" pass for "nothing before this". */
export function HistoryStatus({
  status,
  hasOlder,
  loadOlder,
}: Omit<Timeline, 'entries'>): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  if (!hasOlder) return null;
  return (
    <View style={styles.status}>
      {status === 'unreachable' ? (
        <Banner message={t`Earlier history is on the server, which cannot be reached.`}>
          <Button label={t`Retry`} onPress={loadOlder} />
        </Banner>
      ) : (
        <Button
          label={t`Show earlier`}
          variant="ghost"
          busy={status === 'loading'}
          onPress={loadOlder}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({ status: { padding: space.md } }));
