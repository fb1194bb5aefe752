import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useOutbox, useSyncStatus } from '@/data';
import { Icon, makeStyles, Pressable, Text } from '@/ui';
import { OutboxDialog } from './outbox-dialog';

/** Shows while offline, and while a refused change has not been seen. It opens the list of both. */
export function OfflineBar(): ReactNode {
  const { t } = useLingui();
  const { connection } = useSyncStatus();
  const { waiting, refused } = useOutbox();
  const [isOpen, setOpen] = useState(false);
  const styles = useStyles();
  const isOffline = connection === 'offline';
  const hasRefusals = refused.length > 0;
  const color = hasRefusals ? 'danger' : 'warning';
  const parts = [
    isOffline && t`Offline`,
    isOffline &&
      waiting.length > 0 &&
      plural(waiting.length, { one: '# change waiting', other: '# changes waiting' }),
    hasRefusals &&
      plural(refused.length, { one: '# change was not saved', other: '# changes were not saved' }),
  ].filter(Boolean);
  const ground = hasRefusals ? styles.refused : styles.offline;
  return (
    <View aria-live="polite">
      {parts.length > 0 && (
        <Pressable
          aria-haspopup="dialog"
          onPress={() => setOpen(true)}
          style={[styles.bar, ground]}
          hoverStyle={ground}
        >
          <Icon icon={hasRefusals ? TriangleAlert : CloudOff} color={color} size={16} />
          <Text variant="label" color={color}>
            {parts.join(' · ')}
          </Text>
        </Pressable>
      )}
      {isOpen && <OutboxDialog onClose={() => setOpen(false)} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, target }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: target,
  },
  offline: { backgroundColor: colors.warningSoft },
  refused: { backgroundColor: colors.dangerSoft },
}));
