import { startSimulatedBatteryCamera } from '../../dev/cameras/reolink';
import { expect, expectAccessible, test } from './support';

test('the table lists problems first, and reorders when one ends', async ({
  server,
  operator,
  phone,
  page,
}) => {
  const users = [operator];
  await server.addCamera({ name: 'Dock', users });
  const camera = await startSimulatedBatteryCamera({ state: { batteryPct: 12, charging: false } });
  const { deviceId } = await server.addDevice(camera, { name: 'Fence', users });
  await phone.launchSignedIn(operator);

  await page.getByRole('button', { name: 'Status Overview' }).tap();
  const rows = page.getByRole('rowgroup').getByRole('row');
  await expect(rows).toHaveText([/Fence.*12%.*Battery low/, /Dock.*Online/]);
  await expect(page.getByText('1 of 2 needs attention')).toBeVisible();
  await expectAccessible(page);

  camera.updateState({ charging: true });
  await server.context.cameras.getCamera(deviceId).refreshStatus();
  await expect(rows).toHaveText([/Dock/, /Fence.*Charging/]);
});

test('the low disk space notice follows the server', async ({ server, operator, phone, page }) => {
  await page.route('**/storage', (route) => route.fulfill({ json: { lowSpace: true } }));
  await phone.launchSignedIn(operator);
  await page.getByRole('button', { name: 'Status Overview' }).tap();
  const notice = page.getByText('The server is low on disk space');
  await expect(notice).toBeVisible();

  await page.unroute('**/storage');
  server.context.events.emit(
    'feed.publish',
    {},
    { type: 'storage.changed', storage: { lowSpace: false } },
  );
  await expect(notice).toBeHidden();
});
