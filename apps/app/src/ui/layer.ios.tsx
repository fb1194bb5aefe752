import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import type { LayerProps } from './layer';

/** Not a `Modal`: iOS refuses to present one beside another, as when a menu opens a dialog. */
export function Layer({ label, onDismiss, children }: LayerProps): ReactNode {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      <View aria-label={label} onAccessibilityEscape={onDismiss} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}
