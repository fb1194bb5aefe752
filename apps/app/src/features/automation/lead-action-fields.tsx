import type { LeadAction } from '@crm/core/automation';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useMemberOptions } from '@/features/lead/owner-options';
import { useStageOptions } from '@/features/pipeline/stages';
import { Select, TextField } from '@/ui';
import { MinutesSelect } from './minutes-select';

export const blankLeadActions = {
  setStage: { type: 'setStage', stageId: '' },
  createTask: { type: 'createTask', text: '', dueInMinutes: 60 },
  assign: { type: 'assign', memberId: null },
  tag: { type: 'tag', tag: '' },
} satisfies Record<LeadAction['type'], LeadAction>;

interface LeadActionFieldsProps {
  action: LeadAction;
  onChange: (action: LeadAction) => void;
  errorOf: (field: string) => string | undefined;
}

/** The fields of an action that bots and rules share. */
export function LeadActionFields({ action, onChange, errorOf }: LeadActionFieldsProps): ReactNode {
  const { t } = useLingui();
  const stages = useStageOptions();
  const members = useMemberOptions();
  switch (action.type) {
    case 'setStage':
      return (
        <Select
          label={t`Stage`}
          options={stages}
          value={action.stageId}
          error={errorOf('stageId')}
          onChange={(stageId) => onChange({ ...action, stageId })}
        />
      );
    case 'createTask':
      return (
        <>
          <TextField
            label={t`Task`}
            value={action.text}
            error={errorOf('text')}
            onChangeText={(text) => onChange({ ...action, text })}
          />
          <MinutesSelect
            label={t`Due in`}
            noneLabel={t`At once`}
            value={action.dueInMinutes}
            onChange={(dueInMinutes) => onChange({ ...action, dueInMinutes })}
          />
        </>
      );
    case 'assign':
      return (
        <Select
          label={t`Assign to`}
          options={[{ value: '', label: t`The next in turn` }, ...members]}
          value={action.memberId ?? ''}
          error={errorOf('memberId')}
          onChange={(memberId) => onChange({ ...action, memberId: memberId || null })}
        />
      );
    case 'tag':
      return (
        <TextField
          label={t`Tag`}
          value={action.tag}
          error={errorOf('tag')}
          onChangeText={(tag) => onChange({ ...action, tag })}
        />
      );
  }
}
