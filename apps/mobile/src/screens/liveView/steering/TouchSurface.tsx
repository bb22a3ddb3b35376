import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type GestureTouchEvent } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import type { Point } from './gestureAxes';

/** Worklets. Points are relative to the surface's top left corner. */
export interface TouchHandlers {
  onTouchStart(point: Point): void;
  onTouchMove?(point: Point): void;
  /** Called once for each start. */
  onTouchEnd(isCancelled: boolean): void;
}

/**
 * Follows one finger from touch-down, with no recognition delay. It covers its parent, so the
 * buttons under it are reached only by screen readers and keyboards.
 */
export function TouchSurface({ onTouchStart, onTouchMove, onTouchEnd }: TouchHandlers) {
  const touchId = useSharedValue<number | null>(null);

  function findTrackedTouch(event: GestureTouchEvent) {
    'worklet';
    return event.changedTouches.find((touch) => touch.id === touchId.get());
  }

  function endTouch(isCancelled: boolean) {
    'worklet';
    if (touchId.get() === null) return;
    touchId.set(null);
    onTouchEnd(isCancelled);
  }

  // It never activates: an active gesture cancels the presses of other fingers.
  const gesture = Gesture.Manual()
    .onTouchesDown((event) => {
      const touch = event.changedTouches[0];
      if (!touch || touchId.get() !== null) return;
      touchId.set(touch.id);
      onTouchStart(touch);
    })
    .onTouchesMove((event) => {
      const touch = findTrackedTouch(event);
      if (touch) onTouchMove?.(touch);
    })
    .onTouchesUp((event, stateManager) => {
      if (findTrackedTouch(event)) endTouch(false);
      if (event.numberOfTouches === 0) stateManager.fail();
    })
    .onTouchesCancelled((_event, stateManager) => {
      // Failing the gesture can report the cancellation again.
      if (touchId.get() === null) return;
      endTouch(true);
      stateManager.fail();
    })
    .onFinalize(() => endTouch(true));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
