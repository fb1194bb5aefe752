import { MAX_STAGES, reorderStages, type Pipeline } from '@crm/core/pipelines';
import { inOrder, newId } from '@crm/core/values';
import { useLingui } from '@lingui/react/macro';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useMutate, useRows } from '@/data';
import { StageMark, useStages } from '@/features/pipeline/stages';
import { SettingsPage } from '@/features/settings/settings-page';
import { Button, grow, IconButton, Menu, ReorderList, Row, Select, Text } from '@/ui';
import {
  DeletePipelineDialog,
  DeleteStageDialog,
  PipelineDialog,
  StageDialog,
} from './stage-dialogs';

export function PipelinesPage(): ReactNode {
  const { t } = useLingui();
  const pipelines = inOrder(useRows('pipelines'));
  const [chosenId, setChosenId] = useState<string>();
  const [dialog, setDialog] = useState<ReactNode>();
  const pipeline = pipelines.find(({ id }) => id === chosenId) ?? pipelines[0];
  const close = () => setDialog(undefined);
  if (!pipeline) return null;

  function add() {
    const id = newId();
    setChosenId(id);
    setDialog(<PipelineDialog pipeline={{ id, name: '' }} onClose={close} />);
  }
  const items = [
    {
      label: t`Rename pipeline`,
      icon: Pencil,
      onSelect: () => setDialog(<PipelineDialog pipeline={pipeline} onClose={close} />),
    },
    { label: t`New pipeline`, icon: Plus, onSelect: add },
    {
      label: t`Delete pipeline`,
      icon: Trash,
      destructive: true,
      disabled: pipelines.length === 1,
      onSelect: () => setDialog(<DeletePipelineDialog pipeline={pipeline} onClose={close} />),
    },
  ];
  return (
    <SettingsPage name="pipelines" holdsList>
      <Row style={{ padding: 12 }}>
        <Select
          hideLabel
          label={t`Pipeline`}
          options={pipelines.map(({ id, name }) => ({ value: id, label: name }))}
          value={pipeline.id}
          onChange={setChosenId}
          style={grow}
        />
        <Menu
          title={pipeline.name}
          items={items}
          trigger={(props) => <IconButton {...props} icon={Ellipsis} label={t`Pipeline options`} />}
        />
      </Row>
      <Stages pipeline={pipeline} />
      {dialog}
    </SettingsPage>
  );
}

function Stages({ pipeline: { id: pipelineId } }: { pipeline: Pipeline }) {
  const { t } = useLingui();
  const mutate = useMutate();
  const stages = useStages(pipelineId);
  const [dialog, setDialog] = useState<ReactNode>();
  const close = () => setDialog(undefined);
  const add = () =>
    setDialog(
      <StageDialog stage={{ id: newId(), pipelineId, name: '', kind: 'open' }} onClose={close} />,
    );
  const count = stages.length;
  return (
    <>
      <ReorderList
        items={stages}
        nameOf={({ name }) => name}
        onReorder={(ordered) =>
          void mutate(reorderStages, { pipelineId, stageIds: ordered.map(({ id }) => id) })
        }
        menuOf={(stage) => [
          {
            label: t`Edit`,
            icon: Pencil,
            onSelect: () => setDialog(<StageDialog stage={stage} onClose={close} />),
          },
          {
            label: t`Delete`,
            icon: Trash,
            destructive: true,
            onSelect: () => setDialog(<DeleteStageDialog stage={stage} onClose={close} />),
          },
        ]}
        renderItem={(stage) => (
          <>
            <StageMark stage={stage} />
            <Text numberOfLines={1} style={grow}>
              {stage.name}
            </Text>
          </>
        )}
      />
      <Row style={{ padding: 12 }}>
        <Button
          icon={Plus}
          label={t`Add stage`}
          variant="primary"
          disabled={count >= MAX_STAGES}
          onPress={add}
        />
        <Text variant="small" color="muted">{t`${count} of ${MAX_STAGES}`}</Text>
      </Row>
      {dialog}
    </>
  );
}
