import { Slot } from 'expo-router';
import type { ReactNode } from 'react';
import { I18nProvider } from '@/i18n';
import { UiProvider } from '@/ui';

export default function RootLayout(): ReactNode {
  return (
    <I18nProvider>
      <UiProvider>
        <Slot />
      </UiProvider>
    </I18nProvider>
  );
}
