import type { Viewer } from '@crm/core/mutation';
import {
  canSeeRow,
  scopeVersionOf,
  type Cursor,
  type Device,
  type Page,
  type Receipt,
} from '@crm/core/sync';
import type { AccountSnapshot } from '../ledger/ledger.ts';
import { readBacklog, readBeginning, readChanges, type Backlog, type Changes } from './changes.ts';
import { readOwnReceipt } from './receipts.ts';
import { unitsFor } from './units.ts';

type View = Viewer & Pick<AccountSnapshot, 'head' | 'now'>;

export async function pull(
  snapshot: AccountSnapshot,
  device: Device,
  held: Cursor | null,
): Promise<Page> {
  const follows = held && canContinue(snapshot, held) ? held : null;
  return pageFor(snapshot, follows, {
    changes: follows ? await readChanges(snapshot, follows.seq) : await readBeginning(snapshot),
    backlog: await readBacklog(snapshot, follows?.backlog ?? snapshot.head + 1),
    receipt: await readOwnReceipt(snapshot, device),
  });
}

/** False after a restore or a change of rights, when what the device holds can no longer be mended. */
export function canContinue(view: View, { epoch, scope, seq }: Cursor): boolean {
  return epoch === view.account.restoredAt && scope === scopeVersionOf(view) && seq <= view.head;
}

interface Contents {
  changes: Changes;
  backlog?: Backlog;
  receipt: Receipt | null;
}

/** The one place where a member's rights decide what reaches their devices. */
export function pageFor(
  view: View,
  follows: Cursor | null,
  { changes, backlog = { units: [], rest: 0 }, receipt }: Contents,
): Page {
  const units = unitsFor(view, [...changes.units, ...backlog.units]);
  const sentIds = new Set(units.map(({ lead }) => lead.id));
  const caughtUp = changes.upTo === view.head;
  return {
    follows,
    cursor: {
      epoch: view.account.restoredAt,
      scope: scopeVersionOf(view),
      seq: changes.upTo,
      backlog: backlog.rest,
    },
    more: !caughtUp || backlog.rest > 0,
    serverTime: view.now,
    rows: changes.rows.map((change) =>
      change.row && canSeeRow(view, change.table, change.row) ? change : { ...change, row: null },
    ),
    units,
    goneLeadIds: changes.leadIds.filter((id) => !sentIds.has(id)),
    entries: changes.entries.filter((entry) => sentIds.has(entry.leadId)),
    // Any sooner, and the device would drop mutations whose results it does not have yet.
    receipt: caughtUp ? receipt : null,
  };
}
