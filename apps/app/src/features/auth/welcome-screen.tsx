import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { router } from 'expo-router';
import { Button, useTheme } from '@/ui';
import { AuthPage } from './auth-page';

export function WelcomeScreen(): ReactNode {
  const { t } = useLingui();
  const { space } = useTheme();
  return (
    <AuthPage
      isFront
      title={t`No customer left waiting`}
      lead={t`Your team’s chats and deals in one place, with or without signal. Free for 14 days.`}
    >
      <View style={{ gap: space.sm }}>
        <Button
          label={t`Start free trial`}
          variant="primary"
          onPress={() => router.navigate('/sign-up')}
        />
        <Button label={t`Sign in`} onPress={() => router.navigate('/sign-in')} />
      </View>
    </AuthPage>
  );
}
