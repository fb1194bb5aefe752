import { expect, test } from 'vitest';
import { TestAccount } from '../testing/index.ts';
import { fillPlaceholders, placeholderSubject } from './index.ts';

test.each([
  ['Ana', 'Hi {name}', 'Hi Ana', []],
  ['Petterson', 'Hi {first_name}', 'Hi Petterson', []],
  ['Ana Ruiz', '{First_name}, {owner} here {wave}', 'Ana, Marta Vidal here {wave}', []],
  ['Ana', 'How is {company}?', 'How is ?', ['{company}']],
  ['{owner} $&', 'Hi {name} {constructor}', 'Hi {owner} $& {constructor}', []],
])('for %s, "%s" reads "%s"', async (name, template, text, empty) => {
  const team = new TestAccount();
  const subject = await placeholderSubject(team.store, await team.addLead({ name }));
  expect(fillPlaceholders(template, subject)).toEqual({ text, empty });
});
