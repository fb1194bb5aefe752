import type { FieldError } from '@crm/core/mutation';
import { z } from 'zod';

const fieldErrorSchema = z.object({ field: z.string(), message: z.string() });

export const problemSchema = z.looseObject({
  type: z.string(),
  title: z.string(),
  status: z.int(),
  detail: z.string().describe('What happened, in words that can be shown to a person.'),
  code: z.string().describe('What happened, for a program.'),
  errors: z.array(fieldErrorSchema).optional(),
});

interface ProblemExtras {
  errors?: FieldError[];
  /** Seconds. Also sent as the Retry-After header. */
  retryAfter?: number;
  [extension: string]: unknown;
}

/** Thrown to answer with an RFC 9457 problem document. */
export class Problem extends Error {
  readonly status: number;
  readonly code: string;
  readonly extras: ProblemExtras;

  constructor(status: number, code: string, detail: string, extras: ProblemExtras = {}) {
    super(detail);
    this.status = status;
    this.code = code;
    this.extras = extras;
  }
}

/** Also the answer for what exists but is another account's, or hidden from this member. */
export function notFound(thing: string): Problem {
  return new Problem(404, 'notFound', `There is no such ${thing}.`);
}

export function throttled(milliseconds: number): Problem {
  const retryAfter = Math.ceil(milliseconds / 1000);
  const minutes = Math.ceil(retryAfter / 60);
  const wait = minutes === 1 ? 'a minute' : `${minutes} minutes`;
  return new Problem(429, 'throttled', `Too many attempts. Try again in ${wait}.`, { retryAfter });
}
