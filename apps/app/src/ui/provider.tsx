import type { ReactNode } from 'react';
import { ConfirmHost } from './confirm';
import { KeyboardProvider } from './keyboard';
import { PageStyle } from './page-style';
import { ThemeProvider } from './theme';
import { ToastHost } from './toast';

export function UiProvider({ children }: { children: ReactNode }): ReactNode {
  return (
    <ThemeProvider>
      <KeyboardProvider>
        <PageStyle />
        {children}
        <ToastHost />
        <ConfirmHost />
      </KeyboardProvider>
    </ThemeProvider>
  );
}
