import { useEffect } from 'react';

/** For `key` pressed with Ctrl or Cmd. */
export function useShortcut(key: string, onPress: (() => void) | undefined): void {
  useEffect(() => {
    if (!onPress) return;
    const listen = (event: KeyboardEvent) => {
      if (event.key !== key || !(event.ctrlKey || event.metaKey)) return;
      event.preventDefault();
      onPress();
    };
    // Captured, because a text input stops its keys from bubbling.
    addEventListener('keydown', listen, { capture: true });
    return () => removeEventListener('keydown', listen, { capture: true });
  }, [key, onPress]);
}
