import { createTask, deleteTask, editTask, taskFormSchema, type Task } from '@crm/core/tasks';
import { newId } from '@crm/core/values';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLingui } from '@lingui/react/macro';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import type { z } from 'zod';
import { FormDialog, useClient, useMutate, useNow, useRow, useViewer } from '@/data';
import { useMemberOptions } from '@/features/lead/owner-options';
import { LeadPicker } from '@/features/search/lead-picker';
import { Button, Chip, confirm, FormSelect, FormTextField, Row } from '@/ui';
import { morningIn, TimeChoice } from './quick-times';

interface TaskDialogProps {
  /** The task to edit. Without one, a new task is added. */
  task?: Task;
  leadId?: string;
  onClose: () => void;
}

export function TaskDialog({ task, leadId, onClose }: TaskDialogProps): ReactNode {
  const { t } = useLingui();
  const client = useClient();
  const mutate = useMutate();
  const now = useNow();
  const { member } = useViewer();
  const members = useMemberOptions();
  const [opened] = useState(task);
  const blank = {
    text: '',
    dueAt: morningIn(1, now),
    leadId: leadId ?? null,
    assigneeMemberId: member.id,
  };
  const form = useForm({ resolver: zodResolver(taskFormSchema), defaultValues: opened ?? blank });
  const { control } = form;

  function save(fields: z.output<typeof taskFormSchema>) {
    if (!opened) return client.mutate(createTask, { ...fields, id: newId() });
    // Only what changed, so that a colleague's edit to another field stands.
    const changed = Object.entries(fields).filter(
      ([field, value]) => value !== opened[field as keyof Task],
    );
    return client.mutate(editTask, { ...Object.fromEntries(changed), id: opened.id });
  }

  async function remove(id: string) {
    const isConfirmed = await confirm({
      title: t`Delete this task?`,
      confirmLabel: t`Delete`,
      destructive: true,
    });
    if (isConfirmed && (await mutate(deleteTask, { id }))) onClose();
  }

  return (
    <FormDialog
      title={opened ? t`Edit task` : t`Add task`}
      form={form}
      onSubmit={save}
      onClose={onClose}
      otherActions={
        opened && <Button label={t`Delete`} variant="danger" onPress={() => remove(opened.id)} />
      }
    >
      {(submit) => (
        <>
          <FormTextField
            control={control}
            name="text"
            label={t`What to do`}
            autoFocus={!opened}
            onSubmitEditing={submit}
          />
          <Controller
            control={control}
            name="dueAt"
            render={({ field, fieldState }) => (
              <TimeChoice
                label={t`Due`}
                value={field.value || undefined}
                error={fieldState.error?.message}
                onChange={(at) => field.onChange(at ?? null)}
              />
            )}
          />
          <FormSelect
            control={control}
            name="assigneeMemberId"
            label={t`Assigned to`}
            options={members}
          />
          {!leadId && (
            <Controller
              control={control}
              name="leadId"
              render={({ field }) => <LeadChoice leadId={field.value} onChange={field.onChange} />}
            />
          )}
        </>
      )}
    </FormDialog>
  );
}

function LeadChoice({
  leadId,
  onChange,
}: {
  leadId: string | null | undefined;
  onChange: (leadId: string | null) => void;
}) {
  const { t } = useLingui();
  const name = useRow('contacts', useRow('leads', leadId)?.contactId)?.name;
  if (!name) return <LeadPicker label={t`Lead`} onPick={({ id }) => onChange(id)} />;
  return (
    <Row>
      <Chip
        label={name}
        icon={X}
        aria-label={t`Unlink from ${name}`}
        onPress={() => onChange(null)}
      />
    </Row>
  );
}
