import { useEffect } from 'react';

/** Calls `onEscape` unless the key was meant for a dialog or a field. */
export function useEscapeKey(onEscape: (() => void) | undefined): void {
  useEffect(() => {
    if (!onEscape) return;
    const listen = ({ key, target, defaultPrevented }: KeyboardEvent) => {
      const isClaimed =
        defaultPrevented || (target instanceof Element && target.matches('input, textarea'));
      if (key === 'Escape' && !isClaimed) onEscape();
    };
    document.addEventListener('keydown', listen);
    return () => document.removeEventListener('keydown', listen);
  }, [onEscape]);
}
