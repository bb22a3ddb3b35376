import { expect, expectAccessible, test } from './support';
import { getPad, holdZoom, openLiveView } from './support/liveView';
import { expectDirection } from './support/steering';

test('acceptance check 3: a device without ptz has no pad or presets drawer', async ({
  server,
  operator,
  phone,
  page,
}) => {
  const { camera } = await server.addCamera({
    name: 'Gate',
    users: [operator],
    features: { ptz: false },
  });
  await phone.launchSignedIn(operator);
  await openLiveView(phone, 'Gate');

  await expect(getPad(phone)).toBeHidden();
  await expect(page.getByRole('button', { name: 'Presets' })).toBeHidden();
  await expect(page.getByRole('switch', { name: 'Tour' })).toBeHidden();
  await expectAccessible(page);

  await test.step('its zoom still works', async () => {
    await holdZoom(phone, 'in');
    await expectDirection(camera, { zoom: 1 });
  });
});

test('every layout shows the picture and all steering without scrolling', async ({
  server,
  manager,
  phone,
  page,
}) => {
  const { camera } = await server.addCamera({ name: 'Gate', users: [manager] });
  const initialPosition = camera.getPosition();
  await phone.launchSignedIn(manager);
  await openLiveView(phone, 'Gate');
  const picture = page.getByRole('img', { name: /^Live picture/ });
  const pictureElement = (await picture.elementHandle())!;
  const zoomOut = page.getByRole('button', { name: 'Zoom out' });
  const speed = page.getByRole('slider', { name: 'Speed' });

  for (const viewportName of ['small', 'landscape', 'tablet'] as const) {
    await phone.setViewport(viewportName);
    for (const element of [picture, getPad(phone), zoomOut, speed])
      await expect(element).toBeInViewport({ ratio: 0.99 });
    await expectAccessible(page);
  }

  await expect(page.getByRole('region', { name: 'Presets' })).toBeVisible();
  expect(await pictureElement.isVisible(), 'the picture was never remounted').toBe(true);
  expect(camera.getPosition(), 'watching never moves the camera').toEqual(initialPosition);
});

test('full screen forces landscape, and Back leaves it before the screen', async ({
  server,
  operator,
  phone,
  page,
}) => {
  await server.addCamera({ name: 'Gate', users: [operator] });
  await phone.launchSignedIn(operator);
  await openLiveView(phone, 'Gate');
  const expectPhoneState = (state: Record<string, boolean>) =>
    expect.poll(() => phone.getState()).toMatchObject(state);

  await page.getByRole('button', { name: 'Full screen' }).tap();
  await expectPhoneState({ landscapeLocked: true, keepAwake: true });
  await page.getByRole('button', { name: 'Back' }).tap();
  await expectPhoneState({ landscapeLocked: false, keepAwake: true });
  await page.getByRole('button', { name: 'Back' }).tap();
  await expectPhoneState({ landscapeLocked: false, keepAwake: false });
  await expect(getPad(phone)).toBeHidden();
});

test('a camera that only takes pictures has Snapshot as its only control', async ({
  server,
  operator,
  phone,
  page,
}) => {
  const features = { ptz: false, zoom: false, talk: false, relays: false };
  await server.addCamera({ name: 'Gate', users: [operator], features });
  await phone.launchSignedIn(operator);
  await openLiveView(phone, 'Gate');

  await expect(page.getByRole('button').filter({ hasText: /./ })).toHaveText(['Snapshot']);
  await expect(page.getByRole('switch')).toHaveCount(0);
  await expect(page.getByRole('slider')).toHaveCount(0);
});

test('an offline device shows its last picture and no controls', async ({
  server,
  operator,
  phone,
  page,
}) => {
  const { camera, deviceId } = await server.addCamera({ name: 'Gate', users: [operator] });
  await phone.launchSignedIn(operator);
  await openLiveView(phone, 'Gate');

  camera.setOffline(true);
  server.context.cameras.getCamera(deviceId).updateStatus({ online: false });

  await expect(page.getByText('Device offline', { exact: true })).toBeVisible();
  await expect(
    page.getByRole('img', { name: 'Last picture of Gate' }).locator('img'),
  ).toBeVisible();
  await expect(page.getByRole('button'), 'Back and Device settings').toHaveCount(2);
  await expect(page.getByRole('switch')).toHaveCount(0);
});

test('a banner leaves the tour switch in view on a small phone', async ({
  server,
  operator,
  phone,
  page,
}) => {
  await server.addCamera({ name: 'Gate', users: [operator] });
  await phone.setViewport('small');
  await phone.launchSignedIn(operator);
  await openLiveView(phone, 'Gate');

  await phone.setAirplaneMode(true);

  await expect(page.getByText('Needs a connection')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Tour' })).toBeInViewport({ ratio: 0.99 });
});
