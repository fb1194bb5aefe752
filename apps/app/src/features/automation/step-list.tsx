import { MAX_STEPS, pickSteps, type Step } from '@crm/core/automation';
import { useLingui } from '@lingui/react/macro';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, grow, IconButton, InlineError, makeStyles, Menu, Row, Text } from '@/ui';
import { actionNames } from './action-names';
import { blankLeadActions } from './lead-action-fields';
import { MinutesSelect } from './minutes-select';
import { StepFields } from './step-fields';

const blankSteps: Record<Step['type'], Step> = {
  send: { type: 'send', text: '' },
  waitReply: { type: 'waitReply' },
  ask: { type: 'ask', text: '', choices: [{ label: '' }, { label: '' }] },
  ...blankLeadActions,
  end: { type: 'end' },
};

interface StepListProps {
  steps: Step[];
  onChange: (steps: Step[]) => void;
  errorOf: (path: string) => string | undefined;
}

export function StepList({ steps, onChange, errorOf }: StepListProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const titles = steps.map((step, index) => `${index + 1}. ${t(actionNames[step.type])}`);
  const indexes = steps.map((_, index) => index);
  const swap = (a: number, b: number) =>
    onChange(
      pickSteps(
        steps,
        indexes.map((index) => (index === a ? b : index === b ? a : index)),
      ),
    );
  return (
    <>
      {steps.map((step, index) => {
        const title = titles[index] ?? '';
        const jumpError = errorOf(`steps.${index}.type`);
        const change = (changed: Step) =>
          onChange(steps.map((other, place) => (place === index ? changed : other)));
        const items = [
          {
            label: t`Move up`,
            icon: ArrowUp,
            disabled: index === 0,
            onSelect: () => swap(index, index - 1),
          },
          {
            label: t`Move down`,
            icon: ArrowDown,
            disabled: index === steps.length - 1,
            onSelect: () => swap(index, index + 1),
          },
          {
            label: t`Remove`,
            icon: Trash,
            destructive: true,
            onSelect: () =>
              onChange(
                pickSteps(
                  steps,
                  indexes.filter((other) => other !== index),
                ),
              ),
          },
        ];
        return (
          <View key={index} role="group" aria-label={title} style={styles.step}>
            <Row>
              <Text variant="strong" style={grow}>
                {title}
              </Text>
              <MinutesSelect
                hideLabel
                label={t`Wait before this step`}
                noneLabel={t`No delay`}
                value={step.delayMinutes}
                onChange={(delayMinutes) => change({ ...step, delayMinutes })}
                style={styles.delay}
              />
              <Menu
                title={title}
                items={items}
                trigger={(props) => (
                  <IconButton {...props} icon={Ellipsis} label={t`Options for ${title}`} />
                )}
              />
            </Row>
            <StepFields
              step={step}
              later={titles.map((label, value) => ({ label, value })).slice(index + 1)}
              onChange={change}
              errorOf={(field) => errorOf(`steps.${index}.${field}`)}
            />
            {jumpError && <InlineError message={jumpError} />}
          </View>
        );
      })}
      <Menu
        title={t`Add step`}
        items={Object.values(blankSteps).map((step) => ({
          label: t(actionNames[step.type]),
          onSelect: () => onChange([...steps, step]),
        }))}
        trigger={(props) => (
          <Button {...props} icon={Plus} label={t`Add step`} disabled={steps.length >= MAX_STEPS} />
        )}
      />
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  step: {
    gap: space.sm,
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.border,
    backgroundColor: colors.sunken,
  },
  delay: { width: 124 },
}));
