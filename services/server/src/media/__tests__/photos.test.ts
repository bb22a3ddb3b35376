import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { startMediaServer } from './mediaServer';

const { clock, server, media, user } = await startMediaServer();

async function listPhotoIds(query = '', cursor = ''): Promise<string[]> {
  const { body } = await user.api.get(`/photos?${query}${cursor}`);
  const laterIds = body.nextCursor ? await listPhotoIds(query, `&cursor=${body.nextCursor}`) : [];
  return [...body.items.map((photo) => photo.id), ...laterIds];
}

async function getAccessStatuses(api, photo) {
  const replies = [
    await api.get(photo.url),
    await api.get(photo.thumbnailUrl),
    await api.delete(`/photos/${photo.id}`),
  ];
  return replies.map(({ status }) => status);
}

test('saves a snapshot as a listed photo', async () => {
  const { deviceId, path } = await server.addCamera({ users: [user] });
  const { body: photo } = await user.api.post(`${path}/snapshot`);
  expect(photo).toMatchObject({ deviceId, source: 'snapshot', alarmId: null });
  expect((await user.api.get('/photos')).body).toEqual({ items: [photo], nextCursor: null });
});

test('serves the image at full size and its thumbnail smaller', async () => {
  const { deviceId } = await server.addCamera({ users: [user] });
  const photo = await media.addPhoto(deviceId, clock.now());
  const getWidth = async (url) => (await sharp((await user.api.get(url)).body).metadata()).width;
  expect([await getWidth(photo.url), await getWidth(photo.thumbnailUrl)]).toEqual([640, 400]);
});

test("announces a new photo on the device's feed", async () => {
  const { deviceId, path } = await server.addCamera({ users: [user] });
  const feed = await user.api.openFeed();
  await user.api.post(`${path}/snapshot`);
  await expect.poll(() => feed.getEvents('photos.changed')).toMatchObject([{ deviceId }]);
  feed.socket.close();
});

test('pages newest first across more devices than a page holds, with equal times', async () => {
  const photos = [];
  for (const offsetsMs of [[0, 1, 2], [2, 2], [1], [2, 9]]) {
    const { deviceId } = await server.addCamera({ users: [user] });
    for (const offsetMs of offsetsMs)
      photos.push(await media.addPhoto(deviceId, clock.now() + offsetMs));
  }
  const expectedIds = photos
    .sort((first, second) => (first.takenAt + first.id < second.takenAt + second.id ? 1 : -1))
    .map(({ id }) => id);
  expect(await listPhotoIds('limit=1')).toEqual(expectedIds);
  expect(await listPhotoIds('limit=3')).toEqual(expectedIds);
});

test('filters by device before paging', async () => {
  const gate = await server.addCamera({ users: [user] });
  const yard = await server.addCamera({ users: [user] });
  const gatePhoto = await media.addPhoto(gate.deviceId, clock.now() - 1);
  await media.addPhoto(yard.deviceId, clock.now());
  expect(await listPhotoIds(`limit=1&deviceId=${gate.deviceId}`)).toEqual([gatePhoto.id]);
});

test.each([
  '',
  'abc',
  '1_2',
  `-1_${'0'.repeat(32)}`,
  `${'9'.repeat(20)}_00000000-0000-0000-0000-000000000000`,
])('refuses the cursor "%s" with a 400', async (cursor) => {
  expect((await user.api.get(`/photos?cursor=${cursor}`)).status).toBe(400);
});

test('hides photos from before the scan', async () => {
  const { deviceId } = await server.addCamera({ users: [user] });
  const earlierPhoto = await media.addPhoto(deviceId, clock.now() - 1);
  const laterPhoto = await media.addPhoto(deviceId, clock.now());
  await media.setHistoryStart(deviceId, user, clock.now());
  expect(await listPhotoIds()).toEqual([laterPhoto.id]);
  expect(await getAccessStatuses(user.api, earlierPhoto)).toEqual([404, 404, 404]);
});

test('deletes a photo with its files', async () => {
  const { deviceId } = await server.addCamera({ users: [user] });
  const photo = await media.addPhoto(deviceId, clock.now());
  expect(await media.listFiles(`${deviceId}/photos`)).toHaveLength(2);

  await user.api.delete(`/photos/${photo.id}`);

  expect(await listPhotoIds()).toEqual([]);
  await expect.poll(() => media.listFiles(`${deviceId}/photos`)).toEqual([]);
});

test('deletes files at start-up if the server stopped after deleting their row', async () => {
  const { deviceId } = await server.addCamera({ users: [user] });
  await media.addPhoto(deviceId, clock.now());
  await server.context.database.queryRows('DELETE FROM photos');
  expect(await media.listFiles(`${deviceId}/photos`)).toHaveLength(2);

  await server.restart();

  await expect.poll(() => media.listFiles(`${deviceId}/photos`)).toEqual([]);
});

test('deletes only the files whose row was never inserted, after ten minutes', async () => {
  const { deviceId } = await server.addCamera({ users: [user] });
  await media.addPhoto(deviceId, clock.now());
  const expectedFiles = await media.listFiles(`${deviceId}/photos`);
  await expect(media.addPhoto(deviceId, clock.now(), randomUUID())).rejects.toThrow(
    'photos_alarm_id_fkey',
  );

  await server.restart(() => clock.advance(600_000));

  await expect.poll(() => media.listFiles(`${deviceId}/photos`)).toEqual(expectedFiles);
});
