import { z } from 'zod';
import type { Account } from '../accounts/account.ts';
import { workingHoursSchema } from '../accounts/working-hours.ts';
import { defineMutation } from '../mutation/mutation.ts';
import { adminsOnly } from '../mutation/permissions.ts';
import { idSchema } from '../values/id.ts';

export const updateInboxSettings = defineMutation({
  name: 'updateInboxSettings',
  input: z.object({
    workingHours: workingHoursSchema.nullable().exactOptional(),
    waitAlertMinutes: z.int().min(1).max(24 * 60).nullable().exactOptional(),
    rotation: z.array(idSchema).max(200).transform((ids) => [...new Set(ids)]).exactOptional(),
  }),
  permission: adminsOnly,
  offline: 'refuse',
  run({ store, account }, settings): Promise<Account> {
    const updated = { ...account, ...settings };
    store.put('accounts', updated);
    return Promise.resolve(updated);
  },
});
