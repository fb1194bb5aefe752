import { Api } from '@crm/client';
import { acceptanceSchema } from '@crm/core/accounts';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { failureOf } from '@/data';
import { startSession } from '@/session';
import { Button, FormTextField, InlineError } from '@/ui';
import { AuthPage } from './auth-page';
import { useAuthForm } from './use-auth-form';
import { useLink } from './use-link';

interface Invitation {
  email: string;
  companyName: string;
  hasPassword: boolean;
}

export function JoinScreen(): ReactNode {
  const { t } = useLingui();
  const { serverUrl, token } = useLink();
  const [found, setFound] = useState<Invitation | { failure: string }>();
  useEffect(() => {
    new Api({ serverUrl })
      .post<Invitation>('/invitations/preview', { token }, { retries: 3 })
      .then(setFound, (error: unknown) => setFound({ failure: failureOf(error) }));
  }, [serverUrl, token]);

  if (found && 'email' in found) return <JoinForm {...found} token={token} />;
  return (
    <AuthPage title={t`Join your team`}>
      {found && <InlineError message={found.failure} />}
      {found && <Button label={t`Sign in`} href="/sign-in" />}
    </AuthPage>
  );
}

function JoinForm({ email, companyName, hasPassword, token }: Invitation & { token: string }) {
  const { t } = useLingui();
  const { control, submit, isSubmitting, error } = useAuthForm(
    acceptanceSchema.omit({ token: true }),
    { name: '', password: '' },
    async (serverUrl, fields) => {
      await startSession(serverUrl, '/invitations/accept', { ...fields, token });
      router.replace('/pipeline');
    },
  );
  const field = { control, onSubmitEditing: submit };
  return (
    <AuthPage title={t`Join ${companyName}`} lead={t`You are invited as ${email}.`}>
      <FormTextField {...field} name="name" kind="name" autoComplete="name" label={t`Name`} />
      <FormTextField
        {...field}
        name="password"
        kind="password"
        autoComplete={hasPassword ? 'current-password' : 'new-password'}
        label={t`Password`}
        hint={hasPassword ? t`The one that you already sign in with.` : t`At least 8 characters.`}
      />
      {error && <InlineError message={error} />}
      <Button label={t`Join`} variant="primary" busy={isSubmitting} onPress={submit} />
    </AuthPage>
  );
}
