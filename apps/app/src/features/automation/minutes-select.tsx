import { MINUTE } from '@crm/core/values';
import type { ComponentProps, ReactNode } from 'react';
import { formatDuration } from '@/i18n';
import { Select } from '@/ui';

const USUAL = [1, 5, 15, 30, 60, 120, 240, 1440, 2880, 4320, 10_080, 20_160, 43_200];

interface MinutesSelectProps extends Omit<
  ComponentProps<typeof Select<number>>,
  'options' | 'value'
> {
  value: number | null | undefined;
  /** The name of 0, if that may be chosen. */
  noneLabel?: string;
}

export function MinutesSelect({ value, noneLabel, ...props }: MinutesSelectProps): ReactNode {
  // The API may have set a time that is not among the usual ones.
  const times = [...new Set([...USUAL, value ?? 0])]
    .filter((minutes) => minutes > 0)
    .sort((a, b) => a - b);
  const options = times.map((minutes) => ({
    value: minutes,
    label: formatDuration(minutes * MINUTE),
  }));
  return (
    <Select
      {...props}
      value={value ?? 0}
      options={noneLabel ? [{ value: 0, label: noneLabel }, ...options] : options}
    />
  );
}
