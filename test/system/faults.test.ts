import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, describe, expect, onTestFinished, test } from 'vitest';
import { startSimulatedBatteryCamera } from '../../dev/cameras/reolink';
import { triggerSensor, waitForSubscription } from '../support/alarms';
import { createManualClock } from '../support/manualClock';
import { startServerProcess } from '../support/serverProcess';
import { startTestServer } from '../support/testServer';

const STOPPED = { pan: 0, tilt: 0, zoom: 0 };

const clock = createManualClock();
const server = await startTestServer({ clock });
const manager = await server.addUser({ canManage: true });
const { api } = manager;
afterEach(() => server.removeDevices());
afterAll(() => server.close());

const addCamera = (options = {}) => server.addCamera({ users: [manager], ...options });
const readBody = async (path: string) => (await api.get(path)).body;
const sendMove = (path: string) =>
  api.post(`${path}/ptz/move`, { holdId: randomUUID(), seq: 0, pan: 1 });
const pollWhileAdvancing = (read) =>
  expect.poll(() => clock.advance(200).then(read), { interval: 5 });

async function addTouringCamera() {
  const device = await addCamera();
  for (const pan of [-0.5, 0.5]) {
    device.camera.setPosition({ pan });
    await api.post(`${device.path}/presets`, { kind: 'patrol', name: 'Point', dwellSec: 5 });
  }
  device.camera.setPosition({ pan: 0 });
  return device;
}

/** Hands over to the production build, runs `useServer`, kills that process, and starts again. */
function runUntilKilled(
  useServer: () => Promise<unknown>,
  beforeRestart = (): unknown => undefined,
) {
  return server.restart(async () => {
    const serverProcess = await startServerProcess({
      ...server.environment,
      PORT: new URL(server.url).port,
    });
    await useServer().finally(serverProcess.kill);
    await beforeRestart();
  });
}

describe('after the server is killed', () => {
  test('during a hold, the next start stops a camera that ignores its own timeout', async () => {
    const { camera, path } = await addCamera();
    // The camera takes no stop until the kill, so that the hold's own timeout cannot be the cause.
    const ignoreStops = (isIgnored) =>
      camera.setQuirks({
        ignoresMoveTimeout: true,
        lacksStop: isIgnored,
        ignoresZeroVelocity: isIgnored,
      });
    ignoreStops(true);

    await runUntilKilled(
      () => sendMove(path),
      () => {
        expect(camera.getCommandedVelocity()).not.toEqual(STOPPED);
        ignoreStops(false);
      },
    );

    await expect.poll(() => camera.getCommandedVelocity()).toEqual(STOPPED);
  });

  test('during a tour, the tour goes on', async () => {
    const { camera, path } = await addTouringCamera();
    await runUntilKilled(() => api.post(`${path}/tour`, { running: true }));
    await pollWhileAdvancing(() => camera.getPosition().pan).toBe(0.5);
  });

  test('during an alarm, the alarm is closed and each of its frames has its file', async () => {
    const { camera } = await addCamera();
    await waitForSubscription(camera);
    await runUntilKilled(async () => {
      await expect
        .poll(
          async () => {
            triggerSensor(camera);
            return (await readBody('/photos')).items.length;
          },
          { interval: 200 },
        )
        .toBeGreaterThan(0);
    });

    const { items: alarms } = await readBody('/alarms');
    const frameReplies = await Promise.all(
      alarms.flatMap(({ frameUrls }) => frameUrls).map(api.get),
    );
    expect(new Set(alarms.map(({ capturing }) => capturing))).toEqual(new Set([false]));
    expect(new Set(frameReplies.map(({ status }) => status))).toEqual(new Set([200]));
  });

  test('during a PostgreSQL outage, its alarms are stored with their frames', async () => {
    const { camera } = await addCamera();
    await waitForSubscription(camera);
    camera.clearRequests();

    await runUntilKilled(async () => {
      await expect.poll(() => camera.getRequests('CreatePullPointSubscription')).not.toEqual([]);
      await server.testDatabase.refuseConnections();
      triggerSensor(camera);
      camera.clearRequests();
      // One may be the thumbnail. A frame is on disk before the next is taken.
      await expect.poll(() => camera.getRequests('Snapshot').length).toBeGreaterThan(2);
    }, server.testDatabase.acceptConnections);

    await expect
      .poll(() => readBody('/alarms'))
      .toMatchObject({
        items: [{ type: 'sensor', frames: expect.arrayContaining([expect.anything()]) }],
      });
  });

  test('during a firmware job, the job reaches its true result', async () => {
    const camera = await startSimulatedBatteryCamera({
      clock,
      state: { availableFirmwareVersion: 'v9.9.9', firmwareDownloadMs: 4000 },
    });
    const { path } = await server.addDevice(camera, { users: [manager] });

    await runUntilKilled(() => api.post(`${path}/firmware`));

    await pollWhileAdvancing(() => readBody(`${path}/jobs`)).toMatchObject({
      firmware: { state: 'success' },
    });
    expect((await readBody(path)).firmwareVersion).toBe('v9.9.9');
  });
});

describe('when PostgreSQL restarts', () => {
  async function runDuringOutage(useServer: () => Promise<unknown>) {
    const countReconnects = () =>
      server.logLines.filter((line) => line.includes('reacquired the server lock')).length;
    const previousCount = countReconnects();
    await server.testDatabase.refuseConnections();
    await useServer().finally(server.testDatabase.acceptConnections);
    await pollWhileAdvancing(countReconnects).toBe(previousCount + 1);
  }

  test('requests get a 503 until it is back', async () => {
    await runDuringOutage(async () => expect((await api.get('/devices')).status).toBe(503));
    expect((await api.get('/devices')).status).toBe(200);
  });

  test('a tour keeps moving', async () => {
    const { camera, path } = await addTouringCamera();
    await api.post(`${path}/tour`, { running: true });
    await runDuringOutage(() => pollWhileAdvancing(() => camera.getPosition().pan).toBe(0.5));
  });

  test('the server gets its lock back, so a second one still refuses to start', async () => {
    await runDuringOutage(() => clock.advance(1000));
    await expect(startServerProcess(server.environment)).rejects.toThrow(
      'Another Tiltwatch server is running on this database.',
    );
  });
});

test('cameras that hang, drip or send bad replies hold up no other camera', async () => {
  const badDevices = [];
  for (const misbehaviour of [
    'hang',
    'drip',
    'truncate',
    'brokenXml',
    'hugeXml',
    'brokenJpeg',
    'hugeJpeg',
  ]) {
    const device = await addCamera();
    device.camera.setMisbehaviour(misbehaviour);
    badDevices.push(device);
  }
  const { camera, path } = await addCamera();
  // More calls than the database pool has connections. The clock stands still, so none times out.
  const pendingCalls = badDevices.flatMap((device) =>
    [1, 2, 3, 4].flatMap(() => [sendMove(device.path), api.post(`${device.path}/snapshot`)]),
  );
  onTestFinished(() => Promise.all(pendingCalls));

  expect((await api.post(`${path}/snapshot`)).status).toBe(200);
  await sendMove(path);
  expect(camera.getCommandedVelocity()).not.toEqual(STOPPED);
});
