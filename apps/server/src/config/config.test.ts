import { expect, test } from 'vitest';
import { parseConfig } from './config.ts';

test('the defaults are private to this machine, also for empty settings', () => {
  expect(parseConfig({ PORT: '', DATABASE_URL: '' })).toMatchObject({
    port: 3000,
    host: '127.0.0.1',
    databaseUrl: undefined,
    signUp: 'local',
    rateLimit: true,
    allowPrivateHosts: false,
    trustedProxies: [],
  });
});

test('addresses and lists are tidied', () => {
  const config = parseConfig({
    PUBLIC_URL: 'https://CRM.example.com/',
    TRUST_PROXY: 'loopback, 10.0.0.0/8',
  });
  expect(config.publicUrl).toBe('https://crm.example.com');
  expect(config.trustedProxies).toEqual(['loopback', '10.0.0.0/8']);
});

test.each([
  ['PORT', 'eighty', 'PORT must be a whole number from 0 to 65535.'],
  ['SIGN_UP', 'yes', 'SIGN_UP must be one of: local, open.'],
  ['PUBLIC_URL', 'crm.example.com', 'PUBLIC_URL must be an http:// or https:// address.'],
  ['PUBLIC_URL', 'https://example.com/crm', 'PUBLIC_URL must have no path'],
  ['TRUST_PROXY', 'true', 'TRUST_PROXY must list addresses or ranges'],
  ['DATABASE_URL', 'mysql://localhost', 'DATABASE_URL must start with postgres://.'],
  ['ALLOW_PRIVATE_HOSTS', 'maybe', 'ALLOW_PRIVATE_HOSTS must be true or false.'],
])('%s=%s is refused by name', (name, value, message) => {
  expect(() => parseConfig({ [name]: value })).toThrow(message);
});
