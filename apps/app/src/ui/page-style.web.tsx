import type { ReactNode } from 'react';
import { useTheme } from './theme';

/** What only CSS can say. Text inputs show their focus on the box around them instead. */
export function PageStyle(): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <meta name="theme-color" content={colors.surface} />
      <style>{`
        body { background: ${colors.surface}; caret-color: ${colors.accent}; -webkit-font-smoothing: antialiased; }
        * { scrollbar-width: thin; scrollbar-color: ${colors.border} transparent; }
        :focus-visible { outline: 2px solid ${colors.accent}; outline-offset: -2px; }
        :is(button, a):focus-visible { box-shadow: inset 0 0 0 3px ${colors.surface}; }
        :is(input, textarea, dialog):focus-visible { outline: none; }
        dialog[open] { display: flex; flex-direction: column; width: 100%; height: 100%; max-width: none; max-height: none; overflow: hidden; padding: 0; border: 0; }
        dialog, dialog::backdrop { background: none; }
      `}</style>
    </>
  );
}
