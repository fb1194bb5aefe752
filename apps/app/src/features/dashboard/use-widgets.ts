import { defaultWidgets, saveLayout, widgetSchema, type Widget } from '@crm/core/dashboard';
import { useEffect } from 'react';
import { useMMKVObject } from 'react-native-mmkv';
import { useMutate, useRow, useViewer } from '@/data';
import { preferences } from '@/platform/preferences';

/** The layout follows the member by sync. The cached copy keeps it in place while a device reloads. */
export function useWidgets(): [Widget[], (widgets: Widget[]) => void] {
  const { member } = useViewer();
  const mutate = useMutate();
  const synced = useRow('layouts', member.id)?.widgets;
  const [cached, cache] = useMMKVObject<Widget[]>(`widgets/${member.id}`, preferences);
  useEffect(() => synced && cache(synced), [synced, cache]);
  // A newer device may have added a kind that this one does not know.
  const widgets = (synced ?? cached ?? defaultWidgets).filter(
    (widget) => widgetSchema.safeParse(widget).success,
  );
  return [widgets, (changed) => void mutate(saveLayout, { widgets: changed })];
}
