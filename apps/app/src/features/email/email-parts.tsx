import type { Envelope } from '@crm/core/messaging';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { Button, Text } from '@/ui';

export function EmailHeading({ envelope: { subject, cc } }: { envelope: Envelope }): ReactNode {
  const { t } = useLingui();
  const copied = cc.join(', ');
  return (
    <>
      {subject !== '' && <Text variant="strong">{subject}</Text>}
      {copied !== '' && <Text variant="caption" color="muted">{t`Cc: ${copied}`}</Text>}
    </>
  );
}

export function QuotedHistory({ text }: { text: string }): ReactNode {
  const { t } = useLingui();
  const [isShown, setShown] = useState(false);
  return (
    <>
      <Button
        variant="ghost"
        label={isShown ? t`Hide quoted text` : t`Show quoted text`}
        aria-expanded={isShown}
        onPress={() => setShown(!isShown)}
        style={{ alignSelf: 'flex-start', paddingHorizontal: 0 }}
      />
      {isShown && (
        <Text variant="small" color="muted" selectable>
          {text}
        </Text>
      )}
    </>
  );
}
