import { useLingui } from '@lingui/react/macro';
import { router, type Href } from 'expo-router';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useClient, useServerQuery, useSyncStatus } from '@/data';
import { leadHref } from '@/features/shell/lead-route';
import { formatNumber } from '@/i18n';
import { arrowKeyFocus, Dialog, ListRow, Text, TextField } from '@/ui';
import { LeadRow } from './lead-row';
import { ServerLeads } from './server-leads';
import { useLocalSearch } from './use-local-search';

const MOST_SHOWN = 20;
/** The device answers every key. The server is asked once typing pauses. */
const PAUSE = 200;

interface FoundMessage {
  id: string;
  conversationId: string;
  contactName: string;
  body: string;
}

export function SearchDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useLingui();
  const { connection } = useSyncStatus();
  const [query, setQuery] = useState('');
  const [settled, setSettled] = useState('');
  const hits = useLocalSearch(query);
  const q = query.trim();
  const more = formatNumber(hits.length - MOST_SHOWN);
  useEffect(() => {
    const pause = setTimeout(() => setSettled(q), PAUSE);
    return () => clearTimeout(pause);
  }, [q]);

  function open(href: Href) {
    onClose();
    router.navigate(href);
  }

  return (
    <Dialog title={t`Search`} width={560} onClose={onClose}>
      <View style={{ minHeight: 420 }} {...arrowKeyFocus('input, button')}>
        <TextField
          label={t`Search`}
          hideLabel
          kind="search"
          icon={Search}
          autoFocus
          placeholder={t`Name, company, phone, e-mail or message`}
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={() => hits[0] && open(leadHref(hits[0].lead.id))}
        />
        {hits.slice(0, MOST_SHOWN).map((hit) => (
          <LeadRow key={hit.lead.id} {...hit} onPress={() => open(leadHref(hit.lead.id))} />
        ))}
        {hits.length > MOST_SHOWN && (
          <Hint text={t`And ${more} more. Keep typing to narrow them.`} />
        )}
        {q !== '' && connection === 'offline' && (
          <Hint text={t`Offline: older leads and messages are not searched.`} />
        )}
        {q !== '' && q === settled && connection !== 'offline' && (
          <ServerResults q={q} isAlone={hits.length === 0} onOpen={open} />
        )}
      </View>
    </Dialog>
  );
}

function ServerResults({
  q,
  isAlone,
  onOpen,
}: {
  q: string;
  isAlone: boolean;
  onOpen: (href: Href) => void;
}) {
  const { t } = useLingui();
  const { replica } = useClient();
  const messages = useServerQuery<{ items: FoundMessage[] }>(
    `/messages?limit=${MOST_SHOWN}&q=${encodeURIComponent(q)}`,
  ).data?.items;
  return (
    <>
      <ServerLeads
        query={{ q }}
        emptyText={isAlone && messages?.length === 0 ? t`Nothing matches` : undefined}
        skip={({ id }) => replica.table('leads').get(id) !== undefined}
        rowProps={({ id }) => ({ onPress: () => onOpen(leadHref(id)) })}
      />
      {messages?.map(({ id, conversationId, contactName, body }) => (
        <ListRow
          key={id}
          icon={MessageSquare}
          title={contactName}
          subtitle={body}
          onPress={() => onOpen(`/inbox/${conversationId}`)}
        />
      ))}
    </>
  );
}

function Hint({ text }: { text: string }) {
  return (
    <Text variant="small" color="muted" center style={{ padding: 12 }}>
      {text}
    </Text>
  );
}
