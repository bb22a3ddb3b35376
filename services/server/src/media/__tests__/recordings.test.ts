import { truncate } from 'node:fs/promises';
import { describe, expect, test } from 'vitest';
import { createApiClient } from '../../../../../test/support/apiClient';
import { startMediaServer } from './mediaServer';

const { clock, server, media, user } = await startMediaServer();
const player = createApiClient(server.url);
const DAY = 'date=2026-11-03&tz=UTC';
const MORNING = '2026-11-03T08:00:00.000Z';
const NOON = '2026-11-03T12:00:00.000Z';

const getPage = async (query = DAY, api = user.api) => (await api.get(`/recordings?${query}`)).body;
const listStartTimes = async (query = DAY) =>
  (await getPage(query)).items.map(({ startAt }) => startAt);

describe('the list', () => {
  test('has a clip at 00:10 in Adelaide on that local date', async () => {
    await media.addSdCamera([user], ['2026-11-04T00:10:00+10:30']);
    expect(await listStartTimes('date=2026-11-04&tz=Australia/Adelaide')).toEqual([
      '2026-11-03T13:40:00.000Z',
    ]);
    expect(await listStartTimes('date=2026-11-03&tz=Australia/Adelaide')).toEqual([]);
  });

  test("has both 02:30 clips and the last hour of Berlin's 25-hour day, in order", async () => {
    await media.addSdCamera(
      [user],
      ['2026-10-25T23:30:00+01:00', '2026-10-25T02:30:00+01:00', '2026-10-25T02:30:00+02:00'],
    );
    expect(await listStartTimes('date=2026-10-25&tz=Europe/Berlin')).toEqual([
      '2026-10-25T00:30:00.000Z',
      '2026-10-25T01:30:00.000Z',
      '2026-10-25T22:30:00.000Z',
    ]);
  });

  test('pages through SD and server clips, including two with the same start', async () => {
    const { deviceId } = await media.addSdCamera([user], [MORNING, NOON]);
    await media.addSegment(deviceId, Date.parse(MORNING), 45);
    const pages = [await getPage(`${DAY}&limit=1`)];
    while (pages.at(-1).nextCursor)
      pages.push(await getPage(`${DAY}&limit=1&cursor=${pages.at(-1).nextCursor}`));
    expect(pages.flatMap((page) => page.items)).toMatchObject([
      { startAt: MORNING, durationSec: 1 },
      { startAt: MORNING, durationSec: 45 },
      { startAt: NOON, durationSec: 1 },
    ]);
  });

  test('names an unreachable camera, and keeps the clips of the others', async () => {
    await media.addSdCamera([user], [MORNING]);
    const { camera, deviceId } = await media.addSdCamera([user], [NOON]);
    camera.setOffline(true);
    expect(await getPage()).toMatchObject({
      items: [{ startAt: MORNING }],
      unavailableDeviceIds: [deviceId],
    });
  });

  test('times out on a hung camera after 5 s', async () => {
    const { camera, deviceId } = await media.addSdCamera([user], [NOON]);
    camera.setMisbehaviour('hang');
    let page;
    void getPage().then((body) => (page = body));
    await expect
      .poll(() => clock.advance(1000).then(() => page))
      .toMatchObject({ unavailableDeviceIds: [deviceId] });
    expect(server.logLines.findLast((line) => line.includes('Listing clips'))).toContain('5000 ms');
  });

  test('does not wake a sleeping camera', async () => {
    const { camera, path } = await media.addSdCamera([user], [MORNING]);
    await expect.poll(async () => (await user.api.get(path)).body.thumbnailUrl).not.toBeNull();
    camera.expireIdleTimeout();
    await getPage();
    expect(camera.isAsleep()).toBe(true);
  });

  test('hides clips from before the scan', async () => {
    const { deviceId } = await media.addSdCamera([user], [MORNING, NOON]);
    await media.addSegment(deviceId, Date.parse(MORNING));
    await media.setHistoryStart(deviceId, user, Date.parse(NOON));
    expect(await listStartTimes()).toEqual([NOON]);
  });

  test.each(['date=2026-02-30', 'date=2026-11-03&tz=Mars/Base', `${DAY}&cursor=1_x`, ''])(
    'refuses the query "%s" with a 400',
    async (query) => {
      expect(await getPage(query)).toMatchObject({ code: 'invalid_request' });
    },
  );

  test.each(['0000-01-01', '9999-12-31'])('is empty on %s', async (date) => {
    await media.addSdCamera([user], [MORNING]);
    expect(await listStartTimes(`date=${date}&tz=Pacific/Apia`)).toEqual([]);
  });
});

