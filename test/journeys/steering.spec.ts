import type { Page } from '@playwright/test';
import type { SimulatedCamera } from '../../dev/cameras';
import { expect, test as base } from './support';
import { getPad, holdPad, holdZoom, openLiveView, tapPadButton } from './support/liveView';
import { expectDirection, expectStopped } from './support/steering';

/** `camera` is a PTZ dome that is open in Live View. */
const test = base.extend<{ camera: SimulatedCamera }>({
  camera: async ({ server, operator, phone }, use) => {
    const { camera } = await server.addCamera({ name: 'Gate', users: [operator] });
    await phone.launchSignedIn(operator);
    await openLiveView(phone, 'Gate');
    await use(camera);
  },
});

/** The server also stops a silent hold, so a stopped camera alone would not prove that the app did. */
async function expectStopRequest(page: Page, action: () => Promise<unknown>) {
  await Promise.all([page.waitForResponse('**/ptz/stop'), action()]);
}

test('the pad moves the camera in the direction of the finger until it lifts', async ({
  camera,
  phone,
  page,
}) => {
  const finger = await holdPad(phone, { pan: 1 });
  await expectDirection(camera, { pan: 1 });
  await finger.moveBy({ x: -170, y: -85 });
  await expectDirection(camera, { pan: -1, tilt: 1 });
  await expectStopRequest(page, () => finger.release());
  await expectStopped(camera);
  expect(camera.getPosition().tilt).toBeGreaterThan(0);
  expect((await phone.getState()).hapticCount).toBeGreaterThan(0);
});

test('a tap or a screen reader nudges the camera', async ({ camera, phone, page }) => {
  await expectStopRequest(page, () => tapPadButton(phone, 'Move left'));
  for (const name of ['Move down', 'Zoom in']) {
    const button = page.getByRole('button', { name, exact: true });
    await expectStopRequest(page, () => button.dispatchEvent('click'));
  }
  await expectStopped(camera);
  const { pan, tilt, zoom } = camera.getPosition();
  expect([pan, tilt, zoom].map(Math.sign)).toEqual([-1, -1, 1]);
});

test('the camera stops however a hold is interrupted', async ({ camera, phone, page }) => {
  const activateButton = (name: string) =>
    page.getByRole('button', { name, exact: true }).dispatchEvent('click');

  async function interruptHold(interrupt: () => Promise<unknown>) {
    await holdPad(phone, { pan: 1 });
    await expectDirection(camera, { pan: 1 });
    await expectStopRequest(page, interrupt);
    await expectStopped(camera);
  }

  await test.step('the finger slides off the pad and lifts', async () => {
    const finger = await holdPad(phone, { tilt: 1 });
    await finger.moveBy({ y: -100 });
    await finger.moveBy({ x: -150 });
    await expectDirection(camera, { pan: -1, tilt: 1 });
    await expectStopRequest(page, () => finger.release());
    await expectStopped(camera);
  });
  await test.step('the touch is cancelled', () => interruptHold(() => phone.touch.cancel()));
  await test.step('the app goes to the background', async () => {
    await interruptHold(() => phone.sendAppToBackground());
    await phone.touch.cancel();
    await phone.bringAppToForeground();
  });
  await test.step('another screen opens', async () => {
    await interruptHold(() => activateButton('Device settings'));
    await phone.touch.cancel();
    await activateButton('Back');
  });
  await test.step('the screen rotates', async () => {
    await interruptHold(() => phone.setViewport('landscape'));
    await phone.touch.cancel();
  });
  await test.step('the screen closes', () => interruptHold(() => activateButton('Back')));
});

test('a move that arrives after the release restarts nothing', async ({ camera, phone, page }) => {
  const stopResponse = page.waitForResponse('**/ptz/stop');
  const moveResponse = page.waitForResponse('**/ptz/move');
  const holdIds = new Set();
  await page.route('**/ptz/move', async (route) => {
    holdIds.add(route.request().postDataJSON().holdId);
    await stopResponse;
    await route.continue();
  });

  await tapPadButton(phone, 'Move right');

  expect((await moveResponse).status()).toBe(409);
  await page.waitForResponse(/still/);
  expect(holdIds.size).toBe(1);
  expect(camera.getPosition().pan).toBe(0);
});

test('no command is replayed when the network comes back', async ({ camera, phone, page }) => {
  const finger = await holdPad(phone, { pan: 1 });
  await expectDirection(camera, { pan: 1 });
  await phone.setAirplaneMode(true);
  await expectStopped(camera);
  await expect(page.getByText('Needs a connection')).toBeVisible();
  const stoppedPosition = camera.getPosition();

  await phone.setAirplaneMode(false);
  await expect(getPad(phone).getByRole('button', { name: 'Move left' })).toBeEnabled();
  await finger.moveBy({ y: -80 });
  await finger.release();

  expect(camera.getPosition()).toEqual(stoppedPosition);
});

test('the pad and zoom each go on when the other is released', async ({ camera, phone }) => {
  const padFinger = await holdPad(phone, { pan: 1 });
  const zoomFinger = await holdZoom(phone, 'in');
  await expectDirection(camera, { pan: 1, zoom: 1 });
  await zoomFinger.release();
  await expectDirection(camera, { pan: 1 });

  await holdZoom(phone, 'out');
  await padFinger.release();
  await expectDirection(camera, { zoom: -1 });
});

test('a pinch on the picture zooms, also while panning', async ({ camera, phone, page }) => {
  const picture = page.getByRole('img', { name: /^Live picture/ });
  const spread = await phone.touch.holdPinch(picture, 3);
  await expectDirection(camera, { zoom: 1 });
  await holdPad(phone, { pan: -1 });
  await expectDirection(camera, { pan: -1, zoom: 1 });
  await spread.release();
  await expectDirection(camera, { pan: -1 });
});

test('the speed reaches the camera, and is remembered', async ({ camera, phone, page }) => {
  const slider = page.getByRole('slider', { name: 'Speed' });

  async function measurePanVelocity() {
    const finger = await holdPad(phone, { pan: 1 });
    await expectDirection(camera, { pan: 1 });
    await expectStopRequest(page, () => finger.release());
    return camera.getRequests('ContinuousMove').findLast(({ velocity }) => velocity!.pan > 0)!
      .velocity!.pan;
  }

  await expect(slider).toHaveAttribute('aria-valuenow', '3');
  const defaultVelocity = await measurePanVelocity();
  await phone.touch.drag(slider, { x: -140 });
  await expect(slider).toHaveAttribute('aria-valuenow', '1');
  expect(await measurePanVelocity()).toBeLessThan(defaultVelocity);

  await phone.launchApp();
  await openLiveView(phone, 'Gate');
  await expect(slider).toHaveAttribute('aria-valuenow', '1');
});

test('a refused move says why', async ({ camera, phone, page }) => {
  const json = { code: 'steering_busy', message: 'dana is steering.' };
  await page.route('**/ptz/move', (route) => route.fulfill({ status: 409, json }));
  await holdPad(phone, { pan: 1 });
  await expect(page.getByRole('alert')).toHaveText('Someone else is steering.');
  expect(camera.isMoving()).toBe(false);
});

test('losing the picture ends a hold and disables the pad', async ({ camera, phone, page }) => {
  await holdPad(phone, { pan: 1 });
  await expectDirection(camera, { pan: 1 });
  camera.setStalled(true);
  await expect(page.getByText('Needs a live picture')).toBeVisible();
  await expectStopped(camera);
  await expect(page.getByRole('button', { name: 'Move left' })).toBeDisabled();
  await expect(page.getByRole('button', { name: 'Zoom in' })).toBeDisabled();
});
