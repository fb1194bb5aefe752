import { useLingui } from '@lingui/react/macro';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { formatDay, formatDayAndTime, useNow } from '@/i18n';
import { Button } from './button';
import type { DateInputProps } from './date-field';

export function DateInput({ label, mode, value, onChange }: DateInputProps): ReactNode {
  const { t } = useLingui();
  const now = useNow();
  if (Platform.OS === 'ios' && value !== undefined) {
    return (
      <DateTimePicker
        accessibilityLabel={label}
        mode={mode}
        value={new Date(value)}
        onValueChange={(_event, date) => onChange(date.getTime())}
      />
    );
  }

  // Android asks for the day and the time in two dialogs.
  function ask(part: 'date' | 'time', from: Date) {
    DateTimePickerAndroid.open({
      mode: part,
      value: from,
      onValueChange: (_event, date) =>
        part === 'date' && mode === 'datetime' ? ask('time', date) : onChange(date.getTime()),
    });
  }
  const shown =
    value === undefined ? t`Choose` : (mode === 'date' ? formatDay : formatDayAndTime)(value, now);
  return (
    <Button
      variant="ghost"
      label={shown}
      aria-label={t`${label}: ${shown}`}
      onPress={() => (Platform.OS === 'ios' ? onChange(now) : ask('date', new Date(value ?? now)))}
    />
  );
}
