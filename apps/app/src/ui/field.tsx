import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useSentence } from '@/i18n';
import { Text } from './text';
import { makeStyles } from './theme';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only, where the context already says it. */
  hideLabel?: boolean;
  hint?: string;
  /** A sentence from the rules or the server, in English; it is translated here. */
  error?: string;
  style?: StyleProp<ViewStyle>;
}

interface FrameProps extends FieldProps {
  /** The id of the hint or error, for the control's `aria-describedby`. */
  noteId: string;
  children: ReactNode;
}

/** The label above a control and the hint or error below it. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  noteId,
  style,
  children,
}: FrameProps): ReactNode {
  const translate = useSentence();
  const styles = useFieldStyles();
  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text
          key="error"
          id={noteId}
          role="alert"
          aria-live="polite"
          variant="small"
          color="danger"
        >
          {translate(error)}
        </Text>
      ) : hint ? (
        <Text id={noteId} variant="small" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export const useFieldStyles = makeStyles(({ colors, radius, space, target }) => ({
  field: { gap: space.xs + 2 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: target + 2,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger },
  invalidFocused: { boxShadow: `0 0 0 1px ${colors.danger}` },
}));
