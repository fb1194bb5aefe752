import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { Select, type SelectProps } from './select';
import { TextField, type TextFieldProps } from './text-field';

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A `TextField` bound to react-hook-form, which focuses it when it is the first with an error. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & Omit<TextFieldProps, 'value' | 'onChangeText'>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      error={error?.message}
      {...props}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}

export function FormSelect<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & Omit<SelectProps<string>, 'value' | 'onChange'>): ReactNode {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return <Select error={error?.message} {...props} value={value} onChange={onChange} />;
}
