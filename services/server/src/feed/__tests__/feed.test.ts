import { FEED_HEARTBEAT_INTERVAL_MS, LIMITS, SESSION_ENDED_CLOSE_CODE } from '@tiltwatch/contracts';
import { afterAll, expect, test } from 'vitest';
import { createManualClock } from '../../../../../test/support/manualClock';
import { startTestServer } from '../../../../../test/support/testServer';
import { updateUser } from '../../auth/userQueries';

const clock = createManualClock();
const server = await startTestServer({ clock });
afterAll(() => server.close());

test('announces an assigned device', async () => {
  const [user, { deviceId }] = await Promise.all([server.addUser(), server.addCamera()]);
  const feed = await user.api.openFeed();
  await server.assignDevice(deviceId, user);
  await expect
    .poll(() => feed.getEvents('device.added'))
    .toMatchObject([{ device: { id: deviceId } }]);
});

test('announces an unassigned device', async () => {
  const user = await server.addUser();
  const { deviceId } = await server.addCamera({ users: [user] });
  const feed = await user.api.openFeed();
  await server.unassignDevice(deviceId, user);
  await expect.poll(() => feed.getEvents('device.removed')).toMatchObject([{ deviceId }]);
});

test("sends nothing about another user's device", async () => {
  const [manager, otherUser] = await Promise.all([
    server.addUser({ canManage: true }),
    server.addUser(),
  ]);
  const { path } = await server.addCamera({ users: [manager] });
  const feed = await otherUser.api.openFeed();

  await manager.api.patch(path, { name: 'Dock' });
  await otherUser.api.post('/auth/logout');
  await feed.closeCode;

  expect(feed.events.map((event) => event.type)).toEqual(['feed.ready']);
});

test('announces a changed permission', async () => {
  const user = await server.addUser();
  const feed = await user.api.openFeed();
  await updateUser(server.context.database, user.userId, { canManage: true });
  await expect
    .poll(() => feed.getEvents('permissions.changed'))
    .toMatchObject([{ permissions: ['view', 'manage'] }]);
});

test('closes when its session ends', async () => {
  const { api } = await server.addUser();
  const feed = await api.openFeed();
  await api.post('/auth/logout');
  expect(await feed.closeCode).toBe(SESSION_ENDED_CLOSE_CODE);
});

test('sends a heartbeat at its interval', async () => {
  const feed = await (await server.addUser()).api.openFeed();
  await clock.advance(FEED_HEARTBEAT_INTERVAL_MS);
  await expect.poll(() => feed.getEvents('feed.heartbeat')).toHaveLength(1);
});

test("refuses a socket past the user's limit", async () => {
  const { api } = await server.addUser();
  await Promise.all(Array.from({ length: LIMITS.maxSocketsPerUser }, api.openFeed));
  await expect(api.openFeed()).rejects.toThrow('429');
});

test('sends the tour events of followed devices only, starting with their state', async () => {
  const user = await server.addUser();
  const [followed, other] = [
    await server.addCamera({ users: [user] }),
    await server.addCamera({ users: [user] }),
  ];
  const feed = await user.api.openFeed();
  const listTourDeviceIds = () => feed.getEvents('tour.changed').map(({ tour }) => tour.deviceId);
  feed.socket.send(JSON.stringify({ type: 'steering.follow', deviceIds: [followed.deviceId] }));
  await expect.poll(listTourDeviceIds).toEqual([followed.deviceId]);

  for (const { path } of [other, followed])
    await user.api.post(`${path}/presets`, { kind: 'patrol', name: 'Gate' });

  await expect.poll(listTourDeviceIds).toEqual([followed.deviceId, followed.deviceId]);
});

test("does not let a user follow another user's tour", async () => {
  const [owner, { api }] = await Promise.all([server.addUser(), server.addUser()]);
  const { deviceId } = await server.addCamera({ users: [owner] });
  const feed = await api.openFeed();

  feed.socket.send(JSON.stringify({ type: 'steering.follow', deviceIds: [deviceId] }));
  feed.socket.close();
  await feed.closeCode;

  expect(feed.getEvents('tour.changed')).toEqual([]);
});

test('closes at a message that it does not know', async () => {
  const feed = await (await server.addUser()).api.openFeed();
  feed.socket.send('{');
  expect(await feed.closeCode).toBe(1008);
});
