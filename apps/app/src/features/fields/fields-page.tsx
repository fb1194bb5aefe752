import { defineField, deleteField, fieldTypes, type CustomField } from '@crm/core/fields';
import { inOrder, newId } from '@crm/core/values';
import { zodResolver } from '@hookform/resolvers/zod';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Plus from 'lucide-react-native/icons/plus';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { FormDialog, useClient, useRow, useRows } from '@/data';
import { DeleteButton } from '@/features/settings/delete-button';
import { SettingsPage } from '@/features/settings/settings-page';
import { Button, EmptyState, FormSelect, FormTextField, ListRow, Section } from '@/ui';

const typeNames: Record<CustomField['type'], MessageDescriptor> = {
  text: msg`Text`,
  number: msg`Number`,
  date: msg`Date`,
  choice: msg`Choice`,
};

const schema = defineField.input.extend({
  choices: z.string().transform((lines) => lines.split('\n').filter((line) => line.trim())),
});

export function FieldsPage(): ReactNode {
  const { t } = useLingui();
  const fields = inOrder(useRows('customFields'));
  const [edited, setEdited] = useState<CustomField>();
  const add = () => setEdited({ id: newId(), name: '', type: 'text', choices: [], order: 0 });
  return (
    <SettingsPage
      name="fields"
      actions={<Button icon={Plus} label={t`New field`} variant="primary" onPress={add} />}
    >
      {fields.length === 0 ? (
        <EmptyState
          icon={TextCursorInput}
          title={t`No custom fields yet`}
          message={t`Add what you need to know of every lead, such as a size or a delivery date.`}
        />
      ) : (
        <Section>
          {fields.map((field) => (
            <ListRow
              key={field.id}
              title={field.name}
              subtitle={field.choices.join(', ') || t(typeNames[field.type])}
              onPress={() => setEdited(field)}
            />
          ))}
        </Section>
      )}
      {edited && <FieldDialog field={edited} onClose={() => setEdited(undefined)} />}
    </SettingsPage>
  );
}

function FieldDialog({ field, onClose }: { field: CustomField; onClose: () => void }) {
  const { t } = useLingui();
  const client = useClient();
  const isSaved = useRow('customFields', field.id) !== undefined;
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { ...field, choices: field.choices.join('\n') },
  });
  const { control } = form;
  const type = useWatch({ control, name: 'type' });
  return (
    <FormDialog
      title={isSaved ? t`Edit field` : t`New field`}
      form={form}
      onSubmit={(fields) => client.mutate(defineField, fields)}
      onClose={onClose}
      otherActions={
        isSaved && (
          <DeleteButton
            item={field}
            mutation={deleteField}
            message={t`Its values disappear from every lead.`}
            onDeleted={onClose}
          />
        )
      }
    >
      {(submit) => (
        <>
          <FormTextField
            control={control}
            name="name"
            label={t`Name`}
            autoFocus={!isSaved}
            onSubmitEditing={submit}
          />
          <FormSelect
            control={control}
            name="type"
            label={t`Type`}
            disabled={isSaved}
            options={fieldTypes.map((value) => ({ value, label: t(typeNames[value]) }))}
          />
          {type === 'choice' && (
            <FormTextField
              control={control}
              name="choices"
              label={t`Choices`}
              hint={t`One on each line.`}
              multiline
            />
          )}
        </>
      )}
    </FormDialog>
  );
}
