import { expect, onTestFinished, test } from 'vitest';
import { startMediaServer } from './mediaServer';

const { clock, server, media, user } = await startMediaServer({ TILTWATCH_TIMELAPSE_SEC: '10' });

const getDay = (deviceId: string, day = 'date=2026-11-10&tz=UTC') =>
  user.api.get(`/timelapse?deviceId=${deviceId}&${day}`);
const listFrames = async (deviceId: string, day?: string) =>
  (await getDay(deviceId, day)).body.frames;

async function advanceAndCountFrames(deviceId: string) {
  await clock.advance(1000);
  return (await listFrames(deviceId)).length;
}

const waitForFrames = (deviceId: string, frameCount: number) =>
  expect
    .poll(() => advanceAndCountFrames(deviceId), { interval: 2 })
    .toBeGreaterThanOrEqual(frameCount);

test('takes a frame at each interval', async () => {
  const { deviceId } = await server.addCamera({ users: [user] });
  await waitForFrames(deviceId, 2);
  const [first, second] = await listFrames(deviceId);
  expect(Date.parse(second.at) - Date.parse(first.at)).toBeGreaterThanOrEqual(10_000);
  expect((await user.api.get(first.url)).headers.get('content-type')).toBe('image/jpeg');
});

test('takes no frame from a sleeping camera', async () => {
  const battery = await media.addSdCamera([user], []);
  await expect
    .poll(async () => (await user.api.get(battery.path)).body.thumbnailUrl)
    .not.toBeNull();
  battery.camera.expireIdleTimeout();
  await waitForFrames((await server.addCamera({ users: [user] })).deviceId, 2);
  expect(await listFrames(battery.deviceId)).toEqual([]);
});

test('pauses below the floor of free space, and resumes above it', async () => {
  const { settings } = server.context;
  onTestFinished(() => void (settings.minFreeBytes = 0));
  settings.minFreeBytes = Number.MAX_SAFE_INTEGER;
  await expect
    .poll(() => clock.advance(10_000).then(() => user.api.get('/storage')))
    .toMatchObject({ body: { lowSpace: true } });
  const { deviceId } = await server.addCamera({ users: [user] });

  for (let elapsedSec = 0; elapsedSec < 25; elapsedSec += 1)
    expect(await advanceAndCountFrames(deviceId)).toBe(0);

  settings.minFreeBytes = 0;
  await waitForFrames(deviceId, 1);
});

test('groups frames by the local day', async () => {
  const { deviceId } = await server.addCamera({ users: [user] });
  await media.addFrame(deviceId, Date.parse('2026-11-03T23:59:59+10:30'));
  await media.addFrame(deviceId, Date.parse('2026-11-04T00:00:00+10:30'));
  expect(await listFrames(deviceId, 'date=2026-11-04&tz=Australia/Adelaide')).toMatchObject([
    { at: '2026-11-03T13:30:00.000Z' },
  ]);
});

test('hides frames from before the scan', async () => {
  const { deviceId } = await server.addCamera({ users: [user] });
  await media.addFrame(deviceId, clock.now() - 1);
  const [frame] = await listFrames(deviceId);
  await media.setHistoryStart(deviceId, user, clock.now());
  expect(await listFrames(deviceId)).toEqual([]);
  expect((await user.api.get(frame.url)).status).toBe(404);
});

test("answers 404 for another user's device", async () => {
  const { deviceId } = await server.addCamera({ users: [await server.addUser()] });
  expect((await getDay(deviceId)).status).toBe(404);
});

test('deletes nothing by age while no retention period is set', async () => {
  const { deviceId } = await server.addCamera({ users: [user] });
  await media.addFrame(deviceId, Date.parse('2010-01-01T12:00:00Z'));
  await server.restart();
  await waitForFrames(deviceId, 1);
  expect(await listFrames(deviceId, 'date=2010-01-01&tz=UTC')).toHaveLength(1);
});
