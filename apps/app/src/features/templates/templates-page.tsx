import { deleteTemplate, saveTemplate, type Template } from '@crm/core/templates';
import { newId } from '@crm/core/values';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLingui } from '@lingui/react/macro';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormDialog, useClient, useRow, useRows } from '@/data';
import { DeleteButton } from '@/features/settings/delete-button';
import { SettingsPage } from '@/features/settings/settings-page';
import { Button, EmptyState, FormTextField, ListRow, Section } from '@/ui';
import { PlaceholderHint } from './placeholder-hint';

export function TemplatesPage(): ReactNode {
  const { t } = useLingui();
  const templates = [...useRows('templates')].sort((a, b) => a.name.localeCompare(b.name));
  const [edited, setEdited] = useState<Template>();
  const add = (
    <Button
      icon={Plus}
      label={t`New template`}
      variant="primary"
      onPress={() => setEdited({ id: newId(), name: '', body: '' })}
    />
  );
  return (
    <SettingsPage name="templates" actions={add}>
      {templates.length === 0 ? (
        <EmptyState
          icon={FileText}
          title={t`No templates yet`}
          message={t`Save what you write again and again, then type / in a chat to use it.`}
        />
      ) : (
        <Section>
          {templates.map((template) => (
            <ListRow
              key={template.id}
              title={template.name}
              subtitle={template.body}
              onPress={() => setEdited(template)}
            />
          ))}
        </Section>
      )}
      {edited && <TemplateDialog template={edited} onClose={() => setEdited(undefined)} />}
    </SettingsPage>
  );
}

function TemplateDialog({ template, onClose }: { template: Template; onClose: () => void }) {
  const { t } = useLingui();
  const client = useClient();
  const isSaved = useRow('templates', template.id) !== undefined;
  const form = useForm({ resolver: zodResolver(saveTemplate.input), defaultValues: template });
  return (
    <FormDialog
      title={isSaved ? t`Edit template` : t`New template`}
      form={form}
      onSubmit={(fields) => client.mutate(saveTemplate, fields)}
      onClose={onClose}
      otherActions={
        isSaved && <DeleteButton item={template} mutation={deleteTemplate} onDeleted={onClose} />
      }
    >
      {() => (
        <>
          <FormTextField control={form.control} name="name" label={t`Name`} autoFocus={!isSaved} />
          <FormTextField control={form.control} name="body" label={t`Text`} multiline />
          <PlaceholderHint />
        </>
      )}
    </FormDialog>
  );
}
