import { lazy, Suspense, type ReactNode } from 'react';
import type { ReorderListProps } from './draggable-list';

// Its libraries are a third of the app, and only two screens need them.
const DraggableList = lazy(() => import('./draggable-list')) as <Item extends { id: string }>(
  props: ReorderListProps<Item>,
) => ReactNode;

export function ReorderList<Item extends { id: string }>(props: ReorderListProps<Item>): ReactNode {
  return (
    <Suspense>
      <DraggableList {...props} />
    </Suspense>
  );
}
