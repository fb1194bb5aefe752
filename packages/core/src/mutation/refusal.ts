import type { z } from 'zod';

export type RefusalCode = 'invalid' | 'expired' | 'forbidden' | 'notFound' | 'conflict';

export interface FieldError {
  field: string;
  message: string;
}

/** A refusal as it is sent and stored. Its sentences are in English, and are their own message ids. */
export interface Reason {
  code: RefusalCode;
  message: string;
  errors: FieldError[];
}

/** A rule said no. Unlike a fault, this is final: trying again gives the same answer. */
export class Refusal extends Error {
  override readonly name = 'Refusal';
  readonly code: RefusalCode;
  readonly errors: FieldError[];

  constructor(code: RefusalCode, message: string, errors: FieldError[] = []) {
    super(message);
    this.code = code;
    this.errors = errors;
  }

  get reason(): Reason {
    return { code: this.code, message: this.message, errors: this.errors };
  }
}

export function invalid(field: string, message: string): Refusal {
  return new Refusal('invalid', message, [{ field, message }]);
}

export function forbidden(): Refusal {
  return new Refusal('forbidden', /* i18n */ "You don't have access");
}

export function parseOrRefuse<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const errors = result.error.issues.map(({ path, message }) => ({
    field: path.join('.'),
    message,
  }));
  throw new Refusal('invalid', errors[0]?.message ?? result.error.message, errors);
}
