import { Slot, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, useLayout } from '@/ui';

interface SplitViewProps {
  /** Stays mounted beside the route on a desktop. On a phone the index route shows it. */
  list: ReactNode;
  listWidth?: number;
}

/** The layout of a list whose rows open a detail. */
export function SplitView({ list, listWidth = 340 }: SplitViewProps): ReactNode {
  const { isPhone } = useLayout();
  const styles = useStyles();
  if (isPhone) return <Stack screenOptions={{ headerShown: false }} />;
  return (
    <View style={styles.panes}>
      <View style={[styles.list, { width: listWidth }]}>{list}</View>
      <View style={styles.detail}>
        <Slot />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.surface },
  list: { borderRightWidth: 1, borderColor: colors.border },
  detail: { flex: 1 },
}));
