import type { Contact, Lead } from '@crm/core/leads';
import type { ComponentProps, ReactNode } from 'react';
import { useRow } from '@/data';
import { leadHref } from '@/features/shell/lead-route';
import { formatMoney } from '@/i18n';
import { Avatar, ListRow, Text } from '@/ui';

interface LeadRowProps extends Partial<ComponentProps<typeof ListRow>> {
  lead: Pick<Lead, 'id' | 'title' | 'stageId' | 'value' | 'currency'>;
  contact: Pick<Contact, 'name' | 'company'> | undefined;
}

/** A lead in any list. It links to the lead unless it is given `onPress`. */
export function LeadRow({ lead, contact, ...props }: LeadRowProps): ReactNode {
  const stage = useRow('stages', lead.stageId);
  return (
    <ListRow
      href={props.onPress ? undefined : leadHref(lead.id)}
      leading={<Avatar name={contact?.name} size={32} />}
      title={contact?.name ?? ''}
      subtitle={[stage?.name, lead.title, contact?.company].filter(Boolean).join(' · ')}
      trailing={
        <Text variant="small" color="muted" tabular>
          {formatMoney(lead.value, lead.currency)}
        </Text>
      }
      {...props}
    />
  );
}
