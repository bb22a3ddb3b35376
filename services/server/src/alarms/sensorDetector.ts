import type { Clock } from '../runtime/clock';
import { recordActiveSource, type ActiveSources } from './activeSources';
import type { SourceReport } from './motionDetector';

/** Some cameras repeat "active" while an input stays closed. After this silence it is a new alarm. */
export const SENSOR_REPEAT_TIMEOUT_MS = 5000;

/** Calls `raiseAlarm` for each activation of an input, with no debounce. */
export function createSensorDetector(clock: Clock, raiseAlarm: () => void) {
  const activeSources: ActiveSources = new Map();

  function handleReport({ sourceId, active, initial }: SourceReport): void {
    if (!active || initial) {
      activeSources.delete(sourceId);
      return;
    }
    const previousReportAtMs = activeSources.get(sourceId) ?? -Infinity;
    recordActiveSource(activeSources, sourceId, clock.now());
    if (clock.now() - previousReportAtMs >= SENSOR_REPEAT_TIMEOUT_MS) raiseAlarm();
  }

  return { handleReport };
}
