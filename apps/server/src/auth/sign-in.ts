import type { signInSchema } from '@crm/core/accounts';
import { normalizeIP } from '@fastify/rate-limit';
import type { z } from 'zod';
import { Problem } from '../http/problem.ts';
import type { Services } from '../services.ts';
import { verifyPassword } from './passwords.ts';
import { startSession, type Session } from './sessions.ts';
import { refundAttempt, spendAttempt, type Limit } from './throttle.ts';

type SignInForm = z.output<typeof signInSchema>;

export async function signIn(
  services: Services,
  form: SignInForm,
  device: { ip: string; userAgent: string | undefined },
): Promise<Session> {
  const user = await checkPassword(services, form, device.ip);
  const { database, clock } = services;
  return database.write(async (transaction) => {
    const memberships = await transaction.db
      .selectFrom('members')
      .select(['accountId', 'id as memberId'])
      .where('userId', '=', user.id)
      .where('status', '=', 'active')
      .orderBy('accountId')
      .execute();
    const wanted = memberships.find(
      ({ accountId }) => accountId === (form.accountId ?? user.lastAccountId),
    );
    const membership = form.accountId ? wanted : (wanted ?? memberships[0]);
    if (!membership) {
      throw new Problem(
        401,
        'notMember',
        /* i18n */ 'You are not a member of this account. Ask its admin to invite you.',
      );
    }
    return startSession(
      transaction,
      { ...membership, userId: user.id },
      { ...device, now: clock.now() },
    );
  });
}

export async function checkPassword(
  services: Services,
  { email, password }: SignInForm,
  ip: string,
): Promise<{ id: string; lastAccountId: string | null }> {
  const limits = guessingLimits(email, normalizeIP(ip));
  await spendAttempt(services, limits);
  const user = await services.database.query
    .selectFrom('users')
    .select(['id', 'passwordHash', 'lastAccountId'])
    .where('email', '=', email)
    .executeTakeFirst();
  const isRight = await verifyPassword(password, user?.passwordHash);
  if (!user || !isRight) {
    throw new Problem(
      401,
      'credentials',
      /* i18n */ 'The e-mail address or the password is wrong.',
    );
  }
  await refundAttempt(services, limits);
  return user;
}

/** The tight limit is for one network address, so that a stranger cannot lock a user out with it. */
function guessingLimits(email: string, ip: string): Limit[] {
  return [
    { subject: ['sign-in', email, ip], attempts: 10 },
    { subject: ['sign-in as', email], attempts: 50 },
    { subject: ['sign-in from', ip], attempts: 100 },
  ];
}
