import { editAddresses, type Contact } from '@crm/core/leads';
import { formatPhone } from '@crm/core/values';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { SavedField, useClient } from '@/data';

/** A field for each phone and e-mail address, and an empty one for the next. Clearing one removes it. */
export function ContactAddresses({
  leadId,
  contact,
}: {
  leadId: string;
  contact: Contact;
}): ReactNode {
  const { t } = useLingui();
  const client = useClient();
  const kinds = [
    {
      kind: 'phone',
      held: contact.phones,
      label: t`Phone`,
      another: t`Add a phone`,
      show: formatPhone,
    },
    {
      kind: 'email',
      held: contact.emails,
      label: t`E-mail`,
      another: t`Add an e-mail address`,
      show: String,
    },
  ] as const;
  return kinds.flatMap(({ kind, held, label, another, show }) =>
    [...held, ''].map((address, index) => (
      <SavedField
        key={`${kind}/${address}`}
        kind={kind}
        label={address || index === 0 ? label : another}
        hideLabel={index > 0}
        placeholder={another}
        value={show(address)}
        onSave={(typed) => client.mutate(editAddresses, { leadId, remove: address, [kind]: typed })}
      />
    )),
  );
}
