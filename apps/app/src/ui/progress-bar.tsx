import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from './theme';

/** `progress` runs from 0 to 1. */
export function ProgressBar({ label, progress }: { label: string; progress: number }): ReactNode {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  track: { height: 4, borderRadius: radius.full, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: radius.full, backgroundColor: colors.accent },
}));
