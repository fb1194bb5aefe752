import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { HOLD_TO_DRAG, type DragSourceProps } from './drag';

export { View as DragRoot } from 'react-native';

/** How far a mouse must move to start a drag, and a finger may stray while it holds. */
const SLOP = 6;

type Handlers = Omit<DragSourceProps, 'children'>;

/**
 * Gesture-handler would need `touch-action: none`, which stops a swipe on a card from scrolling.
 * Here the browser keeps every touch until it has been held.
 */
export function DragSource({ children, ...handlers }: DragSourceProps): ReactNode {
  const source = useRef<HTMLDivElement>(null);
  const onPress = useEffectEvent((press: PointerEvent, element: HTMLElement) =>
    follow(press, element, handlers),
  );

  useEffect(() => {
    const element = source.current;
    if (!element) return;
    const listening = new AbortController();
    const { signal } = listening;
    element.addEventListener(
      'pointerdown',
      (press) => press.button === 0 && onPress(press, element),
      { signal },
    );
    // Whether a touch can be kept from scrolling is settled before it starts, so this is always on.
    const holdStill = (event: Event) => 'lifted' in element.dataset && event.preventDefault();
    element.addEventListener('touchmove', holdStill, { signal, passive: false });
    return () => listening.abort();
  }, []);

  return (
    <div
      ref={source}
      onDragStart={(event) => event.preventDefault()}
      style={{ userSelect: 'none', WebkitTouchCallout: 'none' }}
    >
      {children}
    </div>
  );
}

function follow(press: PointerEvent, element: HTMLElement, { onLift, onMove, onEnd }: Handlers) {
  const following = new AbortController();
  const { signal } = following;
  const isTouch = press.pointerType === 'touch';
  const isLifted = () => 'lifted' in element.dataset;
  const hold = isTouch ? setTimeout(lift, HOLD_TO_DRAG) : undefined;

  function lift() {
    const { left, top } = element.getBoundingClientRect();
    element.dataset.lifted = '';
    onLift(press, { x: press.x - left, y: press.y - top });
  }

  function move(event: PointerEvent): void {
    if (isLifted()) return onMove(event);
    if (Math.hypot(event.x - press.x, event.y - press.y) < SLOP) return;
    if (isTouch) return end(false);
    lift();
    onMove(event);
  }

  function end(wasDropped: boolean) {
    clearTimeout(hold);
    following.abort();
    if (!isLifted()) return;
    delete element.dataset.lifted;
    // Letting go over the card would otherwise open it.
    element.addEventListener('click', swallow, { capture: true, signal: AbortSignal.timeout(50) });
    onEnd(wasDropped);
  }

  addEventListener('pointermove', move, { signal });
  addEventListener('pointerup', () => end(true), { signal });
  addEventListener('pointercancel', () => end(false), { signal });
  addEventListener('keydown', ({ key }) => key === 'Escape' && end(false), { signal });
  if (isTouch) addEventListener('contextmenu', swallow, { signal, capture: true });
}

function swallow(event: Event) {
  event.preventDefault();
  event.stopPropagation();
}
