import { afterAll, beforeEach, expect, test } from 'vitest';
import { seedAlarm, triggerSensor, waitForSubscription } from '../../../../../test/support/alarms';
import { createManualClock } from '../../../../../test/support/manualClock';
import {
  startTestServer,
  type TestServer,
  type TestUser,
} from '../../../../../test/support/testServer';
import { MAX_MISSED_NOTIFICATIONS_PER_TYPE } from '../alarmPublisher';

const MONDAY_NOON_UTC = Date.parse('2027-01-04T12:00:00Z');

const server = await startTestServer({ clock: createManualClock(MONDAY_NOON_UTC) });
let user: TestUser;
let device: Awaited<ReturnType<TestServer['addCamera']>>;

beforeEach(async () => {
  await server.removeDevices();
  user = await server.addUser();
  device = await server.addCamera({ users: [user], features: { snapshots: false } });
  await waitForSubscription(device.camera);
});
afterAll(() => server.close());

function registerPush(alarmTypes = ['motion', 'sensor'], { api, userId } = user) {
  return api.put('/push/registration', {
    userId,
    pushToken: 'phone',
    platform: 'android',
    alarmTypes,
  });
}

function seedMissedAlarm(fields = {}) {
  return seedAlarm(server, { deviceId: device.deviceId, shouldNotify: true, ...fields });
}

async function openNotificationFeed({ api } = user) {
  const feed = await api.openFeed();
  return () => feed.getEvents('alarm.notification').map(({ alarm }) => alarm);
}

/** Raises motion, then a sensor alarm. Alarms are sent in order, so the second ends the wait. */
async function getNotifiedTypes() {
  const getNotifications = await openNotificationFeed();
  const getTypes = () => getNotifications().map(({ type }) => type);
  device.camera.setMotion(true);
  triggerSensor(device.camera);
  await expect.poll(getTypes).toContain('sensor');
  return getTypes();
}

/** Returns what a new feed is sent. A sentinel sensor alarm marks the end of the replay. */
async function getReplayedIds() {
  const sentinelId = await seedMissedAlarm({ type: 'sensor' });
  const getNotifications = await openNotificationFeed();
  await expect.poll(() => getNotifications().at(-1)?.id).toBe(sentinelId);
  return getNotifications()
    .slice(0, -1)
    .map(({ id }) => id);
}

function setOfficeHours(timeZone: string) {
  const workingHours = [{ day: 1, start: '09:00', end: '17:00' }];
  return server.context.cameras.updateRecord(device.deviceId, { timeZone, workingHours });
}

test('only the registered types notify', async () => {
  await registerPush();
  await registerPush(['sensor']);
  expect(await getNotifiedTypes()).toEqual(['sensor']);
});

test("motion notifies within the device's working hours", async () => {
  await setOfficeHours('Europe/Berlin');
  await registerPush();
  expect(await getNotifiedTypes()).toEqual(['motion', 'sensor']);
});

test('outside working hours, motion is listed but only a sensor notifies', async () => {
  await setOfficeHours('Australia/Adelaide');
  await registerPush();
  expect(await getNotifiedTypes()).toEqual(['sensor']);
  expect((await user.api.get('/alarms')).body.items).toHaveLength(2);
});

test("a registration ignores the body's userId", async () => {
  const otherUser = await server.addUser();
  const { body } = await registerPush(['sensor'], { ...otherUser, userId: user.userId });
  expect(body.userId).toBe(otherUser.userId);
});

test('a repeated type is registered once', async () => {
  expect((await registerPush(['sensor', 'sensor'])).body.alarmTypes).toEqual(['sensor']);
});

test.each([
  ['POST', '/auth/logout'],
  ['DELETE', '/push/registration'],
])('%s %s ends the registration', async (method, path) => {
  const listRegistrations = () =>
    server.context.database.queryRows(
      'SELECT FROM push_registrations JOIN sessions ON id = session_id WHERE user_id = $1',
      [user.userId],
    );
  await registerPush(['sensor']);
  expect(await listRegistrations()).toHaveLength(1);
  await user.api.request(method, path);
  expect(await listRegistrations()).toHaveLength(0);
});

test('a notification that was written to a half-open socket is sent again', async () => {
  await registerPush();
  const getNotifications = await openNotificationFeed();
  triggerSensor(device.camera);
  await expect.poll(getNotifications).toHaveLength(1);
  const expectedId = getNotifications()[0]!.id;
  expect(await getReplayedIds()).toEqual([expectedId]);
});

test('an acknowledged notification is not sent again, whatever the order of acknowledgements', async () => {
  await registerPush();
  const alarmIds = [await seedMissedAlarm(), await seedMissedAlarm()];
  for (const alarmId of alarmIds.reverse())
    await user.api.post('/push/acknowledgements', { alarmId });
  expect(await getReplayedIds()).toEqual([]);
});

test('a missed notification survives a server restart', async () => {
  await registerPush();
  const alarmId = await seedMissedAlarm();
  await server.restart();
  expect(await getReplayedIds()).toEqual([alarmId]);
});

test('a missed notification survives the repeated registration of an app restart', async () => {
  await registerPush();
  const alarmId = await seedMissedAlarm();
  await registerPush();
  expect(await getReplayedIds()).toEqual([alarmId]);
});

test('a first registration replays no history', async () => {
  await seedMissedAlarm();
  await registerPush();
  expect(await getReplayedIds()).toEqual([]);
});

test('turning a type on replays nothing from while it was off', async () => {
  await registerPush(['sensor']);
  await seedMissedAlarm();
  await registerPush();
  expect(await getReplayedIds()).toEqual([]);
});

test('assigning a device replays none of its history', async () => {
  await registerPush();
  await server.unassignDevice(device.deviceId, user);
  await seedMissedAlarm();
  await server.assignDevice(device.deviceId, user);
  expect(await getReplayedIds()).toEqual([]);
});

test('motion outside working hours is not replayed', async () => {
  await registerPush();
  await seedMissedAlarm({ shouldNotify: false });
  expect(await getReplayedIds()).toEqual([]);
});

test('an alarm that the user has already opened is not replayed', async () => {
  await registerPush();
  await user.api.post(`/alarms/${await seedMissedAlarm()}/read`);
  expect(await getReplayedIds()).toEqual([]);
});

test('a long gap replays only the newest alarms of each type', async () => {
  await registerPush();
  const sensorId = await seedMissedAlarm({ type: 'sensor' });
  const motionIds: string[] = [];
  for (let index = 0; index < 12; index += 1) motionIds.push(await seedMissedAlarm());
  expect(await getReplayedIds()).toEqual([
    sensorId,
    ...motionIds.slice(-MAX_MISSED_NOTIFICATIONS_PER_TYPE),
  ]);
});
