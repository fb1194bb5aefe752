import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { fromSlice, hasOlder, latestOf, mergeTimelines } from './timeline.ts';

const entry = (at, seq = at) => ({ id: `e${at}`, leadId: 'lead', kind: 'note', at, seq });
const range = (from, to) => Array.from({ length: to - from }, (_, index) => entry(from + index));
const fetched = (entries, more, historyVersion = 0) =>
  fromSlice({ leadId: 'lead', historyVersion, entries, hasOlder: more });
const strays = (...entries) => ({ leadId: 'lead', historyVersion: 0, entries, from: null });

test('a fetch and the pages that race it give one result in any order', () => {
  const arrivals = [
    fetched(range(10, 13), true),
    strays(entry(13)),
    strays(entry(11, 14)),
    strays(entry(2, 15)),
  ];
  fc.assert(
    fc.property(fc.shuffledSubarray(arrivals, { minLength: 4 }), (order) => {
      const merged = order.reduce(mergeTimelines);
      expect(merged.entries).toEqual([entry(10), entry(11, 14), entry(12), entry(13)]);
      expect(hasOlder(merged)).toBe(true);
    }),
    { seed: 1 },
  );
});

test('a whole history that outgrows the disk is known to have older entries', () => {
  const whole = fetched(range(0, 60), false);
  expect(hasOlder(whole)).toBe(false);
  expect(latestOf(whole).entries).toEqual(range(10, 60));
  expect(hasOlder(latestOf(whole))).toBe(true);
});

test('a newer history version replaces an older one', () => {
  const newer = fetched(range(0, 1), false, 1);
  expect(mergeTimelines(fetched(range(0, 5), false), newer)).toEqual(newer);
  expect(mergeTimelines(newer, strays(entry(7)))).toEqual(newer);
});
