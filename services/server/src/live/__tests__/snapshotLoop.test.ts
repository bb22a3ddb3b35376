import { expect, onTestFinished, test } from 'vitest';
import { createManualClock } from '../../../../../test/support/manualClock';
import { sleep } from '../../runtime/clock';
import { createLogger } from '../../runtime/logger';
import { createTaskGroup } from '../../runtime/taskGroup';
import { createSnapshotLoop } from '../snapshotLoop';

/** Each snapshot's content is the time at which it was taken. */
function startLoop(snapshotDelayMs: number) {
  const clock = createManualClock(0);
  const camera = { snapshotDelayMs, isFailing: false, snapshotTimesMs: [] as number[] };

  async function takeSnapshot(signal: AbortSignal) {
    const takenAtMs = clock.now();
    camera.snapshotTimesMs.push(takenAtMs);
    await sleep(clock, camera.snapshotDelayMs, signal);
    if (camera.isFailing) throw new Error('Snapshot failed');
    return Buffer.from(String(takenAtMs));
  }

  const tasks = createTaskGroup(clock, createLogger('silent'));
  const loop = createSnapshotLoop(takeSnapshot, tasks, clock);
  loop.start();
  onTestFinished(() => void loop.stop());
  const getStillTime = async () =>
    Number((await loop.getStill(0, new AbortController().signal)).jpeg.toString());
  return { clock, camera, loop, getStillTime };
}

test('a slow camera takes snapshots back to back', async () => {
  const { clock, camera } = startLoop(200);
  await clock.advance(500);
  expect(camera.snapshotTimesMs).toEqual([0, 200, 400]);
});

test('a fast camera is limited to 15 fps', async () => {
  const { clock, camera } = startLoop(5);
  await clock.advance(200);
  expect(camera.snapshotTimesMs).toEqual([0, 66, 132, 198]);
});

test('a fresh still is returned at once', async () => {
  const { clock, getStillTime } = startLoop(200);
  await clock.advance(450);
  expect(await getStillTime()).toBe(200);
});

test('a stale still is skipped for the next one', async () => {
  const { clock, camera, getStillTime } = startLoop(200);
  camera.snapshotDelayMs = 3000;
  await clock.advance(701);
  const stillTime = getStillTime();
  await clock.advance(3000);
  expect(await stillTime).toBe(200);
});

test('the loop ends a second after the last request', async () => {
  const { clock, camera } = startLoop(200);
  await clock.advance(60_000);
  expect(camera.snapshotTimesMs).toEqual([0, 200, 400, 600, 800]);
});

test('a request restarts a loop that has ended', async () => {
  const { clock, getStillTime } = startLoop(200);
  await clock.advance(60_000);
  const stillTime = getStillTime();
  await clock.advance(200);
  expect(await stillTime).toBe(60_000);
});

test('stopping cancels the snapshot in flight', () => {
  const { clock, loop } = startLoop(200);
  loop.stop();
  expect(clock.getTimerCount()).toBe(0);
});

test('a failed snapshot rejects the pending request', async () => {
  const { clock, camera, getStillTime } = startLoop(200);
  camera.isFailing = true;
  await expect(Promise.all([getStillTime(), clock.advance(200)])).rejects.toThrow(
    'Snapshot failed',
  );
});

test('a failing camera is asked twice a second at most', async () => {
  const { clock, camera } = startLoop(5);
  camera.isFailing = true;
  await clock.advance(999);
  expect(camera.snapshotTimesMs).toEqual([0, 500]);
});
