import {
  deletePipeline,
  deleteStage,
  savePipeline,
  saveStage,
  type Pipeline,
  type Stage,
} from '@crm/core/pipelines';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormDialog, useClient, useRows } from '@/data';
import { useStageOptions } from '@/features/pipeline/stages';
import { FormSelect, FormTextField, Text } from '@/ui';

interface Closable {
  onClose: () => void;
}

export function PipelineDialog({
  pipeline,
  onClose,
}: Closable & { pipeline: Omit<Pipeline, 'order'> }): ReactNode {
  const { t } = useLingui();
  const client = useClient();
  const form = useForm({ resolver: zodResolver(savePipeline.input), defaultValues: pipeline });
  return (
    <FormDialog
      title={pipeline.name ? t`Rename pipeline` : t`New pipeline`}
      form={form}
      onSubmit={(fields) => client.mutate(savePipeline, fields)}
      onClose={onClose}
    >
      {(submit) => (
        <FormTextField
          control={form.control}
          name="name"
          label={t`Name`}
          autoFocus
          onSubmitEditing={submit}
        />
      )}
    </FormDialog>
  );
}

export function StageDialog({
  stage,
  onClose,
}: Closable & { stage: Omit<Stage, 'order'> }): ReactNode {
  const { t } = useLingui();
  const client = useClient();
  const form = useForm({ resolver: zodResolver(saveStage.input), defaultValues: stage });
  const kinds = [
    { value: 'open', label: t`Open` },
    { value: 'won', label: t`Won` },
    { value: 'lost', label: t`Lost` },
  ];
  return (
    <FormDialog
      title={stage.name ? t`Edit stage` : t`New stage`}
      form={form}
      onSubmit={(fields) => client.mutate(saveStage, fields)}
      onClose={onClose}
    >
      {(submit) => (
        <>
          <FormTextField
            control={form.control}
            name="name"
            label={t`Name`}
            autoFocus
            onSubmitEditing={submit}
          />
          <FormSelect control={form.control} name="kind" label={t`Kind`} options={kinds} />
        </>
      )}
    </FormDialog>
  );
}

export function DeleteStageDialog({ stage, onClose }: Closable & { stage: Stage }): ReactNode {
  const { t } = useLingui();
  const client = useClient();
  const stages = useRows('stages');
  const options = useStageOptions(stage.pipelineId).filter(({ value }) => value !== stage.id);
  const alike =
    options.find(({ value }) =>
      stages.some(({ id, kind }) => id === value && kind === stage.kind),
    ) ?? options[0];
  const form = useForm({
    resolver: zodResolver(deleteStage.input),
    defaultValues: { id: stage.id, toStageId: alike?.value ?? '' },
  });
  const { name } = stage;
  return (
    <FormDialog
      title={t`Delete ${name}?`}
      form={form}
      submitLabel={t`Delete`}
      onSubmit={(fields) => client.mutate(deleteStage, fields)}
      onClose={onClose}
    >
      {() => (
        <>
          <FormSelect
            control={form.control}
            name="toStageId"
            label={t`Its leads go to`}
            options={options}
          />
          <Text
            variant="small"
            color="muted"
          >{t`Bots and rules that name it will name that stage. Its own rules move there, switched off.`}</Text>
        </>
      )}
    </FormDialog>
  );
}

export function DeletePipelineDialog({
  pipeline: { id, name },
  onClose,
}: Closable & { pipeline: Pipeline }): ReactNode {
  const { t } = useLingui();
  const client = useClient();
  const options = useRows('pipelines').flatMap((other) =>
    other.id === id ? [] : { value: other.id, label: other.name },
  );
  const form = useForm({
    resolver: zodResolver(deletePipeline.input),
    defaultValues: { id, toPipelineId: options[0]?.value ?? '' },
  });
  return (
    <FormDialog
      title={t`Delete ${name}?`}
      form={form}
      submitLabel={t`Delete`}
      onSubmit={(fields) => client.mutate(deletePipeline, fields)}
      onClose={onClose}
    >
      {() => (
        <FormSelect
          control={form.control}
          name="toPipelineId"
          label={t`Its leads go to`}
          hint={t`Open, won and lost leads each stay so.`}
          options={options}
        />
      )}
    </FormDialog>
  );
}
