import {
  conversionRate,
  medianFirstReply,
  midnightsOf,
  type Figures,
  type Widget,
} from '@crm/core/dashboard';
import type { Lead } from '@crm/core/leads';
import type { Task } from '@crm/core/tasks';
import { groupBy, inOrder, sortedBy, totalsOf } from '@crm/core/values';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useNow, useRows, useViewer } from '@/data';
import { useSourceName } from '@/features/lead/source-name';
import { formatDuration, formatNumber, formatPercent, formatTotals } from '@/i18n';
import { makeStyles, Pressable, Text, type ColorName } from '@/ui';
import { Bars, DayColumns, Ring } from './charts';

/** Picks the rows behind a figure from the figures as they stand, so that an open list stays live. */
export type Behind = (figures: Figures<Lead, Task>) => { leads: Lead[] } | { tasks: Task[] };

interface WidgetBodyProps {
  widget: Widget;
  figures: Figures<Lead, Task>;
  onOpen: (behind: Behind, label?: string) => void;
}

export function WidgetBody(props: WidgetBodyProps): ReactNode {
  const { widget, figures, onOpen } = props;
  const { account } = useViewer();
  const midnights = midnightsOf(widget.period, useNow(), account.timeZone);
  const daily = (leads: Lead[], timeOf: (lead: Lead) => number) => {
    const days = groupBy(leads, (lead) =>
      midnights.findLastIndex((midnight) => midnight <= timeOf(lead)),
    );
    return midnights.slice(1).map((_, day) => days.get(day) ?? []);
  };
  const leads =
    (...names: ('won' | 'lost' | 'created' | 'waiting' | 'replied')[]) =>
    () =>
      onOpen((latest) => ({ leads: names.flatMap((name) => latest[name]) }));

  switch (widget.type) {
    case 'wonValue':
      return (
        <Figure
          value={formatTotals(totalsOf(figures.won), account.currency)}
          onPress={leads('won')}
        >
          <DayColumns
            values={daily(figures.won, (lead) => lead.closedAt ?? 0).map(
              (day) => totalsOf(day)[account.currency] ?? 0,
            )}
          />
        </Figure>
      );
    case 'newLeads':
      return (
        <Figure value={formatNumber(figures.created.length)} onPress={leads('created')}>
          <DayColumns
            values={daily(figures.created, (lead) => lead.createdAt).map((day) => day.length)}
          />
        </Figure>
      );
    case 'conversionRate': {
      const rate = conversionRate(figures);
      return (
        <Figure value={rate === null ? '—' : formatPercent(rate)} onPress={leads('won', 'lost')}>
          <Ring fraction={rate ?? 0} />
        </Figure>
      );
    }
    case 'customersWaiting':
      return (
        <Figure
          value={formatNumber(figures.waiting.length)}
          color={figures.waiting.length > 0 ? 'warning' : 'text'}
          onPress={leads('waiting')}
        />
      );
    case 'firstReplyTime': {
      const delay = medianFirstReply(figures);
      return (
        <Figure value={delay === null ? '—' : formatDuration(delay)} onPress={leads('replied')} />
      );
    }
    case 'openTasks':
    case 'overdueTasks': {
      const { type } = widget;
      const { length } = figures[type];
      const color = type === 'overdueTasks' && length > 0 ? 'danger' : 'text';
      return (
        <Figure
          value={formatNumber(length)}
          color={color}
          onPress={() => onOpen((latest) => ({ tasks: latest[type] }))}
        />
      );
    }
    case 'leadsByStage':
      return <StageBars {...props} />;
    case 'wonByMember':
    case 'wonBySource':
      return <WonBars {...props} />;
  }
}

interface FigureProps {
  value: string;
  color?: ColorName;
  onPress: () => void;
  children?: ReactNode;
}

function Figure({ value, color, onPress, children }: FigureProps) {
  const styles = useStyles();
  return (
    <Pressable onPress={onPress} style={styles.figure}>
      <Text variant="title" color={color} tabular style={styles.value}>
        {value}
      </Text>
      {children}
    </Pressable>
  );
}

function StageBars({ figures, onOpen }: WidgetBodyProps) {
  const pipelines = inOrder(useRows('pipelines'));
  const stages = inOrder(useRows('stages')).filter(({ kind }) => kind === 'open');
  const byStage = groupBy(figures.open, (lead) => lead.stageId);
  const bars = pipelines.flatMap((pipeline) =>
    stages
      .filter(({ pipelineId }) => pipelineId === pipeline.id)
      .map(({ id, name }) => {
        const size = byStage.get(id)?.length ?? 0;
        const label = pipelines.length > 1 ? `${pipeline.name} · ${name}` : name;
        const onPress = () =>
          onOpen(({ open }) => ({ leads: open.filter((lead) => lead.stageId === id) }), label);
        return { key: id, label, size, shown: formatNumber(size), onPress };
      }),
  );
  return <Bars bars={bars} />;
}

/** A bar's length is its total in the account's currency. Its figure shows every currency. */
function WonBars({ widget, figures, onOpen }: WidgetBodyProps) {
  const { t } = useLingui();
  const { account } = useViewer();
  const members = useRows('members');
  const sourceName = useSourceName();
  const isByMember = widget.type === 'wonByMember';
  const keyOf = (lead: Lead) => (isByMember ? (lead.closedOwnerMemberId ?? '') : lead.source);
  const bars = [...groupBy(figures.won, keyOf)].map(([key, won]) => {
    const totals = totalsOf(won);
    const label = isByMember
      ? (members.find(({ id }) => id === key)?.name ?? t`Unassigned`)
      : sourceName(key as Lead['source']);
    const onPress = () =>
      onOpen((latest) => ({ leads: latest.won.filter((lead) => keyOf(lead) === key) }), label);
    return {
      key,
      label,
      size: totals[account.currency] ?? 0,
      shown: formatTotals(totals, account.currency),
      onPress,
    };
  });
  if (bars.length === 0)
    return <Text variant="small" color="muted">{t`Nothing was won in this period.`}</Text>;
  return <Bars bars={sortedBy(bars, ({ size }) => -size)} />;
}

const useStyles = makeStyles(({ layout, radius, space, target }) => ({
  figure: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: space.sm,
    minHeight: target,
    borderRadius: radius.sm,
  },
  value: layout.isPhone ? {} : { fontSize: 28, lineHeight: 34 },
}));
