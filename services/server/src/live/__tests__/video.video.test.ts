import { json as readJson } from 'node:stream/consumers';
import { readdir } from 'node:fs/promises';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import * as z from 'zod';
import type { SimulatedCameraOptions } from '../../../../../dev/cameras';
import { startSimulatedBatteryCamera } from '../../../../../dev/cameras/reolink';
import { startMediaMtx, type RunningMediaMtx } from '../../../../../dev/mediamtx';
import { runAdminCommand } from '../../../../../test/support/adminCommand';
import {
  startTestServer,
  type TestServer,
  type TestUser,
} from '../../../../../test/support/testServer';
import { createMediaMtxClient, getPathName, type MediaMtxClient } from '../mediaMtxClient';
import { getRecordingsDirectory } from '../pathDefaults';
import { openStream } from './support';

let mediaMtx: RunningMediaMtx;
let server: TestServer;
let client: MediaMtxClient;
let user: TestUser;

beforeAll(async () => {
  mediaMtx = await startMediaMtx();
  server = await startTestServer({ environment: mediaMtx.environment });
  client = createMediaMtxClient(server.context.settings.mediaMtx!);
  user = await server.addUser();
});
afterEach(async () => {
  await mediaMtx.start();
  await server.removeDevices();
});
afterAll(async () => {
  await server.close();
  await mediaMtx.close();
});

function addCamera(options?: SimulatedCameraOptions) {
  return server.addCamera({ users: [user], scene: 'yard', video: { codec: 'h264' }, ...options });
}

async function findPath(deviceId: string) {
  const paths = await client.listItems(
    '/v3/config/paths/list',
    z.looseObject({ name: z.string() }),
  );
  return paths.find(({ name }) => name === getPathName(deviceId));
}

describe('sources', () => {
  test('a steerable camera offers WebRTC first', async () => {
    const { path } = await addCamera();
    expect((await openStream(user, path)).kinds).toEqual(['webrtc', 'hls', 'stills']);
  });

  test('a fixed camera offers no WebRTC', async () => {
    const { path } = await addCamera({ features: { ptz: false, zoom: false, talk: false } });
    expect((await openStream(user, path)).kinds).toEqual(['hls', 'stills']);
  });

  test('ten viewers share one RTSP session, which ends after the last has left', async () => {
    const { path, camera } = await addCamera();
    const streams = await Promise.all(Array.from({ length: 10 }, () => openStream(user, path)));
    const replies = await Promise.all(streams.map(({ hlsUrl }) => user.api.get(hlsUrl)));
    expect(replies.map(({ status }) => status)).toEqual(Array(10).fill(200));
    expect(camera.getCounters().totalRtspSessions).toBe(1);

    await Promise.all(streams.map((stream) => stream.close()));
    await expect.poll(() => camera.getCounters().openRtspSessions).toBe(0);
  });

  test('a camera password with URL and MediaMTX syntax works, and reaches no log', async () => {
    const { path } = await addCamera({ password: 'Sesame@:/?#%41 $G1$MTX_QUERY' });
    expect((await user.api.get((await openStream(user, path)).hlsUrl)).status).toBe(200);
    expect([...server.logLines, ...mediaMtx.logLines].join()).not.toContain('Sesame');
  });

  test("a stalled camera's old segments are not offered to a new player", async () => {
    const { path, camera } = await addCamera();
    const { hlsUrl } = await openStream(user, path);
    await user.api.get(hlsUrl);
    camera.setStalled(true);
    await expect
      .poll(async () => (await user.api.get(hlsUrl)).body.message)
      .toBe('The camera has stopped sending video.');
  });

  test('stills go on while MediaMTX is down', async () => {
    const { path } = await addCamera();
    await mediaMtx.stop();
    const { hlsUrl, stillsUrl } = await openStream(user, path);
    expect((await user.api.get(hlsUrl)).body.code).toBe('video_unavailable');
    expect((await user.api.get(stillsUrl)).status).toBe(200);
  });

  test("an HLS file name cannot reach another camera's path", async () => {
    const { path } = await addCamera();
    const { deviceId } = await addCamera();
    const { hlsUrl } = await openStream(user, path);
    const fileName = encodeURIComponent(`../${getPathName(deviceId)}/index.m3u8`);
    expect((await user.api.get(hlsUrl.replace('index.m3u8', fileName))).status).toBe(404);
  });

  test('a WHEP request without an SDP offer is refused', async () => {
    const { whepUrl } = await openStream(user, (await addCamera()).path);
    expect((await user.api.post(whepUrl, { sdp: 'v=0' })).body.code).toBe('invalid_request');
  });
});

