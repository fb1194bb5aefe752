import type { Services } from '../services.ts';
import type { JobDefinition } from './job.ts';
import { deleteLeasedJob, LEASE_DURATION, updateLeasedJob, type JobRow } from './queue.ts';

const FIRST_RETRY_DELAY = 1_000;
const LONGEST_RETRY_DELAY = 15 * 60_000;

/** Runs a claimed job, then removes it or sets the time of its next run. */
export async function runJob(services: Services, job: JobDefinition, row: JobRow): Promise<void> {
  const { database, clock, log } = services;
  const runAgainIn = (delay: number, attempts: number) =>
    updateLeasedJob(database, row, { runAt: clock.now() + delay, attempts, lease: null });

  if (row.cancelled) return deleteLeasedJob(database, row);
  try {
    await executeUnderLease(services, job, row);
  } catch (error) {
    const { id, kind, accountId, attempts } = row;
    const details = { err: error, job: { id, kind, accountId, attempts } };
    if (attempts < job.maxAttempts) {
      log.warn(details, 'A job failed and will be retried');
      const backoff = FIRST_RETRY_DELAY * 2 ** (attempts - 1);
      return runAgainIn(Math.min(backoff, job.every ?? Infinity, LONGEST_RETRY_DELAY), attempts);
    }
    log.error(details, 'A job failed for the last time');
  }
  return job.every ? runAgainIn(job.every, 0) : deleteLeasedJob(database, row);
}

async function executeUnderLease(
  services: Services,
  job: JobDefinition,
  row: JobRow,
): Promise<void> {
  const { database, clock, log } = services;
  const renewal = setInterval(() => {
    updateLeasedJob(database, row, { runAt: clock.now() + LEASE_DURATION }).catch(
      (error: unknown) => log.warn({ err: error }, "Could not renew a job's lease"),
    );
  }, LEASE_DURATION / 3);
  try {
    await job.execute(services, row);
  } finally {
    clearInterval(renewal);
  }
}
