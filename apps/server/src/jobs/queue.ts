import { randomUUID } from 'node:crypto';
import type { Insertable, Selectable } from 'kysely';
import type { Database, Transaction } from '../db/database.ts';
import type { JobTables } from './tables.ts';

export type JobRow = Selectable<JobTables['jobs']>;

export const JOBS_TOPIC = 'jobs';
/** How long a job stays with a process that has stopped renewing its lease. */
export const LEASE_DURATION = 30_000;

export async function insertJob(
  transaction: Transaction,
  job: Insertable<JobTables['jobs']>,
): Promise<void> {
  if (job.key) await cancelJob(transaction, job.key);
  const { payload, runAt, lane } = job;
  await transaction.db
    .insertInto('jobs')
    .values(job)
    // On PostgreSQL, another transaction can take the key between the two statements.
    .onConflict((conflict) => conflict.column('key').doUpdateSet({ payload, runAt, lane }))
    .execute();
  transaction.wake(JOBS_TOPIC, '');
}

export async function cancelJob({ db, wake }: Transaction, key: string): Promise<void> {
  const { numDeletedRows } = await db
    .deleteFrom('jobs')
    .where('key', '=', key)
    .where('lease', 'is', null)
    .executeTakeFirstOrThrow();
  if (numDeletedRows > 0) {
    // The next job of its lane may be due.
    wake(JOBS_TOPIC, '');
  } else {
    await db.updateTable('jobs').set({ key: null, cancelled: 1 }).where('key', '=', key).execute();
  }
}

/** Adds a recurring job unless an earlier start, or another process, already has. */
export async function ensureRecurringJob({ db }: Transaction, kind: string): Promise<void> {
  await db
    .insertInto('jobs')
    .values({ kind, key: kind, payload: 'null', runAt: 0 })
    .onConflict((conflict) => conflict.column('key').doNothing())
    .execute();
}

interface Claim {
  now: number;
  limit: number;
  /** Kinds that this release does not know are left for a process that does. */
  kinds: string[];
  /** The jobs that this process is running, whose leases a jump of the clock may have ended. */
  except: number[];
}

/** Leases the due jobs that head their lanes. A job whose lease has run out is due again. */
export function claimJobs(
  database: Database,
  { now, limit, kinds, except }: Claim,
): Promise<JobRow[]> {
  return database.write(({ db }) =>
    db
      .with('due', (query) =>
        query
          .selectFrom('jobs as job')
          .select('id')
          .where('runAt', '<=', now)
          .where('kind', 'in', kinds)
          .$if(except.length > 0, (due) => due.where('id', 'not in', except))
          .where((job) =>
            job.not(
              job.exists(
                job
                  .selectFrom('jobs as earlier')
                  .select('earlier.id')
                  .whereRef('earlier.lane', '=', 'job.lane')
                  .whereRef('earlier.id', '<', 'job.id'),
              ),
            ),
          )
          .orderBy('runAt')
          .orderBy('id')
          .limit(limit)
          .$if(database.dialect === 'postgres', (due) => due.forUpdate().skipLocked()),
      )
      .updateTable('jobs')
      .set((job) => ({
        lease: randomUUID(),
        runAt: now + LEASE_DURATION,
        attempts: job('attempts', '+', 1),
      }))
      .where('id', 'in', (query) => query.selectFrom('due').select('id'))
      .returningAll()
      .execute(),
  );
}

export async function findNextRunAt(database: Database, now: number): Promise<number | undefined> {
  const next = await database.query
    .selectFrom('jobs')
    .select('runAt')
    .where('runAt', '>', now)
    .orderBy('runAt')
    .limit(1)
    .executeTakeFirst();
  return next?.runAt;
}

/** Does nothing once the lease has passed to another process. */
export async function updateLeasedJob(
  database: Database,
  { id, lease }: JobRow,
  changes: Partial<Pick<JobRow, 'runAt' | 'lease' | 'attempts'>>,
): Promise<void> {
  await database.write(({ db }) =>
    db.updateTable('jobs').set(changes).where('id', '=', id).where('lease', '=', lease).execute(),
  );
}

export async function deleteLeasedJob(database: Database, { id, lease }: JobRow): Promise<void> {
  await database.write(({ db }) =>
    db.deleteFrom('jobs').where('id', '=', id).where('lease', '=', lease).execute(),
  );
}
