import { expect, test } from 'vitest';
import { createTone } from '../../../../../../test/support/tone';
import { startSimulatedDriver } from './simulatedDriver';

/** Half of G.711's quantisation step at the tone's amplitude, with a margin. */
const MAX_SAMPLE_ERROR = 300;

async function startTalking() {
  const fixture = await startSimulatedDriver();
  const channel = await fixture.driver.openTalkChannel();
  return { ...fixture, channel, countSamples: () => fixture.camera.getTalkSamples().length };
}

test('delivers a tone to the camera', async () => {
  const { camera, channel, clock, countSamples } = await startTalking();
  const tone = createTone(440, 8000, 1600);
  channel.writeSamples(tone.subarray(0, 333));
  channel.writeSamples(tone.subarray(333));
  await clock.advance(200);
  await expect.poll(countSamples).toBe(tone.length);

  const errors = Array.from(camera.getTalkSamples(), (sample, index) =>
    Math.abs(sample - tone[index]!),
  );
  expect(Math.max(...errors)).toBeLessThan(MAX_SAMPLE_ERROR);
});

test('sends queued audio before it closes', async () => {
  const { channel, clock, countSamples } = await startTalking();
  channel.writeSamples(new Int16Array(400));
  await Promise.all([channel.close(), clock.advance(60)]);

  expect(countSamples()).toBe(480);
});

test('tears the session down on close', async () => {
  const { channel, listOperations } = await startTalking();
  await channel.close();

  expect(listOperations().slice(-4)).toEqual(['DESCRIBE', 'SETUP', 'PLAY', 'TEARDOWN']);
});

test('keeps a long session alive', async () => {
  const { clock, listOperations } = await startTalking();
  await clock.advance(30_000);

  await expect.poll(listOperations).toContain('SET_PARAMETER');
});

test('ends when the camera goes offline', async () => {
  const { camera, channel } = await startTalking();
  camera.setOffline(true);

  await expect(channel.closed).resolves.toBeUndefined();
});

test('ends when the driver closes', async () => {
  const { camera, driver } = await startTalking();
  await driver.close();

  await expect.poll(() => camera.getCounters().openRtspSessions).toBe(0);
});

test('opens no session to detect the capability', async () => {
  const { camera, driver } = await startSimulatedDriver();
  await driver.describeCamera();

  expect(camera.getCounters().totalRtspSessions).toBe(0);
});

test('is unsupported without a backchannel', async () => {
  const { driver } = await startSimulatedDriver({ features: { talk: false } });

  await expect(driver.openTalkChannel()).rejects.toMatchObject({ kind: 'unsupported' });
});
