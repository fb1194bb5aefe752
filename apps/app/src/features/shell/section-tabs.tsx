import { useLingui } from '@lingui/react/macro';
import { usePathname } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { PauseUpdates } from '@/data';
import { makeStyles, useLayout } from '@/ui';
import { SectionLink } from './section-link';
import { sections, useCurrentSection } from './sections';

// On the web the navigator only draws other tabs behind, where Tab and screen readers still go.
const hidden = Platform.select<object>({ web: { visibility: 'hidden' } });

/** Keeps each section mounted, so that it is as it was left. */
export function SectionTabs(): ReactNode {
  const current = useCurrentSection();
  return (
    <Tabs
      backBehavior="fullHistory"
      screenOptions={({ route }) => ({
        headerShown: false,
        sceneStyle: route.name === current.name ? undefined : hidden,
      })}
      screenLayout={({ route, children }) => (
        <PauseUpdates isPaused={route.name !== current.name}>{children}</PauseUpdates>
      )}
      tabBar={() => <TabBar />}
    >
      {sections.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

function TabBar() {
  const { t } = useLingui();
  const { isDesktop } = useLayout();
  const styles = useStyles();
  const pathname = usePathname();
  const isInDetail = sections.some(({ name }) => pathname.startsWith(`/${name}/`));
  if (isDesktop || isInDetail) return null;
  return (
    <View role="navigation" aria-label={t`Sections`} style={styles.bar}>
      {sections.map((section) => (
        <SectionLink key={section.name} section={section} />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
