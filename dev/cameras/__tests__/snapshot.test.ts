import sharp from 'sharp';
import { expect, test } from 'vitest';
import { startTestCamera } from './support';

async function startSnapshotCamera(options = {}) {
  const { camera, clock } = await startTestCamera({
    quirks: { snapshotAuthentication: 'basic' },
    ...options,
  });
  const authorization = `Basic ${btoa(`${camera.username}:${camera.password}`)}`;
  async function fetchSnapshot() {
    const response = await fetch(`${camera.origin}/snapshot.jpg`, { headers: { authorization } });
    return Buffer.from(await response.arrayBuffer());
  }
  return { camera, clock, fetchSnapshot };
}

test('challenges a snapshot request that has no login', async () => {
  const { camera } = await startTestCamera();
  const response = await fetch(`${camera.origin}/snapshot.jpg`);
  expect(response.status).toBe(401);
  expect(response.headers.get('WWW-Authenticate')).toMatch(/^Digest /);
});

test('serves a decodable JPEG with no scene', async () => {
  const { fetchSnapshot } = await startSnapshotCamera();
  expect(
    await sharp(await fetchSnapshot())
      .raw()
      .toBuffer(),
  ).toHaveLength(64 * 36 * 3);
});

test('delivers a stalled snapshot once the stall ends', async () => {
  const { camera, fetchSnapshot } = await startSnapshotCamera();
  const steps = [];
  camera.setStalled(true);
  const delivery = fetchSnapshot().then(() => steps.push('delivered'));
  await expect.poll(() => camera.getCounters().snapshots).toBe(1);
  await fetch(camera.origin);
  steps.push('stall ended');
  camera.setStalled(false);
  await delivery;
  expect(steps).toEqual(['stall ended', 'delivered']);
});

test('brokenJpeg serves a JPEG that cannot be decoded', async () => {
  const { camera, fetchSnapshot } = await startSnapshotCamera();
  camera.setMisbehaviour('brokenJpeg');
  await expect(sharp(await fetchSnapshot()).toBuffer()).rejects.toThrow();
});

test('truncate drops the connection inside the body', async () => {
  const { camera, fetchSnapshot } = await startSnapshotCamera();
  camera.setMisbehaviour('truncate');
  await expect(fetchSnapshot()).rejects.toThrow('terminated');
});
