import type { Lead } from '@crm/core/leads';
import type { Pipeline } from '@crm/core/pipelines';
import { inOrder } from '@crm/core/values';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactNode } from 'react';
import { useRows, useSyncStatus, useViewer } from '@/data';
import { QuickAddDialog } from '@/features/quick-add/quick-add-dialog';
import { WriteAsCustomerButton } from '@/features/sandbox/write-as-customer-button';
import { SearchButton } from '@/features/search/search-button';
import { usePageTitle } from '@/platform/page-title';
import { Banner, Button, Chip, Header, IconButton, Menu, Screen, useLayout } from '@/ui';
import { Board } from './board';
import { FilterBar } from './filter-bar';
import { SelectionBar } from './selection-bar';
import { useStages } from './stages';
import { useBoardFilter } from './use-board-filter';
import { useSelection } from './use-selection';

export function PipelineScreen(): ReactNode {
  const { t } = useLingui();
  const { isPhone } = useLayout();
  const params = useLocalSearchParams<{ pipeline?: string }>();
  const pipelines = inOrder(useRows('pipelines'));
  const pipeline = pipelines.find(({ id }) => id === params.pipeline) ?? pipelines[0];
  const stages = useStages(pipeline?.id ?? '');
  const { filter, setFilter, arrange } = useBoardFilter();
  const { selection, select, setSelecting } = useSelection();
  const [adding, setAdding] = useState<{ stageId?: string }>();
  const [added, setAdded] = useState<Lead>();
  const [showsRules, setShowsRules] = useState(false);
  const isAdmin = useViewer().member.role === 'admin';
  usePageTitle(t`Pipeline`);

  function showAdded(lead: Lead) {
    setAdded(lead);
    if (lead.pipelineId !== pipeline?.id) router.setParams({ pipeline: lead.pipelineId });
    if (arrange([lead]).length === 0) {
      setFilter({
        owner: undefined,
        tag: undefined,
        source: undefined,
        field: undefined,
        is: undefined,
      });
    }
  }

  const actions = (
    <>
      {isPhone && <SearchButton />}
      {isAdmin && (
        <IconButton
          icon={Zap}
          label={t`Rules`}
          aria-pressed={showsRules}
          onPress={() => setShowsRules(!showsRules)}
        />
      )}
      <IconButton
        icon={ListChecks}
        label={t`Select leads`}
        aria-pressed={!!selection}
        onPress={() => setSelecting(!selection)}
      />
      {!isPhone && (
        <Button icon={Plus} label={t`Quick add`} variant="primary" onPress={() => setAdding({})} />
      )}
    </>
  );
  return (
    <Screen
      header={
        <Header title={t`Pipeline`} actions={actions}>
          <PipelinePicker pipelines={pipelines} current={pipeline} />
        </Header>
      }
    >
      <FilterBar filter={filter} setFilter={setFilter} />
      <FirstSteps />
      <Board
        stages={stages}
        added={added}
        view={{
          arrange,
          selection,
          select,
          showsRules,
          onAdd: ({ id }) => setAdding({ stageId: id }),
        }}
      />
      {selection && (
        <SelectionBar
          selection={selection}
          pipelineId={pipeline?.id}
          onDone={() => setSelecting(false)}
        />
      )}
      {isPhone && !selection && !showsRules && (
        <IconButton
          icon={Plus}
          label={t`Quick add`}
          variant="floating"
          onPress={() => setAdding({})}
        />
      )}
      {adding && (
        <QuickAddDialog
          pipelineId={pipeline?.id}
          initial={adding}
          onAdded={showAdded}
          onClose={() => setAdding(undefined)}
        />
      )}
    </Screen>
  );
}

function PipelinePicker({
  pipelines,
  current,
}: {
  pipelines: Pipeline[];
  current: Pipeline | undefined;
}) {
  const { t } = useLingui();
  const name = current?.name ?? '';
  return (
    <Menu
      title={t`Pipelines`}
      items={pipelines.map((pipeline) => ({
        label: pipeline.name,
        checked: pipeline === current,
        onSelect: () => router.setParams({ pipeline: pipeline.id }),
      }))}
      trigger={(props) => <Chip {...props} label={name} aria-label={t`Pipeline: ${name}`} />}
    />
  );
}

function FirstSteps() {
  const { t } = useLingui();
  const { loaded } = useSyncStatus();
  const isEmpty = useRows('leads').length === 0;
  if (!loaded || !isEmpty) return null;
  return (
    <Banner
      tone="accent"
      title={t`No leads yet`}
      message={t`Anyone who writes to you lands here. Try it as your own first customer, or use Quick add.`}
    >
      <WriteAsCustomerButton />
    </Banner>
  );
}
