import { changeLeads, MAX_LEADS_A_CHANGE, type BulkChange } from '@crm/core/leads';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useMutate } from '@/data';
import { useAskToMessage } from '@/features/automation/use-ask-to-message';
import { useOwnerOptions } from '@/features/lead/owner-options';
import { TagDialog } from '@/features/lead/tag-dialog';
import { Button, confirm, IconButton, makeStyles, Menu, Text, toast } from '@/ui';
import { useStageOptions } from './stages';

interface SelectionBarProps {
  selection: ReadonlySet<string>;
  pipelineId: string | undefined;
  onDone: () => void;
}

export function SelectionBar({ selection, pipelineId, onDone }: SelectionBarProps): ReactNode {
  const { t } = useLingui();
  const mutate = useMutate();
  const askToMessage = useAskToMessage();
  const stages = useStageOptions(pipelineId);
  const owners = useOwnerOptions();
  const styles = useStyles();
  const [isTagging, setTagging] = useState(false);
  const count = selection.size;
  const disabled = count === 0;

  async function apply(change: BulkChange): Promise<boolean> {
    const remaining = [...selection];
    while (remaining.length > 0) {
      const leadIds = remaining.splice(0, MAX_LEADS_A_CHANGE);
      if (!(await mutate(changeLeads, { leadIds, change }))) return false;
    }
    onDone();
    return true;
  }

  async function remove() {
    const title = plural(count, { one: 'Delete # lead?', other: 'Delete # leads?' });
    if (!(await confirm({ title, confirmLabel: t`Delete`, destructive: true }))) return;
    if (!(await apply({ type: 'delete' }))) return;
    const undo = { label: t`Undo`, onPress: () => void apply({ type: 'restore' }) };
    toast(plural(count, { one: '# lead deleted', other: '# leads deleted' }), undo);
  }

  const move = async (stageId: string) =>
    apply({ type: 'move', stageId, quiet: !(await askToMessage(stageId, count)) });

  return (
    <View role="toolbar" aria-label={t`Selected leads`} style={styles.bar}>
      <View style={styles.count}>
        <IconButton icon={X} label={t`Stop selecting`} onPress={onDone} />
        <Text variant="strong" tabular>
          {plural(count, { one: '# selected', other: '# selected' })}
        </Text>
      </View>
      <View style={styles.actions}>
        <Menu
          title={t`Move to`}
          items={stages.map((stage) => ({ ...stage, onSelect: () => void move(stage.value) }))}
          trigger={(props) => <Button {...props} disabled={disabled} label={t`Move`} />}
        />
        <Menu
          title={t`Assign to`}
          items={owners.map((owner) => ({
            ...owner,
            onSelect: () => void apply({ type: 'assign', ownerMemberId: owner.value }),
          }))}
          trigger={(props) => <Button {...props} disabled={disabled} label={t`Assign`} />}
        />
        <Button disabled={disabled} label={t`Tag`} onPress={() => setTagging(true)} />
        <Button disabled={disabled} label={t`Delete`} variant="danger" onPress={remove} />
      </View>
      {isTagging && (
        <TagDialog onAdd={(tag) => apply({ type: 'tag', tag })} onClose={() => setTagging(false)} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  count: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
}));
