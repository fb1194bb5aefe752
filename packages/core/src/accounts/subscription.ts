import { z } from 'zod';
import { defineMutation } from '../mutation/mutation.ts';
import { serverOnly } from '../mutation/permissions.ts';
import { DAY } from '../values/time.ts';
import { accountStatus, type Account } from './account.ts';

/** How long a device trusts a paid status without hearing from the server. */
const PAID_GRACE = DAY;

/** What a device still takes after that, so that no customer met in the field is lost. */
const CAPTURE = new Set(['createLead', 'addLeadToContact', 'addNote']);

export function trialDaysLeft({ trialEndsAt, createdAt }: Account, now: number): number {
  // A screen's clock ticks by the minute, and so may stand just before the account was made.
  return Math.max(0, Math.ceil((trialEndsAt - Math.max(now, createdAt)) / DAY));
}

export function isUnconfirmed({ status }: Account, heardAt: number, now: number): boolean {
  return status === 'active' && now - heardAt > PAID_GRACE;
}

export function isCapture(mutation: { name: string }): boolean {
  return CAPTURE.has(mutation.name);
}

/** The billing provider's word on the account, which alone makes it active. */
export const applyEntitlement = defineMutation({
  name: 'applyEntitlement',
  input: z.object({ isEntitled: z.boolean() }),
  permission: serverOnly,
  offline: 'refuse',
  run({ store, account, now }, { isEntitled }): Promise<Account> {
    const status = isEntitled ? 'active' : accountStatus({ ...account, status: 'trial' }, now);
    const resumes = isEntitled && accountStatus(account, now) === 'expired';
    const updated = { ...account, status, resumedAt: resumes ? now : account.resumedAt };
    if (status !== account.status) store.put('accounts', updated);
    return Promise.resolve(updated);
  },
});
