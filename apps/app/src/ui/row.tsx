import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles } from './theme';

/** Controls side by side. With `wrap` they flow onto more lines. */
export function Row({ wrap, style, ...props }: ViewProps & { wrap?: boolean }): ReactNode {
  const styles = useStyles();
  return <View {...props} style={[styles.row, wrap && styles.wrap, style]} />;
}

/** Takes the room that is left in a `Row`. */
export const grow = { flex: 1 } as const;

const useStyles = makeStyles(({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexWrap: 'wrap' },
}));
