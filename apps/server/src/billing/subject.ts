import { accountStatus, applyEntitlement, trialDaysLeft } from '@crm/core/accounts';
import { adminsOnly, forbidden, invalid } from '@crm/core/mutation';
import { HOUR } from '@crm/core/values';
import { z } from 'zod';
import type { Session } from '../auth/sessions.ts';
import { defineRecurringJob } from '../jobs/job.ts';
import type { Services } from '../services.ts';
import type { Subject } from '../subject.ts';

const subscriptionResource = z.object({
  status: z.enum(['trial', 'active', 'expired']),
  trialDaysLeft: z.int(),
  planId: z.string().nullable(),
  plans: z.array(z.object({ id: z.string(), name: z.string(), description: z.string() })),
  takesPayment: z.boolean(),
});

const response = { 200: subscriptionResource };

/** Writes down the trials that have ended, and the subscriptions that have lapsed. */
const expireAccounts = defineRecurringJob({
  kind: 'expireAccounts',
  every: HOUR,
  async run(services) {
    const { database, billing, clock } = services;
    const accounts = await database.query
      .selectFrom('accounts')
      .select(['id', 'status'])
      .where('status', '!=', 'expired')
      .where('trialEndsAt', '<', clock.now())
      .execute();
    for (const { id, status } of accounts) {
      if (status === 'trial' || !(await billing.entitlement(id))) await refreshStatus(services, id);
    }
  },
});

export const billing: Subject = {
  jobs: [expireAccounts],
  routes(api, services) {
    api.get(
      '/subscription',
      { schema: { summary: 'Get the subscription and the plans', response } },
      ({ session }) => present(services, session),
    );

    api.post(
      '/subscription',
      {
        schema: {
          summary: 'Subscribe to a plan (admins)',
          body: z.object({ planId: z.string() }),
          response,
        },
      },
      async ({ session, body }) => {
        if (
          !(await services.ledger.read(session, (snapshot) =>
            Promise.resolve(adminsOnly(snapshot)),
          ))
        )
          throw forbidden();
        if (!services.billing.plans.some(({ id }) => id === body.planId))
          throw invalid('planId', /* i18n */ 'Choose one of the plans.');
        await services.billing.purchase(session.accountId, body.planId);
        await refreshStatus(services, session.accountId);
        return present(services, session);
      },
    );

    api.post(
      '/subscription/restore',
      { schema: { summary: 'Check again for a purchase', response } },
      async ({ session }) => {
        await refreshStatus(services, session.accountId);
        return present(services, session);
      },
    );
  },
};

async function refreshStatus({ ledger, billing }: Services, accountId: string): Promise<void> {
  await ledger.run({ accountId }, applyEntitlement, {
    isEntitled: (await billing.entitlement(accountId)) !== null,
  });
}

async function present(
  { ledger, billing }: Services,
  session: Session,
): Promise<z.output<typeof subscriptionResource>> {
  const { account, now } = await ledger.read(session, (snapshot) => Promise.resolve(snapshot));
  const { plans, takesPayment } = billing;
  const planId = await billing.entitlement(account.id);
  return {
    status: accountStatus(account, now),
    trialDaysLeft: trialDaysLeft(account, now),
    planId,
    plans,
    takesPayment,
  };
}
