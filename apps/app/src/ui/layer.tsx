import type { ReactNode } from 'react';
import { Modal } from 'react-native';

export interface LayerProps {
  label: string;
  /** Called on Escape, Android's Back and VoiceOver's escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
}

/** Draws above the whole app, holds the focus, and gives it back on closing. */
export function Layer({ label, onDismiss, children }: LayerProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onDismiss}
    >
      {children}
    </Modal>
  );
}
