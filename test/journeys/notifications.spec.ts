import { seedAlarm, triggerSensor, waitForSubscription } from '../support/alarms';
import type { TestServer, TestUser } from '../support/testServer';
import { test as base, expect, expectAccessible, type Phone, submitSignInForm } from './support';

const test = base.extend<{ gate: Awaited<ReturnType<TestServer['addCamera']>> }>({
  gate: [
    async ({ server, operator }, use) => {
      const gate = await server.addCamera({ users: [operator] });
      await waitForSubscription(gate.camera);
      await use(gate);
    },
    { auto: true },
  ],
});

async function launchRegistered(phone: Phone, user: TestUser) {
  await phone.setPermission('notifications', 'granted');
  const registration = phone.page.waitForResponse('**/push/registration');
  await phone.launchSignedIn(user);
  await registration;
}

const listAlarms = async (user: TestUser) => (await user.api.get('/alarms')).body.items;

test('acceptance check 7: a scripted push in the background opens Alarm Detail', async ({
  gate,
  operator,
  phone,
  page,
}) => {
  gate.camera.setMotion(true);
  await phone.updateState({ pushChannel: 'scripted' });
  await phone.launchSignedIn(operator);
  await expect
    .poll(() => phone.getState())
    .toMatchObject({ permissions: { notifications: 'granted' } });
  await expect.poll(() => listAlarms(operator)).toHaveLength(1);
  const [alarm] = await listAlarms(operator);
  await phone.sendAppToBackground();

  await phone.emitScriptedAlarm(alarm);
  await phone.tapNotification('Motion at Gate');

  await expect(page.getByRole('img', { name: /^Frame 1 of/ })).toBeVisible();
});

test("acceptance check 7: a camera's motion notifies, and opens while its frames still arrive", async ({
  gate,
  operator,
  phone,
  page,
}) => {
  await launchRegistered(phone, operator);
  await phone.sendAppToBackground();

  gate.camera.setMotion(true);
  await phone.tapNotification('Motion at Gate');

  await page.getByRole('button', { name: 'Next frame' }).tap();
  await expect(page.getByRole('img', { name: /^Frame 2 of/ })).toBeVisible();
});

test('a tap with the app closed says that a deleted alarm is gone', async ({
  gate,
  operator,
  phone,
  page,
}) => {
  await launchRegistered(phone, operator);
  triggerSensor(gate.camera);
  await expect(phone.getNotifications()).toHaveCount(1);
  await phone.closeApp();
  const [alarm] = await listAlarms(operator);
  await operator.api.delete(`/alarms/${alarm.id}`);

  await phone.tapNotification('Sensor alarm at Gate');

  await expect(page.getByText('This alarm is gone')).toBeVisible();
});

test('a tap while signed out opens the alarm after sign-in', async ({
  server,
  gate,
  operator,
  phone,
  page,
}) => {
  await phone.updateState({ openedAlarmId: await seedAlarm(server, { deviceId: gate.deviceId }) });
  await phone.launchApp();

  await submitSignInForm(page, operator, phone.serverUrl);

  await expect(page.getByRole('button', { name: 'Open Live View' })).toBeVisible();
});

test('after an app restart, only the missed alarm notifies, even if an acknowledgement was lost', async ({
  gate,
  operator,
  phone,
  page,
}) => {
  await page.route('**/push/acknowledgements', (route) => route.abort());
  await launchRegistered(phone, operator);
  gate.camera.setMotion(true);
  await expect(phone.getNotifications()).toHaveCount(1);
  await phone.closeApp();
  await phone.updateState({ notifications: [] });
  triggerSensor(gate.camera);
  await expect.poll(() => listAlarms(operator)).toHaveLength(2);

  await phone.launchApp();

  await expect(phone.getNotifications()).toHaveText([/Sensor alarm at Gate/]);
});

test('an alarm type that is turned off in Account does not notify', async ({
  gate,
  operator,
  phone,
  page,
}) => {
  await launchRegistered(phone, operator);
  await phone.openTab('Account');
  const motionToggle = page.getByRole('switch', { name: 'Motion alarms' });
  await motionToggle.tap();
  await expect(motionToggle).not.toBeChecked();

  gate.camera.setMotion(true);
  triggerSensor(gate.camera);

  await expect(phone.getNotifications()).toHaveText([/Sensor alarm at Gate/]);
});

test('Account shows a denied permission until it is granted in Settings', async ({
  operator,
  phone,
  page,
}) => {
  await phone.updateState({ permissionAnswer: 'denied' });
  await phone.launchSignedIn(operator);
  await phone.openTab('Account');
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Open Settings' }).tap();
  await expect.poll(() => phone.getState()).toMatchObject({ foreground: 'settings' });
  await phone.setPermission('notifications', 'granted');
  await phone.bringAppToForeground();

  await expect(page.getByText('Notifications are off')).toBeHidden();
});

test('without a background service, Account says that alarms need the app open', async ({
  operator,
  phone,
  page,
}) => {
  await phone.updateState({ hasBackgroundService: false });
  await phone.launchSignedIn(operator);
  await phone.openTab('Account');

  await expect(page.getByText('alarms notify only while Tiltwatch is open')).toBeVisible();
});

test('being signed out in the background replaces the alarm notifications with a warning', async ({
  server,
  gate,
  operator,
  phone,
}) => {
  await launchRegistered(phone, operator);
  await phone.sendAppToBackground();
  triggerSensor(gate.camera);
  await expect(phone.getNotifications()).toHaveCount(1);
  expect(await phone.getState()).toMatchObject({ backgroundServiceRunning: true });

  await server.context.database.queryRows('UPDATE users SET disabled = true WHERE id = $1', [
    operator.userId,
  ]);

  await expect(phone.getNotifications()).toHaveText([/You have been signed out/]);
  expect(await phone.getState()).toMatchObject({ backgroundServiceRunning: false });
});

test('a long outage in the background posts a warning until the feed returns', async ({
  operator,
  phone,
  page,
}) => {
  await page.clock.install();
  await launchRegistered(phone, operator);
  await phone.sendAppToBackground();

  await phone.setAirplaneMode(true);
  await expect(async () => {
    await page.clock.fastForward(30_000);
    expect(await phone.getNotifications().allTextContents()).toEqual([
      expect.stringContaining('Alarms are paused'),
    ]);
  }).toPass({ intervals: [50] });

  await phone.setAirplaneMode(false);
  await expect(phone.getNotifications()).toHaveCount(0);
});

test('only a removed device loses its notifications', async ({ gate, server, operator, phone }) => {
  const dock = await server.addCamera({ name: 'Dock', users: [operator] });
  await waitForSubscription(dock.camera);
  await launchRegistered(phone, operator);
  triggerSensor(gate.camera);
  triggerSensor(dock.camera);
  await expect(phone.getNotifications()).toHaveCount(2);

  await server.unassignDevice(dock.deviceId, operator);

  await expect(phone.getNotifications()).toHaveText([/Sensor alarm at Gate/]);
});

test('a sheet that was left open does not cover the alarm', async ({
  gate,
  operator,
  phone,
  page,
}) => {
  await launchRegistered(phone, operator);
  await phone.openTab('Account');
  await page.getByRole('button', { name: 'Sign out' }).tap();
  await expect(page.getByRole('dialog')).toBeVisible();
  await phone.sendAppToBackground();

  triggerSensor(gate.camera);
  await phone.tapNotification('Sensor alarm at Gate');

  await expect(page.getByRole('img', { name: /^Frame 1 of/ })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});
