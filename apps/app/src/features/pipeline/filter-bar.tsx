import { leadSources, tagsIn, type BoardFilter } from '@crm/core/leads';
import { inOrder } from '@crm/core/values';
import { useLingui } from '@lingui/react/macro';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import type { ReactNode } from 'react';
import { useRows } from '@/data';
import { useOwnerOptions } from '@/features/lead/owner-options';
import { useSourceName } from '@/features/lead/source-name';
import { Chip, ChipMenu, ChipRow } from '@/ui';
import type { BoardFiltering } from './use-board-filter';

export function FilterBar({ filter, setFilter }: Omit<BoardFiltering, 'arrange'>): ReactNode {
  const { t } = useLingui();
  const sourceName = useSourceName();
  const leads = useRows('leads');
  const fields = inOrder(useRows('customFields'));
  const owners = useOwnerOptions().map((option) => ({ ...option, value: option.value ?? 'none' }));
  const sorts: { value: BoardFilter['sort']; label: string }[] = [
    { value: 'value', label: t`Highest value` },
    { value: 'active', label: t`Last active` },
    { value: 'task', label: t`Next task` },
    { value: 'oldest', label: t`Longest in stage` },
  ];
  const valuesOf = (fieldId: string) =>
    [...new Set(leads.flatMap((lead) => lead.fields[fieldId]?.toString() ?? []))].sort();
  return (
    <ChipRow>
      <ChipMenu
        title={t`Owner`}
        anyLabel={t`Anyone`}
        options={owners}
        value={filter.owner}
        onChange={(owner) => setFilter({ owner })}
      />
      <ChipMenu
        title={t`Tag`}
        anyLabel={t`Any tag`}
        options={() => tagsIn(leads).map((tag) => ({ value: tag, label: tag }))}
        value={filter.tag}
        onChange={(tag) => setFilter({ tag })}
      />
      <ChipMenu
        title={t`Source`}
        anyLabel={t`Any source`}
        options={leadSources.map((source) => ({ value: source, label: sourceName(source) }))}
        value={filter.source}
        onChange={(source) => setFilter({ source })}
      />
      <Chip
        label={t`No next task`}
        selected={filter.task === 'none'}
        onPress={() => setFilter({ task: filter.task ? undefined : 'none' })}
      />
      {fields.map(({ id, name }) => (
        <ChipMenu
          key={id}
          title={name}
          anyLabel={t`Any`}
          options={() => valuesOf(id).map((value) => ({ value, label: value }))}
          value={filter.field === id ? filter.is : undefined}
          onChange={(is) => setFilter({ field: is && id, is })}
        />
      ))}
      <ChipMenu
        title={t`Sort`}
        icon={ArrowDownUp}
        anyLabel={t`Newest in stage`}
        options={sorts}
        value={filter.sort}
        onChange={(sort) => setFilter({ sort })}
      />
    </ChipRow>
  );
}
