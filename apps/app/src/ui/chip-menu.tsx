import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from './chip';
import type { Glyph } from './icon';
import { Menu } from './menu';
import type { SelectOption } from './select';
import { makeStyles, useLayout } from './theme';

interface ChipMenuProps<Value extends string | undefined> {
  title: string;
  icon?: Glyph;
  /** The choice that clears it. */
  anyLabel: string;
  /** A function is called only when the menu opens. Its values must then be their own labels. */
  options: readonly SelectOption<Value>[] | (() => readonly SelectOption<Value>[]);
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A filter that narrows a list to one of several values. */
export function ChipMenu<Value extends string | undefined>(props: ChipMenuProps<Value>): ReactNode {
  const { title, icon, anyLabel, options, value, onChange } = props;
  const isLazy = typeof options === 'function';
  const chosen = isLazy ? value : options.find((option) => option.value === value)?.label;
  const items = () =>
    [{ value: undefined, label: anyLabel }, ...(isLazy ? options() : options)].map((option) => ({
      ...option,
      checked: option.value === value,
      onSelect: () => onChange(option.value),
    }));
  return (
    <Menu
      title={title}
      items={items}
      trigger={(trigger) => (
        <Chip
          {...trigger}
          icon={icon}
          label={chosen ? `${title}: ${chosen}` : title}
          selected={chosen !== undefined}
        />
      )}
    />
  );
}

/** One line of chips. It scrolls sideways when they do not fit, or with a mouse it wraps. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  const { isTouch } = useLayout();
  const styles = useStyles();
  if (!isTouch) return <View style={[styles.row, styles.chips, styles.wrapped]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors, layout, space }) => ({
  row: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderColor: colors.border },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 0 },
  chips: {
    alignItems: 'center',
    gap: space.sm - 2,
    paddingHorizontal: space.md,
    paddingVertical: layout.isTouch ? 0 : space.xs,
  },
}));
