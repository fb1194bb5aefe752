import { z } from 'zod';

const invalidEmail = /* i18n */ 'Enter an e-mail address such as ana@example.com.';

export const emailSchema = z
  .string(invalidEmail)
  .trim()
  .toLowerCase()
  .max(254, invalidEmail)
  .regex(/^[^\s\0@,;<>"]+@(?:[^\s\0@,;<>".]+\.)+[^\s\0@,;<>".]+$/, invalidEmail);
