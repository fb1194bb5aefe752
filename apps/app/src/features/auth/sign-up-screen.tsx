import { signUpSchema } from '@crm/core/accounts';
import { useLingui } from '@lingui/react/macro';
import { getCalendars, getLocales } from 'expo-localization';
import type { ReactNode } from 'react';
import { startSession } from '@/session';
import { Button, FormTextField, InlineError } from '@/ui';
import { AuthPage } from './auth-page';
import { guessRegion } from './device-region';
import { ServerField } from './server-field';
import { useAuthForm } from './use-auth-form';

export function SignUpScreen(): ReactNode {
  const { t } = useLingui();
  const { control, submit, isSubmitting, error } = useAuthForm(
    signUpSchema,
    {
      name: '',
      email: '',
      password: '',
      companyName: '',
      ...guessRegion(getCalendars()[0].timeZone, getLocales()[0].regionCode),
    },
    (serverUrl, fields) => startSession(serverUrl, '/auth/sign-up', fields),
  );
  const field = { control, onSubmitEditing: submit };
  return (
    <AuthPage
      title={t`Start free trial`}
      lead={t`14 days with everything included. No card needed.`}
    >
      <ServerField control={control} />
      <FormTextField {...field} name="name" kind="name" autoComplete="name" label={t`Name`} />
      <FormTextField {...field} name="email" kind="email" autoComplete="email" label={t`E-mail`} />
      <FormTextField
        {...field}
        name="password"
        kind="password"
        autoComplete="new-password"
        label={t`Password`}
        hint={t`At least 8 characters.`}
      />
      <FormTextField {...field} name="companyName" kind="name" label={t`Company name`} />
      {error && <InlineError message={error} />}
      <Button label={t`Start free trial`} variant="primary" busy={isSubmitting} onPress={submit} />
      <Button label={t`I already have an account`} variant="ghost" href="/sign-in" />
    </AuthPage>
  );
}
