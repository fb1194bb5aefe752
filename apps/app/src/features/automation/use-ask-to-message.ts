import { mayMessage } from '@crm/core/automation';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useRows } from '@/data';
import { confirm } from '@/ui';

/** Before many leads enter a stage at once: resolves to whether its rules may write to them. */
export function useAskToMessage(): (stageId: string, count: number) => Promise<boolean> {
  const { t } = useLingui();
  const rules = useRows('rules');
  return async (stageId, count) =>
    mayMessage(rules, stageId) &&
    confirm({
      title: plural(count, { one: 'Message # customer?', other: 'Message # customers?' }),
      message: t`This stage has rules that write to the leads that enter it.`,
      confirmLabel: plural(count, { one: 'Message # customer', other: 'Message # customers' }),
      cancelLabel: t`Message no one`,
    });
}
