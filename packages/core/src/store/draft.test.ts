import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { Draft, MemoryStore } from './index.ts';

const pipelineIds = ['a', 'b', 'c'];
const writes = fc.array(
  fc.record({
    id: fc.constantFrom('1', '2', '3', '4'),
    pipelineId: fc.constantFrom(...pipelineIds),
    remove: fc.boolean(),
  }),
);

function play(store, model, steps) {
  for (const { remove, ...fields } of steps) {
    const stage = { ...fields, name: 'Stage', order: 0, kind: 'open' };
    store[remove ? 'remove' : 'put']('stages', stage);
    model[remove ? 'delete' : 'set'](stage.id, stage);
  }
}

async function expectToHold(store, model) {
  const rows = [...model.values()];
  expect(new Set(await store.all('stages'))).toEqual(new Set(rows));
  for (const key of pipelineIds) {
    const found = await store.find('stages', 'pipelineId', key);
    expect(new Set(found)).toEqual(new Set(rows.filter((row) => row.pipelineId === key)));
  }
}

test('a draft reads its own writes, and its base sees them only once applied', () =>
  fc.assert(
    fc.asyncProperty(writes, writes, async (first, second) => {
      const base = new MemoryStore();
      const before = new Map();
      play(base, before, first);
      const draft = new Draft(base);
      const after = new Map(before);
      play(draft, after, second);

      await expectToHold(draft, after);
      await expectToHold(base, before);
      draft.applyTo(base);
      await expectToHold(base, after);
    }),
    { seed: 1 },
  ));
