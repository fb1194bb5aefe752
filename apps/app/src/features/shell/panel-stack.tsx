import { useLingui } from '@lingui/react/macro';
import { Navigator, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useEscapeKey } from '@/platform/escape-key';
import { makeStyles, useLayout } from '@/ui';
import { closeLead } from './lead-route';

const LEAD_ROUTE = 'leads/[id]';

/** Opens a lead as the next screen on phones, and on desktops as a panel over a live section. */
export function PanelStack(): ReactNode {
  const { isPhone } = useLayout();
  if (isPhone) return <Stack screenOptions={{ headerShown: false }} />;
  return (
    <Navigator>
      <Panes />
    </Navigator>
  );
}

function Panes() {
  const { t } = useLingui();
  const { state, descriptors, NavigationContent } = Navigator.useContext();
  const styles = useStyles();
  const visited = state.routes.slice(0, state.index + 1);
  const section = visited.findLast((route) => route.name !== LEAD_ROUTE);
  const top = visited.at(-1);
  const lead = top === section ? undefined : top;
  useEscapeKey(lead && closeLead);
  return (
    <NavigationContent>
      {section && descriptors[section.key]?.render()}
      {lead && (
        <View role="region" aria-label={t`Lead`} style={styles.panel}>
          {descriptors[lead.key]?.render()}
        </View>
      )}
    </NavigationContent>
  );
}

const useStyles = makeStyles(({ colors, shadow }) => ({
  panel: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: 460,
    borderLeftWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadow.overlay,
  },
}));