describe("a camera's path", () => {
  test('connects only on demand', async () => {
    const { deviceId, camera } = await addCamera();
    await expect
      .poll(() => findPath(deviceId))
      .toMatchObject({ sourceOnDemand: true, record: false });
    expect(camera.getCounters().totalRtspSessions).toBe(0);
  });

  test('is restored after MediaMTX restarts', async () => {
    const { deviceId } = await addCamera();
    await expect.poll(() => findPath(deviceId)).toBeDefined();
    await mediaMtx.restart();
    await expect.poll(() => findPath(deviceId)).toBeDefined();
  });

  test('is removed when the camera leaves its last account', async () => {
    const { deviceId } = await addCamera();
    await expect.poll(() => findPath(deviceId)).toBeDefined();
    await server.unassignDevice(deviceId, user);
    await expect.poll(() => findPath(deviceId)).toBeUndefined();
  });
});

describe('recording', () => {
  async function enableRecording(deviceId: string) {
    await server.context.cameras.updateRecord(deviceId, { recordingEnabled: true });
    await expect.poll(() => findPath(deviceId)).toMatchObject({ record: true });
  }

  async function listSegments(deviceId: string) {
    const directory = getRecordingsDirectory(server.context.settings.dataDirectory);
    const fileNames = await readdir(`${directory}/${getPathName(deviceId)}`, { recursive: true });
    return fileNames.filter((fileName) => fileName.endsWith('.mp4'));
  }

  test('writes to the data directory with no viewer', async () => {
    const { deviceId } = await addCamera();
    await enableRecording(deviceId);
    await expect.poll(() => listSegments(deviceId)).not.toEqual([]);
  });

  test('can be played back after the path has gone', async () => {
    const { deviceId, camera } = await addCamera();
    await enableRecording(deviceId);
    await expect.poll(() => listSegments(deviceId)).not.toEqual([]);
    camera.setOffline(true);
    await server.restart(mediaMtx.restart);
    const listClips = async () =>
      readJson((await client.requireReply('playback', `/list?path=${getPathName(deviceId)}`)).body);
    await expect.poll(listClips).not.toEqual([]);
  });

  test('ends when the device is erased while the server is stopped', async () => {
    const { deviceId } = await addCamera();
    await enableRecording(deviceId);

    await server.restart(async () => {
      await runAdminCommand(server.environment, ['device', 'remove', deviceId, '--yes']);
      await expect.poll(() => findPath(deviceId)).toBeUndefined();
    });
  });

  test('pauses while disk space is low', async () => {
    const { deviceId } = await addCamera();
    await enableRecording(deviceId);
    server.context.events.emit('storage.changed', { lowSpace: true });
    await expect.poll(() => findPath(deviceId)).toMatchObject({ record: false });
    server.context.events.emit('storage.changed', { lowSpace: false });
    await expect.poll(() => findPath(deviceId)).toMatchObject({ record: true });
  });

  test('starts without disconnecting a viewer', async () => {
    const { deviceId, path, camera } = await addCamera();
    await user.api.get((await openStream(user, path)).hlsUrl);
    await enableRecording(deviceId);
    await expect.poll(() => listSegments(deviceId)).not.toEqual([]);
    expect(camera.getCounters().totalRtspSessions).toBe(1);
  });

  test('releases a battery camera when it is due to sleep', async () => {
    const camera = await startSimulatedBatteryCamera({ scene: 'yard', video: { codec: 'h264' } });
    const connection = { vendorApiUrl: camera.origin };
    const { deviceId } = await server.addDevice(camera, { users: [user], connection });
    await enableRecording(deviceId);
    await expect.poll(() => camera.getCounters().openRtspSessions).toBe(1);

    const workingHours = [{ day: (new Date().getDay() + 3) % 7, start: '09:00', end: '10:00' }];
    await server.context.cameras.updateRecord(deviceId, { sleepMode: 'schedule', workingHours });
    await expect.poll(() => camera.getCounters().openRtspSessions).toBe(0);
  });
});

test('a tour goes on while MediaMTX restarts', async () => {
  const { camera, path } = await addCamera();
  for (const pan of [-0.1, 0.1]) {
    camera.setPosition({ pan });
    await user.api.post(`${path}/presets`, { kind: 'patrol', name: 'Point', dwellSec: 5 });
  }
  await user.api.get((await openStream(user, path)).hlsUrl);
  await user.api.post(`${path}/tour`, { running: true });
  await expect.poll(() => camera.getPosition().pan).toBe(-0.1);

  await mediaMtx.stop();
  await expect.poll(() => camera.getPosition().pan).toBe(0.1);
  await mediaMtx.start();

  expect((await user.api.get(`${path}/tour`)).body.running).toBe(true);
});
