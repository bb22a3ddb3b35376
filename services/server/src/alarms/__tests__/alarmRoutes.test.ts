import { afterAll, beforeEach, expect, test } from 'vitest';
import { seedAlarm } from '../../../../../test/support/alarms';
import { createManualClock } from '../../../../../test/support/manualClock';
import { startTestServer } from '../../../../../test/support/testServer';
import { assignDevices } from '../../devices/assignmentQueries';

const clock = createManualClock();
const server = await startTestServer({ clock });
const { database } = server.context;
const user = await server.addUser();
const gateUser = await server.addUser();
const { deviceId: gateId } = await server.addCamera({ users: [user, gateUser] });
const { deviceId: dockId } = await server.addCamera({ name: 'Dock', users: [user] });
const { deviceId: unassignedId } = await server.addCamera({ name: 'Yard' });
beforeEach(async () => void (await database.queryRows('DELETE FROM alarms')));
afterAll(() => server.close());

const getPastDate = (ageSec: number) => new Date(clock.now() - ageSec * 1000);
const listAlarmIds = async ({ api }, query = '') =>
  (await api.get(`/alarms${query}`)).body.items.map(({ id }) => id);
const getUnreadCount = async ({ api }) => (await api.get('/alarms/unread-count')).body.unreadCount;

function seedMotionAlarms(count: number, deviceId = gateId) {
  return database.queryRows(
    `INSERT INTO alarms (device_id, type, occurred_at) SELECT $1, 'motion', $2 FROM generate_series(1, $3)`,
    [deviceId, getPastDate(0), count],
  );
}

test.each([0, 50])(
  'pages hold every alarm once, in order, behind %i alarms of an unassigned device',
  async (hiddenCount) => {
    await seedMotionAlarms(hiddenCount, unassignedId);
    for (let index = 0; index < 15; index += 1) {
      await seedAlarm(server, {
        deviceId: index % 2 ? gateId : dockId,
        type: index % 3 ? 'motion' : 'sensor',
        occurredAt: getPastDate(1 + (index % 5)),
      });
    }
    const expectedRows = await database.queryRows(
      'SELECT id FROM alarms WHERE device_id <> $1 ORDER BY occurred_at DESC, id DESC',
      [unassignedId],
    );

    let page = (await user.api.get('/alarms?limit=2')).body;
    const alarms = [...page.items];
    while (page.nextCursor) {
      page = (await user.api.get(`/alarms?limit=2&cursor=${page.nextCursor}`)).body;
      alarms.push(...page.items);
    }

    expect(alarms).toMatchObject(expectedRows);
  },
);

test('the type filter finds the only sensor alarm, which is the 500th newest', async () => {
  const alarmId = await seedAlarm(server, {
    deviceId: gateId,
    type: 'sensor',
    occurredAt: getPastDate(1),
  });
  await seedMotionAlarms(499);
  expect(await listAlarmIds(user, '?type=sensor')).toEqual([alarmId]);
});

test('the device filter leaves out other devices', async () => {
  await seedAlarm(server, { deviceId: gateId });
  const alarmId = await seedAlarm(server, { deviceId: dockId });
  expect(await listAlarmIds(user, `?deviceId=${dockId}`)).toEqual([alarmId]);
});

test.each(['cursor=nonsense', 'type=fire', 'limit=201', 'deviceId=1'])(
  '?%s is a 400',
  async (query) => {
    expect((await user.api.get(`/alarms?${query}`)).status).toBe(400);
  },
);

test.each([
  ['GET', '/alarms/:id'],
  ['POST', '/alarms/:id/read'],
  ['DELETE', '/alarms/:id'],
])("%s %s is a 404 for another user's alarm", async (method, path) => {
  const alarmId = await seedAlarm(server, { deviceId: dockId });
  expect((await gateUser.api.request(method, path.replace(':id', alarmId))).status).toBe(404);
});

test("another user's device is a 404 as a filter", async () => {
  expect((await gateUser.api.get(`/alarms?deviceId=${dockId}`)).status).toBe(404);
});

test('an alarm is read for one user only', async () => {
  const alarmId = await seedAlarm(server, { deviceId: gateId });
  await user.api.post(`/alarms/${alarmId}/read`);
  expect((await user.api.get(`/alarms/${alarmId}`)).body.read).toBe(true);
  expect((await gateUser.api.get(`/alarms/${alarmId}`)).body.read).toBe(false);
});

test("the unread count leaves out read alarms and other users' devices", async () => {
  const alarmId = await seedAlarm(server, { deviceId: gateId });
  await seedAlarm(server, { deviceId: dockId });
  await seedMotionAlarms(2);
  await gateUser.api.post(`/alarms/${alarmId}/read`);
  expect(await getUnreadCount(gateUser)).toBe(2);
});

test('the unread count stops at 100', async () => {
  await seedMotionAlarms(101);
  expect(await getUnreadCount(user)).toBe(100);
});

test('an alarm from before history_from is invisible, even if it was read', async () => {
  const scanningUser = await server.addUser();
  await server.assignDevice(gateId, scanningUser);
  const oldAlarmId = await seedAlarm(server, { deviceId: gateId, occurredAt: getPastDate(20) });
  const newAlarmId = await seedAlarm(server, { deviceId: gateId });
  await scanningUser.api.post(`/alarms/${oldAlarmId}/read`);

  await assignDevices(database, scanningUser.userId, [gateId], getPastDate(10));

  expect(await listAlarmIds(scanningUser)).toEqual([newAlarmId]);
  expect(await getUnreadCount(scanningUser)).toBe(1);
  expect((await scanningUser.api.get(`/alarms/${oldAlarmId}`)).status).toBe(404);
});

test('a deletion reaches every user of the device', async () => {
  const alarmId = await seedAlarm(server, { deviceId: gateId });
  const feed = await gateUser.api.openFeed();
  await user.api.delete(`/alarms/${alarmId}`);
  await expect.poll(() => feed.getEvents('alarm.deleted')).toMatchObject([{ alarmId }]);
  expect(await listAlarmIds(gateUser)).toEqual([]);
});

test('the feed carries no update of an alarm from before history_from', async () => {
  const scanningUser = await server.addUser();
  await assignDevices(database, scanningUser.userId, [gateId], getPastDate(10));
  const alarmId = await seedAlarm(server, { deviceId: gateId, occurredAt: getPastDate(20) });
  const [feed, scanningFeed] = [await user.api.openFeed(), await scanningUser.api.openFeed()];

  server.context.events.emit('alarm.frameDeleted', alarmId);
  await expect.poll(() => feed.getEvents('alarm.updated')).toHaveLength(1);
  scanningFeed.socket.close();
  await scanningFeed.closeCode;

  expect(scanningFeed.getEvents('alarm.updated')).toEqual([]);
});
