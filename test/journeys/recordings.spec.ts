import type { Page } from '@playwright/test';
import { createMediaFixtures } from '../support/mediaFixtures';
import { expect, expectAccessible, test } from './support';
import { openMediaSegment, selectDate } from './support/media';

test.use({ timezoneId: 'Australia/Adelaide' });

const EMPTY_TEXT = 'No recordings on this date.';
const CLIP_START_TIMES = ['2025-03-03T00:10:00+10:30', '2025-03-03T23:50:00+10:30'];

const getRows = (page: Page) => page.getByRole('button', { name: /Garden, .* long$/ });
const getPositionSec = (page: Page) =>
  page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);

test('acceptance check 8: the 3rd lists its clips, and the 4th says that it has none', async ({
  server,
  operator,
  phone,
  page,
}) => {
  await createMediaFixtures(server).addSdCamera([operator], CLIP_START_TIMES, 75);
  await openMediaSegment(phone, operator, 'Recordings');

  await selectDate(phone, '2025-03-03');
  await expect(getRows(page)).toHaveText([/:10:00.*Garden1:15/, /:50:00.*Garden1:15/]);
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Next day' }).tap();
  await expect(page.getByText(EMPTY_TEXT)).toBeVisible();
  await expect(getRows(page)).toHaveCount(0);
});

test('an SD card clip plays to its end and seeks', async ({ server, operator, phone, page }) => {
  await createMediaFixtures(server).addSdCamera([operator], CLIP_START_TIMES, 2);
  await openMediaSegment(phone, operator, 'Recordings');
  await selectDate(phone, '2025-03-03');

  await getRows(page).first().tap();
  await expect(page.getByText('0:02 / 0:02')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Play' })).toBeEnabled();
  await expectAccessible(page);

  await phone.touch.drag(page.getByRole('slider', { name: 'Position' }), { x: -20 });
  await expect.poll(() => getPositionSec(page)).toBe(1);
});

test('a camera that cannot be asked is named instead of the empty message', async ({
  server,
  operator,
  phone,
  page,
}) => {
  const { camera } = await createMediaFixtures(server).addSdCamera([operator], []);
  await expect
    .poll(async () => (await operator.api.get('/devices')).body.items[0].sdStatus)
    .toBe('ok');
  camera.setOffline(true);

  await openMediaSegment(phone, operator, 'Recordings');

  await expect(page.getByText("Couldn't check Garden")).toBeVisible();
  await expect(page.getByText(EMPTY_TEXT)).toBeHidden();
});

test("a format removes the card's clips from the list", async ({
  server,
  manager,
  phone,
  page,
}) => {
  const { camera, path } = await createMediaFixtures(server).addSdCamera(
    [manager],
    CLIP_START_TIMES,
  );
  camera.updateState({ formatDurationMs: 0 });
  await openMediaSegment(phone, manager, 'Recordings');
  await selectDate(phone, '2025-03-03');
  await expect(getRows(page)).toHaveCount(2);
  await phone.openTab('Devices');

  await manager.api.post(`${path}/format`);
  await expect
    .poll(async () => (await manager.api.get(`${path}/jobs`)).body.format.state)
    .toBe('success');
  await phone.openTab('Media');

  await expect(page.getByText(EMPTY_TEXT)).toBeVisible();
});
