import { systemClock } from '@tiltwatch/server/runtime/clock';
import { startSimulatedCamera } from '../simulatedCamera';
import type { SimulatedCamera, SimulatedCameraOptions } from '../types';
import { createCancelableClock } from './cancelableClock';
import { HUB_MODEL } from './hub';
import { createHubApi } from './hubApi';
import { DEFAULT_HUB_STATE, type HubState } from './hubState';
import { createSessionStore } from './sessionStore';
import { createSleepTracker } from './sleepTracker';

export type { HubState } from './hubState';

export interface SimulatedBatteryCameraOptions extends Omit<
  SimulatedCameraOptions,
  'manufacturer' | 'handleVendorRequest'
> {
  state?: Partial<HubState>;
}

export interface SimulatedBatteryCamera extends SimulatedCamera {
  getState(): HubState;
  updateState(change: Partial<HubState>): void;
  isAsleep(): boolean;
  /** Puts the camera to sleep, unless a stream, the siren or the light keeps it awake. */
  expireIdleTimeout(): void;
  getWakeCount(): number;
  /** The valid tokens of the HTTP API. */
  getSessionCount(): number;
  getLoginAttemptCount(): number;
}

/** Starts a hub that speaks ONVIF and Reolink's HTTP API, with a battery camera as channel 0. */
export async function startSimulatedBatteryCamera(
  options: SimulatedBatteryCameraOptions = {},
): Promise<SimulatedBatteryCamera> {
  const camera = await startSimulatedCamera({
    firmwareVersion: 'v3.0.0.387',
    ...options,
    manufacturer: 'Reolink',
    model: HUB_MODEL,
    features: { ptz: false, zoom: false, relays: false, ...options.features },
    handleVendorRequest: (request) => handleApiRequest(request),
  });
  const state = { ...DEFAULT_HUB_STATE, ...options.state };
  const clock = createCancelableClock(options.clock ?? systemClock);
  const sessions = createSessionStore(camera, clock);
  const sleepTracker = createSleepTracker(camera, state, clock);
  const handleApiRequest = createHubApi({
    camera,
    state,
    clock,
    sessions,
    sleepTracker,
    scene: options.scene ?? 'garden',
    cameraModel: options.model ?? 'Battery Camera',
  });

  return {
    ...camera,
    getState: () => structuredClone(state),
    updateState(change) {
      Object.assign(state, change);
    },
    isAsleep: sleepTracker.isAsleep,
    expireIdleTimeout: sleepTracker.expireIdleTimeout,
    getWakeCount: sleepTracker.getWakeCount,
    getSessionCount: sessions.getSessionCount,
    getLoginAttemptCount: sessions.getLoginAttemptCount,
    async close() {
      await camera.close();
      clock.cancelTimers();
    },
  };
}
