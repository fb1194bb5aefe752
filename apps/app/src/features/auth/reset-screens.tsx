import { Api } from '@crm/client';
import { passwordResetSchema, signInSchema } from '@crm/core/accounts';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Banner, Button, FormTextField, InlineError, toast } from '@/ui';
import { AuthPage } from './auth-page';
import { ServerField } from './server-field';
import { useAuthForm } from './use-auth-form';
import { useLink } from './use-link';

export function ForgotPasswordScreen(): ReactNode {
  const { t } = useLingui();
  const [answer, setAnswer] = useState<{ canMail: boolean }>();
  const { control, submit, isSubmitting, error } = useAuthForm(
    signInSchema.pick({ email: true }),
    { email: '' },
    async (serverUrl, fields) =>
      setAnswer(await new Api({ serverUrl }).post('/auth/reset-requests', fields)),
  );
  const outcome = answer?.canMail
    ? t`If that address has an account, a link is on its way. It works for an hour.`
    : t`This server sends no e-mail. Ask whoever runs it for a reset link.`;
  return (
    <AuthPage title={t`Reset your password`}>
      <ServerField control={control} />
      <FormTextField
        control={control}
        name="email"
        kind="email"
        autoComplete="email"
        label={t`E-mail`}
        onSubmitEditing={submit}
      />
      {error && <InlineError message={error} />}
      {answer && <Banner tone={answer.canMail ? 'success' : 'warning'} message={outcome} />}
      <Button label={t`Send a link`} variant="primary" busy={isSubmitting} onPress={submit} />
      <Button label={t`Back to sign-in`} variant="ghost" href="/sign-in" />
    </AuthPage>
  );
}

export function ResetPasswordScreen(): ReactNode {
  const { t } = useLingui();
  const { token } = useLink();
  const { control, submit, isSubmitting, error } = useAuthForm(
    passwordResetSchema.omit({ token: true }),
    { password: '' },
    async (serverUrl, fields) => {
      await new Api({ serverUrl }).post('/auth/reset', { ...fields, token });
      toast(t`Password changed`);
      router.replace('/sign-in');
    },
  );
  return (
    <AuthPage title={t`Choose a new password`}>
      <FormTextField
        control={control}
        name="password"
        kind="password"
        autoComplete="new-password"
        label={t`New password`}
        hint={t`At least 8 characters.`}
        onSubmitEditing={submit}
      />
      {error && <InlineError message={error} />}
      <Button label={t`Save`} variant="primary" busy={isSubmitting} onPress={submit} />
    </AuthPage>
  );
}
