import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getPinchZoom } from './gestureAxes';
import { useHoldInput } from './useHoldInput';
import type { Steering } from './useSteering';

interface PinchAreaProps {
  steering: Steering;
  hasZoom: boolean;
  children: ReactNode;
}

/** Zooms the camera while two fingers pinch its children. */
export function PinchArea({ steering, hasZoom, children }: PinchAreaProps) {
  const { sender, lock, zoomAxis } = steering;
  const { pressInput, updateInput, releaseInput } = useHoldInput(sender, 'pinch');
  const isPinching = useSharedValue(false);

  function endPinch() {
    'worklet';
    if (!isPinching.get()) return;
    isPinching.set(false);
    zoomAxis.set(0);
    scheduleOnRN(releaseInput);
  }

  const gesture = Gesture.Pinch()
    .enabled(hasZoom && lock === null)
    .onStart(() => {
      isPinching.set(true);
      scheduleOnRN(pressInput, {});
    })
    .onUpdate(({ scale }) => {
      const zoom = getPinchZoom(scale);
      if (!isPinching.get() || zoom === zoomAxis.get()) return;
      zoomAxis.set(zoom);
      scheduleOnRN(updateInput, { zoom });
    })
    // Android keeps a pinch active until its last finger lifts.
    .onTouchesUp(endPinch)
    .onFinalize(endPinch);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </GestureDetector>
  );
}
