import { once } from 'node:events';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { SIREN_AUTO_OFF_MS } from '../../../../../dev/cameras';
import { startSimulatedBatteryCamera } from '../../../../../dev/cameras/reolink';
import { createManualClock } from '../../../../../test/support/manualClock';
import { startTestServer } from '../../../../../test/support/testServer';
import { createTone, measureAmplitude } from '../../../../../test/support/tone';

const clock = createManualClock();
const server = await startTestServer({ clock });
const users = [await server.addUser(), await server.addUser()];
const [{ api }, { api: otherApi }] = users;
afterEach(() => server.removeDevices());
afterAll(() => server.close());

const addOnvifCamera = () => server.addCamera({ users });

async function addReolinkCamera() {
  const camera = await startSimulatedBatteryCamera({ clock });
  return { camera, ...(await server.addDevice(camera, { users })) };
}

describe.each([
  ['an ONVIF camera', addOnvifCamera],
  ['a Reolink camera', addReolinkCamera],
])('%s', (_name, addCamera) => {
  test.each(['siren', 'light'])('switches its %s, and reports it', async (output) => {
    const { camera, path } = await addCamera();
    await api.post(`${path}/${output}`, { on: true });
    expect(camera.getOutputs()[output]).toBe(true);
    await expect.poll(async () => (await api.get(`${path}/outputs`)).body[output]).toBe(true);
  });

  test('keeps both volumes', async () => {
    const { path, deviceId } = await addCamera();
    await api.post(`${path}/volume`, { speaker: 30, talk: 40 });
    expect((await otherApi.get(`${path}/volume`)).body).toEqual({
      deviceId,
      speaker: 30,
      talk: 40,
    });
  });
});

test("a siren's auto-off reaches the feed", async () => {
  const { camera, path } = await addOnvifCamera();
  await expect.poll(() => camera.getCounters().openSubscriptions).toBe(1);
  const feed = await otherApi.openFeed();
  const pollSiren = (stepMs: number) =>
    expect.poll(() =>
      clock.advance(stepMs).then(() => feed.getEvents('outputs.changed').at(-1)?.outputs.siren),
    );

  await api.post(`${path}/siren`, { on: true });

  await pollSiren(20).toBe(true);
  await pollSiren(SIREN_AUTO_OFF_MS / 20).toBe(false);
});

describe('talk', () => {
  const TONE = { frequencyHz: 1000, amplitude: 10_000, sampleCount: 800 };

  async function openTalk(path: string) {
    const { body } = await api.post(`${path}/talk`);
    return api.openSocket(`${path}/talk/${body.talkId}/audio`);
  }

  test.each([100, 50])('delivers a tone to the camera at %i%% talk volume', async (talk) => {
    const { camera, path } = await addOnvifCamera();
    await api.post(`${path}/volume`, { talk });

    (await openTalk(path)).send(createTone(TONE.frequencyHz, TONE.amplitude, TONE.sampleCount));

    await expect
      .poll(() => clock.advance(20).then(camera.getTalkSamples))
      .toHaveLength(TONE.sampleCount);
    expect(
      measureAmplitude(camera.getTalkSamples(), TONE.frequencyHz) / TONE.amplitude,
    ).toBeCloseTo(talk / 100, 1);
  });

  test('refuses a second talker', async () => {
    const { path } = await addOnvifCamera();
    await openTalk(path);
    expect(await otherApi.post(`${path}/talk`)).toMatchObject({
      status: 409,
      body: { message: 'Someone else is talking.' },
    });
  });

  test("refuses another user on the talker's socket", async () => {
    const { path } = await addOnvifCamera();
    const { body } = await api.post(`${path}/talk`);
    await expect(otherApi.openSocket(`${path}/talk/${body.talkId}/audio`)).rejects.toThrow('404');
  });

  test('closes the backchannel on release', async () => {
    const { camera, path } = await addOnvifCamera();
    const socket = await openTalk(path);
    expect(camera.getCounters().openRtspSessions).toBe(1);
    socket.close();
    await expect.poll(() => camera.getCounters().openRtspSessions).toBe(0);
  });

  test('frees the camera within 2 s of a lost talker', async () => {
    const { path } = await addOnvifCamera();
    await openTalk(path);
    await clock.advance(2000);
    expect((await otherApi.post(`${path}/talk`)).status).toBe(200);
  });

  test('ends when the device is unassigned', async () => {
    const { camera, path, deviceId } = await addOnvifCamera();
    const socket = await openTalk(path);
    await Promise.all([once(socket, 'close'), server.unassignDevice(deviceId, users[0])]);
    await expect.poll(() => camera.getCounters().openRtspSessions).toBe(0);
  });
});
