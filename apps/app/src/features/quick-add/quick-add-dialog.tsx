import type { Lead } from '@crm/core/leads';
import { firstOpenStage } from '@crm/core/pipelines';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useStages } from '@/features/pipeline/stages';
import { Dialog } from '@/ui';
import { QuickAddActions, QuickAddFields } from './quick-add-fields';
import { useQuickAdd } from './use-quick-add';

interface QuickAddDialogProps {
  pipelineId: string | undefined;
  initial: { stageId?: string };
  onAdded: (lead: Lead) => void;
  onClose: () => void;
}

export function QuickAddDialog({
  pipelineId,
  initial,
  onAdded,
  onClose,
}: QuickAddDialogProps): ReactNode {
  const { t } = useLingui();
  const firstStage = firstOpenStage(useStages(pipelineId ?? ''));
  const quickAdd = useQuickAdd({ stageId: initial.stageId ?? firstStage?.id }, (lead) => {
    onClose();
    onAdded(lead);
  });
  const { isDirty } = useFormState({ control: quickAdd.form.control });
  return (
    <Dialog
      title={t`Quick add`}
      dirty={isDirty}
      onClose={onClose}
      actions={<QuickAddActions {...quickAdd} onLeave={onClose} />}
    >
      <QuickAddFields {...quickAdd} pipelineId={pipelineId} autoFocus />
    </Dialog>
  );
}
