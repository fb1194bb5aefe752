import { contactTargets, MAX_CHOICES, type Step } from '@crm/core/automation';
import { inOrder } from '@crm/core/values';
import { useLingui } from '@lingui/react/macro';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useRows } from '@/data';
import { Button, grow, IconButton, Row, Select, TextField, type SelectOption } from '@/ui';
import { LeadActionFields } from './lead-action-fields';
import { MinutesSelect } from './minutes-select';

interface StepFieldsProps<Kind extends Step = Step> {
  step: Kind;
  /** The steps after this one, which a jump may go to. */
  later: SelectOption<number | null>[];
  onChange: (step: Step) => void;
  errorOf: (field: string) => string | undefined;
}

export function StepFields(props: StepFieldsProps): ReactNode {
  const { step, onChange, errorOf } = props;
  const { t } = useLingui();
  if (step.type === 'end') return null;
  if (step.type === 'waitReply') return <WaitFields {...props} step={step} />;
  if (step.type !== 'send' && step.type !== 'ask') {
    return (
      <LeadActionFields
        action={step}
        errorOf={errorOf}
        onChange={(action) => onChange({ ...step, ...action })}
      />
    );
  }
  return (
    <>
      <TextField
        label={t`Text`}
        multiline
        value={step.text}
        error={errorOf('text')}
        onChangeText={(text) => onChange({ ...step, text })}
      />
      {step.type === 'ask' && <Choices {...props} step={step} />}
      {step.type === 'ask' && <WaitFields {...props} step={step} />}
    </>
  );
}

function Choices({
  step,
  later,
  onChange,
  errorOf,
}: StepFieldsProps<Extract<Step, { type: 'ask' }>>) {
  const { t } = useLingui();
  const set = (choices: typeof step.choices) => onChange({ ...step, choices });
  return (
    <>
      {step.choices.map((choice, index) => {
        const number = index + 1;
        const change = (fields: Partial<typeof choice>) =>
          set(step.choices.map((other) => (other === choice ? { ...choice, ...fields } : other)));
        return (
          <Row key={index} style={{ alignItems: 'flex-end' }}>
            <TextField
              label={t`Choice ${number}`}
              value={choice.label}
              error={errorOf(`choices.${index}.label`)}
              onChangeText={(label) => change({ label })}
              style={grow}
            />
            <Select
              label={t`Then`}
              options={[{ value: null, label: t`Next step` }, ...later]}
              value={choice.goTo ?? null}
              onChange={(goTo) => change({ goTo })}
              style={grow}
            />
            <IconButton
              icon={X}
              label={t`Remove choice ${number}`}
              disabled={step.choices.length <= 2}
              onPress={() => set(step.choices.filter((other) => other !== choice))}
            />
          </Row>
        );
      })}
      <Row>
        <Button
          icon={Plus}
          label={t`Add a choice`}
          variant="ghost"
          disabled={step.choices.length >= MAX_CHOICES}
          onPress={() => set([...step.choices, { label: '' }])}
        />
      </Row>
    </>
  );
}

function WaitFields({
  step,
  later,
  onChange,
}: StepFieldsProps<Extract<Step, { type: 'ask' | 'waitReply' }>>) {
  const { t } = useLingui();
  const names = { name: t`Name`, phone: t`Phone`, email: t`E-mail`, company: t`Company` };
  const targets = [
    { value: null, label: t`Nowhere` },
    ...contactTargets.map((value) => ({ value, label: names[value] })),
    ...inOrder(useRows('customFields')).map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <>
      <Row>
        <Select
          label={t`Save the answer to`}
          options={targets}
          value={step.saveTo ?? null}
          onChange={(saveTo) => onChange({ ...step, saveTo })}
          style={grow}
        />
        <MinutesSelect
          label={t`Wait at most`}
          noneLabel={t`No limit`}
          value={step.timeoutMinutes}
          onChange={(timeoutMinutes) => onChange({ ...step, timeoutMinutes })}
          style={grow}
        />
      </Row>
      {Boolean(step.timeoutMinutes) && (
        <Select
          label={t`With no answer by then`}
          options={[{ value: null, label: t`End the bot` }, ...later]}
          value={step.timeoutGoTo ?? null}
          onChange={(timeoutGoTo) => onChange({ ...step, timeoutGoTo })}
        />
      )}
    </>
  );
}
