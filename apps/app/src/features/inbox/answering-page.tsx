import { updateAccount, type WorkingHours } from '@crm/core/accounts';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMutate, useViewer } from '@/data';
import { MinutesSelect } from '@/features/automation/minutes-select';
import { useMemberOptions } from '@/features/lead/owner-options';
import { SettingsPage } from '@/features/settings/settings-page';
import { formatTime, formatWeekday } from '@/i18n';
import { Checkbox, Chip, grow, Row, Select, Switch, Text } from '@/ui';

const OFFICE_HOURS: WorkingHours = { days: [1, 2, 3, 4, 5], from: 9 * 60, to: 18 * 60 };
const WEEK = [1, 2, 3, 4, 5, 6, 0];

/** A time in a week that began on a Sunday, for its name alone. */
const sample = (day: number, minutes = 0) => new Date(2023, 0, 1 + day, 0, minutes).getTime();

const toggled = <Item,>(items: Item[], item: Item) =>
  items.includes(item) ? items.filter((other) => other !== item) : [...items, item];

export function AnsweringPage(): ReactNode {
  const { t } = useLingui();
  const mutate = useMutate();
  const { workingHours, waitAlertMinutes, rotation } = useViewer().account;
  const members = useMemberOptions();
  const setHours = (hours: WorkingHours | null) => mutate(updateAccount, { workingHours: hours });
  return (
    <SettingsPage name="answering">
      <MinutesSelect
        label={t`Alert the team when a customer has waited`}
        noneLabel={t`Never`}
        value={waitAlertMinutes}
        onChange={(minutes) => mutate(updateAccount, { waitAlertMinutes: minutes || null })}
      />
      <View style={{ gap: 8 }}>
        <Switch
          label={t`Keep working hours`}
          checked={workingHours !== null}
          onChange={(isOn) => setHours(isOn ? OFFICE_HOURS : null)}
        />
        <Text
          variant="small"
          color="muted"
        >{t`Waiting alerts and first-reply time then count working time only. Rules can tell the two apart.`}</Text>
        {workingHours && <Hours hours={workingHours} onChange={setHours} />}
      </View>
      <View>
        <Text variant="strong" heading={2}>{t`Assign new chats in turn to`}</Text>
        {members.map(({ value: id, label }) => (
          <Checkbox
            key={id}
            label={label}
            checked={rotation.includes(id)}
            onChange={() => mutate(updateAccount, { rotation: toggled(rotation, id) })}
          />
        ))}
        <Text
          variant="small"
          color="muted"
        >{t`Anyone who is away is passed over. With nobody chosen, a lead belongs to whoever answers first.`}</Text>
      </View>
    </SettingsPage>
  );
}

function Hours({
  hours,
  onChange,
}: {
  hours: WorkingHours;
  onChange: (hours: WorkingHours) => void;
}) {
  const { t } = useLingui();
  const halfHours = Array.from({ length: 49 }, (_, index) => ({
    value: index * 30,
    label: formatTime(sample(0, index * 30)),
  }));
  return (
    <>
      <Row wrap style={{ rowGap: 0 }}>
        {WEEK.map((day) => (
          <Chip
            key={day}
            label={formatWeekday(sample(day))}
            selected={hours.days.includes(day)}
            onPress={() => onChange({ ...hours, days: toggled(hours.days, day) })}
          />
        ))}
      </Row>
      <Row>
        <Select
          label={t`From`}
          options={halfHours.slice(0, -1)}
          value={hours.from}
          onChange={(from) => onChange({ ...hours, from })}
          style={grow}
        />
        <Select
          label={t`To`}
          options={halfHours.slice(1)}
          value={hours.to}
          onChange={(to) => onChange({ ...hours, to })}
          style={grow}
        />
      </Row>
    </>
  );
}
