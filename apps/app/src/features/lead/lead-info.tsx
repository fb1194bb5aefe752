import {
  correctClosingDate,
  editContact,
  editLead,
  tagLead,
  type Contact,
  type Lead,
} from '@crm/core/leads';
import { parseAmount, sortedBy } from '@crm/core/values';
import { useLingui } from '@lingui/react/macro';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { SavedField, useClient, useMutate, useNow, useRow, useRowsBy, useViewer } from '@/data';
import { CustomFields } from '@/features/fields/custom-fields';
import { LeadRow } from '@/features/search/lead-row';
import { decimalMark, formatDayAndTime, formatTypedAmount } from '@/i18n';
import { Chip, DateField, FormScrollView, grow, makeStyles, Row, Section, Text } from '@/ui';
import { ContactAddresses } from './contact-addresses';
import { useSourceName } from './source-name';
import { TagDialog } from './tag-dialog';

export function LeadInfo({ lead, contact }: { lead: Lead; contact: Contact }): ReactNode {
  const { t } = useLingui();
  const client = useClient();
  const mutate = useMutate();
  const now = useNow();
  const { member } = useViewer();
  const stage = useRow('stages', lead.stageId);
  const source = useSourceName()(lead.source);
  const styles = useStyles();
  const leadId = lead.id;
  const others = useRowsBy('leads', 'contactId', contact.id).filter(
    ({ id, deleted }) => id !== leadId && !deleted,
  );
  const added = formatDayAndTime(lead.createdAt, now);
  return (
    <FormScrollView contentContainerStyle={styles.info}>
      <SavedField
        label={t`Name`}
        kind="name"
        value={contact.name}
        onSave={(name) => client.mutate(editContact, { leadId, name })}
      />
      <SavedField
        label={t`Company`}
        kind="name"
        value={contact.company ?? ''}
        onSave={(company) => client.mutate(editContact, { leadId, company })}
      />
      <ContactAddresses leadId={leadId} contact={contact} />
      <SavedField
        label={t`Title`}
        placeholder={t`What the deal is about`}
        value={lead.title ?? ''}
        onSave={(title) => client.mutate(editLead, { leadId, title })}
      />
      <Row style={styles.pair}>
        <SavedField
          label={t`Value`}
          kind="money"
          style={grow}
          value={formatTypedAmount(lead.value)}
          onSave={(typed) =>
            client.mutate(editLead, { leadId, value: parseAmount(typed, decimalMark) })
          }
        />
        <SavedField
          label={t`Currency`}
          autoCapitalize="characters"
          style={styles.currency}
          value={lead.currency}
          onSave={(currency) => client.mutate(editLead, { leadId, currency })}
        />
      </Row>
      {stage?.kind === 'lost' && (
        <SavedField
          label={t`Why it was lost`}
          value={lead.lostReason ?? ''}
          onSave={(lostReason) => client.mutate(editLead, { leadId, lostReason })}
        />
      )}
      {lead.closedAt !== null && member.role === 'admin' && (
        <DateField
          label={t`Closed`}
          mode="datetime"
          value={lead.closedAt}
          onChange={(closedAt) =>
            closedAt && closedAt > 0 && void mutate(correctClosingDate, { leadId, closedAt })
          }
        />
      )}
      <CustomFields lead={lead} />
      <Tags lead={lead} />
      {others.length > 0 && (
        <Section title={t`Other leads`}>
          {sortedBy(others, (other) => -other.updatedAt).map((other) => (
            <LeadRow key={other.id} lead={other} contact={contact} />
          ))}
        </Section>
      )}
      <Text variant="small" color="muted">{t`${source} · ${added}`}</Text>
    </FormScrollView>
  );
}

function Tags({ lead: { id: leadId, tags } }: { lead: Lead }) {
  const { t } = useLingui();
  const client = useClient();
  const mutate = useMutate();
  const [isAdding, setAdding] = useState(false);
  return (
    <Row wrap>
      {tags.map((tag) => (
        <Chip
          key={tag}
          label={tag}
          icon={X}
          aria-label={t`Remove the tag ${tag}`}
          onPress={() => mutate(tagLead, { leadId, remove: [tag] })}
        />
      ))}
      <Chip label={t`Add a tag`} icon={Plus} onPress={() => setAdding(true)} />
      {isAdding && (
        <TagDialog
          onAdd={(tag) => client.mutate(tagLead, { leadId, add: [tag] })}
          onClose={() => setAdding(false)}
        />
      )}
    </Row>
  );
}

const useStyles = makeStyles(({ space }) => ({
  info: { gap: space.md, padding: space.lg },
  pair: { alignItems: 'flex-start' },
  currency: { width: 96 },
}));
