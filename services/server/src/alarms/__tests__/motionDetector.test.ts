import { expect, test, vi } from 'vitest';
import { createManualClock } from '../../../../../test/support/manualClock';
import {
  createMotionDetector,
  MOTION_DEBOUNCE_MS,
  SETTLING_TIME_MS,
  SOURCE_TIMEOUT_MS,
} from '../motionDetector';

function setUpDetector() {
  const clock = createManualClock();
  const raiseAlarm = vi.fn();
  const { handleReport, setCameraMoving } = createMotionDetector(clock, raiseAlarm);
  const reportMotion = (active: boolean, { sourceId = 'cell', initial = false } = {}) =>
    handleReport({ sourceId, active, initial });
  return { clock, raiseAlarm, reportMotion, setCameraMoving };
}

test('motion under two topics is one alarm', () => {
  const { raiseAlarm, reportMotion } = setUpDetector();
  reportMotion(true);
  reportMotion(true, { sourceId: 'region' });
  expect(raiseAlarm).toHaveBeenCalledTimes(1);
});

test.each([
  { pauseMs: MOTION_DEBOUNCE_MS - 1, expectedCount: 1 },
  { pauseMs: MOTION_DEBOUNCE_MS, expectedCount: 2 },
])(
  'a pause of $pauseMs ms in long motion gives an alarm count of $expectedCount',
  async ({ pauseMs, expectedCount }) => {
    const { clock, raiseAlarm, reportMotion } = setUpDetector();
    reportMotion(true);
    await clock.advance(2 * SOURCE_TIMEOUT_MS);
    reportMotion(false);
    await clock.advance(pauseMs);
    reportMotion(true);
    expect(raiseAlarm).toHaveBeenCalledTimes(expectedCount);
  },
);

test('a lost "inactive" suppresses alarms only until the source times out', async () => {
  const { clock, raiseAlarm, reportMotion } = setUpDetector();
  reportMotion(true);
  await clock.advance(SOURCE_TIMEOUT_MS);
  reportMotion(true);
  expect(raiseAlarm).toHaveBeenCalledTimes(2);
});

test('a repeated "inactive" does not extend an episode', async () => {
  const { clock, raiseAlarm, reportMotion } = setUpDetector();
  reportMotion(true);
  reportMotion(false);
  await clock.advance(MOTION_DEBOUNCE_MS);
  reportMotion(false);
  reportMotion(true);
  expect(raiseAlarm).toHaveBeenCalledTimes(2);
});

test('the state at subscription is no alarm', () => {
  const { raiseAlarm, reportMotion } = setUpDetector();
  reportMotion(true, { initial: true });
  expect(raiseAlarm).not.toHaveBeenCalled();
});

test('motion that ends before the camera has settled is no alarm', async () => {
  const { clock, raiseAlarm, reportMotion, setCameraMoving } = setUpDetector();
  setCameraMoving(true);
  reportMotion(true);
  setCameraMoving(false);
  await clock.advance(SETTLING_TIME_MS - 1);
  reportMotion(false);
  await clock.advance(SOURCE_TIMEOUT_MS);
  expect(raiseAlarm).not.toHaveBeenCalled();
});

test('motion that continues after a long move is one alarm', async () => {
  const { clock, raiseAlarm, reportMotion, setCameraMoving } = setUpDetector();
  setCameraMoving(true);
  reportMotion(true);
  await clock.advance(2 * SOURCE_TIMEOUT_MS);
  setCameraMoving(false);
  await clock.advance(SETTLING_TIME_MS);
  expect(raiseAlarm).toHaveBeenCalledTimes(1);
});

test('a second move cancels the settling time of the first', async () => {
  const { clock, raiseAlarm, reportMotion, setCameraMoving } = setUpDetector();
  setCameraMoving(true);
  reportMotion(true);
  setCameraMoving(false);
  setCameraMoving(true);
  await clock.advance(SETTLING_TIME_MS);
  expect(raiseAlarm).not.toHaveBeenCalled();
});

test("the camera's own movement does not extend an episode that has ended", async () => {
  const { clock, raiseAlarm, reportMotion, setCameraMoving } = setUpDetector();
  reportMotion(true);
  reportMotion(false);
  setCameraMoving(true);
  reportMotion(true);
  await clock.advance(MOTION_DEBOUNCE_MS);
  setCameraMoving(false);
  reportMotion(false);
  await clock.advance(SETTLING_TIME_MS);

  reportMotion(true);

  expect(raiseAlarm).toHaveBeenCalledTimes(2);
});
