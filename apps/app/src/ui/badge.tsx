import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { makeStyles, useTheme } from './theme';
import { speechCorners } from './tokens';
import { tones, type Tone } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: Glyph;
}

/** A word of status, such as "Won" or "Sandbox". */
export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { ink, ground } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[ground] }]}>
      {icon && <Icon icon={icon} color={ink} size={12} />}
      <Text variant="caption" color={ink} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

/** Unread messages, or nothing at zero. `label` says it in words: "3 unread". */
export function CountBadge({ count, label }: { count: number; label: string }): ReactNode {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View accessible role="img" aria-label={label} style={styles.count}>
      <Text variant="caption" color="onAccent" tabular maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs + 2,
    paddingVertical: space.xxs,
    borderRadius: radius.sm,
  },
  count: {
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: space.xxs,
    backgroundColor: colors.accent,
    ...speechCorners(10),
  },
}));
