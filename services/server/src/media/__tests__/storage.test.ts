import { expect, onTestFinished, test } from 'vitest';
import { countDeviceMedia, eraseDeviceMedia } from '../deviceMedia';
import { startMediaServer } from './mediaServer';

const DAY_MS = 86_400_000;
const { clock, server, media, user } = await startMediaServer({
  TILTWATCH_RETENTION_DAYS: '7',
  TILTWATCH_MIN_FREE_MB: '1000000000',
});

async function addMediaOfEachKind(deviceId: string, timeMs: number) {
  await media.addPhoto(deviceId, timeMs);
  await media.addAlarmPhoto(deviceId, timeMs + 1);
  await media.addFrame(deviceId, timeMs);
  await media.addSegment(deviceId, timeMs);
}

test("deletes everything older than the retention period, except a user's snapshot", async () => {
  const { deviceId } = await server.addCamera({ users: [user] });
  await addMediaOfEachKind(deviceId, clock.now() - 8 * DAY_MS);
  await addMediaOfEachKind(deviceId, clock.now() - 7 * DAY_MS + 1000);

  await server.restart();

  await expect
    .poll(() => countDeviceMedia(server.context, deviceId))
    .toEqual({ photoCount: 3, timelapseFrameCount: 1, recordingCount: 1 });
  const { body } = await user.api.get('/photos');
  expect(body.items.map((photo) => photo.source)).toEqual(['alarm', 'snapshot', 'snapshot']);
});

test("erases one device's files, and keeps those of another", async () => {
  const erased = await server.addCamera();
  const kept = await server.addCamera();
  await addMediaOfEachKind(erased.deviceId, clock.now());
  await addMediaOfEachKind(kept.deviceId, clock.now());

  await server.context.database.queryRows('DELETE FROM devices WHERE id = $1', [erased.deviceId]);
  await eraseDeviceMedia(server.context, erased.deviceId);

  expect(await media.listFiles(erased.deviceId)).toEqual([]);
  expect(await media.listFiles(kept.deviceId)).toHaveLength(6);
});

test('reports low space from start-up', async () => {
  expect((await user.api.get('/storage')).body).toEqual({ lowSpace: true });
});

test('still saves a snapshot while space is low', async () => {
  const { path } = await server.addCamera({ users: [user] });
  expect((await user.api.post(`${path}/snapshot`)).status).toBe(200);
});

test('announces the end of low space on the feed', async () => {
  onTestFinished(() => server.restart());
  const feed = await user.api.openFeed();
  server.context.settings.minFreeBytes = 0;
  await clock.advance(10_000);
  await expect
    .poll(() => feed.getEvents('storage.changed'))
    .toMatchObject([{ storage: { lowSpace: false } }]);
});
