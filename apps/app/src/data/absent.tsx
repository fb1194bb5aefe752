import { useLingui } from '@lingui/react/macro';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { Button, EmptyState } from '@/ui';
import type { Absent } from './use-lead';

/** In place of a lead or a chat that is not on the device. */
export function AbsentLead({ status, retry }: Absent): ReactNode {
  const { t } = useLingui();
  if (status === 'loading') return null;
  if (status === 'missing') {
    return (
      <EmptyState
        icon={SearchX}
        title={t`Nothing to show`}
        message={t`It was erased, or it is not yours to see.`}
      />
    );
  }
  return (
    <EmptyState
      icon={CloudOff}
      title={t`Not on this device`}
      message={t`Older leads come from the server, which cannot be reached.`}
    >
      <Button label={t`Retry`} onPress={retry} />
    </EmptyState>
  );
}
