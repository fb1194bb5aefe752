import type { KeyboardEvent } from 'react';

const SPACE_ROLES = ['checkbox', 'switch', 'radio', 'tab', 'menuitem', 'menuitemradio'];

/** Props that press a control on Space, which react-native-web does for buttons only. */
export function pressOnSpace(role: string | undefined): object {
  if (!role || !SPACE_ROLES.includes(role)) return {};
  return {
    onKeyDown(event: KeyboardEvent<HTMLElement>) {
      if (event.key !== ' ') return;
      event.preventDefault();
      event.currentTarget.click();
    },
  };
}

/** Props for a container whose items take the focus in turn with the arrow keys. */
export function arrowKeyFocus(itemSelector: string): object {
  return {
    // Captured, because a text input stops its keys from bubbling.
    onKeyDownCapture(event: KeyboardEvent<HTMLElement>) {
      const items = [...event.currentTarget.querySelectorAll<HTMLElement>(itemSelector)].filter(
        (item) => item.ariaDisabled !== 'true',
      );
      const current = items.findIndex((item) => item === event.target);
      const isTyping = event.target instanceof HTMLInputElement;
      const targets: Record<string, number> = {
        ArrowDown: current + 1,
        ArrowUp: Math.max(current, 0) - 1,
        ...(!isTyping && { ArrowRight: current + 1, ArrowLeft: current - 1, Home: 0, End: -1 }),
      };
      const target = targets[event.key];
      if (target === undefined) return;
      event.preventDefault();
      items.at(target % items.length)?.focus();
    },
  };
}
