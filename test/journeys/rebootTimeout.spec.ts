import { REBOOT_TIMEOUT_MS } from '@tiltwatch/contracts';
import { systemClock } from '../../services/server/src/runtime/clock';
import { expect, test } from './support';

let clockOffsetMs = 0;

test.use({
  serverOptions: { clock: { ...systemClock, now: () => systemClock.now() + clockOffsetMs } },
});

test('a device that is still down 3 minutes after a reboot "did not come back"', async ({
  server,
  manager,
  phone,
  page,
}) => {
  const { path } = await server.addCamera({
    name: 'Gate',
    users: [manager],
    rebootDowntimeMs: Infinity,
  });
  await manager.api.post(`${path}/reboot`);
  await phone.launchSignedIn(manager);
  await page.getByRole('button', { name: 'Gate' }).tap();
  await expect(page.getByText('Rebooting…')).toBeVisible();
  await expect
    .poll(() => server.context.database.queryRow('SELECT phase FROM device_jobs'))
    .toEqual({ phase: 'restarting' });

  clockOffsetMs += REBOOT_TIMEOUT_MS;

  await expect(page.getByRole('alert')).toHaveText('Device did not come back.');
});
