import { PRESENCE_INTERVAL } from '@crm/client';
import type { Presence } from '@crm/core/sync';
import { useLingui } from '@lingui/react/macro';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useClient, useRows, useSyncStatus } from '@/data';
import { useIsInFront } from '@/platform/in-front';

/** Someone who has not touched their draft for this long is no longer typing. */
const TYPING_PAUSE = 5000;

function usePresences(conversationId: string): Presence[] {
  const { current } = useClient().presence;
  return useSyncExternalStore(current.subscribe, current.get).filter(
    (each) => each.conversationId === conversationId,
  );
}

/** "Leo is typing…", or undefined when nobody else is here. */
export function useColleaguesHere(conversationId: string): string | undefined {
  const { t } = useLingui();
  const members = useRows('members');
  const here = usePresences(conversationId);
  const typing = here.filter(({ state }) => state === 'typing');
  const names = (typing.length > 0 ? typing : here)
    .map(({ memberId }) => members.find(({ id }) => id === memberId)?.name)
    .join(', ');
  if (here.length === 0) return undefined;
  return typing.length > 0 ? t`Typing: ${names}` : t`Also here: ${names}`;
}

export function useAnnouncePresence(conversationId: string, text: string): void {
  const { api } = useClient();
  const isOnline = useSyncStatus().connection === 'online';
  const hasColleagues = useRows('members').filter(({ status }) => status === 'active').length > 1;
  const isHere = useIsInFront() && isOnline && hasColleagues;
  // Said again when someone joins, so that they need not wait for the next round.
  const company = usePresences(conversationId).length;
  const [restingText, setRestingText] = useState(text);
  const state = text !== '' && text !== restingText ? 'typing' : 'viewing';

  useEffect(() => {
    const pause = setTimeout(() => setRestingText(text), TYPING_PAUSE);
    return () => clearTimeout(pause);
  }, [text]);

  useEffect(() => {
    if (!isHere) return;
    const announce = () => tell(api, { conversationId, state });
    announce();
    const rounds = setInterval(announce, PRESENCE_INTERVAL);
    return () => clearInterval(rounds);
  }, [api, conversationId, state, isHere, company]);

  useEffect(
    () => (isHere ? () => tell(api, { conversationId, state: 'left' }) : undefined),
    [api, conversationId, isHere],
  );
}

/** A lost one costs nothing: the next round repeats it, or it lapses. */
function tell(
  api: ReturnType<typeof useClient>['api'],
  presence: Omit<Presence, 'memberId'>,
): void {
  api.post('/sync/presence', presence).catch(() => undefined);
}
