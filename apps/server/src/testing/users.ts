import type { Member } from '@crm/core/accounts';
import { newId } from '@crm/core/values';
import { hashPassword } from '../auth/passwords.ts';
import type { Server } from '../server.ts';
import { createRestClient, type RestClient } from './rest-client.ts';

export const TEST_PASSWORD = 'correct horse battery';

/** A signed-in member, and the REST API as they see it. */
export interface TestUser extends RestClient {
  email: string;
  token: string;
  accountId: string;
  memberId: string;
}

export function signUpForm(fields?: Record<string, unknown>): { email: string; password: string } {
  const account = {
    companyName: 'Vidal Bikes',
    country: 'ES',
    currency: 'EUR',
    timeZone: 'Europe/Madrid',
  };
  const user = { name: 'Marta Vidal', email: `${newId()}@example.com`, password: TEST_PASSWORD };
  return { ...account, ...user, ...fields };
}

export function signUp(url: string, fields?: Record<string, unknown>): Promise<TestUser> {
  return enter(url, '/auth/sign-up', signUpForm(fields));
}

/** Makes the user too, unless `fields` has the e-mail address of one. */
export async function addMember(
  { url, services }: Server,
  accountId: string,
  fields?: Partial<Member>,
): Promise<TestUser> {
  const email = fields?.email ?? `${newId()}@example.com`;
  const passwordHash = await hashPassword(TEST_PASSWORD);
  await services.ledger.commit({ accountId }, async ({ store, transaction, now }) => {
    const { id: userId } = await transaction.db
      .insertInto('users')
      .values({ id: newId(), email, passwordHash, createdAt: now })
      .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
      .returning('id')
      .executeTakeFirstOrThrow();
    store.put('members', {
      id: newId(),
      userId,
      email,
      name: 'Luis Prado',
      role: 'member',
      status: 'active',
      away: false,
      signature: null,
      ...fields,
    });
  });
  return enter(url, '/auth/sign-in', { email, password: TEST_PASSWORD, accountId });
}

async function enter<Form extends { email: string }>(
  url: string,
  path: string,
  form: Form,
): Promise<TestUser> {
  const { status, body } = await createRestClient(url).post(path, form);
  if (!body.token) throw new Error(`${path} answered ${status}: ${JSON.stringify(body)}`);
  const client = createRestClient(url, { authorization: `Bearer ${body.token}` });
  return { ...client, ...body, email: form.email };
}
