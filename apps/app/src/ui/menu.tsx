import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { MenuList, type MenuItem } from './menu-list';
import { Overlay } from './overlay';
import type { PressableProps, ViewHandle } from './pressable';
import { SheetHeader } from './sheet-header';
import { useLayout } from './theme';

export type TriggerProps = Pick<
  PressableProps,
  'ref' | 'onPress' | 'aria-haspopup' | 'aria-expanded'
>;

interface MenuProps {
  title: string;
  /** A function is called only when the menu opens. */
  items: readonly MenuItem[] | (() => readonly MenuItem[]);
  /** Spread the props on the `Button`, `IconButton`, `Chip` or `Pressable` that opens the menu. */
  trigger: (props: TriggerProps) => ReactNode;
}

/** A sheet on phones and a dropdown on desktops. A long one gains a search box. */
export function Menu({ title, items, trigger }: MenuProps): ReactNode {
  const { isPhone } = useLayout();
  const [anchor, setAnchor] = useState<ViewHandle | null>(null);
  const [isOpen, setOpen] = useState(false);

  function open() {
    Keyboard.dismiss();
    setOpen(true);
  }
  const close = () => setOpen(false);
  function choose(item: MenuItem) {
    close();
    item.onSelect();
  }

  return (
    <>
      {trigger({ ref: setAnchor, onPress: open, 'aria-haspopup': 'menu', 'aria-expanded': isOpen })}
      {isOpen && (
        <Overlay label={title} anchor={anchor} onDismiss={close}>
          {isPhone && <SheetHeader title={title} onClose={close} />}
          <MenuList
            title={title}
            items={typeof items === 'function' ? items() : items}
            onChoose={choose}
          />
        </Overlay>
      )}
    </>
  );
}
