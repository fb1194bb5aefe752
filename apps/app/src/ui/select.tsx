import { useLingui } from '@lingui/react/macro';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useId, type ReactNode } from 'react';
import { Field, useFieldStyles, type FieldProps } from './field';
import { Icon } from './icon';
import { Menu } from './menu';
import type { MenuItem } from './menu-list';
import { Pressable } from './pressable';
import { Text } from './text';
import { makeStyles } from './theme';

export interface SelectOption<Value> extends Omit<MenuItem, 'onSelect' | 'checked'> {
  value: Value;
  /** Shown in the closed control when `label` is too long for it: "ES +34" for Spain. */
  shortLabel?: string;
}

export interface SelectProps<Value> extends FieldProps {
  value: Value | undefined;
  options: readonly SelectOption<Value>[];
  onChange: (value: Value) => void;
  placeholder?: string;
  disabled?: boolean;
}

export function Select<Value>({
  value,
  options,
  onChange,
  placeholder,
  disabled,
  ...field
}: SelectProps<Value>): ReactNode {
  const { t } = useLingui();
  const frame = useFieldStyles();
  const styles = useStyles();
  const noteId = useId();
  const chosen = options.find((option) => option.value === value);
  const { label } = field;
  const choice = chosen?.label ?? placeholder ?? t`Choose`;
  return (
    <Field {...field} noteId={noteId}>
      <Menu
        title={label}
        items={options.map((option) => ({
          ...option,
          checked: option === chosen,
          onSelect: () => onChange(option.value),
        }))}
        trigger={(props) => (
          <Pressable
            {...props}
            aria-label={t`${label}: ${choice}`}
            aria-describedby={field.error || field.hint ? noteId : undefined}
            disabled={disabled}
            style={[frame.box, styles.control, Boolean(field.error) && frame.invalid]}
          >
            {chosen?.leading}
            <Text color={chosen ? 'text' : 'muted'} numberOfLines={1} style={styles.choice}>
              {chosen?.shortLabel ?? choice}
            </Text>
            <Icon icon={ChevronDown} size={16} />
          </Pressable>
        )}
      />
    </Field>
  );
}

const useStyles = makeStyles(({ space }) => ({
  control: { gap: space.sm, paddingLeft: space.md, paddingRight: space.sm },
  choice: { flexGrow: 1, flexShrink: 1 },
}));
