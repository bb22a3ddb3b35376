import { buildPairingUri, formatPairingCode, LIMITS } from '@tiltwatch/contracts';
import { afterAll, expect, test } from 'vitest';
import { runAdminCommand } from '../../../../../test/support/adminCommand';
import { startTestServer } from '../../../../../test/support/testServer';

const server = await startTestServer();
afterAll(() => server.close());

const UNKNOWN_CODE = '0000-0000-0000-0000';
const addManager = () => server.addUser({ canManage: true });

test('a scanned code names the device and adds it to the account', async () => {
  const [{ api }, { pairingCode, deviceId }] = await Promise.all([
    addManager(),
    server.addCamera(),
  ]);
  await api.post('/devices', { code: buildPairingUri(pairingCode), name: ' Tor <Süd> & 門 ' });
  expect((await api.get('/devices')).body.items).toMatchObject([
    { id: deviceId, name: 'Tor <Süd> & 門' },
  ]);
});

test('a lookup of a typed code gives the model and registers nothing', async () => {
  const [{ api }, { pairingCode }] = await Promise.all([
    addManager(),
    server.addCamera({ model: 'Dome 4' }),
  ]);
  const { body } = await api.post('/pairing/lookup', {
    code: formatPairingCode(pairingCode).toLowerCase(),
  });

  expect(body.model).toBe('Dome 4');
  expect((await api.get('/devices')).body.items).toEqual([]);
});

test('another kind of QR is not a device code', async () => {
  const { api } = await addManager();
  const reply = await api.post('/devices', { code: 'https://example.org', name: 'Gate' });
  expect(reply).toMatchObject({ status: 400, body: { message: 'Not a device code.' } });
});

test('of several managers at once, exactly one gets the device', async () => {
  const { pairingCode } = await server.addCamera();
  const managers = await Promise.all([addManager(), addManager(), addManager()]);
  const replies = await Promise.all(
    managers.map(({ api }) => api.post('/devices', { code: pairingCode, name: 'Gate' })),
  );
  expect(replies.map(({ body }) => body.message ?? body.name).sort()).toEqual([
    'Already on an account.',
    'Already on an account.',
    'Gate',
  ]);
});

test('guessing codes is rate limited across both calls', async () => {
  const { api } = await addManager();
  for (let count = 0; count < LIMITS.maxFailedPairingsPerUser; count += 1) {
    expect((await api.post('/pairing/lookup', { code: UNKNOWN_CODE })).status).toBe(404);
  }
  expect((await api.post('/devices', { code: UNKNOWN_CODE, name: 'Gate' })).status).toBe(429);
});

test('deleting a device takes it off every account', async () => {
  const [manager, operator] = await Promise.all([addManager(), server.addUser()]);
  const { path } = await server.addCamera({ users: [manager, operator] });
  await manager.api.delete(path);
  expect((await operator.api.get(path)).status).toBe(404);
});

test("a deleted device's label can be scanned again", async () => {
  const manager = await addManager();
  const { path, pairingCode } = await server.addCamera({ users: [manager] });
  await manager.api.delete(path);
  expect((await manager.api.post('/devices', { code: pairingCode, name: 'Dock' })).body.name).toBe(
    'Dock',
  );
});

test('a later scan shows no thumbnail from before it', async () => {
  const manager = await addManager();
  const { camera, path, pairingCode } = await server.addCamera({ users: [manager] });
  await expect.poll(async () => (await manager.api.get(`${path}/thumbnail`)).status).toBe(200);
  await manager.api.delete(path);
  camera.setOffline(true);

  await manager.api.post('/devices', { code: pairingCode, name: 'Dock' });

  expect((await manager.api.get(`${path}/thumbnail`)).status).toBe(404);
});

test('a device that was unassigned while the server was stopped loses its thumbnail', async () => {
  const { api, ...manager } = await addManager();
  const { camera, path, deviceId, pairingCode } = await server.addCamera({ users: [manager] });
  await expect.poll(async () => (await api.get(`${path}/thumbnail`)).status).toBe(200);
  camera.setStalled(true);
  await server.restart(() =>
    runAdminCommand(server.environment, ['device', 'unassign', deviceId, manager.username]),
  );

  await api.post('/devices', { code: pairingCode, name: 'Dock' });

  expect((await api.get(path)).body.thumbnailUrl).toBeNull();
});
