import { figuresOf, type Figures, type Widget } from '@crm/core/dashboard';
import type { Lead } from '@crm/core/leads';
import type { Task } from '@crm/core/tasks';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { FlatList, ScrollView, View } from 'react-native';
import { useClient, useNow, useRows, useViewer } from '@/data';
import { LeadRow } from '@/features/search/lead-row';
import { leadHref } from '@/features/shell/lead-route';
import { TaskList } from '@/features/tasks/task-list';
import { Dialog, makeStyles, Row, Text } from '@/ui';
import { periodNames, widgetKinds } from './names';
import { WidgetBody, type Behind } from './widget-body';

export function WidgetGrid({ widgets }: { widgets: Widget[] }): ReactNode {
  const viewer = useViewer();
  const now = useNow();
  const styles = useStyles();
  const data = {
    leads: useRows('leads'),
    tasks: useRows('tasks'),
    stages: useRows('stages'),
    conversations: useRows('conversations'),
  };
  const used = new Set(widgets.map(({ period }) => period));
  const byPeriod = new Map(
    [...used].map((period) => [period, figuresOf(data, viewer, period, now)]),
  );
  return (
    <ScrollView style={styles.ground} contentContainerStyle={styles.grid}>
      {widgets.map((widget) => {
        const figures = byPeriod.get(widget.period);
        return figures && <WidgetCard key={widget.id} widget={widget} figures={figures} />;
      })}
    </ScrollView>
  );
}

function WidgetCard({ widget, figures }: { widget: Widget; figures: Figures<Lead, Task> }) {
  const { t } = useLingui();
  const styles = useStyles();
  const [opened, setOpened] = useState<{ behind: Behind; label: string | undefined }>();
  const { name, isSnapshot, isWide } = widgetKinds[widget.type];
  return (
    <View role="region" aria-label={t(name)} style={[styles.card, isWide && styles.wide]}>
      <Row wrap style={styles.titles}>
        <Text variant="label" heading={2}>
          {t(name)}
        </Text>
        <Text variant="caption" color="muted">
          {isSnapshot ? t`Now` : t(periodNames[widget.period])}
        </Text>
      </Row>
      <WidgetBody
        widget={widget}
        figures={figures}
        onOpen={(behind, label) => setOpened({ behind, label })}
      />
      {opened && (
        <RowsBehind
          title={opened.label ?? t(name)}
          rows={opened.behind(figures)}
          onClose={() => setOpened(undefined)}
        />
      )}
    </View>
  );
}

function RowsBehind({
  title,
  rows,
  onClose,
}: {
  title: string;
  rows: ReturnType<Behind>;
  onClose: () => void;
}) {
  const { t } = useLingui();
  const { replica } = useClient();
  function open(leadId: string) {
    onClose();
    router.navigate(leadHref(leadId));
  }
  return (
    <Dialog title={title} width={560} holdsList onClose={onClose}>
      {'tasks' in rows ? (
        <TaskList tasks={rows.tasks} onLeave={onClose} />
      ) : (
        <FlatList
          data={rows.leads}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <LeadRow
              lead={item}
              contact={replica.table('contacts').get(item.contactId)}
              onPress={() => open(item.id)}
            />
          )}
          ListEmptyComponent={<Text color="muted" center>{t`No leads`}</Text>}
        />
      )}
    </Dialog>
  );
}

const useStyles = makeStyles(({ colors, layout, radius, shadow, space }) => ({
  ground: { backgroundColor: colors.sunken },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.md,
    padding: layout.isPhone ? space.md : space.lg,
  },
  card: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: layout.isPhone ? '40%' : '22%',
    gap: space.sm,
    padding: layout.isPhone ? space.md : space.lg,
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.border,
    backgroundColor: colors.raised,
    boxShadow: shadow.card,
  },
  wide: { flexBasis: layout.isPhone ? '100%' : '31%' },
  titles: { justifyContent: 'space-between', rowGap: 0 },
}));
