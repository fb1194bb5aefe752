import { useLingui } from '@lingui/react/macro';
import { failureOf, useServerAction } from '@/data';
import { useSentence } from '@/i18n';
import { confirm, toast } from '@/ui';

/** Through the API, since the contact may have old leads that no device holds. */
export function useErase(): (contact: { id: string; name: string }) => Promise<boolean> {
  const { t } = useLingui();
  const sentence = useSentence();
  const call = useServerAction();
  return async ({ id, name }) => {
    const isConfirmed = await confirm({
      title: t`Erase ${name} for good?`,
      message: t`All their leads, messages, files, notes and tasks are destroyed. This cannot be undone.`,
      confirmLabel: t`Erase`,
      destructive: true,
    });
    if (!isConfirmed) return false;
    try {
      await call('DELETE', `/contacts/${id}`);
      return true;
    } catch (error) {
      toast(sentence(failureOf(error)));
      return false;
    }
  };
}
