import { z } from 'zod';

/** PostgreSQL cannot store NUL, so it is refused by name rather than dropped. */
export const textSchema = z
  .string(/* i18n */ 'Enter some text.')
  .trim()
  .refine((text) => !text.includes('\0'), /* i18n */ 'Remove the NUL character from this text.');

export const MAX_NAME_LENGTH = 120;

export const shortTextSchema = textSchema.max(
  MAX_NAME_LENGTH,
  /* i18n */ 'Use at most 120 characters.',
);

export const nameSchema = shortTextSchema.min(1, /* i18n */ 'Enter a name.');

export const longTextSchema = textSchema
  .min(1, /* i18n */ 'Write something first.')
  .max(20_000, /* i18n */ 'Use at most 20,000 characters.');

const blankAsNull = z
  .string(/* i18n */ 'Enter some text.')
  .nullish()
  .transform((text) => (text?.trim() ? text : null));

/** Forms send an empty string for a field left blank, and scripts leave it out. Both read as null. */
export function optional(
  schema: z.ZodType<string, string>,
): z.ZodPipe<typeof blankAsNull, z.ZodNullable<typeof schema>> {
  return blankAsNull.pipe(schema.nullable());
}

/** Cuts between characters, never through a surrogate pair. */
export function truncate(text: string, length: number): string {
  return text.slice(0, length).replace(/[\uD800-\uDBFF]$/, '');
}
