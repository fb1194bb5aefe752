import type { Contact } from '@crm/core/leads';
import { markHandled, type Thread } from '@crm/core/messaging';
import { useLingui } from '@lingui/react/macro';
import CheckCheck from 'lucide-react-native/icons/check-check';
import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactNode } from 'react';
import { useMutate, useRow } from '@/data';
import { leadHref } from '@/features/shell/lead-route';
import {
  Avatar,
  ChannelIcon,
  Header,
  IconButton,
  makeStyles,
  Pressable,
  useChannelName,
  useLayout,
} from '@/ui';
import { ChannelMenu } from './channel-menu';
import { useColleaguesHere } from './use-presence';

export function ChatHeader({
  lead,
  contact,
  conversation,
}: Thread & { contact: Contact }): ReactNode {
  const { t } = useLingui();
  const { isWide, isPhone } = useLayout();
  const mutate = useMutate();
  const stage = useRow('stages', lead.stageId);
  const colleagues = useColleaguesHere(conversation.id);
  const channel = useChannelName()(conversation.channel);
  const styles = useStyles();
  const seen = { conversationId: conversation.id, seenCount: conversation.inboundCount };
  const actions = (
    <>
      {conversation.waitingSince !== null && (
        <IconButton
          icon={CheckCheck}
          label={t`Mark as handled`}
          onPress={() => mutate(markHandled, seen)}
        />
      )}
      <ChannelMenu
        lead={lead}
        contact={contact}
        currentId={conversation.id}
        trigger={(props) => (
          <Pressable {...props} aria-label={t`Channel: ${channel}`} style={styles.channel}>
            <ChannelIcon channel={conversation.channel} size={22} decorative />
          </Pressable>
        )}
      />
      {!isWide && <IconButton icon={IdCard} label={t`Open lead`} href={leadHref(lead.id)} />}
    </>
  );
  return (
    <Header
      back="/inbox"
      leading={!isPhone && <Avatar name={contact.name} size={32} />}
      title={contact.name}
      subtitle={colleagues ?? [channel, stage?.name].join(' · ')}
      actions={actions}
    />
  );
}

const useStyles = makeStyles(({ radius, target }) => ({
  channel: {
    width: target,
    height: target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
}));
