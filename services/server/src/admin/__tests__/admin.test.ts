import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { buildPairingUri } from '@tiltwatch/contracts';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { afterAll, afterEach, describe, expect, onTestFinished, test } from 'vitest';
import { RELAY_TOKENS, startSimulatedCamera } from '../../../../../dev/cameras';
import { startSimulatedBatteryCamera } from '../../../../../dev/cameras/reolink';
import { runAdminCommand } from '../../../../../test/support/adminCommand';
import { createApiClient } from '../../../../../test/support/apiClient';
import { startTestServer } from '../../../../../test/support/testServer';
import { EXIT_CODES } from '../adminError';
import { formatTable } from '../terminal';

const server = await startTestServer();
afterEach(() => server.removeDevices());
afterAll(() => server.close());

const runCommand = (args: string[], input?: string) =>
  runAdminCommand(server.environment, args, input);
const readJson = async (args: string[], input?: string) =>
  JSON.parse((await runCommand([...args, '--json'], input)).stdout);

async function startCamera() {
  const camera = await startSimulatedCamera();
  onTestFinished(() => camera.close());
  return {
    camera,
    addArgs: ['device', 'add', `127.0.0.1:${camera.port}`, '--username', camera.username],
  };
}

test('help needs no settings', async () => {
  expect(await runAdminCommand({}, ['--help'])).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining('device'),
  });
});

test('a secret that does not match the database is refused', async () => {
  const result = await runAdminCommand(
    { ...server.environment, TILTWATCH_SECRET: 'y'.repeat(32) },
    ['user', 'list'],
  );
  expect(result).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/^TILTWATCH_SECRET is not the secret.*\n$/),
  });
});

describe('user', () => {
  test('add reads the password from standard input, spaces included', async () => {
    await runCommand(['user', 'add', ' Jürgen '], ' pass word \r\n');
    const reply = await createApiClient(server.url).post('/auth/login', {
      username: 'JÜRGEN',
      password: ' pass word ',
    });
    expect(reply.status).toBe(200);
  });

  test('add refuses a name that differs only in case', async () => {
    const { username } = await server.addUser();
    expect(
      (await runCommand(['user', 'add', username.toUpperCase()], 'long enough')).exitCode,
    ).toBe(EXIT_CODES.already_exists);
  });

  test('add refuses a short password', async () => {
    expect((await runCommand(['user', 'add', 'short'], 'abc')).stderr).toBe(
      'The password must have 8 to 256 characters.\n',
    );
  });

  test('set changes the permission of a session that is open', async () => {
    const { username, api } = await server.addUser({ canManage: true });
    await runCommand(['user', 'set', username, '--no-manage']);
    expect((await api.get('/auth/session')).body.permissions).toEqual(['view']);
  });

  test('enable does not bring back the sessions that disable ended', async () => {
    const { username, api } = await server.addUser();
    await runCommand(['user', 'disable', username]);
    expect(await readJson(['user', 'enable', username])).toMatchObject({ disabled: false });
    expect((await api.get('/devices')).status).toBe(401);
  });
});

describe('device add', () => {
  test('takes a bare host, and prints the code and capabilities', async () => {
    const { camera, addArgs } = await startCamera();
    expect(await readJson(addArgs, camera.password)).toEqual({
      id: expect.any(String),
      pairingCode: expect.stringMatching(/^[0-9A-Z]{16}$/),
      capabilities: ['ptz', 'zoom', 'talk', 'timelapse'],
    });
  });

  test('reports an unreachable camera', async () => {
    const { camera, addArgs } = await startCamera();
    camera.setOffline(true);
    expect((await runCommand(addArgs, camera.password)).exitCode).toBe(
      EXIT_CODES.camera_unreachable,
    );
  });

  test('reports a wrong password, and stores nothing', async () => {
    const { addArgs } = await startCamera();
    expect((await runCommand(addArgs, 'wrong')).exitCode).toBe(EXIT_CODES.camera_login_refused);
    expect(await readJson(['device', 'list'])).toEqual([]);
  });

  test('reports a web server that is not ONVIF', async () => {
    const webServer = createServer((_request, response) => response.end('<html></html>'));
    await once(webServer.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => void webServer.close());
    const { exitCode } = await runCommand([
      'device',
      'add',
      `127.0.0.1:${webServer.address().port}`,
      '--username',
      'admin',
    ]);
    expect(exitCode).toBe(EXIT_CODES.not_onvif);
  });

  test.each(['127.0.0.1', 'localhost'])(
    'reports a camera that is already added, as %s',
    async (host) => {
      const { camera } = await server.addCamera();
      const result = await runCommand(
        ['device', 'add', `${host}:${camera.port}`, '--username', camera.username],
        camera.password,
      );
      expect(result).toMatchObject({
        exitCode: EXIT_CODES.already_exists,
        stderr: expect.stringContaining('already added, as "Gate"'),
      });
    },
  );
});

