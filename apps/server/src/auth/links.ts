import { hash, randomBytes } from 'node:crypto';
import { DAY, HOUR } from '@crm/core/values';
import type { Snapshot, Transaction } from '../db/database.ts';
import { Problem } from '../http/problem.ts';

const kinds = {
  invitation: { path: '/join', lifetime: 7 * DAY },
  reset: { path: '/reset-password', lifetime: HOUR },
};

type Kind = keyof typeof kinds;

/** A single-use link about `ids`, which replaces any earlier one. Only its hash is stored. */
export async function issueLink(
  { db }: Transaction,
  { kind, ids, baseUrl, now }: { kind: Kind; ids: string[]; baseUrl: string; now: number },
): Promise<{ url: string; token: string }> {
  const token = randomBytes(32).toString('base64url');
  const row = { tokenHash: hash('sha256', token), expiresAt: now + kinds[kind].lifetime };
  await db
    .insertInto('links')
    .values({ ...row, subject: [kind, ...ids].join('/') })
    .onConflict((conflict) => conflict.column('subject').doUpdateSet(row))
    .execute();
  // After the #, which browsers keep out of requests and so out of every log.
  return { token, url: `${baseUrl}${kinds[kind].path}#token=${token}` };
}

/** The ids that a link is about. */
export async function readLink(
  { db }: Snapshot,
  kind: Kind,
  token: string,
  now: number,
): Promise<string[]> {
  const link = await db
    .selectFrom('links')
    .select('subject')
    .where('tokenHash', '=', hash('sha256', token))
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  const [storedKind, ...ids] = link?.subject.split('/') ?? [];
  if (storedKind !== kind) throw deadLink();
  return ids;
}

export async function useUpLink({ db }: Transaction, token: string): Promise<void> {
  const used = await db
    .deleteFrom('links')
    .where('tokenHash', '=', hash('sha256', token))
    .returning('subject')
    .executeTakeFirst();
  if (!used) throw deadLink();
}

export function deadLink(): Problem {
  const message = /* i18n */ 'This link has expired, or was used or replaced. Ask for a new one.';
  return new Problem(400, 'invalid', message, { errors: [{ field: 'token', message }] });
}
