import { expect, test } from 'vitest';
import { HOUR } from '../values/index.ts';
import { isWorkingTime, workingTimeBetween } from './index.ts';

const madrid = {
  timeZone: 'Europe/Madrid',
  workingHours: { days: [1, 2, 3, 4, 5], from: 9 * 60, to: 18 * 60 },
};

test('a weekend is not working time, even the one when the clocks change', () => {
  const friday = Date.parse('2027-03-26T17:00+01:00');
  const monday = Date.parse('2027-03-29T10:00+02:00');
  expect(workingTimeBetween(madrid, friday, monday)).toBe(2 * HOUR);
});

test('the day opens at its first minute and is closed at its last', () => {
  const times = ['08:59', '09:00', '17:59', '18:00'].map((time) =>
    Date.parse(`2027-01-11T${time}+01:00`),
  );
  expect(times.map((at) => isWorkingTime(madrid, at))).toEqual([false, true, true, false]);
});
