import { expect, expectAccessible, test } from './support';
import {
  getDeviceCacheKey,
  getDeviceRow,
  NO_DEVICES_TEXT,
  readStorage,
  recordStateHeadings,
} from './support/deviceList';

test('acceptance check 12: airplane mode shows cached devices, and disables the siren', async ({
  server,
  manager,
  phone,
  page,
}) => {
  await server.addCamera({ name: 'Gate', users: [manager] });
  await phone.launchSignedIn(manager);
  await expect(getDeviceRow(page, 'Gate')).toBeVisible();

  await phone.closeApp();
  await phone.setAirplaneMode(true);
  await phone.launchApp();
  await expect(page.getByRole('status')).toContainText('Offline');
  await expect(page.getByRole('button', { name: 'Add device' })).toBeDisabled();
  await expectAccessible(page);

  await getDeviceRow(page, 'Gate').tap();
  const sirenSwitch = page.getByRole('switch', { name: 'Siren' });
  await expect(sirenSwitch).toBeDisabled();
  await phone.setAirplaneMode(false);
  await expect(sirenSwitch).toBeEnabled();
});

test('an empty cache shows the empty state only after the server confirms it', async ({
  operator,
  phone,
  page,
}) => {
  await phone.launchSignedIn(operator);
  await expect(page.getByText(NO_DEVICES_TEXT)).toBeVisible();
  await phone.closeApp();
  const headings = await recordStateHeadings(page);

  await phone.setAirplaneMode(true);
  await phone.launchApp();
  await expect(page.getByText('Your list was empty when it was last checked.')).toBeVisible();
  await phone.setAirplaneMode(false);

  await expect.poll(() => headings).toEqual(['Waiting for a connection', 'Your cameras go here']);
});

test('a damaged cache is treated as no cache', async ({ server, operator, phone, page }) => {
  await server.addCamera({ name: 'Gate', users: [operator] });
  await page.evaluate(
    (key) => localStorage.setItem(key, '{"items":[{"name":"Damaged"}]}'),
    getDeviceCacheKey(phone.serverUrl, operator.userId),
  );
  const headings = await recordStateHeadings(page);

  await phone.setAirplaneMode(true);
  await phone.launchSignedIn(operator);
  await expect(page.getByText("Your device list isn't saved on this phone yet.")).toBeVisible();
  await phone.setAirplaneMode(false);

  await expect(getDeviceRow(page, 'Gate')).toBeVisible();
  expect(headings).toEqual(['You are offline']);
  expect(await readStorage(page)).not.toContain('Damaged');
});
