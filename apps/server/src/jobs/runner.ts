import type { Services } from '../services.ts';
import type { JobDefinition } from './job.ts';
import { claimJobs, ensureRecurringJob, findNextRunAt, JOBS_TOPIC, type JobRow } from './queue.ts';
import { runJob } from './run-job.ts';

const CONCURRENCY = 32;
/** Bounds the wait for work that no wake-up announces, such as a lane left by a stopped process. */
const LONGEST_SLEEP = 30_000;
const SLEEP_AFTER_FAULT = 1_000;

export interface JobRunner {
  /** Resolves once every job that is due by the clock has run, with those that they scheduled. */
  runDue(): Promise<void>;
  /** Takes no more jobs and waits for the running ones. */
  stop(): Promise<void>;
}

export async function startJobRunner(
  services: Services,
  jobs: JobDefinition[],
): Promise<JobRunner> {
  const { database, clock, log } = services;
  const jobsByKind = new Map(jobs.map((job) => [job.kind, job]));
  const running = new Map<number, Promise<void>>();
  let looking: Promise<void> | undefined;
  let shouldLook = false;
  let stopped = false;
  let alarm: NodeJS.Timeout | undefined;

  function start(job: JobDefinition, row: JobRow): void {
    const run = runJob(services, job, row)
      // The lease runs out and the job is claimed again.
      .catch((error: unknown) => log.error({ err: error }, "Could not record a job's outcome"))
      .finally(() => {
        running.delete(row.id);
        wake();
      });
    running.set(row.id, run);
  }

  /** Starts what is due, and returns how long there is nothing more to do. */
  async function startDueJobs(): Promise<number> {
    const now = clock.now();
    const limit = CONCURRENCY - running.size;
    if (limit === 0) return LONGEST_SLEEP;
    const claim = { now, limit, kinds: [...jobsByKind.keys()], except: [...running.keys()] };
    for (const row of await claimJobs(database, claim)) {
      const job = jobsByKind.get(row.kind);
      if (job) start(job, row);
    }
    const nextRunAt = (await findNextRunAt(database, now)) ?? Infinity;
    return Math.min(nextRunAt - now, LONGEST_SLEEP);
  }

  async function look(): Promise<void> {
    while (shouldLook && !stopped) {
      shouldLook = false;
      const sleep = await startDueJobs().catch((error: unknown) => {
        log.error({ err: error }, 'Could not look for due jobs');
        return SLEEP_AFTER_FAULT;
      });
      clearTimeout(alarm);
      alarm = setTimeout(wake, sleep);
    }
    looking = undefined;
  }

  function wake(): void {
    if (stopped) return;
    shouldLook = true;
    looking ??= look();
  }

  async function becomeIdle(): Promise<void> {
    while (looking || running.size > 0) await Promise.all([looking, ...running.values()]);
  }

  await database.write(async (transaction) => {
    for (const job of jobs) if (job.every) await ensureRecurringJob(transaction, job.kind);
  });
  const stopListening = database.wakeups.listen(JOBS_TOPIC, wake, wake);
  wake();

  return {
    runDue() {
      wake();
      return becomeIdle();
    },
    async stop() {
      stopped = true;
      stopListening();
      await becomeIdle();
      clearTimeout(alarm);
    },
  };
}
