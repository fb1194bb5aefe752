import { botFormSchema, deleteBot, saveBot, type Bot } from '@crm/core/automation';
import { parseOrRefuse } from '@crm/core/mutation';
import { useLingui } from '@lingui/react/macro';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactNode } from 'react';
import { useClient, useRow } from '@/data';
import { PlaceholderHint } from '@/features/templates/placeholder-hint';
import { Button, confirm, Dialog, grow, InlineError, Row, Switch, TextField } from '@/ui';
import { RehearsalDialog } from './rehearsal-dialog';
import { StepList } from './step-list';
import { useEditor } from './use-editor';

export function BotEditor({ initial, onClose }: { initial: Bot; onClose: () => void }): ReactNode {
  const { t } = useLingui();
  const client = useClient();
  const isSaved = useRow('bots', initial.id) !== undefined;
  const { value: bot, change, isDirty, attempt, errorOf, failure } = useEditor(initial);
  const [rehearsed, setRehearsed] = useState<Omit<Bot, 'id'>>();
  const { name } = initial;

  async function remove() {
    const isConfirmed = await confirm({
      title: t`Delete ${name}?`,
      message: t`Chats where it is running finish as they began.`,
      confirmLabel: t`Delete`,
      destructive: true,
    });
    if (isConfirmed && (await attempt(() => client.mutate(deleteBot, { id: bot.id })))) onClose();
  }

  const actions = (
    <Row>
      {isSaved && <Button label={t`Delete`} variant="danger" onPress={remove} />}
      <Button
        icon={Play}
        label={t`Rehearse`}
        onPress={() =>
          attempt(() => setRehearsed(parseOrRefuse(botFormSchema, { ...bot, active: true })))
        }
      />
      <Button
        label={t`Save`}
        variant="primary"
        style={{ flexGrow: 1 }}
        onPress={async () => (await attempt(() => client.mutate(saveBot, bot))) && onClose()}
      />
    </Row>
  );
  return (
    <Dialog
      title={isSaved ? t`Edit bot` : t`New bot`}
      width={640}
      dirty={isDirty}
      onClose={onClose}
      actions={actions}
    >
      <Row style={{ alignItems: 'flex-end' }}>
        <TextField
          label={t`Name`}
          value={bot.name}
          error={errorOf('name')}
          onChangeText={(typed) => change({ name: typed })}
          style={grow}
        />
        <Switch label={t`Active`} checked={bot.active} onChange={(active) => change({ active })} />
      </Row>
      <StepList steps={bot.steps} errorOf={errorOf} onChange={(steps) => change({ steps })} />
      <PlaceholderHint />
      {failure && <InlineError message={failure} />}
      {rehearsed && <RehearsalDialog bot={rehearsed} onClose={() => setRehearsed(undefined)} />}
    </Dialog>
  );
}
