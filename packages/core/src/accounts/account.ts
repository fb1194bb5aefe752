import type { Country } from '../values/phone.ts';
import type { WorkingHours } from './working-hours.ts';

export type AccountStatus = 'trial' | 'active' | 'expired';

export interface Account {
  id: string;
  companyName: string;
  status: AccountStatus;
  trialEndsAt: number;
  ownerUserId: string;
  country: Country;
  currency: string;
  timeZone: string;
  /** Narrows members, though not admins, to their own and unassigned leads. */
  ownLeadsOnly: boolean;
  /** In the account's time zone. Null means around the clock. */
  workingHours: WorkingHours | null;
  /** The team is alerted when a customer has waited this long. Null turns that off. */
  waitAlertMinutes: number | null;
  /** Who takes new leads, next in turn first. If empty, they stay unassigned until answered. */
  rotation: string[];
  /** When the server was last restored from a backup, or 0. */
  restoredAt: number;
  /** When it last went from expired to active, or 0. What came due before is not sent unasked. */
  resumedAt: number;
  createdAt: number;
}

export const roles = ['admin', 'member'] as const;

export interface Member {
  id: string;
  /** Null until an invitation is accepted. */
  userId: string | null;
  name: string;
  email: string;
  role: (typeof roles)[number];
  status: 'invited' | 'active' | 'removed';
  /** Passed over when new leads are assigned. */
  away: boolean;
  /** Goes under their e-mails. */
  signature: string | null;
}

/** A trial ends on the dot, on a device too, without waiting for the server to write it down. */
export function accountStatus(account: Account, now: number): AccountStatus {
  return account.status === 'trial' && now > account.trialEndsAt ? 'expired' : account.status;
}
