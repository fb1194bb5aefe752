import { expect, test } from 'vitest';
import { continueLead, moveLead } from '../leads/index.ts';
import { TestAccount } from '../testing/index.ts';
import { HOUR, newId } from '../values/index.ts';
import { figuresOf, midnightsOf } from './index.ts';

function figures(team, period, at = team.now) {
  const data = {
    leads: team.all('leads'),
    tasks: [],
    stages: team.all('stages'),
    conversations: [],
  };
  return figuresOf(data, { account: team.account, member: team.owner }, period, at);
}

test('a lead won at 20:00 on 27 January in Denver counts on the 27th', async () => {
  const team = new TestAccount({ timeZone: 'America/Denver', status: 'active' });
  team.now = Date.parse('2027-01-27T20:00-07:00');
  await team.addLead({ stageId: team.stageId('Won') });
  const wonOn = (time, period) => figures(team, period, Date.parse(`${time}-07:00`)).won.length;
  expect([wonOn('2027-01-27T23:59', 'today'), wonOn('2027-01-28T00:00', 'today')]).toEqual([1, 0]);
  expect([wonOn('2027-02-02T23:59', 'd7'), wonOn('2027-02-03T00:00', 'd7')]).toEqual([1, 0]);
  expect([wonOn('2027-02-01T00:00', 'thisMonth'), wonOn('2027-02-01T00:00', 'lastMonth')]).toEqual([
    0, 1,
  ]);
});

test('the day that the clocks go forward lasts 23 hours', () => {
  const [from, to] = midnightsOf('today', Date.parse('2027-03-28T12:00Z'), 'Europe/Madrid');
  expect(to - from).toBe(23 * HOUR);
});

test('a sale that is continued in another pipeline is counted once', async () => {
  const team = new TestAccount();
  const sale = await team.addLead({ value: 500, stageId: team.stageId('Won') });
  const { id: leadId } = await team.run(continueLead, {
    id: newId(),
    leadId: sale.id,
    stageId: team.stageId('New'),
  });
  await team.run(moveLead, { leadId, stageId: team.stageId('Won') });
  expect(figures(team, 'today')).toMatchObject({
    won: [{ id: sale.id }],
    created: [{ id: sale.id }],
  });
});
