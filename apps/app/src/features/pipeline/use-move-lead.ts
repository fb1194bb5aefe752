import { continueLead, moveLead, type Lead } from '@crm/core/leads';
import { newId } from '@crm/core/values';
import { useLingui } from '@lingui/react/macro';
import { useClient, useMutate } from '@/data';
import { confirm } from '@/ui';

export function useMoveLead(): (lead: Lead, stageId: string) => Promise<void> {
  const { t } = useLingui();
  const { replica } = useClient();
  const mutate = useMutate();

  return async ({ id: leadId, stageId: fromId }, stageId) => {
    const [from, to] = [fromId, stageId].map((id) => replica.table('stages').get(id));
    if (!from || !to || from === to) return;
    if (from.kind !== 'won' || to.kind === 'won' || to.pipelineId === from.pipelineId) {
      await mutate(moveLead, { leadId, stageId });
      return;
    }
    const stage = to.name;
    const continues = await confirm({
      title: t`Continue as a new lead?`,
      message: t`This sale stays won, and a linked lead with no value starts in ${stage}. To move the sale itself, reopen it first.`,
      confirmLabel: t`Continue as a new lead`,
    });
    if (continues) await mutate(continueLead, { id: newId(), leadId, stageId });
  };
}
