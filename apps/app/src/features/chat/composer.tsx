import { sendMessage, type Thread } from '@crm/core/messaging';
import { addNote } from '@crm/core/timeline';
import { newId } from '@crm/core/values';
import { useLingui } from '@lingui/react/macro';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDraft, useMutate } from '@/data';
import { AttachMenu, StagedList } from '@/features/attachments/attach-menu';
import { RecordButton } from '@/features/attachments/record-button';
import type { StagedFiles } from '@/features/attachments/use-staged-files';
import { BotButton } from '@/features/automation/bot-button';
import { EnvelopeFields, useEnvelopeDraft } from '@/features/email/envelope-fields';
import { TemplateHints, TemplatesButton, useTemplates } from '@/features/templates/template-picker';
import { Chip, grow, IconButton, Row, useLayout, type TextInputHandle } from '@/ui';
import { SendLaterDialog } from './send-later-dialog';
import { useAnnouncePresence } from './use-presence';
import { WritingBox } from './writing-box';

export function Composer({
  lead,
  conversation,
  files,
}: Thread & { files: StagedFiles }): ReactNode {
  const { t } = useLingui();
  const { isTouch } = useLayout();
  const mutate = useMutate();
  const input = useRef<TextInputHandle>(null);
  const [isNote, setNote] = useState(false);
  const [isScheduling, setScheduling] = useState(false);
  // Apart, so that a note can never be sent to the customer by switching back.
  const noteDraft = useDraft(`note/${lead.id}`);
  const draft = useDraft(`message/${conversation.id}`);
  const [text, setText] = draft;
  const envelope = useEnvelopeDraft(conversation);
  const templates = useTemplates(lead, draft, () => input.current?.focus());
  const isEmail = conversation.channel === 'email';
  const { attachments } = files;
  useAnnouncePresence(conversation.id, text);

  async function send(body: string, sendAt?: number): Promise<boolean> {
    const { id: conversationId, inboundCount: seenCount } = conversation;
    const email = isEmail ? envelope.input : undefined;
    const isSaved = await mutate(sendMessage, {
      id: newId(),
      conversationId,
      seenCount,
      body,
      attachments,
      email,
      sendAt,
    });
    if (isSaved) {
      files.handOver();
      envelope.clear();
    }
    return isSaved;
  }

  const noteSwitch = (
    <Chip icon={StickyNote} label={t`Note`} selected={isNote} onPress={() => setNote(!isNote)} />
  );
  if (isNote) {
    return (
      <WritingBox
        isNote
        autoFocus
        draft={noteDraft}
        label={t`Team note`}
        placeholder={t`Only the team sees this`}
        sendLabel={t`Add note`}
        onSend={(note) => mutate(addNote, { id: newId(), leadId: lead.id, text: note })}
        tools={<Row style={{ justifyContent: 'flex-end' }}>{noteSwitch}</Row>}
        key="note"
      />
    );
  }
  return (
    <>
      <WritingBox
        ref={input}
        draft={draft}
        label={t`Message`}
        placeholder={t`Write a message, or / for a template`}
        sendLabel={t`Send`}
        autoFocus={!isTouch}
        hasMore={attachments.length > 0}
        onSend={(body) =>
          templates.matches[0] ? templates.insert(templates.matches[0]) : send(body)
        }
        above={
          <>
            {isEmail && <EnvelopeFields {...envelope} />}
            <TemplateHints {...templates} />
            <StagedList {...files} />
          </>
        }
        tools={
          <Row style={{ gap: 0 }}>
            <AttachMenu {...files} />
            <RecordButton {...files} />
            <TemplatesButton {...templates} />
            <BotButton conversation={conversation} />
            <IconButton
              icon={CalendarClock}
              label={t`Send later`}
              disabled={!text.trim() && attachments.length === 0}
              onPress={() => setScheduling(true)}
            />
            <View style={grow} />
            {noteSwitch}
          </Row>
        }
      />
      {isScheduling && (
        <SendLaterDialog
          onSchedule={async (sendAt) => (await send(text, sendAt)) && setText('')}
          onClose={() => setScheduling(false)}
        />
      )}
    </>
  );
}
