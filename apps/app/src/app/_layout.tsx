import '@/platform/start-up';
import { useEffect, type ReactNode } from 'react';
import { AppFrame } from '@/features/shell/app-frame';
import { I18nProvider } from '@/i18n';
import { keepAppFresh } from '@/platform/updates';
import { followOtherTabs, restoreSession } from '@/session';
import { UiProvider } from '@/ui';

export { CrashScreen as ErrorBoundary } from '@/features/shell/crash-screen';

export default function RootLayout(): ReactNode {
  useEffect(() => {
    void restoreSession();
    followOtherTabs();
    keepAppFresh();
  }, []);
  return (
    <I18nProvider>
      <UiProvider>
        <AppFrame />
      </UiProvider>
    </I18nProvider>
  );
}
