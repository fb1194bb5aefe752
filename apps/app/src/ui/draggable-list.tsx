import { useLingui } from '@lingui/react/macro';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { IconButton } from './button';
import { Icon } from './icon';
import { Menu } from './menu';
import type { MenuItem } from './menu-list';
import { Pressable } from './pressable';
import { makeStyles } from './theme';

export interface ReorderListProps<Item extends { id: string }> {
  items: Item[];
  nameOf: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  /** Shown after Move up and Move down, which do for a keyboard what dragging does. */
  menuOf: (item: Item) => MenuItem[];
  onReorder: (items: Item[]) => void;
}

export default function DraggableList<Item extends { id: string }>(
  props: ReorderListProps<Item>,
): ReactNode {
  const { items, nameOf, renderItem, menuOf, onReorder } = props;
  const { t } = useLingui();
  const styles = useStyles();

  function moves(item: Item): MenuItem[] {
    const index = items.indexOf(item);
    const others = items.filter((other) => other !== item);
    const moveTo = (place: number) => () =>
      onReorder([...others.slice(0, place), item, ...others.slice(place)]);
    return [
      { label: t`Move up`, icon: ArrowUp, disabled: index === 0, onSelect: moveTo(index - 1) },
      {
        label: t`Move down`,
        icon: ArrowDown,
        disabled: index === others.length,
        onSelect: moveTo(index + 1),
      },
    ];
  }

  return (
    <GestureHandlerRootView style={styles.frame}>
      <DraggableFlatList
        data={items}
        keyExtractor={({ id }) => id}
        onDragEnd={({ data }) => onReorder(data)}
        containerStyle={styles.frame}
        // Until the finger has moved this far, the list scrolls as any other.
        activationDistance={6}
        initialNumToRender={items.length}
        renderItem={({ item, drag, isActive }) => {
          const name = nameOf(item);
          return (
            <View role="group" aria-label={name} style={[styles.row, isActive && styles.lifted]}>
              <Pressable
                aria-hidden
                tabIndex={-1}
                testID="grip"
                onPressIn={drag}
                style={[styles.grip, holdsTouches]}
              >
                <Icon icon={GripVertical} />
              </Pressable>
              {renderItem(item)}
              <Menu
                title={name}
                items={[...moves(item), ...menuOf(item)]}
                trigger={(trigger) => (
                  <IconButton {...trigger} icon={Ellipsis} label={t`Options for ${name}`} />
                )}
              />
            </View>
          );
        }}
      />
    </GestureHandlerRootView>
  );
}

const holdsTouches = Platform.select<object>({ web: { touchAction: 'none', cursor: 'grab' } });

const useStyles = makeStyles(({ colors, shadow, space, target }) => ({
  frame: { flex: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  lifted: { backgroundColor: colors.raised, boxShadow: shadow.overlay },
  grip: { width: target, height: target, alignItems: 'center', justifyContent: 'center' },
}));
