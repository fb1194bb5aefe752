import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { useNow } from '@/data';
import { morningIn, TimeChoice } from '@/features/tasks/quick-times';
import { Button, Dialog, Text } from '@/ui';

interface SendLaterDialogProps {
  onSchedule: (sendAt: number) => Promise<unknown>;
  onClose: () => void;
}

export function SendLaterDialog({ onSchedule, onClose }: SendLaterDialogProps): ReactNode {
  const { t } = useLingui();
  const now = useNow();
  const [sendAt, setSendAt] = useState<number | undefined>(morningIn(1, now));
  const isAhead = sendAt !== undefined && sendAt > now;
  return (
    <Dialog
      title={t`Send later`}
      onClose={onClose}
      actions={
        <Button
          label={t`Schedule`}
          variant="primary"
          disabled={!isAhead}
          onPress={() => isAhead && onSchedule(sendAt).then(onClose)}
        />
      }
    >
      <TimeChoice
        label={t`Send at`}
        value={sendAt}
        error={isAhead ? undefined : t`Choose a time in the future.`}
        onChange={setSendAt}
      />
      <Text
        variant="small"
        color="muted"
      >{t`If the customer writes before then, it is held for you to look at.`}</Text>
    </Dialog>
  );
}
