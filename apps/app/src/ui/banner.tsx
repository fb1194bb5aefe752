import { useLingui } from '@lingui/react/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSentence } from '@/i18n';
import { Button } from './button';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { makeStyles, useTheme } from './theme';
import { tones, type Tone } from './tones';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: Glyph;
  /** Buttons. They move under the text when the row is narrow. */
  children?: ReactNode;
}

export function Banner({
  message,
  title,
  tone = 'neutral',
  icon,
  children,
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { ink, ground } = tones[tone];
  return (
    <View
      role={tone === 'danger' || tone === 'warning' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: colors[ground] }]}
    >
      <View style={styles.notice}>
        {icon && <Icon icon={icon} color={ink} size={18} />}
        <View style={styles.words}>
          {title && <Text variant="strong">{title}</Text>}
          <Text variant="small">{message}</Text>
        </View>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

interface InlineErrorProps {
  /** A sentence from the rules or the server, in English; it is translated here. */
  message: string;
  onRetry?: () => void;
}

export function InlineError({ message, onRetry }: InlineErrorProps): ReactNode {
  const { t } = useLingui();
  const translate = useSentence();
  return (
    <Banner tone="danger" icon={CircleAlert} message={translate(message)}>
      {onRetry && <Button label={t`Retry`} onPress={onRetry} />}
    </Banner>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.md,
  },
  notice: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, flexBasis: 200, gap: space.sm },
  words: { flex: 1 },
  actions: { flexDirection: 'row', flexShrink: 1, flexWrap: 'wrap', gap: space.sm },
}));
