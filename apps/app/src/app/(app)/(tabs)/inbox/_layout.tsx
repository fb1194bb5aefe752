import type { ReactNode } from 'react';
import { InboxList } from '@/features/inbox/inbox-list';
import { SplitView } from '@/features/shell/split-view';

export const unstable_settings = { anchor: 'index' };

export default function InboxLayout(): ReactNode {
  return <SplitView list={<InboxList />} />;
}
