import { openAccount, type signUpSchema } from '@crm/core/accounts';
import { newId } from '@crm/core/values';
import type { z } from 'zod';
import { Problem } from '../http/problem.ts';
import type { Services } from '../services.ts';
import { hashPassword } from './passwords.ts';
import { startSession, type Session } from './sessions.ts';

/** Makes the user, their account and their first session, all or none. */
export async function signUp(
  { database, ledger, clock }: Services,
  { password, ...form }: z.output<typeof signUpSchema>,
  userAgent: string | undefined,
): Promise<Session> {
  const passwordHash = await hashPassword(password);
  const userId = newId();
  const now = clock.now();
  return database.write(async (transaction) => {
    const user = await transaction.db
      .insertInto('users')
      .values({ id: userId, email: form.email, passwordHash, createdAt: now })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!user) {
      const message = /* i18n */ 'This e-mail address already has an account. Sign in instead.';
      throw new Problem(409, 'emailTaken', message, { errors: [{ field: 'email', message }] });
    }
    const { account, member } = await ledger.seed(transaction, (store) =>
      openAccount(store, { ...form, userId }, now),
    );
    return startSession(
      transaction,
      { userId, accountId: account.id, memberId: member.id },
      { userAgent, now },
    );
  });
}
