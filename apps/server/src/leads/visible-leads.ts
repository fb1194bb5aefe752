import { narrowedTo } from '@crm/core/leads';
import type { SelectQueryBuilder } from 'kysely';
import type { Schema } from '../db/schema.ts';
import type { AccountSnapshot } from '../ledger/ledger.ts';

/** Core's `canSeeLead` as a query, less the deleted leads. Every list of customers starts here. */
export function selectVisibleLeads(
  snapshot: AccountSnapshot,
  { deleted } = { deleted: false },
): SelectQueryBuilder<Schema, 'leads', object> {
  const leads = snapshot.db
    .selectFrom('leads')
    .where('leads.accountId', '=', snapshot.account.id)
    .where('leads.deleted', '=', Number(deleted));
  const memberId = narrowedTo(snapshot);
  if (memberId === null) return leads;
  return leads.where((lead) =>
    lead('leads.ownerMemberId', '=', memberId).or('leads.ownerMemberId', 'is', null),
  );
}
