import { expect, expectAccessible, test } from './support';

async function openLiveView({ server, operator, phone }) {
  const device = await server.addCamera({ name: 'Gate', users: [operator] });
  await phone.launchSignedIn(operator);
  await phone.page.getByRole('button', { name: /^Gate/ }).tap();
  return device;
}

test('the microphone reaches the camera only while Talk is held', async ({
  server,
  operator,
  phone,
  page,
}) => {
  const { camera } = await openLiveView({ server, operator, phone });

  const finger = await phone.touch.hold(page.getByRole('button', { name: 'Hold to talk' }));
  await expect.poll(() => camera.getTalkSamples().some((sample) => sample > 1000)).toBe(true);
  await finger.release();

  await expect.poll(() => camera.getCounters().openRtspSessions).toBe(0);
  expect((await phone.getState()).microphoneActive).toBe(false);
});

test('Talk says when someone else is talking', async ({ server, operator, phone, page }) => {
  const { path } = await openLiveView({ server, operator, phone });
  // The other talker starts just before the app's request, so that their talk cannot time out first.
  await page.route('**/talk', (route) =>
    operator.api.post(`${path}/talk`).then(() => route.continue()),
  );

  await phone.touch.hold(page.getByRole('button', { name: 'Hold to talk' }));

  await expect(page.getByText('Someone else is talking.')).toBeVisible();
});

test('Talk explains a denied microphone', async ({ server, operator, phone, page }) => {
  await phone.setPermission('microphone', 'denied');
  await openLiveView({ server, operator, phone });
  await phone.touch.longPress(page.getByRole('button', { name: 'Hold to talk' }));
  await expect(
    page.getByRole('dialog').getByRole('button', { name: 'Open Settings' }),
  ).toBeVisible();
});

test('a volume is written on release, and reverts when the write fails', async ({
  server,
  operator,
  phone,
  page,
}) => {
  const { camera } = await openLiveView({ server, operator, phone });
  camera.updateSettings({ outputLevel: 50 });
  await page.getByRole('button', { name: 'Volume' }).tap();
  const slider = page.getByRole('slider', { name: 'Speaker volume' });
  await expect(slider).toHaveAttribute('aria-valuenow', '50');

  await phone.touch.drag(slider, { x: 190 });
  await expect.poll(() => camera.getSettings().outputLevel).toBe(100);
  await page.route('**/volume', (route) => route.fulfill({ status: 403 }));
  await phone.touch.drag(slider, { x: -100 });

  await expect(page.getByText('Not permitted.')).toBeVisible();
  await expect(slider).toHaveAttribute('aria-valuenow', '100');
});

test('the siren asks first, and then shows what the device reports', async ({
  server,
  operator,
  phone,
  page,
}) => {
  const { camera } = await openLiveView({ server, operator, phone });
  camera.setStalled(true);
  const siren = page.getByRole('switch', { name: 'Siren' });

  await siren.tap();
  await expectAccessible(page);
  expect(camera.getOutputs().siren).toBe(false);
  await page.getByRole('button', { name: 'Sound siren' }).tap();
  await expect(siren).toBeChecked();

  camera.setOutput('siren', false);
  await expect(siren).not.toBeChecked();
});
