import { expect, expectAccessible, test } from './support';
import { getPictureLabel, watchStreams } from './support/livePicture';
import { openLiveView } from './support/liveView';

test('acceptance check 5: a stall shows Reconnecting, then Failed with Retry', async ({
  server,
  operator,
  phone,
  page,
}) => {
  const { camera } = await server.addCamera({ users: [operator] });
  const streams = watchStreams(page);
  await page.clock.install();
  await phone.launchSignedIn(operator);
  await openLiveView(phone, 'Gate');
  await expect(getPictureLabel(page, 'Stills only')).toBeVisible();

  camera.setStalled(true);
  await page.clock.fastForward(6000);
  await expect(getPictureLabel(page, 'Reconnecting')).toBeVisible();
  await expect.poll(() => streams.closed).toBe(1);

  while (await getPictureLabel(page, 'Reconnecting').isVisible())
    await page.clock.fastForward(5000);
  await expect(getPictureLabel(page, 'Failed')).toBeVisible();
  await expect.poll(() => streams).toEqual({ opened: 4, closed: 4 });
  await expectAccessible(page);

  camera.setStalled(false);
  await getPictureLabel(page, 'Retry').tap();
  await expect(getPictureLabel(page, 'Live')).toBeVisible();
  expect(streams.opened).toBe(5);
});

test('the stream runs only while Live View is on screen', async ({
  server,
  operator,
  phone,
  page,
}) => {
  await server.addCamera({ users: [operator] });
  const streams = watchStreams(page);
  await phone.launchSignedIn(operator);
  await openLiveView(phone, 'Gate');

  await phone.sendAppToBackground();
  await expect.poll(() => streams).toEqual({ opened: 1, closed: 1 });

  await phone.bringAppToForeground();
  await expect(getPictureLabel(page, 'Live')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).tap();
  await expect.poll(() => streams).toEqual({ opened: 2, closed: 2 });
});

test('a failed picture comes back with the network', async ({ server, operator, phone, page }) => {
  await server.addCamera({ users: [operator] });
  await page.clock.install();
  await phone.launchSignedIn(operator);
  await openLiveView(phone, 'Gate');

  await phone.setAirplaneMode(true);
  while (await getPictureLabel(page, 'Failed').isHidden()) await page.clock.fastForward(5000);

  await phone.setAirplaneMode(false);
  await expect(getPictureLabel(page, 'Live')).toBeVisible();
});

test('a stream with no first frame in 10 s shows Failed', async ({
  server,
  operator,
  phone,
  page,
}) => {
  await server.addCamera({ users: [operator] });
  await page.route('**/stream', () => undefined);
  await page.clock.install();
  await phone.launchSignedIn(operator);
  await page.getByRole('button', { name: 'Gate' }).tap();
  await expect(getPictureLabel(page, 'Connecting')).toBeVisible();

  await page.clock.fastForward(10_000);

  await expect(getPictureLabel(page, 'Failed')).toBeVisible();
});
