import { addNote } from '@crm/core/timeline';
import { newId } from '@crm/core/values';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useDraft, useMutate, useTimeline } from '@/data';
import { WritingBox } from '@/features/chat/writing-box';
import { AboveKeyboard, grow, makeStyles } from '@/ui';
import { HistoryStatus } from './history-status';
import { TimelineRow } from './timeline-row';

export function LeadTimeline({ leadId }: { leadId: string }): ReactNode {
  const { t } = useLingui();
  const { entries, ...history } = useTimeline(leadId);
  const styles = useStyles();
  return (
    <AboveKeyboard style={grow}>
      <FlatList
        role="log"
        aria-label={t`Timeline`}
        data={[...entries].reverse()}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <TimelineRow entry={item} />}
        onEndReached={() => history.status === 'ready' && history.hasOlder && history.loadOlder()}
        ListFooterComponent={<HistoryStatus {...history} />}
        contentContainerStyle={styles.entries}
      />
      <NoteComposer leadId={leadId} />
    </AboveKeyboard>
  );
}

function NoteComposer({ leadId }: { leadId: string }) {
  const { t } = useLingui();
  const mutate = useMutate();
  const draft = useDraft(`note/${leadId}`);
  return (
    <WritingBox
      draft={draft}
      label={t`Note`}
      placeholder={t`Add a note for the team`}
      sendLabel={t`Add note`}
      onSend={(text) => mutate(addNote, { id: newId(), leadId, text })}
    />
  );
}

const useStyles = makeStyles(({ space }) => ({ entries: { paddingVertical: space.sm } }));
