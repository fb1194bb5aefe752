import { accountStatus } from '@crm/core/accounts';
import type { Contact } from '@crm/core/leads';
import { markRead, unreadCountOf, type Conversation, type Thread } from '@crm/core/messaging';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { AbsentLead, useClient, useNow, useRow, useThread, useViewer } from '@/data';
import { useStagedFiles } from '@/features/attachments/use-staged-files';
import { LeadDetail } from '@/features/lead/lead-detail';
import { useWriteAsCustomer } from '@/features/sandbox/use-write-as-customer';
import { FileDrop } from '@/platform/file-drop';
import { useIsInFront } from '@/platform/in-front';
import { AboveKeyboard, grow, Header, makeStyles, Screen, useLayout } from '@/ui';
import { ChatHeader } from './chat-header';
import { ChatNotices } from './chat-notices';
import { Composer } from './composer';
import { MessageList } from './message-list';

export function ChatScreen(): ReactNode {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { isWide } = useLayout();
  const found = useThread(id);
  const styles = useStyles();
  if (found.status !== 'ready') {
    return (
      <Screen header={<Header title={t`Chat`} back="/inbox" />}>
        <AbsentLead {...found} />
      </Screen>
    );
  }
  return (
    <View key={id} style={styles.panes}>
      <View style={grow}>
        <Chat {...found} />
      </View>
      {isWide && (
        <View role="region" aria-label={t`Lead`} style={styles.lead}>
          <LeadDetail leadId={found.lead.id} />
        </View>
      )}
    </View>
  );
}

function Chat({ lead, contact, conversation }: Thread & { contact: Contact }) {
  const files = useStagedFiles(conversation.id);
  const isSandbox = useRow('connections', conversation.connectionId)?.provider === 'local';
  const { answerAs } = useWriteAsCustomer();
  const thread = { lead, conversation };
  useMarkRead(conversation);
  return (
    <Screen header={<ChatHeader {...thread} contact={contact} />}>
      <FileDrop onFiles={files.add}>
        <AboveKeyboard style={grow}>
          <ChatNotices {...thread} isSandbox={isSandbox} />
          <MessageList
            {...thread}
            onChoose={isSandbox ? (choice) => answerAs(conversation, choice) : undefined}
          />
          <Composer {...thread} files={files} />
        </AboveKeyboard>
      </FileDrop>
    </Screen>
  );
}

/** Only what was on a screen that a person can be looking at counts as read. */
function useMarkRead(conversation: Conversation) {
  const client = useClient();
  const isReadOnly = accountStatus(useViewer().account, useNow()) === 'expired';
  const shouldMark = useIsInFront() && unreadCountOf(conversation) > 0 && !isReadOnly;
  const { id: conversationId, inboundCount: seenCount } = conversation;
  useEffect(() => {
    // Nobody asked for this, so a failure only leaves the chat unread.
    if (shouldMark) client.mutate(markRead, { conversationId, seenCount }).catch(() => undefined);
  }, [client, shouldMark, conversationId, seenCount]);
}

const useStyles = makeStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  lead: { width: 340, borderLeftWidth: 1, borderColor: colors.border },
}));
