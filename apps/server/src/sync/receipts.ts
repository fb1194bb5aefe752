import { forbidden } from '@crm/core/mutation';
import type { Device, Receipt } from '@crm/core/sync';
import type { Snapshot } from '../db/database.ts';
import { upsertRows } from '../ledger/rows.ts';
import { CHANGES_TOPIC, type Lock } from '../ledger/stamps.ts';

export interface StoredReceipt {
  memberId: string;
  receipt: Receipt;
}

/** By client id. */
export async function readReceipts(
  { db }: Snapshot,
  accountId: string,
  clientIds: string[],
): Promise<Map<string, StoredReceipt>> {
  const rows = await db
    .selectFrom('devices')
    .selectAll()
    .where('accountId', '=', accountId)
    .where('id', 'in', clientIds)
    .execute();
  return new Map(
    rows.map(({ id, memberId, counter, lastEditAt, refusals }) => {
      const receipt = {
        counter,
        lastEditAt,
        refusals: JSON.parse(refusals) as Receipt['refusals'],
      };
      return [id, { memberId, receipt }];
    }),
  );
}

export async function readOwnReceipt(snapshot: Snapshot, device: Device): Promise<Receipt> {
  const receipts = await readReceipts(snapshot, device.accountId, [device.clientId]);
  const stored = receipts.get(device.clientId);
  if (stored && stored.memberId !== device.memberId) throw forbidden();
  return stored?.receipt ?? { counter: 0, lastEditAt: 0, refusals: [] };
}

export async function saveReceipt(
  { transaction, accountId }: Lock,
  { clientId: id, memberId }: Device,
  receipt: Receipt,
): Promise<void> {
  const row = { ...receipt, accountId, id, memberId, refusals: JSON.stringify(receipt.refusals) };
  await upsertRows(transaction.db, 'devices', ['accountId', 'id'], [row]);
  transaction.wake(CHANGES_TOPIC, accountId);
}
