import { editLead, isOpen } from '@crm/core/leads';
import { startNewDeal, type Thread } from '@crm/core/messaging';
import { newId } from '@crm/core/values';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useMutate, useRowsBy } from '@/data';
import { BotRunningChip } from '@/features/automation/bot-button';
import { WriteAsCustomerButton } from '@/features/sandbox/write-as-customer-button';
import { Button, grow, makeStyles, Row, Text } from '@/ui';

export function ChatNotices({
  lead,
  conversation,
  isSandbox,
}: Thread & { isSandbox: boolean }): ReactNode {
  const { t } = useLingui();
  const mutate = useMutate();
  const siblings = useRowsBy('leads', 'contactId', lead.contactId);
  const wroteSinceClosing =
    !isOpen(lead) && (conversation.lastInboundAt ?? 0) > (lead.closedAt ?? 0);
  const hasReturned =
    isOpen(lead) &&
    !lead.notASale &&
    !lead.firstReply &&
    lead.source === conversation.channel &&
    siblings.some((other) => !isOpen(other) && !other.deleted);

  async function startDeal() {
    const ids = { newLeadId: newId(), newConversationId: newId() };
    if (await mutate(startNewDeal, { ...ids, conversationId: conversation.id }))
      router.replace(`/inbox/${ids.newConversationId}`);
  }

  return (
    <>
      {isSandbox && (
        <Notice text={t`Sandbox: nothing leaves the server.`}>
          <WriteAsCustomerButton conversation={conversation} variant="ghost" />
        </Notice>
      )}
      {wroteSinceClosing && (
        <Notice text={t`They wrote after this deal was closed.`}>
          <Button label={t`New deal`} variant="ghost" onPress={startDeal} />
        </Notice>
      )}
      {hasReturned && (
        <Notice text={t`A past customer wrote, so a new lead was opened.`}>
          <Button
            label={t`Not a sale`}
            variant="ghost"
            onPress={() => mutate(editLead, { leadId: lead.id, notASale: true })}
          />
        </Notice>
      )}
      <BotRunningChip conversation={conversation} />
    </>
  );
}

function Notice({ text, children }: { text: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <Row style={styles.notice}>
      <Text variant="caption" color="muted" style={grow}>
        {text}
      </Text>
      {children}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  notice: {
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sunken,
  },
}));
