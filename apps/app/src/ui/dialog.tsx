import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useUnsavedWork } from '@/platform/unsaved-work';
import { confirm } from './confirm';
import { Overlay } from './overlay';
import { SheetHeader } from './sheet-header';
import { makeStyles } from './theme';

interface DialogProps {
  title: string;
  onClose: () => void;
  /** Something was typed, so closing asks first. */
  dirty?: boolean;
  /** Buttons, the main one last. They stay in view while the content scrolls. */
  actions?: ReactNode;
  /** On a desktop. */
  width?: number;
  /** The content is a list that scrolls by itself. */
  holdsList?: boolean;
  children: ReactNode;
}

/** Open for as long as it is mounted, so a form inside starts afresh each time. */
export function Dialog({
  title,
  onClose,
  dirty = false,
  actions,
  width,
  holdsList,
  children,
}: DialogProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  useUnsavedWork(dirty);

  async function requestClose() {
    const mayClose =
      !dirty ||
      (await confirm({
        title: t`Discard what you typed?`,
        confirmLabel: t`Discard`,
        cancelLabel: t`Keep editing`,
        destructive: true,
      }));
    if (mayClose) onClose();
  }

  return (
    <Overlay label={title} width={width} onDismiss={requestClose}>
      <SheetHeader title={title} onClose={requestClose} />
      {holdsList ? (
        <View style={styles.list}>{children}</View>
      ) : (
        <ScrollView contentContainerStyle={styles.body} keyboardShouldPersistTaps="handled">
          {children}
        </ScrollView>
      )}
      {actions && <View style={styles.actions}>{actions}</View>}
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors, layout, space }) => ({
  body: { gap: space.md, padding: space.lg, paddingTop: space.sm },
  list: { height: 480, flexShrink: 1 },
  actions: {
    flexDirection: layout.isPhone ? 'column-reverse' : 'row',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
