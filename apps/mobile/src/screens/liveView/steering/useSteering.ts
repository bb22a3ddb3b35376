import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { STEERING, type SteeringState } from '@tiltwatch/contracts';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useSession } from '../../../hooks/useSession';
import { createDeviceHoldSender } from '../../../services/steering/deviceHoldSender';
import type { HoldSender } from '../../../services/steering/holdSender';
import { getSteeringOptions } from '../../../services/steering/steeringQueries';
import { getAccountKey } from '../../../services/storage';
import { createSpeedStore, type SpeedStore } from '../../../stores/speedStore';
import { useLayout } from '../../../theme/useLayout';
import { showCommandError } from '../showCommandError';
import { getSteeringLock, type SteeringLock } from './steeringLock';

export interface Steering {
  sender: HoldSender;
  speedStore: SpeedStore;
  lock: SteeringLock | null;
  /** The zoom axis under the user's fingers, so that a pinch also lights the zoom buttons. */
  zoomAxis: SharedValue<number>;
}

interface SteeringOptions {
  deviceId: string;
  isSteerable: boolean;
  isPictureLive: boolean;
}

/** `deviceId` must not change while the caller is mounted. */
export function useSteering({ deviceId, isSteerable, isPictureLive }: SteeringOptions): Steering {
  const session = useSession();
  const isOffline = useIsOffline();
  const zoomAxis = useSharedValue(0);
  const [speedStore] = useState(() =>
    createSpeedStore(getAccountKey(session, `speed:${deviceId}`)),
  );
  const [sender] = useState(() =>
    createDeviceHoldSender(deviceId, () => speedStore.getState().speed, showCommandError),
  );
  useEffect(() => void speedStore.getState().restoreSpeed(), [speedStore]);

  const otherUsername = useOtherUsername(deviceId, isSteerable);
  const lock = getSteeringLock({ isOffline, isPictureLive, otherUsername });
  useStopOnInterruption(sender, isSteerable && lock === null);

  return { sender, speedStore, lock, zoomAxis };
}

/** Returns another user who holds the camera. The user's own holds cause no re-render. */
function useOtherUsername(deviceId: string, enabled: boolean): string | null {
  const { userId } = useSession();
  const selectOtherUsername = ({ steeredBy }: SteeringState) =>
    steeredBy && steeredBy.userId !== userId ? steeredBy.username : null;

  const { data = null } = useQuery({
    ...getSteeringOptions(deviceId),
    enabled,
    select: selectOtherUsername,
    // The pad must unlock even while the event feed is down.
    refetchInterval: ({ state }) =>
      state.data && selectOtherUsername(state.data) ? STEERING.takeoverDelayMs : false,
  });
  return data;
}

function useStopOnInterruption(sender: HoldSender, canSteer: boolean): void {
  const isFocused = useIsFocused();
  const { isLandscape } = useLayout();

  // The cleanup runs on unmount, and whenever one of the dependencies changes.
  useEffect(() => () => sender.cancelInputs(), [sender, canSteer, isFocused, isLandscape]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') sender.cancelInputs();
    });
    return () => subscription.remove();
  }, [sender]);
}
