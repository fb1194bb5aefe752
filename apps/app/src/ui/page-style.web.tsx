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
        :is(input, textarea):focus-visible { outline: none; }
      `}</style>
    </>
  );
}
