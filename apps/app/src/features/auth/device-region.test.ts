import { expect, test } from 'vitest';
import { guessRegion } from './device-region';

test.each([
  ['Europe/Madrid', 'US', 'ES', 'EUR'],
  ['America/Sao_Paulo', null, 'BR', 'BRL'],
  ['Asia/Calcutta', 'GB', 'IN', 'INR'],
  ['Europe/Zurich', 'LI', 'LI', 'CHF'],
  ['UTC', 'MX', 'MX', 'MXN'],
  ['UTC', '419', 'US', 'USD'],
  ['Mars/Olympus_Mons', null, 'US', 'USD'],
])('a device in %s with region %s is in %s and uses %s', (timeZone, region, country, currency) => {
  expect(guessRegion(timeZone, region)).toEqual({ country, currency, timeZone });
});
