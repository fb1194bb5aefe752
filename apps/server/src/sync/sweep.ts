import { RECENT_PERIOD } from '@crm/core/leads';
import { isInScope } from '@crm/core/sync';
import { DAY } from '@crm/core/values';
import { chunk } from 'es-toolkit';
import { defineRecurringJob } from '../jobs/job.ts';
import type { Change } from '../ledger/reactions.ts';
import { numbered, saveStamps } from '../ledger/stamps.ts';
import { readUnits } from './units.ts';

const LEADS_A_TRANSACTION = 500;

/** Leads age out of scope with no change to announce it, so this stamps them to send a tombstone. */
export const sweepDormantLeads = defineRecurringJob({
  kind: 'sweepDormantLeads',
  every: DAY,
  async run({ database, ledger, clock }) {
    for (const { id: accountId } of await database.query
      .selectFrom('accounts')
      .select('id')
      .execute()) {
      const quiet = await database.query
        .selectFrom('leads')
        .innerJoin('stamps', (join) =>
          join
            .onRef('stamps.accountId', '=', 'leads.accountId')
            .on('stamps.table', '=', 'leads')
            .onRef('stamps.id', '=', 'leads.id'),
        )
        .select('leads.id')
        .where('leads.accountId', '=', accountId)
        .where('leads.updatedAt', '<', clock.now() - RECENT_PERIOD)
        .where((eb) => eb('leads.closedAt', 'is not', null).or('leads.deleted', '=', 1))
        .where('stamps.dormant', '=', 0)
        .execute();
      for (const leads of chunk(quiet, LEADS_A_TRANSACTION)) {
        const leadIds = leads.map(({ id }) => id);
        await ledger.commit({ accountId }, (change) => retire(change, leadIds));
      }
    }
  },
});

async function retire(change: Change, leadIds: string[]): Promise<void> {
  const units = await readUnits(change.transaction, change.accountId, leadIds);
  const parcels = units
    .filter((unit) => !isInScope(unit, change.now))
    .map(({ lead }) => ({ table: 'leads', id: lead.id }) as const);
  await saveStamps(change, numbered(change, parcels), { dormant: true });
}
