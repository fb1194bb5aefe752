import { useLingui } from '@lingui/react/macro';
import { useRows } from '@/data';
import { Avatar, type SelectOption } from '@/ui';

export function useMemberOptions(): SelectOption<string>[] {
  return useRows('members')
    .filter(({ status }) => status === 'active')
    .map(({ id, name }) => ({ value: id, label: name, leading: <Avatar name={name} size={22} /> }))
    .sort((a, b) => a.label.localeCompare(b.label));
}

export function useOwnerOptions(): SelectOption<string | null>[] {
  const { t } = useLingui();
  return [
    ...useMemberOptions(),
    { value: null, label: t`Unassigned`, leading: <Avatar size={22} /> },
  ];
}
