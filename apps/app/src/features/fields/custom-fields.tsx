import { setField, type CustomField } from '@crm/core/fields';
import type { Lead } from '@crm/core/leads';
import { inOrder } from '@crm/core/values';
import { useLingui } from '@lingui/react/macro';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { SavedField, useClient, useMutate, useRows } from '@/data';
import { decimalMark } from '@/i18n';
import { DateField, Select } from '@/ui';

export function CustomFields({ lead }: { lead: Lead }): ReactNode {
  return inOrder(useRows('customFields')).map((field) => (
    <CustomFieldInput key={field.id} lead={lead} field={field} />
  ));
}

function CustomFieldInput({ lead, field }: { lead: Lead; field: CustomField }): ReactNode {
  const { t } = useLingui();
  const client = useClient();
  const mutate = useMutate();
  const target = { leadId: lead.id, fieldId: field.id };
  const text = lead.fields[field.id]?.toString() ?? '';
  switch (field.type) {
    case 'text':
      return (
        <SavedField
          label={field.name}
          value={text}
          onSave={(value) => client.mutate(setField, { ...target, value })}
        />
      );
    case 'number':
      return (
        <SavedField
          label={field.name}
          kind="money"
          value={text.replace('.', decimalMark)}
          onSave={(typed) => client.mutate(setField, { ...target, value: readNumber(typed) })}
        />
      );
    case 'date':
      return (
        <DateField
          label={field.name}
          mode="date"
          value={text ? parseISO(text).getTime() : undefined}
          onChange={(at) =>
            void mutate(setField, {
              ...target,
              value: at === undefined ? null : lightFormat(at, 'yyyy-MM-dd'),
            })
          }
        />
      );
    case 'choice': {
      // A value stays shown after its choice has been withdrawn.
      const choices = [...new Set([...field.choices, text])].filter(Boolean);
      const options = [
        { value: '', label: t`None` },
        ...choices.map((value) => ({ value, label: value })),
      ];
      return (
        <Select
          label={field.name}
          options={options}
          value={text}
          onChange={(value) => void mutate(setField, { ...target, value: value || null })}
        />
      );
    }
  }
}

/** Text that is no number in this locale is passed on as text, for the rule to refuse. */
function readNumber(typed: string): number | string | null {
  if (typed.trim() === '') return null;
  const isGrouped = typed.includes(decimalMark === '.' ? ',' : '.');
  const number = Number(typed.replace(decimalMark, '.'));
  return isGrouped || !Number.isFinite(number) ? typed : number;
}
