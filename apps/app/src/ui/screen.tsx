import { useLingui } from '@lingui/react/macro';
import { router, type Href } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from './button';
import { FormScrollView } from './keyboard';
import { Text } from './text';
import { makeStyles, useLayout } from './theme';

interface ScreenProps {
  /** Usually a `Header`. It stays put while the content scrolls. */
  header?: ReactNode;
  /** A padded, scrolling column of readable width. Leave it off around a virtualised list. */
  scroll?: boolean;
  children: ReactNode;
}

/** A screen or a desktop pane. The shell has already kept it clear of the system's bars. */
export function Screen({ header, scroll, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      {header}
      {scroll ? (
        <FormScrollView contentContainerStyle={styles.column}>{children}</FormScrollView>
      ) : (
        children
      )}
    </View>
  );
}

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Shows Back on phones. It leads here when the screen was opened from a link. */
  back?: Href;
  leading?: ReactNode;
  actions?: ReactNode;
  /** Drawn beside the title, such as a picker. */
  children?: ReactNode;
}

export function Header({
  title,
  subtitle,
  back,
  leading,
  actions,
  children,
}: HeaderProps): ReactNode {
  const { t } = useLingui();
  const { isPhone } = useLayout();
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {back && isPhone && (
        <IconButton
          icon={ArrowLeft}
          label={t`Back`}
          onPress={() => goBack(back)}
          style={styles.back}
        />
      )}
      {leading}
      <View style={styles.titles}>
        <Text variant={isPhone && !back ? 'title' : 'heading'} heading={1} numberOfLines={1}>
          {title}
        </Text>
        {subtitle && (
          <Text variant="caption" color="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

export function goBack(fallback: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

const useStyles = makeStyles(({ colors, layout, space }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  column: {
    width: '100%',
    maxWidth: 720,
    gap: space.xl,
    padding: layout.isPhone ? space.lg : space.xl,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: layout.isPhone ? 56 : 52,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  back: { marginLeft: -space.md, marginRight: -space.sm },
  titles: { flexShrink: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginLeft: 'auto' },
}));
