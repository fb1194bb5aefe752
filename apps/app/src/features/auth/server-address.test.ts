import { expect, test } from 'vitest';
import { serverAddressSchema } from './server-address';

test.each([
  [' crm.example.com ', 'https://crm.example.com'],
  ['https://crm.example.com/pipeline', 'https://crm.example.com'],
  ['192.168.1.20:3000', 'http://192.168.1.20:3000'],
  ['office.local:3000/', 'http://office.local:3000'],
  ['localhost.example.com', 'https://localhost.example.com'],
])('%s means %s', (typed, url) => {
  expect(serverAddressSchema.parse(typed)).toEqual({ url });
});

test('a set-up link gives its token too', () => {
  expect(serverAddressSchema.parse('http://192.168.1.20:3000/sign-up#setup=abc.def')).toEqual({
    url: 'http://192.168.1.20:3000',
    setupToken: 'abc.def',
  });
});

test.each(['', 'two words', 'ftp://crm.example.com'])('"%s" is refused', (typed) => {
  expect(serverAddressSchema.safeParse(typed).error?.issues).toMatchObject([
    { message: 'Enter your server’s address, such as crm.example.com.' },
  ]);
});
