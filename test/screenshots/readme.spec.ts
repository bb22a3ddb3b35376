import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { expect, test } from '../journeys/support';
import { addBatteryCamera } from '../journeys/support/deviceSettings';
import { holdPad, openLiveView } from '../journeys/support/liveView';
import { addPatrolPoints, expectDirection } from '../journeys/support/steering';

test.use({ deviceScaleFactor: 2 });

async function saveImage(page: Page, name: string) {
  await sharp(await page.screenshot())
    .webp({ quality: 88 })
    .toFile(`docs/images/${name}.webp`);
}

async function waitForImages(page: Page, imageCount: number) {
  await page.waitForFunction(
    (count) => [...document.images].filter((image) => image.naturalWidth > 0).length >= count,
    imageCount,
  );
}

test('the empty state', async ({ manager, phone, page }) => {
  await phone.launchSignedIn(manager);
  await expect(page.getByText('No devices on your account.')).toBeVisible();
  await saveImage(page, 'empty');
});

test('Devices and steering', async ({ server, manager, phone, page }) => {
  const dome = await server.addCamera({
    name: 'Front yard',
    label: 'Front yard',
    scene: 'yard',
    users: [manager],
  });
  await addBatteryCamera(server, [manager], {
    scene: 'garden',
    label: 'Garden',
    state: { batteryPct: 15 },
  });
  await addPatrolPoints(manager, dome, { 'Loading dock': -0.6, Gate: 0, 'Car park': 0.7 });
  await phone.launchSignedIn(manager);
  await waitForImages(page, 2);
  await saveImage(page, 'devices');

  await openLiveView(phone, 'Front yard');
  const finger = await holdPad(phone, { pan: -0.6 });
  await expectDirection(dome.camera, { pan: -1 });
  await saveImage(page, 'steering');
  await finger.release();

  await page.getByRole('button', { name: 'Presets' }).tap();
  await page.getByRole('switch', { name: 'Tour' }).tap();
  await expect(page.getByText('At Loading dock')).toBeVisible();
  await saveImage(page, 'tour');
});
