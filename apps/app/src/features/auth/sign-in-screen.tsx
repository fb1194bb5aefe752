import { signInSchema } from '@crm/core/accounts';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useSlot } from '@/platform/slot';
import { session, startSession } from '@/session';
import { Banner, Button, FormTextField, InlineError } from '@/ui';
import { AuthPage } from './auth-page';
import { ServerField } from './server-field';
import { useAuthForm } from './use-auth-form';

export function SignInScreen(): ReactNode {
  const { t } = useLingui();
  const state = useSlot(session);
  const { control, submit, isSubmitting, error } = useAuthForm(
    signInSchema,
    {
      email: '',
      password: '',
    },
    (serverUrl, fields) => startSession(serverUrl, '/auth/sign-in', fields),
  );
  const field = { control, onSubmitEditing: submit };
  const notices = {
    ended: t`Your session has ended. Sign in again; work that was not sent yet is kept.`,
    removed: t`You are no longer a member of that account, so its data was removed from this device.`,
  };
  return (
    <AuthPage title={t`Sign in`}>
      {state.status === 'signedOut' && state.because && (
        <Banner tone="warning" message={notices[state.because]} />
      )}
      <ServerField control={control} />
      <FormTextField {...field} name="email" kind="email" autoComplete="email" label={t`E-mail`} />
      <FormTextField
        {...field}
        name="password"
        kind="password"
        autoComplete="current-password"
        label={t`Password`}
      />
      {error && <InlineError message={error} />}
      <Button label={t`Sign in`} variant="primary" busy={isSubmitting} onPress={submit} />
      <Button label={t`Forgot your password?`} variant="ghost" href="/forgot-password" />
      <Button label={t`New here? Start a free trial`} variant="ghost" href="/sign-up" />
    </AuthPage>
  );
}
