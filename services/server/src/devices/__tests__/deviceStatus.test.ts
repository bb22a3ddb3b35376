import { afterAll, afterEach, expect, test } from 'vitest';
import { createManualClock } from '../../../../../test/support/manualClock';
import { startTestServer } from '../../../../../test/support/testServer';

const clock = createManualClock();
const server = await startTestServer({ clock });
const user = await server.addUser();
afterEach(() => server.removeDevices());
afterAll(() => server.close());

function pollDevice(path: string) {
  return expect.poll(async () => {
    await clock.advance(1000);
    return (await user.api.get(path)).body;
  });
}

test('lists devices in natural name order', async () => {
  for (const name of ['dock 10', 'Yard', 'Dock 2']) await server.addCamera({ name, users: [user] });
  const { body } = await user.api.get('/devices');
  expect(body.items.map((device) => device.name)).toEqual(['Dock 2', 'dock 10', 'Yard']);
});

test('marks a camera offline when it stops answering, and online when it returns', async () => {
  const { camera, path } = await server.addCamera({ users: [user] });
  camera.setOffline(true);
  await pollDevice(path).toMatchObject({ online: false });
  camera.setOffline(false);
  await pollDevice(path).toMatchObject({ online: true });
});

test('reads the firmware version again after an outage', async () => {
  const { camera, path } = await server.addCamera({ users: [user] });
  camera.setOffline(true);
  await pollDevice(path).toMatchObject({ online: false });
  camera.setFirmwareVersion('9.9.9');
  camera.setOffline(false);
  await pollDevice(path).toMatchObject({ firmwareVersion: '9.9.9' });
});

test('corrects a description that the camera gave while it was still booting', async () => {
  const { camera, path } = await server.addCamera({ users: [user] });
  camera.setOffline(true);
  await pollDevice(path).toMatchObject({ online: false });
  camera.setFirmwareVersion('booting');
  camera.setOffline(false);
  await pollDevice(path).toMatchObject({ firmwareVersion: 'booting' });
  camera.setFirmwareVersion('9.9.9');

  await pollDevice(path).toMatchObject({ firmwareVersion: '9.9.9' });
});

test("keeps an offline camera's last values across a restart", async () => {
  const { camera, path } = await server.addCamera({ users: [user] });
  await expect.poll(async () => (await user.api.get(path)).body.thumbnailUrl).not.toBeNull();
  camera.setOffline(true);
  await pollDevice(path).toMatchObject({ online: false });
  const { body: expectedDevice } = await user.api.get(path);

  await server.restart();

  expect((await user.api.get(path)).body).toEqual(expectedDevice);
});
