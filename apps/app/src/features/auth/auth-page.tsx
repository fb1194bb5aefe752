import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePageTitle } from '@/platform/page-title';
import { ChannelIcon, FormScrollView, Logo, makeStyles, Pressable, Text, useLayout } from '@/ui';
import { WelcomePicture } from './welcome-picture';

const PRODUCT = 'Messenger Sales CRM';
const CHANNELS = ['whatsapp', 'instagram', 'messenger', 'telegram', 'sms', 'email'] as const;

interface AuthPageProps {
  title: string;
  lead?: string;
  /** The front page: a larger title, and the picture on phones too. */
  isFront?: boolean;
  children: ReactNode;
}

/** The frame of every screen shown before sign-in. */
export function AuthPage({ title, lead, isFront, children }: AuthPageProps): ReactNode {
  const { t } = useLingui();
  const { isPhone } = useLayout();
  const styles = useStyles();
  usePageTitle(title);
  const picture = (
    <View style={styles.stage}>
      <WelcomePicture />
      <View aria-hidden style={styles.channels}>
        {CHANNELS.map((channel) => (
          <ChannelIcon key={channel} channel={channel} size={26} decorative />
        ))}
      </View>
    </View>
  );
  return (
    <View role="main" style={styles.page}>
      <FormScrollView style={styles.side} contentContainerStyle={styles.content}>
        <Pressable href="/welcome" aria-label={t`${PRODUCT}: start page`} style={styles.brand}>
          <Logo />
          <Text variant="heading">{PRODUCT}</Text>
        </Pressable>
        {isPhone && isFront && picture}
        <View style={styles.column}>
          <View style={styles.titles}>
            <Text variant={isFront ? 'display' : 'title'} heading={1}>
              {title}
            </Text>
            {lead && <Text color="muted">{lead}</Text>}
          </View>
          {children}
        </View>
      </FormScrollView>
      {!isPhone && picture}
    </View>
  );
}

const useStyles = makeStyles(({ colors, layout: { isPhone }, radius, space, target }) => ({
  page: { flex: 1, flexDirection: 'row', backgroundColor: colors.surface },
  side: { flex: 1 },
  content: { flexGrow: 1, gap: space.lg, padding: isPhone ? space.lg : space.xl },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.sm + 2,
    minHeight: target,
    marginLeft: -space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
  },
  column: {
    width: '100%',
    maxWidth: isPhone ? 480 : 360,
    alignSelf: 'center',
    gap: space.lg,
    ...(!isPhone && { marginVertical: 'auto', paddingBottom: space.xxl * 2 }),
  },
  titles: { gap: space.sm, marginVertical: space.sm },
  stage: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: isPhone ? space.xl : space.xxl,
    padding: isPhone ? space.lg : space.xl,
    backgroundColor: colors.canvas,
    borderRadius: 28,
    borderBottomLeftRadius: radius.tail,
    ...(isPhone ? { flexGrow: 1 } : { width: '50%', margin: space.md }),
  },
  channels: { flexDirection: 'row', gap: space.md },
}));
