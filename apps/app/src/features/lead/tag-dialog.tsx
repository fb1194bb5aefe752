import { tagSchema, tagsIn } from '@crm/core/leads';
import { fold } from '@crm/core/search';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { FormDialog, useRows } from '@/data';
import { Chip, FormTextField, Row } from '@/ui';

const MOST_SUGGESTED = 12;
const schema = z.object({ tag: tagSchema });

interface TagDialogProps {
  onAdd: (tag: string) => Promise<unknown>;
  onClose: () => void;
}

export function TagDialog({ onAdd, onClose }: TagDialogProps): ReactNode {
  const { t } = useLingui();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { tag: '' } });
  const typed = fold(useWatch({ control: form.control, name: 'tag' }));
  const known = tagsIn(useRows('leads'));
  return (
    <FormDialog
      title={t`Add a tag`}
      form={form}
      submitLabel={t`Add`}
      onSubmit={({ tag }) => onAdd(tag)}
      onClose={onClose}
    >
      {(submit) => (
        <>
          <FormTextField
            control={form.control}
            name="tag"
            label={t`Tag`}
            autoFocus
            onSubmitEditing={submit}
          />
          <Row wrap>
            {known
              .filter((tag) => fold(tag).includes(typed))
              .slice(0, MOST_SUGGESTED)
              .map((tag) => (
                <Chip key={tag} label={tag} onPress={() => onAdd(tag).then(onClose)} />
              ))}
          </Row>
        </>
      )}
    </FormDialog>
  );
}
