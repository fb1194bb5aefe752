import { expect, test } from 'vitest';
import { normalizePhone, phoneFromAddress, phoneKey } from './phone.ts';

test.each([
  ['600 111 222', 'ES', '+34600111222'],
  ['0034 600-111-222', 'ES', '+34600111222'],
  ['06 39 98 12 45', 'FR', '+33639981245'],
  ['+1 (415) 555-0134', 'ES', '+14155550134'],
  [' 12 34 ', 'ES', '12 34'],
  ['+34 911 222 333 ext. 12', 'ES', '+34 911 222 333 ext. 12'],
] as const)('%s typed in %s is stored as %s', (typed, country, stored) => {
  expect(normalizePhone(typed, country)).toBe(stored);
});

test.each([
  ['+5511987654321', '+551187654321'],
  ['+525512345678', '+5215512345678'],
  ['+541123456789', '+5491123456789'],
])('%s and %s are the same person', (a, b) => {
  expect(phoneKey(a)).toBe(phoneKey(b));
});

test('a Brazilian landline is not the mobile with the same digits', () => {
  expect(phoneKey('+551132654321')).not.toBe(phoneKey('+5511932654321'));
});

test.each([
  ['34600111222', 'MX', '+34600111222'],
  ['600111222', 'ES', '+34600111222'],
  ['5215512345678', 'ES', '+525512345678'],
  ['551187654321', 'US', '+5511987654321'],
] as const)('the sender %s of an account in %s has the key %s', (address, country, key) => {
  expect(phoneKey(phoneFromAddress(address, country)!)).toBe(key);
});

test('a user id is not a phone', () => {
  expect(phoneFromAddress('ES.77ab', 'ES')).toBeNull();
});
