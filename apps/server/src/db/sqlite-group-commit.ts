import type { DatabaseSync } from 'node:sqlite';
import { setImmediate } from 'node:timers/promises';
import type { Kysely } from 'kysely';
import type { Database, Transaction } from './database.ts';
import type { Schema } from './schema.ts';
import { withoutRepeats, type LocalWakeups, type Wakeup } from './wakeups.ts';

/** SQLite calls block the event loop, so a group stops taking writes after this many milliseconds. */
const GROUP_DURATION = 10;

interface WaitingWrite {
  /** Does the work, and returns the function that hands its result to the caller. */
  run(transaction: Transaction): Promise<() => void>;
  reject(error: unknown): void;
}

interface GroupCommit {
  write: Database['write'];
  /** Resolves when no write is waiting. */
  settled: () => Promise<void>;
}

/**
 * A commit costs one disk sync however much it holds, so the writes that are waiting share one.
 * Each has its own savepoint and fails alone, and none is answered before the commit is on disk.
 */
export function createGroupCommit(
  connection: DatabaseSync,
  db: Kysely<Schema>,
  wakeups: LocalWakeups,
): GroupCommit {
  const waiting: WaitingWrite[] = [];
  let draining: Promise<void> | undefined;

  async function runInSavepoint(write: WaitingWrite, woken: Wakeup[]): Promise<() => void> {
    const wokenBefore = woken.length;
    connection.exec('savepoint write');
    try {
      const answer = await write.run({ db, wake: (topic, key) => woken.push([topic, key]) });
      connection.exec('release write');
      return answer;
    } catch (error) {
      // Some faults, such as a full disk, end the whole transaction and so the whole group.
      if (!connection.isTransaction) throw error;
      connection.exec('rollback to write; release write');
      woken.length = wokenBefore;
      return () => write.reject(error);
    }
  }

  async function commitGroup(): Promise<void> {
    const deadline = performance.now() + GROUP_DURATION;
    const answers: (() => void)[] = [];
    const woken: Wakeup[] = [];
    let taken = 0;
    try {
      connection.exec('begin immediate');
      for (const write of waiting) {
        taken += 1;
        answers.push(await runInSavepoint(write, woken));
        if (performance.now() > deadline) break;
      }
      connection.exec('commit');
    } catch (error) {
      if (connection.isTransaction) connection.exec('rollback');
      // If the transaction could not even begin, it could not for any of them.
      for (const write of waiting.splice(0, taken || waiting.length)) write.reject(error);
      return;
    }
    waiting.splice(0, taken);
    for (const answer of answers) answer();
    wakeups.deliver(withoutRepeats(woken));
  }

  async function drain(): Promise<void> {
    while (waiting.length > 0) {
      // Lets the event loop answer the last group and read the requests that form the next.
      await setImmediate();
      await commitGroup();
    }
    draining = undefined;
  }

  return {
    write: (work) =>
      new Promise((resolve, reject) => {
        const run = async (transaction: Transaction) => {
          const result = await work(transaction);
          return () => resolve(result);
        };
        waiting.push({ run, reject });
        draining ??= drain();
      }),
    settled: async () => draining,
  };
}
