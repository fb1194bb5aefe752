import { canDeleteLead, deleteLead, restoreLead, type Contact, type Lead } from '@crm/core/leads';
import { useLingui } from '@lingui/react/macro';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Merge from 'lucide-react-native/icons/merge';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import ShieldX from 'lucide-react-native/icons/shield-x';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useMutate, useViewer } from '@/data';
import { confirm, IconButton, Menu, toast, type MenuItem } from '@/ui';
import { CallDialog } from './call-dialog';
import { MergeDialog } from './merge-dialog';
import { useErase } from './use-erase';
import { useStandingItems } from './use-standing-items';

interface LeadMenuProps {
  lead: Lead;
  contact: Contact;
  onDeleted: (() => void) | undefined;
}

export function LeadMenu({ lead, contact, onDeleted }: LeadMenuProps): ReactNode {
  const { t } = useLingui();
  const viewer = useViewer();
  const mutate = useMutate();
  const erase = useErase();
  const standingItems = useStandingItems(lead, contact);
  const [dialog, setDialog] = useState<'call' | 'merge'>();
  const close = () => setDialog(undefined);
  const { name } = contact;
  const leadId = lead.id;

  async function remove() {
    const message = t`Its tasks and chats are hidden with it. An admin can restore it from Settings.`;
    if (
      !(await confirm({
        title: t`Delete ${name}?`,
        message,
        confirmLabel: t`Delete`,
        destructive: true,
      }))
    )
      return;
    if (!(await mutate(deleteLead, { leadId }))) return;
    onDeleted?.();
    toast(t`Lead deleted`, { label: t`Undo`, onPress: () => void mutate(restoreLead, { leadId }) });
  }

  const items: MenuItem[] = [
    { label: t`Log a received call`, icon: PhoneIncoming, onSelect: () => setDialog('call') },
    { label: t`Merge with another contact`, icon: Merge, onSelect: () => setDialog('merge') },
    ...standingItems,
    {
      label: t`Delete`,
      icon: Trash,
      destructive: true,
      disabled: lead.deleted || !canDeleteLead(viewer, lead),
      onSelect: () => void remove(),
    },
  ];
  if (viewer.member.role === 'admin') {
    const onSelect = () => void erase(contact).then((isErased) => isErased && onDeleted?.());
    items.push({ label: t`Erase contact for good`, icon: ShieldX, destructive: true, onSelect });
  }
  return (
    <>
      <Menu
        title={name}
        items={items}
        trigger={(props) => <IconButton {...props} icon={Ellipsis} label={t`More actions`} />}
      />
      {dialog === 'call' && <CallDialog leadId={leadId} direction="in" onClose={close} />}
      {dialog === 'merge' && <MergeDialog contact={contact} onClose={close} />}
    </>
  );
}
