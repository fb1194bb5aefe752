import type { Lead } from '@crm/core/leads';
import { useLingui } from '@lingui/react/macro';
import type { ComponentProps, ReactNode } from 'react';
import { Menu } from '@/ui';
import { useStageOptions } from './stages';
import { useMoveLead } from './use-move-lead';

interface MoveMenuProps {
  lead: Lead;
  trigger: ComponentProps<typeof Menu>['trigger'];
}

/** Does what dragging does, for a keyboard, a screen reader or another pipeline. */
export function MoveMenu({ lead, trigger }: MoveMenuProps): ReactNode {
  const { t } = useLingui();
  const move = useMoveLead();
  const items = useStageOptions(lead.pipelineId).map((option) => ({
    ...option,
    checked: option.value === lead.stageId,
    onSelect: () => void move(lead, option.value),
  }));
  return <Menu title={t`Move to`} items={items} trigger={trigger} />;
}
