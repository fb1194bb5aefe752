import { hash } from 'node:crypto';
import { MINUTE } from '@crm/core/values';
import { throttled } from '../http/problem.ts';
import type { Services } from '../services.ts';

const WINDOW = 15 * MINUTE;

export interface Limit {
  /** What is counted, such as an action and an address. Stored only as a hash. */
  subject: string[];
  /** How many are allowed in 15 minutes. */
  attempts: number;
}

const keyOf = ({ subject }: Limit) => hash('sha256', JSON.stringify(subject), 'base64url');

/**
 * Counts an attempt before it is made, so that guesses sent at once cannot slip past, and throws
 * if it is one too many. The counts are in the database, where every process shares them.
 */
export async function spendAttempt(
  { config, clock, database }: Services,
  limits: Limit[],
): Promise<void> {
  if (!config.rateLimit) return;
  const now = clock.now();
  await database.write(async ({ db }) => {
    for (const limit of limits) {
      const key = keyOf(limit);
      await db
        .deleteFrom('throttles')
        .where('key', '=', key)
        .where('resetsAt', '<=', now)
        .execute();
      const { attempts, resetsAt } = await db
        .insertInto('throttles')
        .values({ key, attempts: 1, resetsAt: now + WINDOW })
        .onConflict((conflict) =>
          conflict
            .column('key')
            .doUpdateSet((row) => ({ attempts: row('throttles.attempts', '+', 1) })),
        )
        .returning(['attempts', 'resetsAt'])
        .executeTakeFirstOrThrow();
      if (attempts > limit.attempts) throw throttled(resetsAt - now);
    }
  });
}

/** Takes back an attempt that turned out to be honest. */
export async function refundAttempt(
  { config, database }: Services,
  limits: Limit[],
): Promise<void> {
  if (!config.rateLimit) return;
  await database.write(async ({ db }) => {
    // One at a time, to lock the rows in the order that `spendAttempt` does.
    for (const limit of limits) {
      await db
        .updateTable('throttles')
        .set((row) => ({ attempts: row('attempts', '-', 1) }))
        .where('key', '=', keyOf(limit))
        .execute();
    }
  });
}

export async function deleteOldThrottles({ clock, database }: Services): Promise<void> {
  await database.write(({ db }) =>
    db.deleteFrom('throttles').where('resetsAt', '<=', clock.now()).execute(),
  );
}
