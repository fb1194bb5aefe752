import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { HOLD_TO_DRAG, type DragSourceProps } from './drag';

export { GestureHandlerRootView as DragRoot } from 'react-native-gesture-handler';

export function DragSource({ onLift, onMove, onEnd, children }: DragSourceProps): ReactNode {
  const pan = usePanGesture({
    activateAfterLongPress: HOLD_TO_DRAG,
    runOnJS: true,
    onActivate: ({ absoluteX, absoluteY, x, y }) => {
      void impactAsync(ImpactFeedbackStyle.Light);
      onLift({ x: absoluteX, y: absoluteY }, { x, y });
    },
    onUpdate: ({ absoluteX, absoluteY }) => onMove({ x: absoluteX, y: absoluteY }),
    onDeactivate: ({ canceled }) => onEnd(!canceled),
  });
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
