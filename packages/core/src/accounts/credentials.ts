import { z } from 'zod';
import { emailSchema } from '../values/email.ts';
import { idSchema } from '../values/id.ts';
import { currencySchema } from '../values/money.ts';
import { countrySchema } from '../values/phone.ts';
import { nameSchema } from '../values/text.ts';
import { timeZoneSchema } from '../values/time.ts';

const passwordSchema = z
  .string(/* i18n */ 'Enter a password.')
  .max(256, /* i18n */ 'Use at most 256 characters.');

const newPasswordSchema = passwordSchema.min(8, /* i18n */ 'Use at least 8 characters.');

export const signUpSchema = z.object({
  name: nameSchema,
  email: emailSchema,
  password: newPasswordSchema,
  companyName: nameSchema,
  country: countrySchema.default('US'),
  currency: currencySchema.default('USD'),
  timeZone: timeZoneSchema.default('UTC'),
});

export const passwordChangeSchema = z.object({
  currentPassword: passwordSchema,
  password: newPasswordSchema,
});

const linkTokenSchema = z.string(/* i18n */ 'Open the whole link again.').max(200);

export const passwordResetSchema = z.object({
  token: linkTokenSchema,
  password: newPasswordSchema,
});

/** Someone who has a password already gives that one. */
export const acceptanceSchema = passwordResetSchema.extend({ name: nameSchema });

export const signInSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, /* i18n */ 'Enter a password.'),
  accountId: idSchema.optional(),
});
