import { hasWaitedTooLong } from '@crm/core/inbox';
import { unreadCountOf, type Conversation } from '@crm/core/messaging';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useClient, useNow, useRows, useSyncStatus, useViewer } from '@/data';
import { CountBadge, toast } from '@/ui';

function useLiveConversations(matches: (conversation: Conversation) => boolean): Conversation[] {
  const deletedIds = new Set(useRows('leads').flatMap(({ id, deleted }) => (deleted ? id : [])));
  return useRows('conversations').filter((each) => matches(each) && !deletedIds.has(each.leadId));
}

/** On the Inbox's tab. */
export function UnreadBadge(): ReactNode {
  const { length } = useLiveConversations((conversation) => unreadCountOf(conversation) > 0);
  return (
    length > 0 && (
      <CountBadge
        count={length}
        label={plural(length, { one: '# unread chat', other: '# unread chats' })}
      />
    )
  );
}

/** Tells a member, wherever they are in the app, of a long wait or of a reply of theirs that was held. */
export function InboxAlerts(): ReactNode {
  const { t } = useLingui();
  const { device } = useClient();
  const { account } = useViewer();
  const now = useNow();
  const late = useLiveConversations((conversation) => hasWaitedTooLong(account, conversation, now));
  const held = useLiveConversations(({ heldBy }) =>
    Object.values(heldBy).includes(device.memberId),
  );

  useWhenNew(late, (count) =>
    toast(
      plural(count, {
        one: '# customer has waited too long',
        other: '# customers have waited too long',
      }),
      {
        label: t`Answer next`,
        onPress: () => router.navigate('/inbox?show=next'),
      },
    ),
  );
  useWhenNew(held, (_count, { id }) =>
    toast(t`A reply of yours was held and has not been sent`, {
      label: t`Review`,
      onPress: () => router.navigate(`/inbox/${id}`),
    }),
  );
  return null;
}

/** Calls `alert` whenever the list gains a conversation that it did not hold just before. */
function useWhenNew(
  conversations: Conversation[],
  alert: (count: number, first: Conversation) => void,
) {
  const { loaded } = useSyncStatus();
  const known = useRef(new Set<string>());
  const onNew = useEffectEvent(alert);
  useEffect(() => {
    if (!loaded) return;
    const fresh = conversations.find(({ id }) => !known.current.has(id));
    known.current = new Set(conversations.map(({ id }) => id));
    if (fresh) onNew(conversations.length, fresh);
  }, [conversations, loaded]);
}
