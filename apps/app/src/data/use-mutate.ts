import { Refusal, type Mutation } from '@crm/core/mutation';
import { useLingui } from '@lingui/react/macro';
import type { z } from 'zod';
import { useSentence } from '@/i18n';
import { toast } from '@/ui';
import { useClient } from './client-context';

type Mutate = <Input extends z.ZodType>(
  mutation: Mutation<Input>,
  input: z.input<Input>,
) => Promise<boolean>;

/** For actions with no field to show an error beside. Resolves to whether the change was saved. */
export function useMutate(): Mutate {
  const client = useClient();
  const describe = useFailureText();
  return (mutation, input) =>
    client.mutate(mutation, input).then(
      () => true,
      (error: unknown) => {
        toast(describe(error));
        return false;
      },
    );
}

/** Says why `client.mutate` threw: a rule refused, or else the device's storage did. */
export function useFailureText(): (error: unknown) => string {
  const { t } = useLingui();
  const sentence = useSentence();
  return (error) =>
    error instanceof Refusal
      ? sentence(error.message)
      : t`This could not be saved on the device. Free some storage and try again.`;
}
