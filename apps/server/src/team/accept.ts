import { admitMember, type acceptanceSchema } from '@crm/core/accounts';
import { newId } from '@crm/core/values';
import type { z } from 'zod';
import { deadLink, readLink, useUpLink } from '../auth/links.ts';
import { hashPassword } from '../auth/passwords.ts';
import { startSession, type Session } from '../auth/sessions.ts';
import { checkPassword } from '../auth/sign-in.ts';
import type { Services } from '../services.ts';

interface Invitation {
  accountId: string;
  memberId: string;
  email: string;
  companyName: string;
  hasPassword: boolean;
}

export async function readInvitation(
  { database, ledger, clock }: Services,
  token: string,
): Promise<Invitation> {
  const [accountId = '', memberId = ''] = await readLink(
    { db: database.query },
    'invitation',
    token,
    clock.now(),
  );
  return ledger.read({ accountId }, async ({ db, store, account: { companyName } }) => {
    const member = await store.get('members', memberId);
    if (member?.status !== 'invited') throw deadLink();
    const user = await db
      .selectFrom('users')
      .select('id')
      .where('email', '=', member.email)
      .executeTakeFirst();
    return {
      accountId,
      memberId,
      companyName,
      email: member.email,
      hasPassword: user !== undefined,
    };
  });
}

/** The admin has seen the link too, so it alone never opens an existing user, nor changes their password. */
export async function acceptInvitation(
  services: Services,
  { token, name, password }: z.output<typeof acceptanceSchema>,
  device: { ip: string; userAgent: string | undefined },
): Promise<Session> {
  const { accountId, memberId, email, hasPassword } = await readInvitation(services, token);
  const userId = hasPassword
    ? (await checkPassword(services, { email, password }, device.ip)).id
    : newId();
  const passwordHash = hasPassword ? undefined : await hashPassword(password);
  return services.ledger.commit({ accountId }, async (change) => {
    const { transaction, now } = change;
    await useUpLink(transaction, token);
    if (passwordHash)
      await transaction.db
        .insertInto('users')
        .values({ id: userId, email, passwordHash, createdAt: now })
        .execute();
    await change.run(admitMember, { memberId, userId, name });
    return startSession(transaction, { userId, accountId, memberId }, { ...device, now });
  });
}
