import { Refusal, type Reason } from '@crm/core/mutation';
import { derivedIds, deviceMutations, type Device, type PushedMutation } from '@crm/core/sync';
import { clamp } from 'es-toolkit';
import type { Change } from '../ledger/reactions.ts';
import { readOwnReceipt, saveReceipt } from './receipts.ts';

/** Applies each of a device's mutations once, in order. A refusal does not stop those behind it. */
export async function push(
  change: Change,
  device: Device,
  mutations: PushedMutation[],
): Promise<void> {
  const receipt = await readOwnReceipt(change.transaction, device);
  // A push starts at the device's oldest unsettled mutation, so it knows of earlier refusals.
  const oldest = mutations[0]?.counter ?? 0;
  receipt.refusals = receipt.refusals.filter(({ counter }) => counter >= oldest);

  for (const pushed of mutations) {
    const { counter, age, seenAt } = pushed;
    if (counter <= receipt.counter) continue;
    // Not before what its author had seen, so that it beats those values whatever their clock did.
    const at = clamp(Math.max(change.now - age, seenAt, receipt.lastEditAt), change.now);
    const reason = await attempt(change, device, pushed, at);
    // The rest waits, to be pushed again once the account is paid for.
    if (reason?.code === 'expired') break;
    if (reason) receipt.refusals.push({ counter, reason });
    receipt.counter = counter;
    receipt.lastEditAt = at;
  }
  await saveReceipt(change, device, receipt);
}

async function attempt(
  change: Change,
  { clientId }: Device,
  { name, input, counter, seenAt }: PushedMutation,
  at: number,
): Promise<Reason | null> {
  try {
    const mutation = deviceMutations.get(name);
    if (!mutation)
      throw new Refusal('invalid', /* i18n */ 'The server is too old for this change.');
    await change.run(mutation, input, { at, seenAt, newId: derivedIds(clientId, counter) });
    return null;
  } catch (error) {
    if (error instanceof Refusal) return error.reason;
    throw error;
  }
}
