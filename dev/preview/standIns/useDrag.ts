import { type DOMAttributes, type SyntheticEvent, useRef, useState } from 'react';

interface Offset {
  x: number;
  y: number;
}
interface ClientPoint {
  clientX: number;
  clientY: number;
}
interface DragOptions {
  axis: keyof Offset;
  canStart?(element: Element): boolean;
  onRelease(distance: number): void;
}

const ACTIVATION_DISTANCE = 10;

/**
 * Tracks a one-finger or mouse drag along `axis`. It uses touch events, because the browser cancels
 * pointer events as soon as it starts to scroll.
 */
export function useDrag({ axis, canStart, onRelease }: DragOptions) {
  const dragRef = useRef<{ origin: Offset; distance: number } | null>(null);
  const suppressClickRef = useRef(false);
  const [distance, setDistance] = useState(0);

  function startDrag(event: SyntheticEvent, point: ClientPoint | undefined) {
    suppressClickRef.current = false;
    if (!point || canStart?.(event.currentTarget) === false) return;
    dragRef.current = { origin: { x: point.clientX, y: point.clientY }, distance: 0 };
  }

  function moveDrag(point: ClientPoint | undefined) {
    const drag = dragRef.current;
    if (!drag || !point) return;
    const offset = { x: point.clientX - drag.origin.x, y: point.clientY - drag.origin.y };
    const threshold = Math.max(Math.abs(offset.x), Math.abs(offset.y), ACTIVATION_DISTANCE);
    drag.distance = Math.abs(offset[axis]) >= threshold ? offset[axis] : 0;
    setDistance(drag.distance);
  }

  function cancelDrag() {
    dragRef.current = null;
    setDistance(0);
  }

  function releaseDrag() {
    const finalDistance = dragRef.current?.distance ?? 0;
    cancelDrag();
    suppressClickRef.current = finalDistance !== 0;
    if (finalDistance !== 0) onRelease(finalDistance);
  }

  const handlers: DOMAttributes<HTMLElement> = {
    onTouchStart: (event) =>
      event.touches.length === 1 ? startDrag(event, event.touches[0]) : cancelDrag(),
    onTouchMove: (event) => moveDrag(event.touches[0]),
    onTouchEnd: releaseDrag,
    onTouchCancel: cancelDrag,
    onMouseDown: (event) => startDrag(event, event),
    onMouseMove: moveDrag,
    onMouseUp: releaseDrag,
    onMouseLeave: releaseDrag,
    onDragStart: (event) => event.preventDefault(),
    onClickCapture(event) {
      if (suppressClickRef.current) event.stopPropagation();
      suppressClickRef.current = false;
    },
  };
  return { distance, handlers };
}
