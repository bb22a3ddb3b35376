import { durationsMs } from '@tiltwatch/design-tokens';
import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  clampOffset,
  getDirectionIndex,
  getPadAxes,
  type PadAxes,
  type Point,
} from './gestureAxes';
import type { TouchHandlers } from './TouchSurface';
import { playHaptic, type useHoldInput } from './useHoldInput';

/** A longer press on the centre does not call `onCenterTap`. */
const MAX_TAP_DURATION_MS = 600;
const RESTING_AXES: PadAxes = { pan: 0, tilt: 0 };
const RETURN_TIMING = { duration: durationsMs.transition, easing: Easing.out(Easing.cubic) };

interface PadTouchOptions {
  input: ReturnType<typeof useHoldInput>;
  padRadius: number;
  maxThumbDistance: number;
  /** A tap on the centre works while the pad is disabled. */
  disabled: boolean;
  onCenterTap: () => void;
}

/** Turns touches into the pad's axes and thumb position, on the UI thread. */
export function usePadTouch(options: PadTouchOptions) {
  const { padRadius, maxThumbDistance, disabled, onCenterTap } = options;
  const { pressInput, updateInput, releaseInput } = options.input;
  const axes = useSharedValue(RESTING_AXES);
  const thumbOffset = useSharedValue({ x: 0, y: 0 });
  /** Null once the finger has been outside the centre. */
  const centerPressedAtMs = useSharedValue<number | null>(null);

  useEffect(() => {
    if (disabled) axes.set(RESTING_AXES);
  }, [disabled, axes]);

  /** Returns whether the axes changed. */
  function followFinger(point: Point): boolean {
    'worklet';
    const offset = { x: point.x - padRadius, y: point.y - padRadius };
    const previousAxes = axes.get();
    const nextAxes = getPadAxes(offset, padRadius);
    if (getDirectionIndex(nextAxes) !== null) centerPressedAtMs.set(null);
    if (disabled) return false;
    thumbOffset.set(clampOffset(offset, maxThumbDistance));
    axes.set(nextAxes);
    return nextAxes.pan !== previousAxes.pan || nextAxes.tilt !== previousAxes.tilt;
  }

  const touchHandlers: TouchHandlers = {
    onTouchStart: (point) => {
      'worklet';
      centerPressedAtMs.set(Date.now());
      followFinger(point);
      if (disabled) return;
      scheduleOnRN(pressInput, axes.get());
      scheduleOnRN(playHaptic);
    },
    onTouchMove: (point) => {
      'worklet';
      const previousDirectionIndex = getDirectionIndex(axes.get());
      if (followFinger(point)) scheduleOnRN(updateInput, axes.get());
      if (getDirectionIndex(axes.get()) !== previousDirectionIndex) scheduleOnRN(playHaptic);
    },
    onTouchEnd: (isCancelled) => {
      'worklet';
      scheduleOnRN(releaseInput);
      axes.set(RESTING_AXES);
      thumbOffset.set(withTiming({ x: 0, y: 0 }, RETURN_TIMING));
      const pressedAtMs = centerPressedAtMs.get();
      const isCenterTap = pressedAtMs !== null && Date.now() - pressedAtMs <= MAX_TAP_DURATION_MS;
      if (isCenterTap && !isCancelled) scheduleOnRN(onCenterTap);
    },
  };

  return { axes, thumbOffset, touchHandlers };
}
