import { useLingui } from '@lingui/react/macro';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from './button';
import { Text } from './text';
import { makeStyles } from './theme';

export function SheetHeader({ title, onClose }: { title: string; onClose: () => void }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Text variant="heading" heading={2} style={styles.title}>
        {title}
      </Text>
      <IconButton icon={X} label={t`Close`} onPress={onClose} />
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  title: { flex: 1 },
}));
