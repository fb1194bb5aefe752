import { deleteRule, saveRule, type Rule, type RuleAction } from '@crm/core/automation';
import { leadSources } from '@crm/core/leads';
import { channels } from '@crm/core/messaging';
import { parseAmount } from '@crm/core/values';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { useClient, useRow, useRows } from '@/data';
import { useSourceName } from '@/features/lead/source-name';
import { decimalMark, formatTypedAmount } from '@/i18n';
import { Button, Dialog, grow, InlineError, Row, Select, Switch, Text, TextField } from '@/ui';
import { actionNames } from './action-names';
import { blankLeadActions, LeadActionFields } from './lead-action-fields';
import { MinutesSelect } from './minutes-select';
import { useEditor } from './use-editor';

const blankActions: Record<RuleAction['type'], RuleAction> = {
  launchBot: { type: 'launchBot', botId: '' },
  sendTemplate: { type: 'sendTemplate', templateId: '' },
  ...blankLeadActions,
};

export function RuleEditor({
  initial,
  onClose,
}: {
  initial: Rule;
  onClose: () => void;
}): ReactNode {
  const { t } = useLingui();
  const client = useClient();
  const isSaved = useRow('rules', initial.id) !== undefined;
  const { value: rule, change, isDirty, attempt, errorOf, failure } = useEditor(initial);
  const { trigger, action } = rule;
  const name = rule.name.trim() || t(actionNames[action.type]);
  const closeAfter = async (work: () => Promise<unknown>) => (await attempt(work)) && onClose();
  const triggers = [
    { value: 'enter', label: t`A lead enters this stage` },
    { value: 'message', label: t`The customer writes` },
    { value: 'idle', label: t`Nothing happens for a while` },
  ] as const;
  const actions = (
    <>
      {isSaved && (
        <Button
          label={t`Delete`}
          variant="danger"
          onPress={() => closeAfter(() => client.mutate(deleteRule, { id: rule.id }))}
        />
      )}
      <Button
        label={t`Save`}
        variant="primary"
        onPress={() => closeAfter(() => client.mutate(saveRule, { ...rule, name }))}
      />
    </>
  );
  return (
    <Dialog
      title={isSaved ? t`Edit rule` : t`New rule`}
      width={520}
      dirty={isDirty}
      onClose={onClose}
      actions={actions}
    >
      <Select
        label={t`When`}
        options={triggers}
        value={trigger.type}
        onChange={(type) =>
          change({ trigger: type === 'idle' ? { type, minutes: 1440 } : { type } })
        }
      />
      {trigger.type === 'idle' && (
        <MinutesSelect
          label={t`For`}
          value={trigger.minutes}
          onChange={(minutes) => change({ trigger: { ...trigger, minutes } })}
        />
      )}
      <Select
        label={t`Then`}
        options={Object.values(blankActions).map(({ type }) => ({
          value: type,
          label: t(actionNames[type]),
        }))}
        value={action.type}
        onChange={(type) => change({ action: blankActions[type] })}
      />
      <ActionFields
        action={action}
        errorOf={(field) => errorOf(`action.${field}`)}
        onChange={(changed) => change({ action: changed })}
      />
      <Conditions
        conditions={rule.conditions}
        errorOf={(field) => errorOf(`conditions.${field}`)}
        onChange={(changed) => change({ conditions: { ...rule.conditions, ...changed } })}
      />
      <TextField
        label={t`Name in the timeline`}
        placeholder={name}
        value={rule.name}
        error={errorOf('name')}
        onChangeText={(typed) => change({ name: typed })}
      />
      <Switch label={t`Active`} checked={rule.active} onChange={(active) => change({ active })} />
      <Text
        variant="small"
        color="muted"
      >{t`A rule applies from now on. It leaves the leads already here alone until something happens to them.`}</Text>
      {failure && <InlineError message={failure} />}
    </Dialog>
  );
}

interface PartProps<Value> {
  onChange: (value: Value) => void;
  errorOf: (field: string) => string | undefined;
}

function ActionFields({
  action,
  onChange,
  errorOf,
}: PartProps<RuleAction> & { action: RuleAction }) {
  const { t } = useLingui();
  const asOptions = (rows: readonly { id: string; name: string }[]) =>
    rows.map(({ id, name }) => ({ value: id, label: name }));
  const bots = asOptions(useRows('bots').filter(({ active }) => active));
  const templates = asOptions(useRows('templates'));
  const hintIfNone = (options: unknown[]) =>
    options.length === 0 ? t`Make one in Settings first.` : undefined;
  if (action.type === 'launchBot') {
    return (
      <Select
        label={t`Bot`}
        options={bots}
        hint={hintIfNone(bots)}
        value={action.botId}
        error={errorOf('botId')}
        onChange={(botId) => onChange({ ...action, botId })}
      />
    );
  }
  if (action.type === 'sendTemplate') {
    return (
      <Select
        label={t`Template`}
        options={templates}
        hint={hintIfNone(templates)}
        value={action.templateId}
        error={errorOf('templateId')}
        onChange={(templateId) => onChange({ ...action, templateId })}
      />
    );
  }
  return <LeadActionFields action={action} onChange={onChange} errorOf={errorOf} />;
}

function Conditions({
  conditions,
  onChange,
  errorOf,
}: PartProps<Partial<Rule['conditions']>> & Pick<Rule, 'conditions'>) {
  const { t } = useLingui();
  const nameOf = useSourceName();
  const [typedValue, setTypedValue] = useState(
    conditions.minValue ? formatTypedAmount(conditions.minValue) : '',
  );
  const any = { value: null, label: t`Any` };
  const named = <Value extends Parameters<typeof nameOf>[0]>(values: readonly Value[]) => [
    any,
    ...values.map((value) => ({ value, label: nameOf(value) })),
  ];
  const hours = [
    any,
    { value: 'inside', label: t`Inside working hours` },
    { value: 'outside', label: t`Outside working hours` },
  ] as const;

  function typeValue(typed: string) {
    setTypedValue(typed);
    onChange({ minValue: parseAmount(typed, decimalMark) });
  }
  return (
    <>
      <Text variant="strong" heading={3}>{t`Only if`}</Text>
      <Row>
        <Select
          label={t`Channel`}
          options={named(channels)}
          value={conditions.channel ?? null}
          onChange={(channel) => onChange({ channel })}
          style={grow}
        />
        <Select
          label={t`Source`}
          options={named(leadSources)}
          value={conditions.source ?? null}
          onChange={(source) => onChange({ source })}
          style={grow}
        />
      </Row>
      <Row style={{ alignItems: 'flex-start' }}>
        <TextField
          label={t`Has the tag`}
          value={conditions.tag ?? ''}
          error={errorOf('tag')}
          onChangeText={(tag) => onChange({ tag })}
          style={grow}
        />
        <TextField
          label={t`Value at least`}
          kind="money"
          value={typedValue}
          error={errorOf('minValue')}
          onChangeText={typeValue}
          style={grow}
        />
      </Row>
      <Select
        label={t`Time`}
        options={hours}
        value={conditions.hours ?? null}
        onChange={(value) => onChange({ hours: value })}
      />
    </>
  );
}
