import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import { DateInput } from './date-input';
import { Field, useFieldStyles, type FieldProps } from './field';

export interface DateInputProps {
  label: string;
  mode: 'date' | 'datetime';
  /** In the device's zone. */
  value: number | undefined;
  onChange: (value: number | undefined) => void;
}

export function DateField({
  mode,
  value,
  onChange,
  ...field
}: DateInputProps & FieldProps): ReactNode {
  const frame = useFieldStyles();
  return (
    <Field {...field} noteId={useId()}>
      <View style={[frame.box, Boolean(field.error) && frame.invalid]}>
        <DateInput label={field.label} mode={mode} value={value} onChange={onChange} />
      </View>
    </Field>
  );
}
