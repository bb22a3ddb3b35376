import { useEffect, useMemo } from 'react';
import { getPlatform } from '../../../platform';
import type { HoldSender, InputAxes, InputSource } from '../../../services/steering/holdSender';

export function playHaptic(): void {
  getPlatform().haptics.playSelectionFeedback();
}

/** Binds `sender` to one control, as plain functions that a worklet can pass to `scheduleOnRN`. */
export function useHoldInput(sender: HoldSender, source: InputSource) {
  // A control that unmounts under a finger receives no touch-up event.
  useEffect(() => () => sender.releaseInput(source), [sender, source]);

  return useMemo(
    () => ({
      pressInput: (axes: InputAxes) => sender.pressInput(source, axes),
      updateInput: (axes: InputAxes) => sender.updateInput(source, axes),
      releaseInput: () => sender.releaseInput(source),
      nudgeInput: (axes: InputAxes) => sender.nudgeInput(source, axes),
    }),
    [sender, source],
  );
}
