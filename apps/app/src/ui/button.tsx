import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Pressable, type PressableProps } from './pressable';
import { Text } from './text';
import { makeStyles, useTheme } from './theme';
import { speechCorners } from './tokens';

const inks = { primary: 'onAccent', secondary: 'text', ghost: 'accent', danger: 'danger' } as const;

export interface ButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  variant?: keyof typeof inks;
  icon?: Glyph;
  /** Only while waiting for the server. A busy button keeps the focus but ignores presses. */
  busy?: boolean;
}

export function Button({
  label,
  variant = 'secondary',
  icon,
  busy,
  onPress,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { colors, layout } = useTheme();
  const styles = useStyles();
  const ink = inks[variant];
  return (
    <Pressable
      aria-busy={busy}
      {...props}
      onPress={busy ? undefined : onPress}
      style={[styles.button, styles[variant], style]}
      hoverStyle={variant === 'primary' ? styles.primaryActive : undefined}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size="small" color={colors[ink]} />
      ) : (
        icon && <Icon icon={icon} color={ink} />
      )}
      <Text variant={layout.isTouch ? 'strong' : 'label'} color={ink} center style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

export interface IconButtonProps extends Omit<PressableProps, 'children'> {
  icon: Glyph;
  /** The accessible name, since no text shows. */
  label: string;
  /** `floating` is a phone screen's main action, in its bottom corner. */
  variant?: 'ghost' | 'primary' | 'floating';
}

export function IconButton({
  icon,
  label,
  variant = 'ghost',
  style,
  ...props
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const isFilled = variant !== 'ghost';
  const isFloating = variant === 'floating';
  return (
    <Pressable
      aria-label={label}
      {...props}
      style={[styles.square, isFilled && styles.primary, isFloating && styles.floating, style]}
      hoverStyle={isFilled ? styles.primaryActive : undefined}
    >
      <Icon
        icon={icon}
        color={isFilled ? 'onAccent' : 'muted'}
        size={isFloating ? 26 : undefined}
      />
    </Pressable>
  );
}

const useStyles = makeStyles(({ colors, layout, radius, shadow, space, target }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm - 2,
    minHeight: target,
    paddingHorizontal: layout.isTouch ? space.lg : space.md,
    borderRadius: radius.md,
  },
  label: { flexShrink: 1, fontWeight: '600' },
  square: {
    width: target,
    height: target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  primary: { backgroundColor: colors.accent, ...speechCorners(layout.isTouch ? 14 : 11) },
  primaryActive: { backgroundColor: colors.accentHover },
  secondary: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.raised },
  ghost: { paddingHorizontal: space.md },
  danger: { backgroundColor: colors.dangerSoft },
  floating: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    width: 56,
    height: 56,
    boxShadow: shadow.overlay,
    ...speechCorners(28),
  },
}));
