import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Pressable, type PressableProps } from './pressable';
import { Text } from './text';
import { makeStyles } from './theme';

interface ListRowProps extends Omit<PressableProps, 'children'> {
  title: string;
  subtitle?: string;
  icon?: Glyph;
  leading?: ReactNode;
  /** Not a control when the row itself is pressed: controls cannot nest. */
  trailing?: ReactNode;
  /** The row whose content shows beside the list. */
  selected?: boolean;
  destructive?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  selected,
  destructive,
  style,
  ...props
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {leading ?? (icon && <Icon icon={icon} color={destructive ? 'danger' : 'muted'} />)}
      <View style={styles.words}>
        <Text color={destructive ? 'danger' : 'text'} numberOfLines={2}>
          {title}
        </Text>
        {subtitle && (
          <Text variant="small" color="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  if (!props.href && !props.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Pressable
      aria-current={selected ? 'page' : undefined}
      {...props}
      style={[styles.row, selected && styles.selected, style]}
      hoverStyle={selected ? styles.selected : undefined}
    >
      {content}
    </Pressable>
  );
}

interface SectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** Rows in one frame, with a hairline between each two. */
export function Section({ title, footer, children }: SectionProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title && (
        <Text variant="label" color="muted" heading={2}>
          {title}
        </Text>
      )}
      <View style={styles.frame}>
        {Children.map(Children.toArray(children), (child, index) => (
          <View style={index > 0 && styles.divided}>{child}</View>
        ))}
      </View>
      {footer && (
        <Text variant="small" color="muted">
          {footer}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space, target }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: target + space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  selected: { backgroundColor: colors.accentSoft },
  words: { flex: 1 },
  section: { gap: space.sm },
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
  },
  divided: { borderTopWidth: 1, borderColor: colors.border },
}));
