import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, makeStyles, Pressable, speechCorners, Text, useLayout } from '@/ui';
import { useCurrentSection, type Section } from './sections';

/** A bottom tab on phones and a sidebar row on desktops. */
export function SectionLink({ section }: { section: Section }): ReactNode {
  const { t } = useLingui();
  const { isPhone } = useLayout();
  const styles = useStyles();
  const isCurrent = useCurrentSection() === section;
  const title = t(section.title);
  return (
    <Pressable
      href={`/${section.name}`}
      aria-label={title}
      aria-current={isCurrent ? 'page' : undefined}
      accessibilityState={{ selected: isCurrent }}
      style={isPhone ? styles.tab : [styles.row, isCurrent && styles.currentRow]}
      hoverStyle={isPhone ? styles.activeTab : undefined}
    >
      <View style={isPhone && [styles.bubble, isCurrent && styles.currentBubble]}>
        <Icon icon={section.icon} color={isCurrent ? 'accent' : 'muted'} size={isPhone ? 22 : 18} />
      </View>
      <Text
        variant={isPhone ? 'caption' : 'body'}
        color={isCurrent ? 'text' : 'muted'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </Text>
      {section.Badge && (
        <View style={isPhone ? styles.tabBadge : styles.rowBadge}>
          <section.Badge />
        </View>
      )}
    </Pressable>
  );
}

const useStyles = makeStyles(({ colors, radius, space, target }) => ({
  tab: { flex: 1, alignItems: 'center', gap: space.xxs, paddingVertical: space.xs + 2 },
  activeTab: { opacity: 0.85 },
  bubble: { paddingHorizontal: space.lg, paddingVertical: space.xs, ...speechCorners(15) },
  currentBubble: { backgroundColor: colors.accentSoft },
  tabBadge: { position: 'absolute', top: space.xxs, left: '50%', marginLeft: space.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + 2,
    minHeight: target,
    paddingHorizontal: space.sm + 2,
    borderRadius: radius.md,
  },
  currentRow: { backgroundColor: colors.pressed },
  rowBadge: { marginLeft: 'auto' },
  title: { fontWeight: '500' },
}));
