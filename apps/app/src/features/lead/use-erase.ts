import { useLingui } from '@lingui/react/macro';
import { useServerButton } from '@/data';
import { confirm } from '@/ui';

/** Through the API, since the contact may have old leads that no device holds. */
export function useErase(): (contact: { id: string; name: string }) => Promise<boolean> {
  const { t } = useLingui();
  const press = useServerButton();
  return async ({ id, name }) => {
    const isConfirmed = await confirm({
      title: t`Erase ${name} for good?`,
      message: t`All their leads, messages, files, notes and tasks are destroyed. This cannot be undone.`,
      confirmLabel: t`Erase`,
      destructive: true,
    });
    return isConfirmed && (await press('DELETE', `/contacts/${id}`)) !== undefined;
  };
}
