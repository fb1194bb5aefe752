import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createSlot, useSlot } from '@/platform/slot';
import { Button } from './button';
import { Overlay } from './overlay';
import { Text } from './text';
import { makeStyles } from './theme';

interface Question {
  title: string;
  message?: string;
  /** Names the action ("Delete"), never "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

const asked = createSlot<(Question & { answer: (isConfirmed: boolean) => void }) | null>(null);

/** Resolves to whether the user agreed. */
export function confirm(question: Question): Promise<boolean> {
  asked.get()?.answer(false);
  return new Promise((resolve) => {
    asked.set({
      ...question,
      answer(isConfirmed) {
        asked.set(null);
        resolve(isConfirmed);
      },
    });
  });
}

export function ConfirmHost(): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const question = useSlot(asked);
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel, destructive, answer } = question;
  return (
    <Overlay label={title} width={400} onDismiss={() => answer(false)}>
      <ScrollView contentContainerStyle={styles.body} keyboardShouldPersistTaps="handled">
        <Text variant="heading" heading={2}>
          {title}
        </Text>
        {message && <Text color="muted">{message}</Text>}
        <View style={styles.answers}>
          <Button label={cancelLabel ?? t`Cancel`} onPress={() => answer(false)} />
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            onPress={() => answer(true)}
          />
        </View>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = makeStyles(({ layout, space }) => ({
  body: { gap: space.sm, padding: space.lg, paddingTop: space.lg + space.xs },
  answers: {
    flexDirection: layout.isPhone ? 'column-reverse' : 'row',
    justifyContent: 'flex-end',
    gap: space.sm,
    marginTop: space.md,
  },
}));
