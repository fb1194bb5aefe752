import { v7 } from 'uuid';
import { z } from 'zod';

export const idSchema = z.string().regex(/^[\w-]{1,64}$/, /* i18n */ 'This is not a valid id.');

/** Ordered by time, so that rows made in the same millisecond still sort as they were made. */
export function newId(): string {
  return v7();
}
