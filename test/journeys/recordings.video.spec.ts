import { expect } from './support';
import { openMediaSegment } from './support/media';
import { test } from './support/videoFixtures';

test('a clip that MediaMTX is still recording is listed and plays', async ({
  server,
  operator,
  phone,
  page,
}) => {
  const { deviceId } = await server.addCamera({
    users: [operator],
    scene: 'yard',
    video: { codec: 'h264' },
  });
  await server.context.cameras.updateRecord(deviceId, { recordingEnabled: true });
  const [today] = new Date().toISOString().split('T');
  const getDurationSec = async () => {
    const { body } = await operator.api.get(`/recordings?date=${today}&tz=UTC`);
    return body.items[0]?.durationSec ?? 0;
  };
  await expect.poll(getDurationSec, { timeout: 45_000 }).toBeGreaterThan(4);

  await openMediaSegment(phone, operator, 'Recordings');
  await page.getByRole('button', { name: /Gate, .* long$/ }).tap();

  await expect(page.getByText(/^0:0[3-9] \//)).toBeVisible();
});
