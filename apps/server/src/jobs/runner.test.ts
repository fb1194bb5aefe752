import { expect, onTestFinished, test } from 'vitest';
import { z } from 'zod';
import { startTestServer } from '../testing/test-server.ts';
import { defineJob, defineRecurringJob, type ScheduleOptions } from './job.ts';
import { claimJobs, LEASE_DURATION } from './queue.ts';
import { startJobRunner } from './runner.ts';

const MINUTE = 60_000;

async function setUp(behave: (name: string, attempt: number) => unknown = () => {}) {
  const runs: string[] = [];
  const job = defineJob({
    kind: 'test',
    payload: z.string(),
    maxAttempts: 3,
    async run(_services, name, { attempt }) {
      runs.push(name);
      await behave(name, attempt);
    },
  });
  const server = await startTestServer({ extraSubjects: [{ jobs: [job] }] });
  const schedule = (name: string, options?: Partial<ScheduleOptions>) =>
    server.services.database.write((transaction) =>
      job.schedule(transaction, name, { accountId: 'account', ...options }),
    );
  const cancel = (key: string) =>
    server.services.database.write((transaction) =>
      job.cancel(transaction, { accountId: 'account', key }),
    );
  return { server, job, runs, schedule, cancel };
}

function fail(): never {
  throw new Error('Out of order');
}

test('a job starts by itself after its commit, and never after a rollback', async () => {
  const started = Promise.withResolvers();
  const { server, job, runs, schedule } = await setUp(started.resolve);
  const rolledBack = server.services.database.write(async (transaction) => {
    await job.schedule(transaction, 'rolled back', { accountId: 'account' });
    fail();
  });
  await expect(rolledBack).rejects.toThrow('Out of order');

  await schedule('committed');
  await started.promise;
  await server.runDueJobs();
  expect(runs).toEqual(['committed']);
});

test('a job waits for its time, across a restart', async () => {
  const { server, runs, schedule } = await setUp();
  await schedule('later', { runAt: server.clock.now() + MINUTE });
  await server.restart();

  await server.advance(MINUTE - 1);
  expect(runs).toEqual([]);
  await server.advance(1);
  expect(runs).toEqual(['later']);
});

test('a failing job backs off and holds its own lane only, until it is given up', async () => {
  const { server, runs, schedule } = await setUp((name) => name === 'failing' && fail());
  await schedule('failing', { lane: 'a' });
  await schedule('behind', { lane: 'a' });
  await server.runDueJobs();
  await schedule('of another account', { lane: 'a', accountId: 'other' });
  await server.runDueJobs();
  expect(runs.splice(0)).toEqual(['failing', 'of another account']);

  await server.advance(1_000);
  await server.advance(1_999);
  expect(runs.splice(0)).toEqual(['failing']);
  await server.advance(1);
  expect(runs).toEqual(['failing', 'behind']);
});

test('a key replaces or cancels a waiting job', async () => {
  const { server, runs, schedule, cancel } = await setUp();
  const runAt = server.clock.now() + MINUTE;
  await schedule('replaced', { key: 'a', runAt });
  await schedule('replacement', { key: 'a', runAt });
  await schedule('cancelled', { key: 'b', runAt });
  await cancel('b');

  await server.advance(MINUTE);
  expect(runs).toEqual(['replacement']);
});

test('a job replaced while running keeps its lane until it ends, and is not retried', async () => {
  const started = Promise.withResolvers();
  const finish = Promise.withResolvers();
  const { server, runs, schedule } = await setUp(async (name) => {
    if (name !== 'first') return;
    started.resolve();
    await finish.promise;
    runs.push('first ends');
    fail();
  });
  await schedule('first', { key: 'a', lane: 'a' });
  await started.promise;
  await schedule('second', { key: 'a', lane: 'a' });

  finish.resolve();
  await server.runDueJobs();
  await server.advance(MINUTE);
  expect(runs).toEqual(['first', 'first ends', 'second']);
});

test('the lease of a crashed process is taken over once it runs out', async () => {
  const { server, runs, schedule } = await setUp();
  const runAt = server.clock.now() + 1;
  await schedule('orphan', { runAt });
  await claimJobs(server.services.database, { now: runAt, limit: 1, kinds: ['test'], except: [] });

  await server.advance(LEASE_DURATION);
  expect(runs).toEqual([]);
  await server.advance(1);
  expect(runs).toEqual(['orphan']);
});

test('two runners run each job once, and each lane in order', async () => {
  const { server, job, runs, schedule } = await setUp();
  const second = await startJobRunner(server.services, [job]);
  onTestFinished(second.stop);
  const lanes = ['a', 'b', 'c', 'd'];
  const namesIn = (lane: string) => Array.from({ length: 10 }, (_, index) => `${lane}${index}`);

  await Promise.all(
    lanes.map(async (lane) => {
      for (const name of namesIn(lane)) await schedule(name, { lane });
    }),
  );
  await second.runDue();
  await second.stop();
  await server.runDueJobs();

  for (const lane of lanes) expect(runs.filter((name) => name[0] === lane)).toEqual(namesIn(lane));
});

test('a recurring job keeps its rhythm across restarts', async () => {
  let runs = 0;
  const job = defineRecurringJob({ kind: 'test', every: MINUTE, run: async () => void runs++ });
  const server = await startTestServer({ extraSubjects: [{ jobs: [job] }] });
  await server.runDueJobs();
  await server.restart();

  await server.advance(MINUTE - 1);
  expect(runs).toBe(1);
  await server.advance(1);
  expect(runs).toBe(2);
});
