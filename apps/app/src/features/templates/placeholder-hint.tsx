import { inOrder } from '@crm/core/values';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useRows } from '@/data';
import { Text } from '@/ui';

export function PlaceholderHint(): ReactNode {
  const { t } = useLingui();
  const names = [
    'name',
    'first_name',
    'company',
    'owner',
    ...inOrder(useRows('customFields')).map(({ name }) => name),
  ];
  const placeholders = names.map((name) => `{${name}}`).join(', ');
  return (
    <Text
      variant="small"
      color="muted"
      selectable
    >{t`Filled in from the lead: ${placeholders}`}</Text>
  );
}
