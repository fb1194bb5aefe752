import { assignLead, type Contact, type Lead } from '@crm/core/leads';
import { useLingui } from '@lingui/react/macro';
import ListPlus from 'lucide-react-native/icons/list-plus';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useMutate, useRow } from '@/data';
import { ChannelMenu } from '@/features/chat/channel-menu';
import { MoveMenu } from '@/features/pipeline/move-menu';
import { StageMark } from '@/features/pipeline/stages';
import { TaskDialog } from '@/features/tasks/task-dialog';
import { formatMoney } from '@/i18n';
import { Avatar, Button, Chip, grow, makeStyles, Menu, Row, Text } from '@/ui';
import { CallButton } from './call-button';
import { useOwnerOptions } from './owner-options';

interface LeadSummaryProps {
  lead: Lead;
  contact: Contact;
  offersMessage: boolean;
}

export function LeadSummary({ lead, contact, offersMessage }: LeadSummaryProps): ReactNode {
  const { t } = useLingui();
  const mutate = useMutate();
  const stage = useRow('stages', lead.stageId);
  const owner = useRow('members', lead.ownerMemberId);
  const owners = useOwnerOptions();
  const styles = useStyles();
  const [isAddingTask, setAddingTask] = useState(false);
  const stageName = stage?.name ?? '';
  const ownerName = owner?.name ?? t`Unassigned`;
  return (
    <View style={styles.summary}>
      <Row wrap style={styles.facts}>
        <Text variant="heading" tabular style={styles.value}>
          {formatMoney(lead.value, lead.currency)}
        </Text>
        <MoveMenu
          lead={lead}
          trigger={(props) => (
            <Chip
              {...props}
              label={stageName}
              aria-label={t`Stage: ${stageName}`}
              leading={stage && <StageMark stage={stage} />}
            />
          )}
        />
        <Menu
          title={t`Assign to`}
          items={owners.map((option) => ({
            ...option,
            checked: option.value === lead.ownerMemberId,
            onSelect: () =>
              void mutate(assignLead, { leadId: lead.id, ownerMemberId: option.value }),
          }))}
          trigger={(props) => (
            <Chip
              {...props}
              label={ownerName}
              aria-label={t`Owner: ${ownerName}`}
              leading={<Avatar name={owner?.name} size={18} />}
            />
          )}
        />
      </Row>
      <Row>
        {offersMessage && (
          <ChannelMenu
            lead={lead}
            contact={contact}
            opensTheOnlyOne
            trigger={(props) => (
              <Button
                {...props}
                icon={MessageSquare}
                label={t`Message`}
                variant="primary"
                style={styles.action}
              />
            )}
          />
        )}
        <CallButton lead={lead} contact={contact} style={offersMessage ? styles.action : grow} />
        <Button
          icon={ListPlus}
          label={t`Add task`}
          onPress={() => setAddingTask(true)}
          style={offersMessage ? styles.action : grow}
        />
      </Row>
      {isAddingTask && <TaskDialog leadId={lead.id} onClose={() => setAddingTask(false)} />}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  summary: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
  facts: { rowGap: 0 },
  value: { marginRight: 'auto' },
  action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm },
}));
