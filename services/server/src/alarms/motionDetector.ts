import type { CameraEvent } from '../cameras/cameraDriver';
import type { Clock, Timer } from '../runtime/clock';
import { recordActiveSource, type ActiveSources } from './activeSources';

/** Motion that resumes within this time belongs to the same episode. */
export const MOTION_DEBOUNCE_MS = 5000;
/** An active source that reports nothing for this long may have lost its "inactive" event. */
export const SOURCE_TIMEOUT_MS = 60_000;
/** Shorter than the minimum dwell of a tour, so that every patrol point can raise an alarm. */
export const SETTLING_TIME_MS = 3000;

export type SourceReport = Pick<
  Extract<CameraEvent, { kind: 'alarm' }>,
  'sourceId' | 'active' | 'initial'
>;

/** Calls `raiseAlarm` once for each episode of motion that the camera's own movement did not cause. */
export function createMotionDetector(clock: Clock, raiseAlarm: () => void) {
  const activeSources: ActiveSources = new Map();
  let lastInactiveAtMs = -Infinity;
  let hasEpisodeAlarm = false;
  let cameraState: 'stationary' | 'moving' | 'settling' = 'stationary';
  let settlingTimer: Timer | undefined;

  function raiseAlarmIfDue(): void {
    if (hasEpisodeAlarm || cameraState !== 'stationary' || activeSources.size === 0) return;
    hasEpisodeAlarm = true;
    raiseAlarm();
  }

  function removeExpiredSources(): void {
    for (const [sourceId, reportedAtMs] of activeSources) {
      if (clock.now() - reportedAtMs >= SOURCE_TIMEOUT_MS) activeSources.delete(sourceId);
    }
  }

  function handleReport({ sourceId, active, initial }: SourceReport): void {
    if (!active) {
      const wasActive = activeSources.delete(sourceId);
      if (wasActive && !initial) lastInactiveAtMs = clock.now();
      return;
    }
    removeExpiredSources();
    const isNewEpisode =
      activeSources.size === 0 && clock.now() - lastInactiveAtMs >= MOTION_DEBOUNCE_MS;
    if (isNewEpisode) hasEpisodeAlarm = false;
    recordActiveSource(activeSources, sourceId, clock.now());
    if (!initial) raiseAlarmIfDue();
  }

  function setCameraMoving(isMoving: boolean): void {
    if (isMoving) {
      settlingTimer?.cancel();
      cameraState = 'moving';
    } else if (cameraState === 'moving') {
      cameraState = 'settling';
      settlingTimer = clock.setTimeout(() => {
        cameraState = 'stationary';
        // Otherwise the steps of a tour with short dwells would extend one episode forever.
        if (activeSources.size === 0) hasEpisodeAlarm = false;
        raiseAlarmIfDue();
      }, SETTLING_TIME_MS);
    }
  }

  return { handleReport, setCameraMoving, close: () => settlingTimer?.cancel() };
}
