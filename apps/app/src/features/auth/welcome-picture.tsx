import { useLingui } from '@lingui/react/macro';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatMoney } from '@/i18n';
import { Avatar, ChannelIcon, Icon, makeStyles, speechCorners, StageIcon, Text } from '@/ui';

const CUSTOMER = 'Ana Ruiz';

/** The product in one picture: a customer writes, someone answers, the deal is won. */
export function WelcomePicture(): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.picture}>
      <View style={styles.question}>
        <Avatar name={CUSTOMER} badge={<ChannelIcon channel="whatsapp" size={16} />} />
        <View style={[styles.bubble, styles.incoming]}>
          <Text>{t`Is the oak table still available?`}</Text>
        </View>
      </View>
      <View style={[styles.bubble, styles.outgoing]}>
        <Text style={styles.grow}>{t`It is! We can deliver on Friday.`}</Text>
        <Icon icon={CheckCheck} color="accent" size={16} />
      </View>
      <View style={styles.card}>
        <View style={styles.row}>
          <Text variant="strong">{CUSTOMER}</Text>
          <Text variant="strong" color="success" tabular>
            {formatMoney(125_000, 'EUR')}
          </Text>
        </View>
        <View style={styles.row}>
          {[0.2, 0.5, 0.8].map((progress) => (
            <View key={progress} style={styles.step}>
              <StageIcon kind="open" progress={progress} size={18} />
              <View style={styles.line} />
            </View>
          ))}
          <StageIcon kind="won" size={18} />
          <Text variant="label" color="success">{t`Won`}</Text>
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, space }) => ({
  picture: { width: '100%', maxWidth: 360, gap: space.md },
  question: { flexDirection: 'row', alignItems: 'flex-end', gap: space.md },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.sm + 2,
    boxShadow: shadow.card,
  },
  incoming: { backgroundColor: colors.bubbleIn, ...speechCorners(radius.lg) },
  outgoing: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    alignSelf: 'flex-end',
    gap: space.sm,
    maxWidth: '92%',
    borderRadius: radius.lg,
    borderBottomRightRadius: radius.tail,
    backgroundColor: colors.bubbleOut,
  },
  grow: { flexShrink: 1 },
  card: {
    gap: space.md,
    marginTop: space.md,
    padding: space.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.raised,
    boxShadow: shadow.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 6 },
  step: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  line: { flex: 1, height: 1, backgroundColor: colors.borderStrong },
}));
