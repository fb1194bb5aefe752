import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control, type DefaultValues } from 'react-hook-form';
import { z } from 'zod';
import { showErrors } from '@/data';
import { pageAddress } from '@/platform/page-address';
import { serverAddressSchema } from './server-address';

type Typed = Record<string, string>;

interface AuthForm {
  control: Control<Typed, unknown, object>;
  submit: () => void;
  isSubmitting: boolean;
  /** A refusal that belongs to no field. */
  error: string | undefined;
}

/** A form for someone not signed in. Its `server` field is the page's own address in a browser. */
export function useAuthForm(
  schema: z.ZodObject,
  values: DefaultValues<Typed>,
  onSubmit: (serverUrl: string, fields: object) => Promise<void>,
): AuthForm {
  const withServer = z.object({ ...(schema.shape as object), server: serverAddressSchema });
  const form = useForm<Typed, unknown, z.output<typeof withServer>>({
    resolver: zodResolver(withServer as z.ZodType<z.output<typeof withServer>, Typed>),
    defaultValues: { ...values, server: pageAddress() ?? '' },
  });
  const submit = form.handleSubmit(({ server: { url, setupToken }, ...fields }) =>
    onSubmit(url, { ...fields, setupToken }).catch((error: unknown) => showErrors(form, error)),
  );
  const { isSubmitting, errors } = form.formState;
  return {
    control: form.control,
    submit: () => void submit(),
    isSubmitting,
    error: errors.root?.message,
  };
}
