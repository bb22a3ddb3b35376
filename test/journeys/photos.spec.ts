import type { Page } from '@playwright/test';
import { createMediaFixtures } from '../support/mediaFixtures';
import { expect, expectAccessible, test } from './support';
import { openMediaSegment } from './support/media';
import { scrollDownTo, setScrollOffset } from './support/scrolling';

const getTiles = (page: Page) =>
  page.getByRole('button', { name: /^(Snapshot|Alarm image), Gate/ });
const confirmDeletion = (page: Page) =>
  page.getByRole('dialog').getByRole('button', { name: 'Delete' }).tap();

test('acceptance check 9: a deleted photo disappears and stays gone after a refresh', async ({
  server,
  operator,
  phone,
  page,
}) => {
  const { deviceId, path } = await server.addCamera({ users: [operator] });
  await createMediaFixtures(server).addAlarmPhoto(deviceId, Date.now());
  await operator.api.post(`${path}/snapshot`);
  await openMediaSegment(phone, operator, 'Photos');
  await expect(getTiles(page)).toHaveCount(2);
  await expectAccessible(page);

  await getTiles(page).first().tap();
  await expect(page.getByRole('img', { name: /^Snapshot, Gate/ })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Delete' }).tap();
  await confirmDeletion(page);
  await expect(getTiles(page)).toHaveCount(1);

  await getTiles(page).tap({ trial: true });
  const refresh = page.waitForResponse('**/photos');
  await phone.touch.pullToRefresh(getTiles(page));
  expect((await (await refresh).json()).items).toMatchObject([{ source: 'alarm' }]);
  await expect(getTiles(page)).toHaveAccessibleName(/^Alarm image/);
});

test('a download explains a denied permission, and works once it is granted', async ({
  server,
  operator,
  phone,
  page,
}) => {
  const { path } = await server.addCamera({ users: [operator] });
  await operator.api.post(`${path}/snapshot`);
  await phone.setPermission('photoLibrary', 'denied');
  await openMediaSegment(phone, operator, 'Photos');
  await getTiles(page).tap();

  await page.getByRole('button', { name: 'Download' }).tap();
  await page.getByRole('button', { name: 'Open Settings' }).tap();
  await expect.poll(async () => (await phone.getState()).foreground).toBe('settings');
  await phone.setPermission('photoLibrary', 'granted');
  await phone.bringAppToForeground();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download' }).tap();
  expect((await download).suggestedFilename()).toMatch(/Gate\.jpg$/);
  await expect(page.getByText('Saved to your photo library')).toBeVisible();
});

test('a multi-select delete keeps a failed photo selected for another attempt', async ({
  server,
  operator,
  phone,
  page,
}) => {
  const { deviceId } = await server.addCamera({ users: [operator] });
  const { addPhoto } = createMediaFixtures(server);
  const [newestPhoto] = await Promise.all([3, 2, 1].map((timeMs) => addPhoto(deviceId, timeMs)));
  await page.route(`**/photos/${newestPhoto!.id}`, (route) => route.fulfill({ status: 403 }), {
    times: 1,
  });
  await openMediaSegment(phone, operator, 'Photos');

  await phone.touch.longPress(getTiles(page).first());
  await page.getByRole('checkbox').nth(1).tap();
  await page.getByRole('button', { name: 'Delete (2)' }).tap();
  await confirmDeletion(page);
  await expect(page.getByText('1 photo was not deleted. Not permitted.')).toBeVisible();
  await confirmDeletion(page);

  await expect(getTiles(page)).toHaveCount(1);
});

test('new photos appear in the open grid without a request for each', async ({
  server,
  operator,
  phone,
  page,
}) => {
  const photoCount = 12;
  const { deviceId } = await server.addCamera({ users: [operator] });
  await openMediaSegment(phone, operator, 'Photos');
  await expect(page.getByText('No photos yet')).toBeVisible();
  let listRequestCount = 0;
  page.on('request', (request) => {
    if (request.url().endsWith('/photos')) listRequestCount += 1;
  });

  const { addPhoto } = createMediaFixtures(server);
  await Promise.all(Array.from({ length: photoCount }, () => addPhoto(deviceId, Date.now())));

  await expect(getTiles(page)).toHaveCount(photoCount);
  expect(listRequestCount).toBeLessThan(photoCount / 2);
});

test('a photo that was opened offline loads when the connection returns', async ({
  server,
  operator,
  phone,
  page,
}) => {
  const { path } = await server.addCamera({ users: [operator] });
  await operator.api.post(`${path}/snapshot`);
  await openMediaSegment(phone, operator, 'Photos');
  await expect(getTiles(page)).toBeVisible();
  await phone.setAirplaneMode(true);
  const failedRequest = page.waitForEvent('requestfailed', (request) =>
    request.url().endsWith('/image'),
  );
  await getTiles(page).tap();
  await failedRequest;

  await phone.setAirplaneMode(false);
  await expect(page.getByRole('img', { name: /^Snapshot, Gate/ })).toBeVisible();
  await expect(page.getByText("Couldn't load this photo")).toBeHidden();
});

test('an open photo closes when its device leaves the account', async ({
  server,
  operator,
  phone,
  page,
}) => {
  const { deviceId, path } = await server.addCamera({ users: [operator] });
  await operator.api.post(`${path}/snapshot`);
  await openMediaSegment(phone, operator, 'Photos');
  await getTiles(page).tap();
  await expect(page.getByRole('button', { name: 'Download' })).toBeVisible();

  await server.unassignDevice(deviceId, operator);

  await expect(page.getByRole('heading', { name: 'Photos start with a camera' })).toBeVisible();
});

test('a cached photo opens read-only after an offline launch', async ({
  server,
  operator,
  phone,
  page,
}) => {
  const { path } = await server.addCamera({ users: [operator] });
  await operator.api.post(`${path}/snapshot`);
  await openMediaSegment(phone, operator, 'Photos');
  await expect(getTiles(page)).toBeVisible();

  await phone.setAirplaneMode(true);
  await openMediaSegment(phone, operator, 'Photos');
  await getTiles(page).tap();

  await expect(page.getByRole('button', { name: 'Delete' })).toBeDisabled();
});

test('an evicted photo is in the same position after scrolling back to it', async ({
  server,
  operator,
  phone,
  page,
}) => {
  const { deviceId } = await server.addCamera({ users: [operator] });
  const dock = await server.addCamera({ name: 'Dock', users: [operator] });
  const { addAlarmPhoto, addPhoto, addPhotos } = createMediaFixtures(server);
  const spanMs = 3_600_000;
  await addPhotos(deviceId, 900, spanMs);
  // At about index 110, which is evicted well before the end of the list.
  await addAlarmPhoto(deviceId, Date.now() - spanMs / 8);
  await addPhoto(dock.deviceId, 1);
  const alarmTile = page.getByRole('button', { name: /^Alarm image/ });
  await openMediaSegment(phone, operator, 'Photos');
  await getTiles(page).first().waitFor();
  const alarmTileOffset = await scrollDownTo(alarmTile, 300);
  await scrollDownTo(page.getByRole('button', { name: /^Snapshot, Dock/ }), 5000);

  const reload = page.waitForResponse(/photos\?cursor=.*&limit=/);
  await setScrollOffset(page, alarmTileOffset);

  await reload;
  await expect(alarmTile).toBeInViewport();
});
