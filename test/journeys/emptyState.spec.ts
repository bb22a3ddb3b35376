import { seedAlarm } from '../support/alarms';
import { expect, expectAccessible, test } from './support';
import {
  getDeviceRow,
  INTERNAL_ERROR_REPLY,
  NO_DEVICES_TEXT,
  readStorage,
  recordStateHeadings,
} from './support/deviceList';
import { openLiveView } from './support/liveView';

test('acceptance check 1: a new account sees empty states and no sample data', async ({
  manager,
  phone,
  page,
}) => {
  await phone.launchSignedIn(manager);
  await expect(page.getByText(NO_DEVICES_TEXT)).toBeVisible();
  await expect(page.getByRole('listitem')).toContainText(['Find the label', 'Scan it', 'Name it']);
  await expectAccessible(page);

  await phone.openTab('Alarms');
  await expect(page.getByText('Alarms start with a camera')).toBeVisible();
  await expect(page.getByRole('main').getByRole('button')).toHaveText(['Add device']);

  await phone.openTab('Media');
  for (const segment of ['Recordings', 'Photos', 'Time-lapse']) {
    await page.getByRole('radio', { name: segment }).tap();
    await expect(page.getByText(new RegExp(`${segment} starts? with a camera`, 'i'))).toBeVisible();
    await expect(page.getByRole('main').getByRole('button')).toHaveText(['Add device']);
  }
  await expect(page.locator('main img')).toHaveCount(0);
  await expectAccessible(page);
});

test('an operator cannot add a device, and shares a request instead', async ({
  operator,
  phone,
  page,
}) => {
  await phone.launchSignedIn(operator);
  await expect(page.getByText(NO_DEVICES_TEXT)).toBeVisible();
  await expect(page.getByText('needs the manage permission')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add device' })).toHaveCount(0);
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Ask your administrator' }).tap();
  await expect
    .poll(async () => (await phone.getState()).sharedText)
    .toContain(`Username: ${operator.username}\nServer: ${phone.serverUrl}`);
});

test('an assigned device appears live, and leaves no data when it is unassigned', async ({
  server,
  operator,
  phone,
  page,
}) => {
  const { deviceId } = await server.addCamera({ name: 'Gate' });
  await phone.launchSignedIn(operator);
  await expect(page.getByText(NO_DEVICES_TEXT)).toBeVisible();

  await server.assignDevice(deviceId, operator);
  await expect(page.getByText('Gate was added to your account.')).toBeVisible();
  const alarmId = await seedAlarm(server, { deviceId });
  await phone.openTab('Alarms');
  await expect.poll(() => readStorage(page)).toContain(alarmId);
  await phone.openTab('Devices');
  await openLiveView(phone, 'Gate');

  await server.unassignDevice(deviceId, operator);
  await expect(page.getByText('Gate')).toHaveText(['Gate was removed from your account.']);
  await expect(page.getByRole('heading', { name: 'Your cameras go here' })).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toContain(deviceId);
});

test('a slow or failed list request never shows the empty state', async ({
  server,
  operator,
  phone,
  page,
}) => {
  await server.addCamera({ name: 'Gate', users: [operator] });
  const headings = await recordStateHeadings(page);
  let releaseReplies = () => {};
  const released = new Promise<void>((resolve) => (releaseReplies = resolve));
  await page.route('**/devices', (route) =>
    released.then(() => route.fulfill(INTERNAL_ERROR_REPLY)),
  );
  // A connected feed would refetch the list before the test taps Retry.
  await page.routeWebSocket('**/events', () => {});

  await phone.launchSignedIn(operator);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  releaseReplies();
  await expect(page.getByText('The server had a problem.')).toBeVisible();

  await page.unroute('**/devices');
  await page.getByRole('button', { name: 'Retry' }).tap();
  await expect(getDeviceRow(page, 'Gate')).toBeVisible();
  expect(headings).toEqual(["Couldn't load your devices"]);
});

test('pull to refresh updates the time of the last check', async ({ operator, phone, page }) => {
  await phone.launchSignedIn(operator);
  await expect(page.getByText(NO_DEVICES_TEXT)).toBeVisible();

  await page.clock.setFixedTime('2030-01-01T14:05:09Z');
  await phone.touch.pullToRefresh(page.getByText(NO_DEVICES_TEXT));
  await expect(page.getByText('Checked 14:05:09')).toBeVisible();
});
