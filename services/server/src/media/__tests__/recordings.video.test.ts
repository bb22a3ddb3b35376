import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { startMediaMtx } from '../../../../../dev/mediamtx';
import { startTestServer } from '../../../../../test/support/testServer';
import { createMediaMtxClient, getPathName } from '../../live/mediaMtxClient';
import { countDeviceMedia } from '../deviceMedia';

const WAIT_OPTIONS = { timeout: 45_000 };

const mediaMtx = await startMediaMtx();
const server = await startTestServer({ environment: mediaMtx.environment });
const user = await server.addUser();
const { deviceId, camera } = await server.addCamera({
  users: [user],
  scene: 'yard',
  video: { codec: 'h264' },
});
// A zone in which it is about noon, so that the recordings never cross midnight.
const offsetHours = new Date().getUTCHours() - 12;
const dayQuery = new URLSearchParams({
  date: new Date().toISOString().slice(0, 10),
  tz: `Etc/GMT${offsetHours < 0 ? '' : '+'}${offsetHours}`,
});

const listRecordings = async () => (await user.api.get(`/recordings?${dayQuery}`)).body.items;

async function probeDurationSec(playbackUrl: string) {
  const options = ['-v', 'error', '-show_entries', 'format=duration', '-of', 'csv=p=0'];
  const { stdout } = await promisify(execFile)('ffprobe', [...options, server.url + playbackUrl]);
  return Number(stdout);
}

beforeAll(async () => {
  const { cameras, settings } = server.context;
  const client = createMediaMtxClient(settings.mediaMtx!);
  await cameras.updateRecord(deviceId, { recordingEnabled: true });
  await vi.waitUntil(() => camera.getCounters().openRtspSessions === 1, WAIT_OPTIONS);
  await client.callApi('PATCH', `/v3/config/paths/patch/${getPathName(deviceId)}`, {
    recordSegmentDuration: '1s',
  });
  await vi.waitUntil(async () => (await listRecordings()).length > 3, WAIT_OPTIONS);
  await cameras.updateRecord(deviceId, { recordingEnabled: false });
  await vi.waitUntil(() => camera.getCounters().openRtspSessions === 0, WAIT_OPTIONS);
});
afterAll(async () => {
  await server.close();
  await mediaMtx.close();
});

test('lists one clip for each segment that MediaMTX wrote', async () => {
  const { recordingCount } = await countDeviceMedia(server.context, deviceId);
  expect(await listRecordings()).toHaveLength(recordingCount);
});

test('serves a clip as an MP4 of about its listed duration', async () => {
  // The first clips and the last are cut short by the changes of configuration.
  const recording = (await listRecordings()).at(-2);
  const durationSec = await probeDurationSec(recording.playbackUrl);
  expect(Math.abs(durationSec - recording.durationSec)).toBeLessThanOrEqual(1);
});

test('plays the clip of a camera that is offline', async () => {
  camera.setOffline(true);
  const recording = (await listRecordings()).at(-2);
  // The restarts drop the camera's path and the cached copy.
  await server.restart(mediaMtx.restart);
  await expect.poll(async () => (await user.api.get(recording.playbackUrl)).status).toBe(200);
});

test('lists clips while MediaMTX is down, and says why they do not play', async () => {
  onTestFinished(mediaMtx.start);
  await mediaMtx.stop();
  const [recording] = await listRecordings();
  expect((await user.api.get(recording.playbackUrl)).body.code).toBe('video_unavailable');
});
