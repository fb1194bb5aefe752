import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { makeStyles } from './theme';
import { speechCorners } from './tokens';

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  /** Says what to do next. */
  message?: string;
  /** The buttons that do it. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView contentContainerStyle={styles.frame}>
      <View style={styles.emblem}>
        <Icon icon={icon} color="accent" size={26} />
      </View>
      <Text variant="heading" heading={2} center>
        {title}
      </Text>
      {message && (
        <Text color="muted" center style={styles.message}>
          {message}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  frame: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
  },
  emblem: {
    padding: space.lg,
    marginBottom: space.sm,
    backgroundColor: colors.accentSoft,
    ...speechCorners(29),
  },
  message: { maxWidth: 340 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space.sm,
    marginTop: space.md,
  },
}));
