import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useViewer } from '@/data';
import { ReadOnlyBanner } from '@/features/billing/read-only-banner';
import { InboxAlerts } from '@/features/inbox/inbox-alerts';
import { SearchButton } from '@/features/search/search-button';
import { OfflineBar } from '@/features/offline/offline-bar';
import { SignedIn } from '@/session';
import { Avatar, Logo, makeStyles, Text, useLayout } from '@/ui';
import { PanelStack } from './panel-stack';
import { SectionLink } from './section-link';
import { sections } from './sections';

export function SignedInFrame(): ReactNode {
  const { isDesktop } = useLayout();
  const styles = useStyles();
  return (
    <SignedIn>
      <View style={styles.frame}>
        {isDesktop && <Sidebar />}
        <View role="main" style={[styles.main, isDesktop && styles.sheet]}>
          <OfflineBar />
          <ReadOnlyBanner />
          <InboxAlerts />
          <View style={styles.main}>
            <PanelStack />
          </View>
        </View>
      </View>
    </SignedIn>
  );
}

function Sidebar() {
  const { t } = useLingui();
  const { account, member } = useViewer();
  const styles = useStyles();
  return (
    <View role="navigation" aria-label={t`Sections`} style={styles.sidebar}>
      <View style={styles.identity}>
        <Logo size={24} />
        <Text variant="strong" numberOfLines={1} style={styles.main}>
          {account.companyName}
        </Text>
      </View>
      <View style={styles.search}>
        <SearchButton />
      </View>
      {sections.map((section) => (
        <SectionLink key={section.name} section={section} />
      ))}
      <View style={[styles.identity, styles.foot]}>
        <Avatar name={member.name} size={24} />
        <Text variant="small" color="muted" numberOfLines={1} style={styles.main}>
          {member.name}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  frame: { flex: 1, flexDirection: 'row', backgroundColor: colors.canvas },
  main: { flex: 1 },
  sheet: {
    margin: space.sm,
    marginLeft: 0,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.md + 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  sidebar: { width: 196, gap: space.xxs, padding: space.sm },
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    height: 52,
    paddingHorizontal: space.sm,
  },
  search: { marginBottom: space.sm },
  foot: { marginTop: 'auto' },
}));
