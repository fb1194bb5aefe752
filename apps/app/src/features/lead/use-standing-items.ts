import { editContact, editLead, setStanding, type Contact, type Lead } from '@crm/core/leads';
import { useLingui } from '@lingui/react/macro';
import Ban from 'lucide-react-native/icons/ban';
import BellOff from 'lucide-react-native/icons/bell-off';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Truck from 'lucide-react-native/icons/truck';
import { useMutate } from '@/data';
import { toast, type MenuItem } from '@/ui';

/** The menu items that say what a sender is to the business. */
export function useStandingItems(
  { id: leadId, notASale }: Lead,
  { standing, doNotContact }: Contact,
): MenuItem[] {
  const { t } = useLingui();
  const mutate = useMutate();
  const mark = (as: Contact['standing']) => mutate(setStanding, { leadId, standing: as });

  async function markAsSpam() {
    if (await mark('spam'))
      toast(t`Marked as spam`, { label: t`Undo`, onPress: () => void mark(standing) });
  }

  return [
    {
      label: notASale ? t`Count as a sale` : t`Not a sale`,
      icon: CircleSlash,
      onSelect: () => void mutate(editLead, { leadId, notASale: !notASale }),
    },
    standing === 'supplier'
      ? { label: t`Not a supplier`, icon: Truck, onSelect: () => void mark('customer') }
      : { label: t`Mark as supplier`, icon: Truck, onSelect: () => void mark('supplier') },
    standing === 'spam'
      ? { label: t`Not spam`, icon: Ban, onSelect: () => void mark('customer') }
      : { label: t`Mark as spam`, icon: Ban, onSelect: () => void markAsSpam() },
    {
      label: doNotContact ? t`Allow bots and rules to write` : t`Do not contact`,
      icon: BellOff,
      onSelect: () => void mutate(editContact, { leadId, doNotContact: !doNotContact }),
    },
  ];
}
