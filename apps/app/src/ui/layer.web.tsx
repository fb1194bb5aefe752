import { useCallback, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import type { LayerProps } from './layer';

/** The browser's own modal dialog, which makes the page inert and gives the focus back. */
export function Layer({ label, onDismiss, children }: LayerProps): ReactNode {
  const ref = useRef<HTMLDialogElement>(null);
  // A closed dialog's fields cannot take the focus, so the content waits until it is open.
  const [isOpen, setOpen] = useState(false);

  const open = useCallback((dialog: HTMLDialogElement) => {
    ref.current = dialog;
    dialog.showModal();
    setOpen(true);
    return () => dialog.close();
  }, []);

  useLayoutEffect(() => {
    const dialog = ref.current;
    if (!isOpen || !dialog || dialog.querySelector(':focus')) return;
    const start =
      dialog.querySelector<HTMLElement>('[role=menuitemradio][aria-checked=true]') ??
      dialog.querySelector<HTMLElement>('[role^=menuitem]:not([aria-disabled=true])');
    (start ?? dialog).focus();
  }, [isOpen]);

  return createPortal(
    <dialog
      ref={open}
      aria-label={label}
      tabIndex={-1}
      // Left to itself the browser closes on a second Escape, without asking about typed text.
      onKeyDownCapture={(event) => {
        const isOurs = event.currentTarget.contains(event.target as Node);
        if (event.key !== 'Escape' || !isOurs) return;
        event.preventDefault();
        onDismiss();
      }}
      // Android's Back gesture.
      onCancel={(event) => {
        if (event.target !== event.currentTarget) return;
        event.preventDefault();
        onDismiss();
      }}
      // Only the owner ends a layer, by unmounting it.
      onClose={({ currentTarget: dialog }) =>
        dialog.isConnected && !dialog.open && dialog.showModal()
      }
    >
      {isOpen && children}
    </dialog>,
    document.body,
  );
}
