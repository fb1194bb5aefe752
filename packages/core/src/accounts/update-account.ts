import { z } from 'zod';
import { defineMutation } from '../mutation/mutation.ts';
import { adminsOnly } from '../mutation/permissions.ts';
import { idSchema } from '../values/id.ts';
import { currencySchema } from '../values/money.ts';
import { countrySchema } from '../values/phone.ts';
import { nameSchema } from '../values/text.ts';
import { timeZoneSchema } from '../values/time.ts';
import type { Account } from './account.ts';
import { workingHoursSchema } from './working-hours.ts';

export const updateAccount = defineMutation({
  name: 'updateAccount',
  input: z.object({
    companyName: nameSchema.exactOptional(),
    country: countrySchema.exactOptional(),
    currency: currencySchema.exactOptional(),
    timeZone: timeZoneSchema.exactOptional(),
    ownLeadsOnly: z.boolean().exactOptional(),
    workingHours: workingHoursSchema.nullable().exactOptional(),
    waitAlertMinutes: z
      .int()
      .min(1)
      .max(30 * 24 * 60)
      .nullable()
      .exactOptional(),
    rotation: z
      .array(idSchema)
      .max(200)
      .transform((ids) => [...new Set(ids)])
      .exactOptional(),
  }),
  permission: adminsOnly,
  offline: 'refuse',
  run({ store, account }, settings): Promise<Account> {
    const updated = { ...account, ...settings };
    store.put('accounts', updated);
    return Promise.resolve(updated);
  },
});
