import type { ReactNode } from 'react';
import { SettingsList } from '@/features/settings/settings-list';
import { SplitView } from '@/features/shell/split-view';

export default function SettingsLayout(): ReactNode {
  return <SplitView list={<SettingsList />} listWidth={260} />;
}
