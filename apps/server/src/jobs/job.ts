import { Refusal } from '@crm/core/mutation';
import type { z } from 'zod';
import type { Transaction } from '../db/database.ts';
import type { Services } from '../services.ts';
import { cancelJob, insertJob, type JobRow } from './queue.ts';

const DEFAULT_MAX_ATTEMPTS = 12;

/** What the runner needs to know of a kind of job. */
export interface JobDefinition {
  kind: string;
  maxAttempts: number;
  /** For a recurring job, the milliseconds from the end of one run to the start of the next. */
  every?: number;
  execute(services: Services, row: JobRow): Promise<void>;
}

export interface ScheduleOptions {
  accountId: string;
  /** At once, unless given. */
  runAt?: number;
  /**
   * An account's jobs in one lane run one at a time, in the order scheduled. One that is waiting
   * for its time or for a retry holds those behind it.
   */
  lane?: string;
  /** Replaces the account's earlier job of this kind and key, and lets `cancel` name this one. */
  key?: string;
}

export interface Job<Payload> extends JobDefinition {
  /** The job exists only if the caller's transaction commits. */
  schedule(transaction: Transaction, payload: Payload, options: ScheduleOptions): Promise<void>;
  cancel(transaction: Transaction, job: { accountId: string; key: string }): Promise<void>;
}

interface JobOptions<Payload> {
  kind: string;
  payload: z.ZodType<Payload>;
  maxAttempts?: number;
  /** Throwing retries with backoff. A crash repeats the run too, so it must be safe to repeat. */
  run(
    services: Services,
    payload: Payload,
    job: { accountId: string; attempt: number },
  ): Promise<void>;
}

export function defineJob<Payload>(options: JobOptions<Payload>): Job<Payload> {
  const { kind, maxAttempts = DEFAULT_MAX_ATTEMPTS } = options;
  const fullKey = (accountId: string, key: string) => `${accountId}/${kind}/${key}`;
  return {
    kind,
    maxAttempts,
    execute: (services, row) =>
      options.run(services, options.payload.parse(JSON.parse(row.payload)), {
        accountId: String(row.accountId),
        attempt: row.attempts,
      }),
    schedule: (transaction, payload, { accountId, runAt = 0, lane, key }) =>
      insertJob(transaction, {
        kind,
        accountId,
        payload: JSON.stringify(payload),
        runAt,
        lane: lane === undefined ? null : `${accountId}/${lane}`,
        key: key === undefined ? null : fullKey(accountId, key),
      }),
    cancel: (transaction, { accountId, key }) => cancelJob(transaction, fullKey(accountId, key)),
  };
}

interface RecurringJobOptions {
  kind: string;
  every: number;
  run: (services: Services) => Promise<void>;
}

/** Runs in one process at a time: when first deployed, and then `every` milliseconds. */
export function defineRecurringJob({ kind, every, run }: RecurringJobOptions): JobDefinition {
  return { kind, every, maxAttempts: Infinity, execute: (services) => run(services) };
}

/** A job may outlive the contact that it was about, and then has nothing left to do. */
export async function unlessErased(work: Promise<unknown>): Promise<void> {
  try {
    await work;
  } catch (error) {
    if (!(error instanceof Refusal && error.code === 'notFound')) throw error;
  }
}
