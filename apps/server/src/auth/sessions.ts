import { randomUUID } from 'node:crypto';
import { forbidden } from '@crm/core/mutation';
import { DAY } from '@crm/core/values';
import type { Transaction } from '../db/database.ts';
import { Problem } from '../http/problem.ts';
import type { Services } from '../services.ts';

/** Woken with a session's id when it ends. */
export const SESSIONS_TOPIC = 'sessions';

const IDLE_LIFETIME = 90 * DAY;

export interface Session {
  id: string;
  userId: string;
  accountId: string;
  memberId: string;
  /** Set for an API key. */
  actor?: { type: 'api'; id: string };
}

/** A leaked API key must not be able to make itself a way back in. */
export function requirePerson(session: Session): Session {
  if (session.actor) throw forbidden();
  return session;
}

export const unauthenticated = (): Problem =>
  new Problem(401, 'unauthenticated', /* i18n */ 'Sign in to continue.');

export async function startSession(
  { db }: Transaction,
  member: Omit<Session, 'id'>,
  device: { userAgent: string | undefined; now: number },
): Promise<Session> {
  const { userId, accountId, memberId } = member;
  const session = { id: randomUUID(), userId, accountId, memberId };
  const userAgent = device.userAgent?.slice(0, 300);
  await db
    .insertInto('sessions')
    .values({ ...session, userAgent, createdAt: device.now, lastSeenAt: device.now })
    .execute();
  await db
    .updateTable('users')
    .set({ lastAccountId: accountId })
    .where('id', '=', userId)
    .execute();
  return session;
}

export async function endSession({ db, wake }: Transaction, id: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', id).execute();
  wake(SESSIONS_TOPIC, id);
}

/** Throws a 401 problem if the session has ended or its user is no longer that member. */
export async function checkSession({ database, clock }: Services, session: Session): Promise<void> {
  // Starting from the member tells a removed one so even after their sessions were deleted.
  const found = await database.query
    .selectFrom('members')
    .leftJoin('sessions', (join) => join.on('sessions.id', '=', session.id))
    .select(['members.status', 'members.userId', 'sessions.lastSeenAt'])
    .where('members.accountId', '=', session.accountId)
    .where('members.id', '=', session.memberId)
    .executeTakeFirst();
  if (found?.status === 'removed') {
    throw new Problem(401, 'removed', /* i18n */ 'You are no longer a member of this account.');
  }
  if (found?.status !== 'active' || found.userId !== session.userId || !found.lastSeenAt) {
    throw unauthenticated();
  }

  const now = clock.now();
  const idleFor = now - found.lastSeenAt;
  if (idleFor >= IDLE_LIFETIME && !session.actor) throw unauthenticated();
  if (idleFor >= DAY) {
    await database.write(({ db }) =>
      db.updateTable('sessions').set({ lastSeenAt: now }).where('id', '=', session.id).execute(),
    );
  }
}

export async function deleteIdleSessions({ database, clock }: Services): Promise<void> {
  await database.write(({ db }) =>
    db
      .deleteFrom('sessions')
      .where('lastSeenAt', '<=', clock.now() - IDLE_LIFETIME)
      .where('apiKeyName', 'is', null)
      .execute(),
  );
}
