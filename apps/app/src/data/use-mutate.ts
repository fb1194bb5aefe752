import type { Mutation } from '@crm/core/mutation';
import type { z } from 'zod';
import { useSentence } from '@/i18n';
import { toast } from '@/ui';
import { useClient } from './client-context';
import { failureOf } from './form-errors';

type Mutate = <Input extends z.ZodType>(
  mutation: Mutation<Input>,
  input: z.input<Input>,
) => Promise<boolean>;

/** For actions with no field to show an error beside. Resolves to whether the change was saved. */
export function useMutate(): Mutate {
  const client = useClient();
  const sentence = useSentence();
  return (mutation, input) =>
    client.mutate(mutation, input).then(
      () => true,
      (error: unknown) => {
        toast(sentence(failureOf(error)));
        return false;
      },
    );
}
