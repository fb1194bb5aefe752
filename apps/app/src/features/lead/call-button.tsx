import type { Contact, Lead } from '@crm/core/leads';
import { dialLink, formatPhone } from '@crm/core/values';
import { useLingui } from '@lingui/react/macro';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { dial } from '@/platform/dialer';
import { Button, Menu, toast } from '@/ui';
import { CallDialog } from './call-dialog';

interface CallButtonProps {
  lead: Lead;
  contact: Contact;
  style: StyleProp<ViewStyle>;
}

export function CallButton({ lead, contact: { phones }, style }: CallButtonProps): ReactNode {
  const { t } = useLingui();
  const [isLogging, setLogging] = useState(false);

  function call(phone: string | undefined): void {
    if (!phone) return toast(t`Add a phone number under Info first.`);
    // Opened first, so that it is waiting when they come back from the dialer.
    setLogging(true);
    dial(dialLink(phone)).catch(() => toast(t`This device cannot make calls.`));
  }

  return (
    <>
      <Menu
        title={t`Call`}
        items={phones.map((phone) => ({ label: formatPhone(phone), onSelect: () => call(phone) }))}
        trigger={(props) => (
          <Button
            {...(phones.length > 1 ? props : { onPress: () => call(phones[0]) })}
            icon={Phone}
            label={t`Call`}
            style={style}
          />
        )}
      />
      {isLogging && (
        <CallDialog leadId={lead.id} direction="out" onClose={() => setLogging(false)} />
      )}
    </>
  );
}
