import { expect, test, vi } from 'vitest';
import { createManualClock } from '../../../../../test/support/manualClock';
import { createSensorDetector, SENSOR_REPEAT_TIMEOUT_MS } from '../sensorDetector';

const ACTIVE = { sourceId: 'input1', active: true, initial: false };

test.each([
  ['each activation is an alarm', [ACTIVE, { ...ACTIVE, active: false }, ACTIVE], 2],
  ['each input raises its own alarm', [ACTIVE, { ...ACTIVE, sourceId: 'input2' }], 2],
  ['a repeated "active" is no new alarm', [ACTIVE, ACTIVE], 1],
  ['the state at subscription is no alarm', [{ ...ACTIVE, initial: true }], 0],
])('%s', (_name, reports, expectedCount) => {
  const raiseAlarm = vi.fn();
  reports.forEach(createSensorDetector(createManualClock(), raiseAlarm).handleReport);
  expect(raiseAlarm).toHaveBeenCalledTimes(expectedCount);
});

test('a lost "inactive" does not suppress the next activation', async () => {
  const clock = createManualClock();
  const raiseAlarm = vi.fn();
  const detector = createSensorDetector(clock, raiseAlarm);
  detector.handleReport(ACTIVE);
  await clock.advance(SENSOR_REPEAT_TIMEOUT_MS);
  detector.handleReport(ACTIVE);
  expect(raiseAlarm).toHaveBeenCalledTimes(2);
});
