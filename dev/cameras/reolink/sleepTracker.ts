import type { Clock } from '@tiltwatch/server/runtime/clock';
import type { SimulatedCamera } from '../types';
import type { HubState } from './hubState';

// The ONVIF requests that a hub is assumed to answer itself. Every other one reaches the camera.
const HUB_SERVICES = ['device', 'events'];
const HUB_OPERATIONS = ['GetProfiles', 'GetVideoSources'];

export type SleepTracker = ReturnType<typeof createSleepTracker>;

/** The camera starts awake, and sleeps once it has been unused for `state.idleTimeoutMs`. */
export function createSleepTracker(camera: SimulatedCamera, state: HubState, clock: Clock) {
  let lastUseMs = clock.now();
  let wakeCount = 0;

  function isAsleep() {
    const { siren, light } = camera.getOutputs();
    const isInUse = siren || light || camera.getCounters().openRtspSessions > 0;
    return !isInUse && clock.now() - lastUseMs >= state.idleTimeoutMs;
  }

  function recordUse() {
    if (isAsleep()) wakeCount += 1;
    lastUseMs = clock.now();
  }

  camera.onRequest(({ service = '', operation }) => {
    if (!HUB_SERVICES.includes(service) && !HUB_OPERATIONS.includes(operation)) recordUse();
  });

  return {
    isAsleep,
    getWakeCount: () => wakeCount,
    recordUse,
    expireIdleTimeout() {
      lastUseMs = -Infinity;
    },
  };
}