describe('device set', () => {
  test('names a relay, which gives the running server the capability', async () => {
    const user = await server.addUser();
    const device = await server.addCamera({ users: [user], connection: { sirenRelayToken: null } });
    await runCommand(['device', 'set', 'gate', '--siren-relay', RELAY_TOKENS.siren]);
    await expect
      .poll(async () => (await user.api.get(device.path)).body.capabilities)
      .toContain('siren');
  });

  test('keeps the old login when the camera refuses the new one', async () => {
    await server.addCamera();
    await runCommand(['device', 'set', 'Gate', '--password'], 'wrong');
    expect((await runCommand(['device', 'check', 'Gate'])).exitCode).toBe(0);
  });

  test('refuses an --api-url that has no Reolink API, and keeps the driver', async () => {
    await server.addDevice(await startSimulatedBatteryCamera());
    const { camera: otherCamera } = await startCamera();

    const { exitCode } = await runCommand([
      'device',
      'set',
      'Gate',
      '--api-url',
      otherCamera.origin,
    ]);

    expect(exitCode).toBe(EXIT_CODES.camera_unreachable);
    expect(await readJson(['device', 'list'])).toMatchObject([{ driver: 'reolink' }]);
  });

  test('takes a time zone in any letter case', async () => {
    await server.addCamera();
    expect(
      (await readJson(['device', 'set', 'Gate', '--time-zone', 'europe/berlin'])).timeZone,
    ).toBe('Europe/Berlin');
  });

  test('refuses a name that two devices have', async () => {
    await Promise.all([server.addCamera(), server.addCamera()]);
    expect((await runCommand(['device', 'set', 'Gate', '--name', 'Dock'])).stderr).toContain(
      'matches 2 devices',
    );
  });
});

test('a table aligns wide characters', () => {
  expect(formatTable(['Name', 'Id'], [['正門前', '1']])).toBe('Name    Id\n正門前  1');
});

test('device check names the part that fails', async () => {
  const { camera } = await server.addCamera();
  camera.onRequest(({ operation }) =>
    camera.setMisbehaviour(operation === 'CreatePullPointSubscription' ? 'brokenXml' : null),
  );
  const { checks } = await readJson(['device', 'check', 'Gate']);
  expect(checks.filter(({ passed }) => !passed)).toMatchObject([{ name: 'Alarms' }]);
});

describe('device label', () => {
  const output = path.join(server.environment.TILTWATCH_DATA_DIR, 'label.svg');

  test('holds a QR of the pairing code, whatever the name', async () => {
    const { deviceId, pairingCode } = await server.addCamera({ name: 'Tor <Süd> & 門' });
    await runCommand(['device', 'label', deviceId, '--output', output]);
    const { data, info } = await sharp(output, { density: 100 })
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
    expect(jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data).toBe(
      buildPairingUri(pairingCode),
    );
  });

  test('--renew voids the old code', async () => {
    const [{ api }, { pairingCode }] = await Promise.all([
      server.addUser({ canManage: true }),
      server.addCamera(),
    ]);
    await runCommand(['device', 'label', 'Gate', '--renew', '--output', output]);
    expect((await api.post('/pairing/lookup', { code: pairingCode })).status).toBe(404);
  });
});

test('an open app follows device assign and unassign', async () => {
  const [{ username, api }, { deviceId }] = await Promise.all([
    server.addUser(),
    server.addCamera(),
  ]);
  const feed = await api.openFeed();

  await runCommand(['device', 'assign', '--all', username]);
  await expect.poll(() => feed.getEvents('device.added')).toHaveLength(1);
  await runCommand(['device', 'unassign', deviceId, username]);
  await expect.poll(() => feed.getEvents('device.removed')).toHaveLength(1);
});

describe('device remove', () => {
  async function addCameraWithPreset() {
    const user = await server.addUser();
    const { deviceId, path: devicePath } = await server.addCamera({ users: [user] });
    await user.api.post(`${devicePath}/presets`, { kind: 'home', name: 'Home' });
    return server.context.images.getImagePath({ deviceId, fileName: 'presets' });
  }

  test('shows the counts, and erases nothing without a yes', async () => {
    await addCameraWithPreset();
    expect((await runCommand(['device', 'remove', 'Gate'])).stderr).toMatch(
      /Presets: +1[^]*Nothing was erased/,
    );
    expect(await readJson(['device', 'list'])).toHaveLength(1);
  });

  test('leaves no picture that the running server was still writing', async () => {
    const { deviceId } = await server.addCamera();
    const camera = server.context.cameras.getCamera(deviceId);
    const still = await camera.driver.takeSnapshot();

    const removal = runCommand(['device', 'remove', deviceId, '--yes']);
    // The last viewer's still can become the thumbnail as late as this.
    const lateWrite = removal.then(() => camera.saveThumbnail(still));
    camera.tasks.runTask('update thumbnail', () => lateWrite);
    await lateWrite;

    const deviceDirectory = server.context.images.getImagePath({ deviceId, fileName: '' });
    await expect.poll(() => existsSync(deviceDirectory)).toBe(false);
  });

  test('erases the device and its images after a yes', async () => {
    const imageDirectory = await addCameraWithPreset();
    await runCommand(['device', 'remove', 'Gate'], ' Yes \n');
    expect(await readJson(['device', 'list'])).toEqual([]);
    expect(existsSync(imageDirectory)).toBe(false);
  });
});