describe('playback', () => {
  async function addRecording(viewer = user) {
    const device = await media.addSdCamera([viewer], [MORNING, NOON]);
    const [recording, otherRecording] = (await getPage(DAY, viewer.api)).items;
    const getPlaybackStatus = async () => (await player.get(recording.playbackUrl)).status;
    return { ...device, recording, otherRecording, getPlaybackStatus };
  }

  test('answers a Range request with no bearer token', async () => {
    const { recording } = await addRecording();
    const reply = await createApiClient(server.url, undefined, { range: 'bytes=4-7' }).get(
      recording.playbackUrl,
    );
    expect([reply.status, reply.headers.get('content-type'), String(reply.body)]).toEqual([
      206,
      'video/mp4',
      'ftyp',
    ]);
  });

  test("refuses one clip's grant for another clip", async () => {
    const { recording, otherRecording } = await addRecording();
    expect(
      (await player.get(recording.playbackUrl.replace(recording.id, otherRecording.id))).status,
    ).toBe(401);
  });

  test('renews the expired URL of a listed clip', async () => {
    const { recording, getPlaybackStatus } = await addRecording();
    await server.restart(() => clock.advance(5 * 60_000));
    expect(await getPlaybackStatus()).toBe(401);

    const { body } = await user.api.post(`/recordings/${recording.id}/playback`);

    expect((await player.get(body.playbackUrl)).status).toBe(200);
  });

  test('ends with the session', async () => {
    const viewer = await server.addUser();
    const { getPlaybackStatus } = await addRecording(viewer);
    await viewer.api.post('/auth/logout');
    expect(await getPlaybackStatus()).toBe(401);
  });

  test('ends with the assignment', async () => {
    const { deviceId, getPlaybackStatus } = await addRecording();
    await server.unassignDevice(deviceId, user);
    expect(await getPlaybackStatus()).toBe(404);
  });

  test('ends when a later scan hides the clip', async () => {
    const { deviceId, getPlaybackStatus } = await addRecording();
    await media.setHistoryStart(deviceId, user, Date.parse(NOON));
    expect(await getPlaybackStatus()).toBe(404);
  });

  test('cuts a running download at sign-out', async () => {
    const viewer = await server.addUser();
    const { recording, getPlaybackStatus } = await addRecording(viewer);
    await expect.poll(() => media.listFiles('playback-cache')).toEqual([]);
    await getPlaybackStatus();
    // A sparse file far larger than the socket buffers keeps the download running.
    const [cachedFile] = await media.listFiles('playback-cache');
    await truncate(`${server.environment.TILTWATCH_DATA_DIR}/${cachedFile}`, 1024 ** 4);
    const download = await fetch(server.url + recording.playbackUrl);

    await viewer.api.post('/auth/logout');

    await expect(download.body!.pipeTo(new WritableStream())).rejects.toThrow('terminated');
  });

  test('drops the cached copy of a clip that was formatted away', async () => {
    const { camera, deviceId, getPlaybackStatus } = await addRecording();
    expect(await getPlaybackStatus()).toBe(200);

    camera.updateState({ sdStatus: 'formatting', clips: [] });
    await server.context.cameras.getCamera(deviceId).refreshStatus();

    expect(await getPlaybackStatus()).toBe(404);
    await expect.poll(() => media.listFiles('playback-cache')).toEqual([]);
  });

  test('refuses to renew a cached clip that has left the card', async () => {
    const { camera, recording, getPlaybackStatus } = await addRecording();
    await getPlaybackStatus();
    camera.updateState({ clips: [] });
    expect((await user.api.post(`/recordings/${recording.id}/playback`)).status).toBe(404);
  });
});
