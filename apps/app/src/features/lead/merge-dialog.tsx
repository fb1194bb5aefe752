import { isOpen, mergeContacts, type Contact } from '@crm/core/leads';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { useMutate, useRowsBy } from '@/data';
import { LeadPicker } from '@/features/search/lead-picker';
import { Button, Checkbox, Dialog, Text } from '@/ui';

interface MergeDialogProps {
  contact: Contact;
  /** Searched for if not given. */
  into?: Contact;
  onClose: () => void;
}

export function MergeDialog({ contact, into, onClose }: MergeDialogProps): ReactNode {
  const { t } = useLingui();
  const mutate = useMutate();
  const [kept, setKept] = useState(into);
  const [joinOpenLeads, setJoinOpenLeads] = useState(true);
  const bothHaveOne = [
    useRowsBy('leads', 'contactId', contact.id),
    useRowsBy('leads', 'contactId', kept?.id ?? ''),
  ].every((leads) => leads.some((lead) => isOpen(lead) && !lead.deleted));
  const { name } = contact;
  const keptName = kept?.name ?? '';

  async function merge(contactId: string) {
    if (await mutate(mergeContacts, { contactId, otherId: contact.id, joinOpenLeads })) onClose();
  }

  return (
    <Dialog
      title={t`Merge ${name}`}
      onClose={onClose}
      actions={kept && <Button label={t`Merge`} variant="primary" onPress={() => merge(kept.id)} />}
    >
      {kept ? (
        <>
          <Text>{t`${name} becomes part of ${keptName}, with every lead, message, note, task and address. This cannot be undone.`}</Text>
          {bothHaveOne && (
            <Checkbox
              label={t`Join their open leads into one`}
              checked={joinOpenLeads}
              onChange={setJoinOpenLeads}
            />
          )}
        </>
      ) : (
        <LeadPicker
          label={t`Merge into`}
          exceptContactId={contact.id}
          onPick={(_lead, picked) => setKept(picked)}
        />
      )}
    </Dialog>
  );
}
