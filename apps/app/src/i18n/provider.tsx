import './polyfills';
import { i18n } from '@lingui/core';
import { compileMessage } from '@lingui/message-utils/compileMessage';
import { I18nProvider as LinguiProvider } from '@lingui/react';
import type { ReactNode } from 'react';

// English is read from the source itself, so a string shows even if no catalog has it yet.
i18n.setMessagesCompiler(compileMessage);
i18n.loadAndActivate({ locale: 'en', messages: {} });

export function I18nProvider({ children }: { children: ReactNode }): ReactNode {
  return <LinguiProvider i18n={i18n}>{children}</LinguiProvider>;
}
