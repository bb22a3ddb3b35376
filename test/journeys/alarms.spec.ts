import type { Page } from '@playwright/test';
import { seedAlarm, waitForSubscription } from '../support/alarms';
import { expect, expectAccessible, test } from './support';

const getAlarmRows = (page: Page) => page.getByRole('button', { name: /, (Motion|Sensor), / });

test('a new alarm is listed as unread, and its frames can be reviewed and downloaded', async ({
  server,
  operator,
  phone,
  page,
}) => {
  const { camera } = await server.addCamera({ users: [operator] });
  await phone.launchSignedIn(operator);
  await phone.openTab('Alarms');
  await expect(page.getByText('No alarms yet')).toBeVisible();

  await waitForSubscription(camera);
  camera.setMotion(true);
  await expect(getAlarmRows(page)).toHaveAccessibleName(/^Gate, Motion, .*, unread$/);
  await expect(page.getByRole('tab', { name: 'Alarms, 1 unread' })).toBeVisible();
  await expectAccessible(page);

  await getAlarmRows(page).tap();
  await expect(page.getByText(/Frame 1 of [2-5]/)).toBeVisible();
  await expectAccessible(page);
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download this frame' }).tap();
  expect((await download).suggestedFilename()).toMatch(/Gate\.jpg$/);
  await phone.touch.drag(page.getByRole('img', { name: /^Frame 1 of/ }), { x: -120 });
  await expect(page.getByText(/Frame 2 of/)).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getAlarmRows(page)).not.toHaveAccessibleName(/unread/);
  await expect(page.getByRole('tab', { name: 'Alarms', exact: true })).toBeVisible();
});

test('the list is paged, and its filters reach past the first page', async ({
  server,
  operator,
  phone,
  page,
}) => {
  const gate = await server.addCamera({ users: [operator] });
  const dock = await server.addCamera({ name: 'Dock', users: [operator] });
  const oldestDate = new Date(Date.now() - 60_000);
  await seedAlarm(server, { deviceId: dock.deviceId, type: 'sensor', occurredAt: oldestDate });
  await Promise.all(
    Array.from({ length: 50 }, () => seedAlarm(server, { deviceId: gate.deviceId })),
  );
  await phone.launchSignedIn(operator);
  await phone.openTab('Alarms');
  const sensorRow = page.getByRole('button', { name: /^Dock, Sensor/ });

  await page.getByRole('radio', { name: 'Sensor' }).tap();
  await expect(sensorRow).toBeVisible();
  await expect(getAlarmRows(page)).toHaveCount(1);

  await page.getByRole('button', { name: 'Device: All devices' }).tap();
  await page.getByRole('radio', { name: 'Gate' }).tap();
  await expect(page.getByText('No matching alarms')).toBeVisible();

  await page.getByRole('button', { name: 'Show all alarms' }).tap();
  await expect(async () => {
    await getAlarmRows(page).last().scrollIntoViewIfNeeded();
    expect(await sensorRow.count()).toBe(1);
  }).toPass({ intervals: [100] });
});

test('a deleted alarm leaves the list and the server', async ({
  server,
  operator,
  phone,
  page,
}) => {
  const { deviceId } = await server.addCamera({ users: [operator] });
  const alarmId = await seedAlarm(server, { deviceId });
  await phone.launchSignedIn(operator);
  await phone.openTab('Alarms');
  await getAlarmRows(page).tap();

  await page.getByRole('button', { name: 'Delete alarm' }).tap();
  await page.getByRole('button', { name: 'Delete', exact: true }).tap();

  await expect(page.getByText('No alarms yet')).toBeVisible();
  expect((await operator.api.get(`/alarms/${alarmId}`)).status).toBe(404);
});

test('a cached alarm opens read-only after an offline launch', async ({
  server,
  operator,
  phone,
  page,
}) => {
  const { deviceId } = await server.addCamera({ users: [operator] });
  await seedAlarm(server, { deviceId });
  await phone.launchSignedIn(operator);
  await phone.openTab('Alarms');
  await expect(getAlarmRows(page)).toBeVisible();

  await phone.setAirplaneMode(true);
  await phone.launchApp();
  await phone.openTab('Alarms');
  await getAlarmRows(page).tap();

  await expect(page.getByRole('button', { name: 'Delete alarm' })).toBeDisabled();
});

test("Alarm Detail links to its device's Live View", async ({ server, operator, phone, page }) => {
  const { deviceId } = await server.addCamera({ name: 'Gate', users: [operator] });
  await seedAlarm(server, { deviceId });
  await phone.launchSignedIn(operator);
  await phone.openTab('Alarms');
  await getAlarmRows(page).tap();

  await page.getByRole('button', { name: 'Open Live View' }).tap();

  await expect(page.getByRole('img', { name: 'Live picture of Gate' })).toBeVisible();
});

test('Alarm Detail closes when its device leaves the account', async ({
  server,
  operator,
  phone,
  page,
}) => {
  const { deviceId } = await server.addCamera({ users: [operator] });
  await seedAlarm(server, { deviceId });
  await phone.launchSignedIn(operator);
  await phone.openTab('Alarms');
  await getAlarmRows(page).tap();
  await expect(page.getByRole('button', { name: 'Delete alarm' })).toBeVisible();

  await server.unassignDevice(deviceId, operator);

  await expect(page.getByRole('heading', { name: 'Alarms start with a camera' })).toBeVisible();
});
