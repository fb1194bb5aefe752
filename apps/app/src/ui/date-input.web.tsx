import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import type { DateInputProps } from './date-field';
import { fontFamily } from './font';
import { useTheme } from './theme';

const formats = { date: 'yyyy-MM-dd', datetime: "yyyy-MM-dd'T'HH:mm" };

export function DateInput({ label, mode, value, onChange }: DateInputProps): ReactNode {
  const { colors, scheme, space, target, type } = useTheme();
  return (
    <input
      type={mode === 'date' ? 'date' : 'datetime-local'}
      aria-label={label}
      value={value === undefined ? '' : lightFormat(value, formats[mode])}
      onChange={({ target: { value: text } }) =>
        onChange(text ? parseISO(text).getTime() : undefined)
      }
      style={{
        flex: 1,
        minWidth: 0,
        minHeight: target - 2,
        paddingInline: space.md,
        border: 0,
        background: 'none',
        color: colors.text,
        colorScheme: scheme,
        fontFamily,
        fontSize: type.body.fontSize,
      }}
    />
  );
}
