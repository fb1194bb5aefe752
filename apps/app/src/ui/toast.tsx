import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createSlot, useSlot } from '@/platform/slot';
import { Pressable } from './pressable';
import { Text } from './text';
import { makeStyles, useLayout } from './theme';
import { speechCorners } from './tokens';

const MOST_SHOWN = 3;
const LIFETIME = { plain: 4_000, withAction: 10_000 };
/** Clears the tab bar and the floating button. */
const PHONE_LIFT = 140;

interface Toast {
  id: number;
  message: string;
  action?: { label: string; onPress: () => void };
}

const shown = createSlot<readonly Toast[]>([]);
let lastId = 0;

/** A passing notice. One with an action, such as Undo, stays for ten seconds. */
export function toast(message: string, action?: Toast['action']): void {
  shown.set([...shown.get(), { id: ++lastId, message, action }].slice(-MOST_SHOWN));
  AccessibilityInfo.announceForAccessibility(message);
}

const dismiss = (id: number) => shown.set(shown.get().filter((other) => other.id !== id));

export function ToastHost(): ReactNode {
  const { isPhone } = useLayout();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const toasts = useSlot(shown);
  return (
    <View
      role="status"
      style={[styles.host, { bottom: insets.bottom + (isPhone ? PHONE_LIFT : 24) }]}
    >
      {toasts.map((item) => (
        <ToastView key={item.id} {...item} />
      ))}
    </View>
  );
}

function ToastView({ id, message, action }: Toast) {
  const styles = useStyles();
  useEffect(() => {
    const timer = setTimeout(() => dismiss(id), action ? LIFETIME.withAction : LIFETIME.plain);
    return () => clearTimeout(timer);
  }, [id, action]);
  return (
    <View style={styles.toast}>
      <Text variant="label" color="onInverse" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Pressable
          style={styles.action}
          hoverStyle={styles.actionActive}
          onPress={() => {
            dismiss(id);
            action.onPress();
          }}
        >
          <Text variant="label" color="onInverse" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, space }) => ({
  host: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    backgroundColor: colors.inverse,
    boxShadow: shadow.overlay,
    ...speechCorners(radius.lg),
  },
  message: { flexShrink: 1, paddingHorizontal: space.lg, paddingVertical: space.md },
  action: { minHeight: 44, justifyContent: 'center', paddingHorizontal: space.lg },
  actionActive: { opacity: 0.75 },
  actionLabel: { fontWeight: '700', textDecorationLine: 'underline' },
}));
