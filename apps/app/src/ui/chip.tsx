import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Pressable, type PressableProps } from './pressable';
import { Text } from './text';
import { makeStyles } from './theme';

interface ChipProps extends Omit<PressableProps, 'children' | 'style'> {
  label: string;
  selected?: boolean;
  icon?: Glyph;
  leading?: ReactNode;
}

/** A filter that is on or off. As a `Menu`'s trigger it shows an arrow. */
export function Chip({ label, selected, icon, leading, ...props }: ChipProps): ReactNode {
  const styles = useStyles();
  const ink = selected ? 'accent' : 'muted';
  const opensMenu = Boolean(props['aria-haspopup']);
  return (
    <Pressable
      aria-pressed={opensMenu ? undefined : selected}
      accessibilityState={{ selected }}
      {...props}
      style={styles.target}
      hoverStyle={styles.active}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {leading ?? (icon && <Icon icon={icon} color={ink} size={16} />)}
        <Text variant="label" color={ink} numberOfLines={1}>
          {label}
        </Text>
        {opensMenu && <Icon icon={ChevronDown} color={ink} size={14} />}
      </View>
    </Pressable>
  );
}

const useStyles = makeStyles(({ colors, layout, radius, space, target }) => ({
  target: { minHeight: target, justifyContent: 'center', borderRadius: radius.full },
  active: { opacity: 0.85 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs + 2,
    minHeight: layout.isTouch ? 34 : 28,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.full,
  },
  selected: { borderColor: colors.accentSoft, backgroundColor: colors.accentSoft },
}));
