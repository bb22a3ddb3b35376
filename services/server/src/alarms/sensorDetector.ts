import type { Clock } from '../runtime/clock';
import type { SourceReport } from './motionDetector';

/** Some cameras repeat "active" while an input stays closed. After this silence it is a new alarm. */
export const SENSOR_REPEAT_TIMEOUT_MS = 5000;

/** Calls `raiseAlarm` for each activation of an input, with no debounce. */
export function createSensorDetector(clock: Clock, raiseAlarm: () => void) {
  /** The time of each active source's last report. */
  const activeSources = new Map<string, number>();

  function handleReport({ sourceId, active, initial }: SourceReport): void {
    if (!active || initial) {
      activeSources.delete(sourceId);
      return;
    }
    const previousReportAtMs = activeSources.get(sourceId) ?? -Infinity;
    activeSources.set(sourceId, clock.now());
    if (clock.now() - previousReportAtMs >= SENSOR_REPEAT_TIMEOUT_MS) raiseAlarm();
  }

  return { handleReport };
}
