import type { z } from 'zod';
import { addDefaultStages } from '../pipelines/stages.ts';
import type { Store } from '../store/store.ts';
import { newId } from '../values/id.ts';
import { DAY } from '../values/time.ts';
import type { Account, Member } from './account.ts';
import type { signUpSchema } from './credentials.ts';

const TRIAL_LENGTH = 14 * DAY;

export interface NewAccount extends Omit<z.output<typeof signUpSchema>, 'password'> {
  userId: string;
}

/** Seeds an empty store. Not a mutation, since a mutation runs inside an account. */
export function openAccount(
  store: Store,
  { userId, name, email, companyName, country, currency, timeZone }: NewAccount,
  now: number,
): { account: Account; member: Member } {
  const account: Account = {
    id: newId(),
    companyName,
    status: 'trial',
    trialEndsAt: now + TRIAL_LENGTH,
    ownerUserId: userId,
    country,
    currency,
    timeZone,
    ownLeadsOnly: false,
    workingHours: null,
    waitAlertMinutes: 15,
    rotation: [],
    restoredAt: 0,
    resumedAt: 0,
    createdAt: now,
  };
  const member: Member = {
    id: newId(),
    userId,
    name,
    email,
    role: 'admin',
    status: 'active',
    away: false,
    signature: null,
  };
  const pipelineId = newId();

  store.put('accounts', account);
  store.put('members', member);
  store.put('pipelines', { id: pipelineId, name: /* i18n */ 'Sales', order: 0 });
  addDefaultStages(store, pipelineId, newId);
  store.put('connections', {
    id: newId(),
    name: /* i18n */ 'Sandbox',
    channel: 'whatsapp',
    provider: 'local',
    createdAt: now,
  });
  return { account, member };
}
