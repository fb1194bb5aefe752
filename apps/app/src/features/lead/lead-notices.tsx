import {
  canDeleteLead,
  dismissDuplicate,
  restoreLead,
  type Contact,
  type Lead,
} from '@crm/core/leads';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useMutate, useRow, useViewer } from '@/data';
import { Badge, Banner, Button, makeStyles, Row } from '@/ui';
import { MergeDialog } from './merge-dialog';

/** Whatever sets this lead apart from an ordinary one. */
export function LeadNotices({ lead, contact }: { lead: Lead; contact: Contact }): ReactNode {
  const { t } = useLingui();
  const viewer = useViewer();
  const mutate = useMutate();
  const original = useRow('contacts', contact.duplicateOfContactId);
  const styles = useStyles();
  const [isMerging, setMerging] = useState(false);
  const marks = [
    lead.notASale && t`Not a sale`,
    contact.standing === 'supplier' && t`Supplier`,
    contact.standing === 'spam' && t`Spam`,
    contact.doNotContact && t`Do not contact`,
  ].filter((mark) => mark !== false);
  if (!lead.deleted && !original && marks.length === 0) return null;

  const originalName = original?.name ?? '';
  return (
    <View style={styles.notices}>
      {lead.deleted && (
        <Banner tone="danger" message={t`This lead was deleted.`}>
          {canDeleteLead(viewer, lead) && (
            <Button label={t`Restore`} onPress={() => mutate(restoreLead, { leadId: lead.id })} />
          )}
        </Banner>
      )}
      {original && (
        <Banner tone="warning" message={t`${originalName} has the same phone or e-mail address.`}>
          <Button label={t`Merge`} onPress={() => setMerging(true)} />
          <Button
            label={t`Keep both`}
            onPress={() => mutate(dismissDuplicate, { contactId: contact.id })}
          />
        </Banner>
      )}
      <Row wrap>
        {marks.map((mark) => (
          <Badge key={mark} label={mark} tone="warning" />
        ))}
      </Row>
      {isMerging && (
        <MergeDialog contact={contact} into={original} onClose={() => setMerging(false)} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  notices: { gap: space.xs, paddingHorizontal: space.lg, paddingTop: space.sm },
}));
