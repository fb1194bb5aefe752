import type { Clock } from '../clock.ts';

export interface TestClock extends Clock {
  advance(milliseconds: number): void;
}

/** Stands still until a test moves it. */
export function createTestClock(start: number = Date.now()): TestClock {
  let time = start;
  return {
    now: () => time,
    advance(milliseconds) {
      time += milliseconds;
    },
  };
}
