import { useLingui } from '@lingui/react/macro';
import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { I18nProvider } from '@/i18n';
import { Button, EmptyState, Screen, UiProvider } from '@/ui';

/** Stands in for the root layout, and so brings its own providers. */
export function CrashScreen(props: ErrorBoundaryProps): ReactNode {
  return (
    <I18nProvider>
      <UiProvider>
        <Apology {...props} />
      </UiProvider>
    </I18nProvider>
  );
}

function Apology({ retry }: ErrorBoundaryProps) {
  const { t } = useLingui();
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        title={t`This screen could not be shown`}
        message={t`What you saved is safe. Try again, and restart the app if it keeps happening.`}
      >
        <Button label={t`Retry`} variant="primary" onPress={retry} />
      </EmptyState>
    </Screen>
  );
}
