import { Rehearsal, type Bot } from '@crm/core/automation';
import { useLingui } from '@lingui/react/macro';
import FastForward from 'lucide-react-native/icons/fast-forward';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useClient } from '@/data';
import { Bubble } from '@/features/chat/bubble';
import { describeEvent } from '@/features/timeline/describe-event';
import { formatDuration } from '@/i18n';
import { Button, Dialog, grow, makeStyles, Row, Text, TextField } from '@/ui';

function snapshotOf(rehearsal: Rehearsal) {
  const { store, entries, wait, run } = rehearsal;
  const [lead, contact] = [store.table('leads').all()[0], store.table('contacts').all()[0]];
  const facts = [
    contact?.name,
    contact?.company,
    ...(contact?.phones ?? []),
    ...(contact?.emails ?? []),
    ...Object.values(lead?.fields ?? {}),
    ...(lead?.tags ?? []).map((tag) => `#${tag}`),
  ];
  return {
    rehearsal,
    entries,
    wait,
    isOver: !run,
    facts: facts.filter(Boolean).join(' · '),
    tasks: store.table('tasks').all(),
  };
}

export function RehearsalDialog({
  bot,
  onClose,
}: {
  bot: Omit<Bot, 'id'>;
  onClose: () => void;
}): ReactNode {
  const { t } = useLingui();
  const client = useClient();
  const styles = useStyles();
  const [state, setState] = useState<ReturnType<typeof snapshotOf>>();
  const [answer, setAnswer] = useState('');
  const customer = t`Sam Rivera`;
  useEffect(() => {
    const { reading } = client.replica;
    if (reading)
      void Rehearsal.start(reading, bot, customer, client.now()).then((started) =>
        setState(snapshotOf(started)),
      );
  }, [client, bot, customer]);
  if (!state) return null;

  const { rehearsal, entries, wait, isOver, facts, tasks } = state;
  const show = () => setState(snapshotOf(rehearsal));
  const reply = (text: string) =>
    void (
      text.trim() &&
      rehearsal
        .reply(text)
        .then(show)
        .then(() => setAnswer(''))
    );
  const span = formatDuration(wait ?? 0);
  const actions = !isOver && (
    <View style={styles.controls}>
      {wait !== null && (
        <Button
          icon={FastForward}
          label={t`Skip ahead ${span}`}
          onPress={() => rehearsal.skipAhead().then(show)}
        />
      )}
      <Row>
        <TextField
          hideLabel
          label={t`Answer as the customer`}
          placeholder={t`Answer as the customer`}
          value={answer}
          onChangeText={setAnswer}
          onSubmitEditing={() => reply(answer)}
          style={grow}
        />
        <Button label={t`Answer`} variant="primary" onPress={() => reply(answer)} />
      </Row>
    </View>
  );
  return (
    <Dialog title={t`Rehearsal`} onClose={onClose} actions={actions}>
      <Text variant="small" color="muted">{t`Nothing here is sent or saved.`}</Text>
      <View role="log" style={styles.chat}>
        {entries.map((entry) =>
          entry.kind === 'message' ? (
            <Bubble
              key={entry.id}
              entry={{ ...entry, status: 'sent' }}
              onChoose={isOver ? undefined : reply}
            />
          ) : (
            <Text key={entry.id} variant="caption" color="muted" center>
              {describeEvent(client.replica, entry)?.text}
            </Text>
          ),
        )}
      </View>
      <Text variant="small">{t`Lead: ${facts}`}</Text>
      {tasks.map(({ id, text }) => (
        <Text key={id} variant="small">{t`Task: ${text}`}</Text>
      ))}
    </Dialog>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  chat: {
    gap: space.xs,
    minHeight: 220,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.chatGround,
  },
  controls: { flexGrow: 1, gap: space.sm },
}));
