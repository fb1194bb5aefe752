import { MAX_WIDGETS, periods, widgetTypes, type Widget } from '@crm/core/dashboard';
import { newId } from '@crm/core/values';
import { useLingui } from '@lingui/react/macro';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Button, grow, Menu, ReorderList, Row, Select, Text } from '@/ui';
import { periodNames, widgetKinds } from './names';

interface WidgetEditorProps {
  widgets: Widget[];
  onChange: (widgets: Widget[]) => void;
}

export function WidgetEditor({ widgets, onChange }: WidgetEditorProps): ReactNode {
  const { t } = useLingui();
  const nameOf = ({ type }: Pick<Widget, 'type'>) => t(widgetKinds[type].name);
  const periodOptions = periods.map((value) => ({ value, label: t(periodNames[value]) }));
  const count = widgets.length;
  return (
    <>
      <Row style={{ padding: 12 }}>
        <Menu
          title={t`Add widget`}
          items={widgetTypes.map((type) => ({
            label: nameOf({ type }),
            onSelect: () => onChange([...widgets, { id: newId(), type, period: 'd30' }]),
          }))}
          trigger={(props) => (
            <Button {...props} icon={Plus} label={t`Add widget`} disabled={count >= MAX_WIDGETS} />
          )}
        />
        <Text variant="small" color="muted">{t`${count} of ${MAX_WIDGETS}`}</Text>
      </Row>
      <ReorderList
        items={widgets}
        nameOf={nameOf}
        onReorder={onChange}
        menuOf={(widget) => [
          {
            label: t`Remove`,
            icon: Trash,
            destructive: true,
            onSelect: () => onChange(widgets.filter((other) => other !== widget)),
          },
        ]}
        renderItem={(widget) => (
          <>
            <Text style={grow}>{nameOf(widget)}</Text>
            {!widgetKinds[widget.type].isSnapshot && (
              <Select
                hideLabel
                label={t`Period`}
                options={periodOptions}
                value={widget.period}
                onChange={(period) =>
                  onChange(
                    widgets.map((other) => (other === widget ? { ...widget, period } : other)),
                  )
                }
                style={{ width: 140 }}
              />
            )}
          </>
        )}
      />
    </>
  );
}
