import { useLingui } from '@lingui/react/macro';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { Button, Dialog, IconButton, Text, TextField } from '@/ui';

export interface Secret {
  title: string;
  message: string;
  values: { label: string; value: string }[];
}

/** Shows what the server hands out only once, such as a key or a link, for copying. */
export function SecretDialog({
  title,
  message,
  values,
  onClose,
}: Secret & { onClose: () => void }): ReactNode {
  const { t } = useLingui();
  const [copied, setCopied] = useState<string>();
  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={<Button label={t`Done`} variant="primary" onPress={onClose} />}
    >
      <Text>{message}</Text>
      {values.map(({ label, value }) => (
        <TextField
          key={label}
          label={label}
          value={value}
          readOnly
          selectTextOnFocus
          trailing={
            <IconButton
              icon={copied === value ? Check : Copy}
              label={copied === value ? t`Copied` : t`Copy`}
              onPress={async () => (await setStringAsync(value)) && setCopied(value)}
            />
          }
        />
      ))}
    </Dialog>
  );
}
