import { accountStatus, workingHoursSchema, roles, type Account } from '@crm/core/accounts';
import { z } from 'zod';
import { isoTime, toIso } from '../http/fields.ts';

export const accountResource = z.object({
  id: z.string(),
  companyName: z.string(),
  status: z.enum(['trial', 'active', 'expired']),
  trialEndsAt: isoTime,
  ownerUserId: z.string(),
  country: z.string(),
  currency: z.string(),
  timeZone: z.string(),
  ownLeadsOnly: z.boolean(),
  workingHours: workingHoursSchema.nullable(),
  waitAlertMinutes: z.int().nullable(),
  rotation: z.array(z.string()),
  createdAt: isoTime,
});

export function presentAccount(account: Account, now: number): z.output<typeof accountResource> {
  return {
    ...account,
    status: accountStatus(account, now),
    trialEndsAt: toIso(account.trialEndsAt),
    createdAt: toIso(account.createdAt),
  };
}

export const memberResource = z.object({
  id: z.string(),
  accountId: z.string(),
  userId: z.string().nullable(),
  name: z.string(),
  email: z.string(),
  role: z.enum(roles),
  away: z.boolean(),
  signature: z.string().nullable(),
  status: z.enum(['invited', 'active', 'removed']),
});
