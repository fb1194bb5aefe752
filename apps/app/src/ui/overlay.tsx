import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, Platform, StyleSheet, View } from 'react-native';
import { useWindowDimensions, type LayoutRectangle, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard } from './keyboard';
import { Layer, type LayerProps } from './layer';
import type { ViewHandle } from './pressable';
import { makeStyles, useLayout } from './theme';

const DROPDOWN = { minWidth: 232, maxHeight: 380, margin: 8, gap: 4 };

interface OverlayProps extends LayerProps {
  /** On a desktop, drops down from this control instead of sitting in the middle. */
  anchor?: ViewHandle | null;
  width?: number;
}

/** The frame of every dialog and menu: a sheet on phones, a modal or dropdown on desktops. */
export function Overlay({ anchor, width = 460, children, ...layer }: OverlayProps): ReactNode {
  const { isPhone } = useLayout();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const dropdown = useDropdownPlace(isPhone ? null : anchor);
  const entrance = useEntrance(isPhone ? 48 : 0);
  const shape = isPhone
    ? [styles.sheet, { paddingBottom: insets.bottom, marginTop: insets.top + 24 }]
    : anchor
      ? [styles.dropdown, dropdown]
      : [styles.modal, { width }];
  return (
    <Layer {...layer}>
      <View
        style={[StyleSheet.absoluteFill, (isPhone || !anchor) && styles.scrim]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={layer.onDismiss}
      />
      <AboveKeyboard style={styles.stage}>
        <Animated.View style={[styles.panel, shape, entrance]}>{children}</Animated.View>
      </AboveKeyboard>
    </Layer>
  );
}

/** Sheets slide the last stretch in. Nothing fades, so content is readable from the first frame. */
function useEntrance(distance: number) {
  const [translateY] = useState(() => new Animated.Value(distance));
  useEffect(() => {
    Animated.timing(translateY, {
      toValue: 0,
      duration: 160,
      easing: Easing.out(Easing.poly(3)),
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [translateY]);
  return { transform: [{ translateY }] };
}

/** Below the anchor and from its left edge, unless the window has more room another way. */
function useDropdownPlace(anchor: ViewHandle | null | undefined): ViewStyle {
  const window = useWindowDimensions();
  const [box, setBox] = useState<LayoutRectangle>();
  useLayoutEffect(() => {
    anchor?.measureInWindow((x, y, width, height) => setBox({ x, y, width, height }));
  }, [anchor, window]);
  if (!box) return { opacity: 0 };

  const { minWidth, maxHeight, margin, gap } = DROPDOWN;
  const width = Math.max(box.width, minWidth);
  const fitsRight = box.x + width + margin <= window.width;
  const below = window.height - box.y - box.height - margin;
  const above = box.y - margin;
  return {
    width,
    left: fitsRight ? box.x : Math.max(margin, box.x + box.width - width),
    ...(below >= Math.min(maxHeight, above)
      ? { top: box.y + box.height + gap, maxHeight: Math.min(maxHeight, below) }
      : { bottom: window.height - box.y + gap, maxHeight: Math.min(maxHeight, above) }),
  };
}

const useStyles = makeStyles(({ colors, layout, radius, shadow, space }) => ({
  scrim: { backgroundColor: colors.scrim },
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: layout.isPhone ? 'flex-end' : 'center',
    pointerEvents: 'box-none',
  },
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    backgroundColor: colors.raised,
    borderColor: colors.border,
    boxShadow: shadow.overlay,
  },
  sheet: { width: '100%', maxWidth: 640, borderTopLeftRadius: 20, borderTopRightRadius: 20 },
  modal: { marginVertical: space.xxl, borderWidth: 1, borderRadius: radius.lg },
  dropdown: { position: 'absolute', borderWidth: 1, borderRadius: radius.md + 2 },
}));
