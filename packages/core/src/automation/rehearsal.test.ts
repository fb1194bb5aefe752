import { expect, test } from 'vitest';
import { TestAccount } from '../testing/index.ts';
import { HOUR } from '../values/index.ts';
import { botFormSchema, pickSteps, Rehearsal } from './index.ts';

const { steps } = botFormSchema.parse({
  name: 'Draft',
  steps: [
    { type: 'ask', text: 'Now?', choices: [{ label: 'No' }, { label: 'Yes', goTo: 2 }] },
    { type: 'end' },
    { type: 'createTask', text: 'Call {first_name}', delayMinutes: 60 },
  ],
});

test('a rehearsal skips time, and leaves the account untouched', async () => {
  const team = new TestAccount();
  const reading = { account: team.account, member: team.owner, store: team.store };
  const rehearsal = await Rehearsal.start(
    reading,
    { name: 'Draft', active: false, steps },
    'Sam Rivera',
    team.now,
  );
  await rehearsal.reply('yes');
  expect(rehearsal.wait).toBe(HOUR);
  await rehearsal.skipAhead();
  expect(rehearsal.store.table('tasks').all()).toMatchObject([{ text: 'Call Sam' }]);
  expect([rehearsal.run, team.all('leads'), team.all('tasks')]).toEqual([undefined, [], []]);
});

test('a jump follows its step when steps move, and is cleared when it is removed', () => {
  expect(pickSteps(steps, [0, 2, 1])[0].choices[1].goTo).toBe(1);
  expect(pickSteps(steps, [0, 1])[0].choices[1].goTo).toBeNull();
});
