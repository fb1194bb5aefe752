import { canSeeLead } from '@crm/core/leads';
import {
  TIMELINE_PAGE_SIZE,
  type StampedEntry,
  type TimelineSlice,
  type TimelinesRequest,
} from '@crm/core/sync';
import type { AccountSnapshot } from '../ledger/ledger.ts';
import { decodeRow, selectByIds } from '../ledger/rows.ts';

export function stampedEntry(row: { seq: number }): StampedEntry {
  return { ...decodeRow('timeline', row), seq: row.seq };
}

/** The latest entries of each lead. One that is hidden or gone is left out. */
export async function readTimelines(
  snapshot: AccountSnapshot,
  { leadIds, before }: TimelinesRequest,
): Promise<TimelineSlice[]> {
  const { db, account } = snapshot;
  const all = db.selectFrom('timeline').selectAll().where('accountId', '=', account.id);
  const latest = (
    before
      ? all.where((eb) => eb(eb.refTuple('at', 'id'), '<', eb.tuple(before.at, before.id)))
      : all
  )
    .orderBy('at', 'desc')
    .orderBy('id', 'desc')
    .limit(TIMELINE_PAGE_SIZE + 1);

  const slices: TimelineSlice[] = [];
  for (const lead of await selectByIds(db, account.id, 'leads', leadIds)) {
    if (!canSeeLead(snapshot, lead)) continue;
    const rows = await latest.where('leadId', '=', lead.id).execute();
    slices.push({
      leadId: lead.id,
      historyVersion: lead.historyVersion,
      entries: rows.slice(0, TIMELINE_PAGE_SIZE).map(stampedEntry).reverse(),
      hasOlder: rows.length > TIMELINE_PAGE_SIZE,
    });
  }
  return slices;
}
