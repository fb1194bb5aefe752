import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';
import { makeStyles } from './theme';

interface ToggleProps {
  label: string;
  hideLabel?: boolean;
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
}

export function Checkbox(props: ToggleProps): ReactNode {
  const styles = useStyles();
  return (
    <Toggle role="checkbox" {...props}>
      <View style={[styles.box, props.checked && styles.on]}>
        {props.checked && <Icon icon={Check} color="onAccent" size={14} />}
      </View>
    </Toggle>
  );
}

/** For a setting that takes effect at once. */
export function Switch(props: ToggleProps): ReactNode {
  const styles = useStyles();
  return (
    <Toggle role="switch" {...props}>
      <View style={[styles.track, props.checked && [styles.on, styles.trackOn]]}>
        <View style={styles.thumb} />
      </View>
    </Toggle>
  );
}

function Toggle({
  role,
  label,
  hideLabel,
  checked,
  onChange,
  disabled,
  children,
}: ToggleProps & { role: 'checkbox' | 'switch'; children: ReactNode }) {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={[styles.row, role === 'switch' && styles.reversed]}
    >
      {children}
      {!hideLabel && <Text style={styles.label}>{label}</Text>}
    </Pressable>
  );
}

const useStyles = makeStyles(({ colors, radius, space, target }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    minHeight: target,
    minWidth: target,
    borderRadius: radius.md,
  },
  reversed: { flexDirection: 'row-reverse' },
  label: { flexGrow: 1, flexShrink: 1 },
  box: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    borderRadius: radius.sm,
  },
  track: { width: 40, padding: 3, borderRadius: radius.full, backgroundColor: colors.borderStrong },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 18, height: 18, borderRadius: radius.full, backgroundColor: colors.surface },
  on: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
