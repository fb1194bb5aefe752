import { envelopeOf, type Conversation } from '@crm/core/messaging';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useDraft } from '@/data';
import { grow, Row, TextField } from '@/ui';

interface Typed {
  subject: string;
  cc: string;
}

export interface EnvelopeDraft extends Typed {
  change: (typed: Partial<Typed>) => void;
  /** As `sendMessage` takes it. */
  input: { subject: string; cc: string[] };
  clear: () => void;
}

/** Until it is edited, it is a reply to all in the thread of the latest mail. */
export function useEnvelopeDraft(conversation: Conversation): EnvelopeDraft {
  const [saved, save] = useDraft(`envelope/${conversation.id}`);
  const edited = JSON.parse(saved || '{}') as Partial<Typed>;
  const reply = envelopeOf(conversation);
  const { subject = reply.subject, cc = reply.cc.join(', ') } = edited;
  return {
    subject,
    cc,
    change: (typed) => save(JSON.stringify({ ...edited, ...typed })),
    input: { subject, cc: cc.split(/[\s,;]+/).filter(Boolean) },
    clear: () => save(''),
  };
}

export function EnvelopeFields({ subject, cc, change }: EnvelopeDraft): ReactNode {
  const { t } = useLingui();
  return (
    <Row style={{ marginBottom: 8 }}>
      <TextField
        label={t`Subject`}
        value={subject}
        onChangeText={(text) => change({ subject: text })}
        style={grow}
      />
      <TextField
        label={t`Cc`}
        kind="email"
        value={cc}
        onChangeText={(text) => change({ cc: text })}
        style={grow}
      />
    </Row>
  );
}
