import { updateAccount } from '@crm/core/accounts';
import type { Api } from '../http/api.ts';
import { mapPage, pageInMemory, pageOf, pageQuery } from '../http/paging.ts';
import type { Services } from '../services.ts';
import { accountResource, memberResource, presentAccount } from './resources.ts';

export function accountRoutes(api: Api, { ledger, clock }: Services): void {
  api.get(
    '/account',
    { schema: { summary: 'Get the account', response: { 200: accountResource } } },
    ({ session }) => ledger.read(session, async ({ account, now }) => presentAccount(account, now)),
  );

  api.patch(
    '/account',
    {
      schema: {
        summary: "Change the account's settings (admins)",
        body: updateAccount.input.strict(),
        response: { 200: accountResource },
      },
    },
    async ({ session, body }) =>
      presentAccount(await ledger.run(session, updateAccount, body), clock.now()),
  );

  api.get(
    '/members',
    {
      schema: {
        summary: 'List the members',
        querystring: pageQuery,
        response: { 200: pageOf(memberResource) },
      },
    },
    ({ session, query }) =>
      ledger.read(session, async ({ store, account }) =>
        mapPage(pageInMemory(await store.all('members'), query), (member) => ({
          ...member,
          accountId: account.id,
        })),
      ),
  );
}
