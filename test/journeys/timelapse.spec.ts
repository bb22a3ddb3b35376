import { createMediaFixtures } from '../support/mediaFixtures';
import { expect, expectAccessible, test } from './support';
import { openMediaSegment, selectDate } from './support/media';

test.use({ timezoneId: 'UTC' });

test("a device's time-lapse of a day steps and plays to its last frame", async ({
  server,
  operator,
  phone,
  page,
}) => {
  await server.addCamera({ name: 'Gate', users: [operator] });
  const { deviceId } = await server.addCamera({ name: 'Yard', users: [operator] });
  const { addFrame } = createMediaFixtures(server);
  for (let hour = 1; hour <= 8; hour += 1) await addFrame(deviceId, Date.UTC(2025, 2, 3, hour));
  const expectFrameAt = (time: RegExp) =>
    expect(page.getByRole('img', { name: /^Time-lapse frame/ })).toHaveAccessibleName(time);
  await openMediaSegment(phone, operator, 'Time-lapse');
  await selectDate(phone, '2025-03-03');
  await expect(page.getByText('No time-lapse on this date')).toBeVisible();

  await page.getByRole('button', { name: 'Device: Gate' }).tap();
  await page.getByRole('radio', { name: 'Yard' }).tap();
  await page.getByRole('button', { name: 'Next frame' }).tap();
  await expectFrameAt(/2:00:00/);
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Play' }).tap();
  await expect(page.getByText(/8:00:00/)).toBeVisible();
  await page.getByRole('button', { name: 'Previous frame' }).tap();
  await expectFrameAt(/7:00:00/);
});

test('a time-lapse plays one frame every 200 ms', async ({ server, operator, phone, page }) => {
  const { deviceId } = await server.addCamera({ users: [operator] });
  for (const hour of [1, 2, 3])
    await createMediaFixtures(server).addFrame(deviceId, Date.UTC(2025, 2, 3, hour));
  await page.clock.install();
  await openMediaSegment(phone, operator, 'Time-lapse');
  await selectDate(phone, '2025-03-03');
  await expect(page.getByRole('img', { name: /frame, 01:00:00/ })).toBeVisible();
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.getByRole('button', { name: 'Play' }).tap();
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();

  await page.clock.runFor(199);
  await expect(page.getByText('1 of 3')).toBeVisible();
  await page.clock.runFor(1);
  await expect(page.getByText('2 of 3')).toBeVisible();
});
