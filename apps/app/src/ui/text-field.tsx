import { useLingui } from '@lingui/react/macro';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useId, useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { IconButton } from './button';
import { Field, useFieldStyles, type FieldProps } from './field';
import { fontFamily } from './font';
import { Icon, type Glyph } from './icon';
import { makeStyles, useTheme } from './theme';

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

/** The keypad and typing aids for each kind of content. */
const kinds = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { ...verbatim, inputMode: 'email' },
  phone: { ...verbatim, inputMode: 'tel' },
  money: { ...verbatim, inputMode: 'decimal' },
  integer: { ...verbatim, inputMode: 'numeric' },
  url: { ...verbatim, inputMode: 'url' },
  search: { ...verbatim, inputMode: 'search' },
  password: verbatim,
} satisfies Record<string, TextInputProps>;

export type TextInputHandle = ComponentRef<typeof TextInput>;

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInputHandle>;
  kind?: keyof typeof kinds;
  icon?: Glyph;
  /** Drawn inside the box after the text, such as a currency code. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  style,
  kind = 'text',
  icon,
  trailing,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  const frame = useFieldStyles();
  const styles = useStyles();
  const noteId = useId();
  const [isFocused, setFocused] = useState(false);
  const [isRevealed, setRevealed] = useState(false);
  const isInvalid = Boolean(error);
  return (
    <Field {...{ label, hideLabel, hint, error, noteId, style }}>
      <View
        style={[
          frame.box,
          isFocused && frame.focused,
          isInvalid && frame.invalid,
          isInvalid && isFocused && frame.invalidFocused,
        ]}
      >
        {icon && (
          <View style={styles.icon}>
            <Icon icon={icon} />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={isInvalid}
          aria-describedby={error || hint ? noteId : undefined}
          autoComplete="off"
          placeholderTextColor={colors.muted}
          secureTextEntry={kind === 'password' && !isRevealed}
          {...kinds[kind]}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline]}
        />
        {kind === 'password' && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={isRevealed ? t`Hide characters` : t`Show characters`}
            onPress={() => setRevealed(!isRevealed)}
          />
        )}
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
    </Field>
  );
}

const useStyles = makeStyles(({ colors, radius, space, target, type }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: target,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    color: colors.text,
    fontFamily,
    fontSize: type.body.fontSize,
  },
  multiline: { minHeight: target * 2, paddingVertical: space.sm, textAlignVertical: 'top' },
  icon: { marginLeft: space.md, marginRight: -space.xs },
  trailing: { paddingRight: space.md },
}));
