import { launchBot, stopBot } from '@crm/core/automation';
import type { Conversation } from '@crm/core/messaging';
import { newId } from '@crm/core/values';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Bot from 'lucide-react-native/icons/bot';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useMutate, useRows, useSyncStatus, useViewer } from '@/data';
import { Badge, Button, confirm, IconButton, makeStyles, Menu, Row, type MenuItem } from '@/ui';

export function BotButton({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useLingui();
  const mutate = useMutate();
  const { member } = useViewer();
  const isOffline = useSyncStatus().connection !== 'online';
  const bots = useRows('bots').filter(({ active }) => active);

  async function launch(botId: string) {
    const replace = conversation.botRunId !== null;
    const question = {
      title: t`Replace the running bot?`,
      message: t`Only one bot runs in a chat at a time.`,
      confirmLabel: t`Replace`,
    };
    if (replace && !(await confirm(question))) return;
    await mutate(launchBot, { id: newId(), conversationId: conversation.id, botId, replace });
  }

  const items: MenuItem[] = bots.map(({ id, name }) => ({
    label: name,
    disabled: isOffline,
    detail: isOffline ? t`Needs a connection` : undefined,
    onSelect: () => void launch(id),
  }));
  if (bots.length === 0)
    items.push({ label: t`No bot is active`, disabled: true, onSelect: () => undefined });
  if (member.role === 'admin')
    items.push({
      label: t`Manage bots`,
      icon: Settings,
      onSelect: () => router.navigate('/settings/bots'),
    });
  return (
    <Menu
      title={t`Launch a bot`}
      items={items}
      trigger={(props) => <IconButton {...props} icon={Bot} label={t`Bot`} />}
    />
  );
}

export function BotRunningChip({
  conversation: { id, botRunId },
}: {
  conversation: Conversation;
}): ReactNode {
  const { t } = useLingui();
  const mutate = useMutate();
  const styles = useStyles();
  if (!botRunId) return null;
  return (
    <Row role="status" style={styles.bar}>
      <Badge tone="accent" icon={Bot} label={t`Bot running`} />
      <Button
        label={t`Stop`}
        variant="ghost"
        onPress={() => mutate(stopBot, { conversationId: id, runId: botRunId })}
      />
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { justifyContent: 'center', backgroundColor: colors.chatGround },
}));
