import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { grow, makeStyles, Pressable, Row, Text, useTheme } from '@/ui';

/** One column for each day. The figure above it says the same to a screen reader. */
export function DayColumns({ values }: { values: number[] }): ReactNode {
  const styles = useStyles();
  const highest = Math.max(...values, 1);
  if (values.length < 2) return null;
  return (
    <View aria-hidden style={styles.columns}>
      {values.map((value, day) => (
        <View
          key={day}
          style={[
            styles.column,
            value > 0 && styles.filled,
            { height: `${(value / highest) * 100}%` },
          ]}
        />
      ))}
    </View>
  );
}

const RING = { size: 56, radius: 23, width: 8 };

export function Ring({ fraction }: { fraction: number }): ReactNode {
  const { colors } = useTheme();
  const centre = RING.size / 2;
  const length = 2 * Math.PI * RING.radius;
  const circle = { cx: centre, cy: centre, r: RING.radius, strokeWidth: RING.width, fill: 'none' };
  return (
    <View aria-hidden style={{ alignSelf: 'flex-start', transform: [{ rotate: '-90deg' }] }}>
      <Svg width={RING.size} height={RING.size}>
        <Circle {...circle} stroke={colors.border} />
        <Circle {...circle} stroke={colors.accent} strokeDasharray={[fraction * length, length]} />
      </Svg>
    </View>
  );
}

export interface Bar {
  key: string;
  label: string;
  /** Its length, against the other bars'. */
  size: number;
  shown: string;
  onPress: () => void;
}

export function Bars({ bars }: { bars: Bar[] }): ReactNode {
  const styles = useStyles();
  const longest = Math.max(...bars.map(({ size }) => size), 1);
  return bars.map(({ key, label, size, shown, onPress }) => (
    <Pressable key={key} onPress={onPress} style={styles.bar}>
      <Row>
        <Text variant="small" numberOfLines={1} style={grow}>
          {label}
        </Text>
        <Text variant="label" tabular>
          {shown}
        </Text>
      </Row>
      <View style={styles.track}>
        <View style={[styles.track, styles.filled, { width: `${(size / longest) * 100}%` }]} />
      </View>
    </Pressable>
  ));
}

const useStyles = makeStyles(({ colors, radius, space, target }) => ({
  columns: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xxs, height: 56 },
  column: { flex: 1, minHeight: 2, borderRadius: 2, backgroundColor: colors.border },
  filled: { backgroundColor: colors.accent },
  bar: { justifyContent: 'center', gap: space.xs, minHeight: target + 4, borderRadius: radius.sm },
  track: { height: 6, borderRadius: radius.full, backgroundColor: colors.canvas },
}));
