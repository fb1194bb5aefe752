import { expect, test } from 'vitest';
import { BY_SERVER, TestAccount } from '../testing/index.ts';
import { HOUR } from '../values/index.ts';
import { moveLead } from './index.ts';

async function setUp(settings?) {
  const team = new TestAccount(settings);
  const { id: leadId } = await team.addLead();
  const move = (stage, overrides?) =>
    team.run(moveLead, { leadId, stageId: team.stageId(stage) }, overrides);
  const moves = () => team.timeline(leadId).filter((entry) => entry.kind === 'stageChange');
  return { team, move, moves };
}

test('closing is dated when the move was made, anew between won and lost, and cleared on reopening', async () => {
  const { team, move, moves } = await setUp();
  const nine = team.now;
  team.now += 2 * HOUR;
  expect(await move('Won', { at: nine })).toMatchObject({
    closedAt: nine,
    closedOwnerMemberId: team.owner.id,
  });
  expect(await move('Lost')).toMatchObject({ closedAt: team.now });
  expect(await move('New')).toMatchObject({ closedAt: null, closedOwnerMemberId: null });
  expect(moves().map((entry) => entry.toStageName)).toEqual(['Won', 'Lost', 'New']);
});

test('a drop on the same stage leaves no history', async () => {
  const { move, moves } = await setUp();
  await move('New');
  expect(moves()).toEqual([]);
});

test('a move from 9:00 that arrives at 11:00 loses to one from 10:00, and fires nothing', async () => {
  const { team, move, moves } = await setUp();
  const nine = team.now;
  team.now += HOUR;
  await move('Proposal');
  team.now += HOUR;
  team.events.length = 0;

  expect(await move('Lost', { at: nine })).toMatchObject({
    stageId: team.stageId('Proposal'),
    closedAt: null,
  });
  expect(moves()).toMatchObject([
    { toStageName: 'Lost', superseded: true },
    { toStageName: 'Proposal', superseded: false },
  ]);
  expect(team.events).toEqual([]);
});

test("a member's move beats a later one by automation that did not know of it", async () => {
  const { team, move } = await setUp();
  const nine = team.now;
  team.now += HOUR;
  await move('Contacted', BY_SERVER);
  expect(await move('Won', { at: nine })).toMatchObject({ stageId: team.stageId('Won') });
});

test("a member narrowed to their own leads cannot move a colleague's", async () => {
  const { team, move } = await setUp({ ownLeadsOnly: true });
  await expect(move('Won', { member: team.addMember('Leo') })).rejects.toMatchObject({
    code: 'notFound',
  });
});
