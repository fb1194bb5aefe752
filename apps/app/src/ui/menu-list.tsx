import { fold } from '@crm/core/search';
import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { ScrollView, View, type Role } from 'react-native';
import { Icon, type Glyph } from './icon';
import { arrowKeyFocus } from './keys';
import { Pressable } from './pressable';
import { Text } from './text';
import { TextField } from './text-field';
import { makeStyles, useLayout } from './theme';

const SEARCH_FROM = 12;

export interface MenuItem {
  label: string;
  onSelect: () => void;
  icon?: Glyph;
  /** In place of `icon`: a `StageIcon`, `ChannelIcon` or `Avatar`. */
  leading?: ReactNode;
  /** Quiet text at the end of the row. It is searched too. */
  detail?: string;
  /** Set on every item, true or false, when the menu chooses one of them. */
  checked?: boolean;
  destructive?: boolean;
  disabled?: boolean;
}

interface MenuListProps {
  title: string;
  items: readonly MenuItem[];
  onChoose: (item: MenuItem) => void;
}

export function MenuList({ title, items, onChoose }: MenuListProps): ReactNode {
  const { t } = useLingui();
  const { isTouch } = useLayout();
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const isSearchable = items.length >= SEARCH_FROM;
  const wanted = fold(query.trim());
  const matches = items.filter(({ label, detail = '' }) =>
    fold(`${label} ${detail}`).includes(wanted),
  );
  const best = matches.find((item) => !item.disabled);
  return (
    <View
      style={[styles.frame, isSearchable && styles.searchable]}
      {...arrowKeyFocus('input, [role^=menuitem]')}
    >
      {isSearchable && (
        <TextField
          label={t`Search`}
          placeholder={t`Search`}
          hideLabel
          kind="search"
          icon={Search}
          autoFocus={!isTouch}
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={() => best && wanted && onChoose(best)}
          style={styles.search}
        />
      )}
      {matches.length === 0 ? (
        <Text color="muted" center role="status" style={styles.nothing}>
          {t`Nothing matches`}
        </Text>
      ) : (
        <ScrollView
          role="menu"
          aria-label={title}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.items}
        >
          {matches.map((item, index) => (
            <MenuRow key={index} item={item} onPress={() => onChoose(item)} />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

// React Native has no such role, and its screen readers announce `checked` on a plain item.
const CHOICE_ROLE = (process.env.EXPO_OS === 'web' ? 'menuitemradio' : 'menuitem') as Role;

function MenuRow({ item, onPress }: { item: MenuItem; onPress: () => void }) {
  const styles = useStyles();
  const { label, icon, leading, detail, checked, destructive, disabled } = item;
  return (
    <Pressable
      role={checked === undefined ? 'menuitem' : CHOICE_ROLE}
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      {leading ?? (icon && <Icon icon={icon} color={destructive ? 'danger' : 'muted'} />)}
      <Text color={destructive ? 'danger' : 'text'} numberOfLines={2} style={styles.label}>
        {label}
      </Text>
      {detail && (
        <Text variant="small" color="muted" tabular>
          {detail}
        </Text>
      )}
      {checked && <Icon icon={Check} color="accent" />}
    </Pressable>
  );
}

const useStyles = makeStyles(({ layout, radius, space, target }) => ({
  frame: { flexShrink: 1 },
  // A sheet keeps its height while the list is narrowed, so the search box does not move.
  searchable: layout.isPhone ? { height: 520 } : {},
  search: { marginHorizontal: layout.isPhone ? space.lg : space.sm, marginTop: space.sm },
  nothing: { padding: space.xl },
  items: { padding: space.xs, paddingBottom: layout.isPhone ? space.md : space.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: layout.isPhone ? space.md : space.sm,
    minHeight: layout.isPhone ? 48 : target,
    paddingHorizontal: layout.isPhone ? space.md : space.sm,
    borderRadius: radius.sm,
  },
  label: { flex: 1 },
}));
