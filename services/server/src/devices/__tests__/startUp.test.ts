import { afterAll, beforeEach, expect, test } from 'vitest';
import { createManualClock } from '../../../../../test/support/manualClock';
import { startTestServer } from '../../../../../test/support/testServer';

const BATCH_SIZE = 10;

const clock = createManualClock();
const server = await startTestServer({ clock });
afterAll(() => server.close());
const user = await server.addUser();
const addCamera = () => server.addCamera({ users: [user] });
const firstBatch = await Promise.all(Array.from({ length: BATCH_SIZE }, addCamera));
const lastDevice = await addCamera();

const isSubscribed = ({ camera }) =>
  camera.getRequests().some(({ operation }) => operation === 'CreatePullPointSubscription');

beforeEach(async () => {
  await server.restart(() => {
    for (const { camera } of [...firstBatch, lastDevice]) camera.clearRequests();
  });
  await expect.poll(() => firstBatch.every(isSubscribed)).toBe(true);
});

test('starts the cameras in batches of ten, 250 ms apart', async () => {
  expect(isSubscribed(lastDevice)).toBe(false);
  await clock.advance(250);

  await expect.poll(() => isSubscribed(lastDevice)).toBe(true);
});

test('starts a camera ahead of its batch when a request names it', async () => {
  await user.api.get(lastDevice.path);

  await expect.poll(() => isSubscribed(lastDevice)).toBe(true);
});
