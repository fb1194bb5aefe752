import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { fontFamily } from './font';
import { makeStyles, useTheme } from './theme';
import type { ColorName, TextVariant } from './tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Digits of one width, for figures that line up or change in place. */
  tabular?: boolean;
  center?: boolean;
  /** Announces the text as a heading of this level. */
  heading?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  color = 'text',
  tabular,
  center,
  heading,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        styles.base,
        styles[variant],
        { color: colors[color] },
        tabular && styles.tabular,
        center && styles.center,
        style,
      ]}
    />
  );
}

const useStyles = makeStyles(({ type }) => ({
  ...type,
  base: { fontFamily },
  tabular: { fontVariant: ['tabular-nums'] },
  center: { textAlign: 'center' },
}));
