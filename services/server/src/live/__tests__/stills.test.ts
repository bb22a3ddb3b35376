import { MAX_STREAMS_PER_SESSION, STREAM_IDLE_TIMEOUT_MS } from '@tiltwatch/contracts';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { createApiClient, type ApiClient } from '../../../../../test/support/apiClient';
import { createManualClock } from '../../../../../test/support/manualClock';
import { startTestServer, type TestServer } from '../../../../../test/support/testServer';
import { openStream } from './support';

const FRAME_INTERVAL_MS = 66;

const clock = createManualClock();
let server: TestServer;
let anonymous: ApiClient;

beforeAll(async () => {
  server = await startTestServer({ clock });
  anonymous = createApiClient(server.url);
});
afterEach(() => server.removeDevices());
afterAll(() => server.close());

/** Waits for the first thumbnail, so that every later snapshot is a stream's. */
async function addWatchedCamera() {
  const user = await server.addUser();
  const device = await server.addCamera({ users: [user] });
  const getThumbnailTime = () =>
    server.context.cameras.getCamera(device.deviceId).status.thumbnailAt?.getTime();
  await expect.poll(getThumbnailTime).toBeDefined();
  device.camera.clearRequests();
  const countSnapshots = () => device.camera.getRequests('Snapshot').length;
  return { user, ...device, getThumbnailTime, countSnapshots };
}

const getStatus = async (url: string) => (await anonymous.get(url)).status;

describe('stills', () => {
  test('are the only source without MediaMTX', async () => {
    const { user, path } = await addWatchedCamera();
    expect((await openStream(user, path)).kinds).toEqual(['stills']);
  });

  test('a plain GET returns a JPEG without a token', async () => {
    const { user, path } = await addWatchedCamera();
    const reply = await anonymous.get((await openStream(user, path)).stillsUrl);
    expect(reply.headers.get('content-type')).toBe('image/jpeg');
    expect(reply.body.subarray(0, 2).toString('hex')).toBe('ffd8');
  });

  test('the first snapshot starts before a still is requested', async () => {
    const { user, path, countSnapshots } = await addWatchedCamera();
    await openStream(user, path);
    await expect.poll(countSnapshots).toBe(1);
  });

  test('ten viewers share each snapshot', async () => {
    const { user, path, countSnapshots } = await addWatchedCamera();
    const streams = await Promise.all(Array.from({ length: 10 }, () => openStream(user, path)));
    const statuses = await Promise.all(streams.map(({ stillsUrl }) => getStatus(stillsUrl)));
    expect(statuses).toEqual(Array(10).fill(200));
    expect(countSnapshots()).toBe(1);
  });

  test('a numbered request waits for a still that the stream has not returned', async () => {
    const { user, path, countSnapshots } = await addWatchedCamera();
    const { stillsUrl } = await openStream(user, path);
    await anonymous.get(`${stillsUrl}?frame=0`);
    const snapshotCountAtReply = anonymous.get(`${stillsUrl}?frame=1`).then(countSnapshots);
    await anonymous.get(stillsUrl);
    await clock.advance(FRAME_INTERVAL_MS);
    expect(await snapshotCountAtReply).toBe(2);
  });

  test('the last still becomes the thumbnail when the last viewer leaves', async () => {
    const { user, path, getThumbnailTime, countSnapshots } = await addWatchedCamera();
    await clock.advance(1000);
    const stream = await openStream(user, path);
    await anonymous.get(stream.stillsUrl);
    await stream.close();
    await expect.poll(getThumbnailTime).toBe(clock.now());
    expect(countSnapshots()).toBe(1);
  });

  test('a camera with no snapshots has no stream without MediaMTX', async () => {
    const user = await server.addUser();
    const { path } = await server.addCamera({ users: [user], features: { snapshots: false } });
    expect((await user.api.post(`${path}/stream`)).body.code).toBe('video_unavailable');
  });
});

describe('a grant', () => {
  test('ends when its stream is closed', async () => {
    const { user, path } = await addWatchedCamera();
    const stream = await openStream(user, path);
    await stream.close();
    expect(await getStatus(stream.stillsUrl)).toBe(404);
  });

  test('ends with its own session, and no other', async () => {
    const { user, path } = await addWatchedCamera();
    const stream = await openStream(user, path);
    const otherStream = await openStream(await server.openSession(user.username), path);
    await user.api.post('/auth/logout');
    await expect.poll(() => getStatus(stream.stillsUrl)).toBe(404);
    expect(await getStatus(otherStream.stillsUrl)).toBe(200);
  });

  test('ends when the device is erased', async () => {
    const { user, path } = await addWatchedCamera();
    const { stillsUrl } = await openStream(user, path);
    await server.removeDevices();
    expect(await getStatus(stillsUrl)).toBe(404);
  });

  test('ends when it is not played', async () => {
    const { user, path } = await addWatchedCamera();
    const stream = await openStream(user, path);
    await clock.advance(STREAM_IDLE_TIMEOUT_MS);
    expect((await stream.close()).status).toBe(404);
  });

  test('lasts while it is played', async () => {
    const { user, path } = await addWatchedCamera();
    const stream = await openStream(user, path);
    await clock.advance(10);
    await anonymous.get(stream.stillsUrl);
    await clock.advance(STREAM_IDLE_TIMEOUT_MS - 1);
    expect((await stream.close()).status).toBe(204);
  });

  test("past the session's limit replaces the least recently played", async () => {
    const { user, path } = await addWatchedCamera();
    const playedStream = await openStream(user, path);
    const idleStream = await openStream(user, path);
    await clock.advance(1);
    await anonymous.get(playedStream.stillsUrl);
    for (let count = 2; count <= MAX_STREAMS_PER_SESSION; count++) await openStream(user, path);
    expect(await getStatus(idleStream.stillsUrl)).toBe(404);
    expect(await getStatus(playedStream.stillsUrl)).toBe(200);
  });
});

test('opening and closing 100 streams leaves no timer', async () => {
  const { user, path } = await addWatchedCamera();
  const initialTimerCount = clock.getTimerCount();
  for (let count = 0; count < 100; count++) await (await openStream(user, path)).close();
  await expect.poll(clock.getTimerCount).toBeLessThanOrEqual(initialTimerCount);
});
