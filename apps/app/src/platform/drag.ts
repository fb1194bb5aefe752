import type { ReactNode } from 'react';

/** A finger that moves sooner is scrolling. */
export const HOLD_TO_DRAG = 300;

export interface Point {
  x: number;
  y: number;
}

export interface DragSourceProps {
  /** `pointer` is in the window, and `grip` is the same point within what was lifted. */
  onLift: (pointer: Point, grip: Point) => void;
  onMove: (pointer: Point) => void;
  onEnd: (wasDropped: boolean) => void;
  children: ReactNode;
}
