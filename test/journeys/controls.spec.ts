import type { TestServer } from '../support/testServer';
import { test as base, expect, expectAccessible } from './support';
import { addBatteryCamera } from './support/deviceSettings';
import { holdPad, openLiveView } from './support/liveView';

/** `gate` is a camera that is open in Live View. */
const test = base.extend<{ gate: Awaited<ReturnType<TestServer['addCamera']>> }>({
  gate: [
    async ({ server, operator, phone }, use) => {
      const gate = await server.addCamera({ name: 'Gate', users: [operator] });
      await phone.launchSignedIn(operator);
      await openLiveView(phone, 'Gate');
      await use(gate);
    },
    { auto: true },
  ],
});

test('the microphone reaches the camera only while Talk is held', async ({
  gate: { camera },
  phone,
  page,
}) => {
  const finger = await phone.touch.hold(page.getByRole('button', { name: 'Hold to talk' }));
  await expect.poll(() => camera.getTalkSamples().some((sample) => sample > 1000)).toBe(true);
  await finger.release();

  await expect.poll(() => camera.getCounters().openRtspSessions).toBe(0);
  expect((await phone.getState()).microphoneActive).toBe(false);
});

test('Talk starts and ends while another finger holds the pad', async ({ phone, page }) => {
  await holdPad(phone, { pan: 1 });

  const finger = await phone.touch.hold(page.getByRole('button', { name: 'Hold to talk' }));
  await expect.poll(() => phone.getState()).toMatchObject({ microphoneActive: true });
  await finger.release();

  await expect.poll(() => phone.getState()).toMatchObject({ microphoneActive: false });
  await page.waitForRequest('**/ptz/move');
});

test('Talk says when someone else is talking', async ({
  gate: { path },
  operator,
  phone,
  page,
}) => {
  // The other talker starts just before the app's request, so that their talk cannot time out first.
  await page.route('**/talk', (route) =>
    operator.api.post(`${path}/talk`).then(() => route.continue()),
  );

  await phone.touch.hold(page.getByRole('button', { name: 'Hold to talk' }));

  await expect(page.getByText('Someone else is talking.')).toBeVisible();
});

test('Talk explains a denied microphone', async ({ phone, page }) => {
  await phone.setPermission('microphone', 'denied');
  await phone.touch.longPress(page.getByRole('button', { name: 'Hold to talk' }));
  await expect(
    page.getByRole('dialog').getByRole('button', { name: 'Open Settings' }),
  ).toBeVisible();
});

test('a volume is written on release, and reverts when the write fails', async ({
  gate: { camera },
  phone,
  page,
}) => {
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
  gate: { camera },
  page,
}) => {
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

test('the light switches without a question', async ({ gate: { camera }, page }) => {
  const light = page.getByRole('switch', { name: 'Light' });
  await light.tap();

  await expect(light).toBeChecked();
  expect(camera.getOutputs().light).toBe(true);
});

test('Snapshot saves a photo', async ({ operator, page }) => {
  await page.getByRole('button', { name: 'Snapshot' }).tap();

  await expect(page.getByText('Saved to Photos')).toBeVisible();
  expect((await operator.api.get('/photos')).body.items).toMatchObject([{ source: 'snapshot' }]);
});

test('the talk volume is read from a device that has one', async ({
  server,
  operator,
  phone,
  page,
}) => {
  await addBatteryCamera(server, [operator], { state: { talkVolume: 35 } });
  await page.getByRole('button', { name: 'Back' }).tap();
  await openLiveView(phone, 'Garden');

  await page.getByRole('button', { name: 'Volume' }).tap();

  await expect(page.getByRole('slider', { name: 'Talk volume' })).toHaveAttribute(
    'aria-valuenow',
    '35',
  );
});
