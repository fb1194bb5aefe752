import { ApiError } from '@crm/client';
import { Refusal } from '@crm/core/mutation';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

const STORAGE_FAILURE =
  /* i18n */ 'This could not be saved on the device. Free some storage and try again.';

/** Why a mutation or a request failed: a rule, the server, or else the device's storage. */
export function failureOf(error: unknown): string {
  return error instanceof Refusal || error instanceof ApiError ? error.message : STORAGE_FAILURE;
}

/** Puts each error beside its field. Any other becomes the form's `errors.root`. */
export function showErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): void {
  const named = error instanceof Refusal || error instanceof ApiError ? error.errors : [];
  const own = named.filter(({ field }) => field in form.getValues());
  for (const { field, message } of own) {
    form.setError(field as FieldPath<Values>, { message }, { shouldFocus: true });
  }
  if (own.length === 0) form.setError('root', { message: failureOf(error) });
}
