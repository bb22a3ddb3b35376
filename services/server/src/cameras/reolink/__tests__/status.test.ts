import { describe, expect, it } from 'vitest';
import { convertSignalToBars } from '../status';
import { connectToFixedReplies, connectToHub } from './fixtures';

describe('describeCamera', () => {
  it("adds the battery camera's capabilities to those of ONVIF", async () => {
    const { driver } = await connectToHub();

    const { capabilities } = await driver.describeCamera();

    expect(new Set(capabilities)).toEqual(
      new Set(['talk', 'timelapse', 'siren', 'light', 'sd', 'battery', 'sleep']),
    );
  });

  it('adds no capability that GetAbility omits', async () => {
    const { driver } = await connectToFixedReplies({});

    const { capabilities } = await driver.describeCamera();

    expect(new Set(capabilities)).toEqual(new Set(['ptz', 'zoom', 'talk', 'timelapse']));
  });

  it.each([
    [{ ver: 2, permit: 1 }, true],
    [{ ver: 2, permit: 0 }, false],
    [{ ver: 1, permit: 1 }, false],
  ])('maps the upgrade ability %j to canUpdateFirmware %s', async (upgrade, canUpdateFirmware) => {
    const { driver } = await connectToFixedReplies({
      GetAbility: { Ability: { upgrade, abilityChn: [{}] } },
    });

    expect(await driver.describeCamera()).toMatchObject({ canUpdateFirmware });
  });
});

describe('getStatus', () => {
  it('reports battery, signal and SD card', async () => {
    const state = { batteryPct: 15, charging: true, signalBars: 2, sdStatus: 'none' } as const;
    const { driver } = await connectToHub(state);

    expect(await driver.getStatus()).toEqual({ asleep: false, ...state });
  });

  it('fails as unreachable when the hub reports the channel offline', async () => {
    const { driver } = await connectToHub({ channelOnline: false });

    await expect(driver.getStatus()).rejects.toMatchObject({ kind: 'unreachable' });
  });

  it('sends no ONVIF request for a battery camera', async () => {
    const { camera, driver } = await connectToHub();

    await driver.getStatus();

    expect(camera.getRequests()).toEqual([]);
  });

  it('omits the signal when the device rejects GetWifiSignal', async () => {
    const { driver } = await connectToFixedReplies({
      GetAbility: { Ability: { wifi: { ver: 1, permit: 6 }, abilityChn: [{}] } },
    });

    expect(await driver.getStatus()).toEqual({ asleep: false });
  });

  it.each([
    [0, 0],
    [4, 4],
    [40, 2],
    [255, 4],
    [-45, 4],
    [-75, 1],
    [-90, 0],
  ])('converts signal %i to %i bars', (signal, expectedBars) => {
    expect(convertSignalToBars(signal)).toBe(expectedBars);
  });
});

describe('sleep', () => {
  it('lets the camera fall asleep while its status is polled', async () => {
    const { clock, driver } = await connectToHub({ idleTimeoutMs: 30_000 });

    const sleepStates = [];
    for (let pollCount = 0; pollCount < 5; pollCount += 1) {
      sleepStates.push((await driver.getStatus()).asleep);
      await clock.advance(10_000);
    }

    expect(sleepStates).toEqual([false, false, false, true, true]);
  });

  it('does not wake the camera to read status, outputs or clips', async () => {
    const { camera, clock, driver } = await connectToHub();
    camera.expireIdleTimeout();

    await driver.getStatus();
    await driver.getOutputs();
    await driver.sdCard!.listClips(new Date(clock.now() - 60_000), new Date(clock.now()));

    expect(camera.getWakeCount()).toBe(0);
  });

  it.each(['takeSnapshot', 'getVolume'] as const)('wakes the camera for %s', async (method) => {
    const { camera, driver } = await connectToHub();
    camera.expireIdleTimeout();

    await driver[method]();

    expect(camera.getWakeCount()).toBe(1);
  });

  it('receives an alarm without waking the camera', async () => {
    const { camera, driver } = await connectToHub();
    camera.expireIdleTimeout();
    const subscription = await driver.subscribeToEvents();

    camera.setMotion(true);
    const events = await subscription.pullEvents(new AbortController().signal);

    expect(events).toContainEqual(expect.objectContaining({ type: 'motion', active: true }));
    expect(camera.getWakeCount()).toBe(0);
  });
});

it('rejects a list that is past its length limit', async () => {
  const status = Array(257).fill({ channel: 0, online: 1 });
  const { driver } = await connectToFixedReplies({ GetChannelstatus: { status } });

  await expect(driver.getStatus()).rejects.toMatchObject({ kind: 'bad_reply' });
});
