import { isOnBoard, type Lead } from '@crm/core/leads';
import type { Stage } from '@crm/core/pipelines';
import { totalsOf } from '@crm/core/values';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { useNow, useRowsBy, useSyncStatus, useViewer } from '@/data';
import { StageRules } from '@/features/automation/stage-rules';
import { formatNumber, formatTotals } from '@/i18n';
import { Checkbox, IconButton, makeStyles, Text, useLayout } from '@/ui';
import { useBoard } from './board-context';
import { LeadCard } from './lead-card';
import { OlderLeads } from './older-leads';
import { StageMark } from './stages';

interface ColumnProps {
  stage: Stage;
  width: number;
  /** A card is held over it. */
  isTarget: boolean;
  addedId: string | undefined;
}

export function Column({ stage, width, isTarget, addedId }: ColumnProps): ReactNode {
  const { t } = useLingui();
  const { arrange, showsRules } = useBoard();
  const { loaded } = useSyncStatus();
  const now = useNow();
  const styles = useStyles();
  const list = useRef<FlashListRef<Lead>>(null);
  const inStage = useRowsBy('leads', 'stageId', stage.id);
  const leads = arrange(inStage.filter((lead) => isOnBoard(lead, now)));

  const reveal = useEffectEvent(() => {
    const index = leads.findIndex(({ id }) => id === addedId);
    if (index >= 0) void list.current?.scrollToIndex({ index, viewPosition: 0.5 });
  });
  useEffect(() => reveal(), [addedId]);

  return (
    <View
      role="region"
      aria-label={stage.name}
      style={[styles.column, { width }, isTarget && styles.target]}
    >
      <ColumnHeader stage={stage} leads={leads} />
      <FlashList
        ref={list}
        data={leads}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <LeadCard lead={item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.cards}
        ListEmptyComponent={
          <Text variant="small" color="muted" center style={styles.empty}>
            {loaded ? t`No leads in this stage` : t`Loading…`}
          </Text>
        }
        ListFooterComponent={stage.kind === 'open' ? null : <OlderLeads stage={stage} />}
      />
      {showsRules && <StageRules stage={stage} />}
    </View>
  );
}

function ColumnHeader({ stage, leads }: { stage: Stage; leads: Lead[] }) {
  const { t } = useLingui();
  const { account } = useViewer();
  const { loaded } = useSyncStatus();
  const { isDesktop } = useLayout();
  const { selection, select, onAdd } = useBoard();
  const styles = useStyles();
  const { name } = stage;
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <View style={styles.line}>
          <StageMark stage={stage} />
          <Text variant="strong" heading={2} numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <Text
            variant="small"
            color="muted"
            tabular
            accessibilityLabel={plural(leads.length, { one: '# lead', other: '# leads' })}
          >
            {formatNumber(leads.length)}
          </Text>
        </View>
        <Text variant="small" color="muted" tabular numberOfLines={2} testID="column-total">
          {/* A part of the leads would add up to a wrong total. */}
          {loaded ? formatTotals(totalsOf(leads), account.currency) : '…'}
          {stage.kind !== 'open' && ` · ${t`last 90 days`}`}
        </Text>
      </View>
      {selection ? (
        <Checkbox
          hideLabel
          label={t`Select all in ${name}`}
          checked={leads.length > 0 && leads.every(({ id }) => selection.has(id))}
          onChange={(checked) =>
            select(
              leads.map(({ id }) => id),
              checked,
            )
          }
        />
      ) : (
        isDesktop && (
          <IconButton icon={Plus} label={t`Add a lead to ${name}`} onPress={() => onAdd(stage)} />
        )
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  column: { marginTop: space.xs, borderRadius: radius.md },
  target: { backgroundColor: colors.accentSoft },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: space.md },
  titles: { flex: 1, gap: space.xxs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flexShrink: 1 },
  // The foot clears the floating button.
  cards: { paddingHorizontal: 6, paddingBottom: 88 },
  empty: {
    padding: space.xl,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.md,
    borderColor: colors.border,
  },
}));
