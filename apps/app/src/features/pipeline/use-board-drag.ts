import type { Lead } from '@crm/core/leads';
import type { Stage } from '@crm/core/pipelines';
import { useEffect, useRef, useState, type ComponentRef, type RefObject } from 'react';
import { Animated, type ScrollView, type ScrollViewProps } from 'react-native';
import type { Point } from '@/platform/drag';
import type { ViewHandle } from '@/ui';
import { useMoveLead } from './use-move-lead';

/** How near the board's side a held card starts it scrolling, and the speed right at the side. */
const EDGE = 56;
const POINTS_A_FRAME = 12;

export interface DragControls {
  lift: (lead: Lead, pointer: Point, grip: Point) => void;
  move: (pointer: Point) => void;
  end: (wasDropped: boolean) => void;
}

interface BoardDrag {
  frameRef: RefObject<ViewHandle | null>;
  scrollRef: RefObject<ComponentRef<typeof ScrollView> | null>;
  onScroll: ScrollViewProps['onScroll'];
  controls: DragControls;
  held: Lead | undefined;
  targetId: string | undefined;
  /** Of the lifted card, within the frame. It follows the pointer without a render. */
  position: Animated.ValueXY;
}

/** `pitch` is the distance from one column's left side to the next's. */
export function useBoardDrag(stages: Stage[], pitch: number): BoardDrag {
  const moveLead = useMoveLead();
  const frameRef = useRef<ViewHandle>(null);
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [position] = useState(() => new Animated.ValueXY());
  const [held, setHeld] = useState<Lead>();
  const [targetId, setTargetId] = useState<string>();
  const live = useRef({
    frame: { x: 0, y: 0, width: 0 },
    grip: { x: 0, y: 0 },
    x: 0,
    scrolled: 0,
    lead: undefined as Lead | undefined,
  });

  function stageUnderPointer() {
    const { x, scrolled } = live.current;
    return x < 0 ? undefined : stages[Math.floor((x + scrolled) / pitch)];
  }

  function move(pointer: Point) {
    const { frame, grip } = live.current;
    live.current.x = pointer.x - frame.x;
    position.setValue({ x: pointer.x - frame.x - grip.x, y: pointer.y - frame.y - grip.y });
    setTargetId(stageUnderPointer()?.id);
  }

  function lift(lead: Lead, pointer: Point, grip: Point) {
    const { x = 0, y = 0, width = 0 } = frameRef.current?.getBoundingClientRect() ?? {};
    Object.assign(live.current, { frame: { x, y, width }, grip, lead });
    move(pointer);
    setHeld(lead);
  }

  function end(wasDropped: boolean) {
    const { lead } = live.current;
    const stage = stageUnderPointer();
    live.current.lead = undefined;
    setHeld(undefined);
    setTargetId(undefined);
    if (wasDropped && lead && stage) void moveLead(lead, stage.id);
  }

  useEffect(() => {
    if (!held) return;
    let request = requestAnimationFrame(function scrollAtEdge() {
      const { x, frame, scrolled } = live.current;
      const depth = Math.min(x - EDGE, 0) + Math.max(x - (frame.width - EDGE), 0);
      const step = Math.max(-1, Math.min(1, depth / EDGE)) * POINTS_A_FRAME;
      if (step !== 0) scrollRef.current?.scrollTo({ x: scrolled + step, animated: false });
      request = requestAnimationFrame(scrollAtEdge);
    });
    return () => cancelAnimationFrame(request);
  }, [held]);

  const onScroll: BoardDrag['onScroll'] = ({ nativeEvent }) => {
    live.current.scrolled = nativeEvent.contentOffset.x;
    if (live.current.lead) setTargetId(stageUnderPointer()?.id);
  };

  return { frameRef, scrollRef, onScroll, controls: { lift, move, end }, held, targetId, position };
}
