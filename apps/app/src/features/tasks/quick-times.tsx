import { HOUR } from '@crm/core/values';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useNow } from '@/data';
import { Chip, DateField, Row } from '@/ui';

const MORNING = 9;

export function morningIn(days: number, now: number): number {
  const day = new Date(now);
  return new Date(day.getFullYear(), day.getMonth(), day.getDate() + days, MORNING).getTime();
}

interface TimeChoiceProps {
  label: string;
  value: number | undefined;
  error?: string;
  onChange: (value: number | undefined) => void;
}

/** A date and time picker, with the usual answers one tap away. */
export function TimeChoice({ label, value, error, onChange }: TimeChoiceProps): ReactNode {
  const { t } = useLingui();
  const now = useNow();
  const times = [
    { name: t`In an hour`, at: now + HOUR },
    { name: t`Tomorrow`, at: morningIn(1, now) },
    { name: t`In 3 days`, at: morningIn(3, now) },
    { name: t`Next week`, at: morningIn(7, now) },
  ];
  return (
    <>
      <DateField label={label} mode="datetime" value={value} error={error} onChange={onChange} />
      <Row wrap style={{ rowGap: 0 }}>
        {times.map(({ name, at }) => (
          <Chip key={name} label={name} selected={at === value} onPress={() => onChange(at)} />
        ))}
      </Row>
    </>
  );
}
