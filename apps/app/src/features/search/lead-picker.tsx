import type { Contact, Lead } from '@crm/core/leads';
import { useLingui } from '@lingui/react/macro';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { TextField } from '@/ui';
import { LeadRow } from './lead-row';
import { useLocalSearch } from './use-local-search';

const MOST_SHOWN = 5;

interface LeadPickerProps {
  label: string;
  exceptContactId?: string;
  onPick: (lead: Lead, contact: Contact) => void;
}

export function LeadPicker({ label, exceptContactId, onPick }: LeadPickerProps): ReactNode {
  const { t } = useLingui();
  const [query, setQuery] = useState('');
  const hits = useLocalSearch(query).filter(({ contact }) => contact.id !== exceptContactId);
  return (
    <View>
      <TextField
        label={label}
        kind="search"
        icon={Search}
        placeholder={t`Name, company, phone or e-mail`}
        value={query}
        onChangeText={setQuery}
      />
      {hits.slice(0, MOST_SHOWN).map(({ lead, contact }) => (
        <LeadRow
          key={lead.id}
          lead={lead}
          contact={contact}
          onPress={() => onPick(lead, contact)}
        />
      ))}
    </View>
  );
}
