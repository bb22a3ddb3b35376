import { describe, expect, it, onTestFinished } from 'vitest';
import { RELAY_TOKENS } from '../../../../../../dev/cameras';
import { startSimulatedBatteryCamera } from '../../../../../../dev/cameras/reolink';
import { createManualClock } from '../../../../../../test/support/manualClock';
import { connectToFixedReplies, connectToHub, openDriver } from './fixtures';

describe.each(['siren', 'light'] as const)('%s', (output) => {
  it('switches on', async () => {
    const { camera, driver } = await connectToHub();

    await driver.setOutput(output, true);

    expect(camera.getOutputs()[output]).toBe(true);
    expect(await driver.getOutputs()).toEqual(camera.getOutputs());
  });

  it('switches off', async () => {
    const { camera, driver } = await connectToHub();
    await driver.setOutput(output, true);

    await driver.setOutput(output, false);

    expect(camera.getOutputs()[output]).toBe(false);
    expect(await driver.getOutputs()).toEqual(camera.getOutputs());
  });
});

describe('siren state', () => {
  it("follows the camera's auto-off", async () => {
    const { camera, clock, driver } = await connectToHub();
    await driver.setOutput('siren', true);

    await clock.advance(30_000);

    expect(camera.getOutputs().siren).toBe(false);
    expect(await driver.getOutputs()).toMatchObject({ siren: false });
  });

  it('stays off when the command fails', async () => {
    const { camera, driver } = await connectToHub({ channelOnline: false });

    await expect(driver.setOutput('siren', true)).rejects.toMatchObject({ kind: 'unreachable' });

    camera.updateState({ channelOnline: true });
    expect(await driver.getOutputs()).toMatchObject({ siren: false });
  });

  it('is set through the ONVIF relay if one is assigned', async () => {
    const clock = createManualClock();
    const camera = await startSimulatedBatteryCamera({ clock, features: { relays: true } });
    onTestFinished(() => camera.close());
    const driver = openDriver(camera, clock, { sirenRelayToken: RELAY_TOKENS.siren });

    await driver.setOutput('siren', true);

    expect(camera.getRequests('SetRelayOutputState')).toHaveLength(1);
  });
});

describe('volume', () => {
  it('changes one level and keeps the other', async () => {
    const { driver } = await connectToHub({ speakerVolume: 80, talkVolume: 60 });

    await driver.setVolume({ talk: 0 });

    expect(await driver.getVolume()).toEqual({ speaker: 80, talk: 0 });
  });

  it('omits a talk level that the camera lacks', async () => {
    const { driver } = await connectToFixedReplies({ GetAudioCfg: { AudioCfg: { volume: 35 } } });

    expect(await driver.getVolume()).toStrictEqual({ speaker: 35 });
  });

  it('fails as unsupported when setting a talk level that the camera lacks', async () => {
    const { driver } = await connectToFixedReplies({
      GetAudioCfg: { AudioCfg: { volume: 35 } },
      SetAudioCfg: { rspCode: 200 },
    });

    await expect(driver.setVolume({ talk: 10 })).rejects.toMatchObject({ kind: 'unsupported' });
  });

  it('uses ONVIF when the firmware has no GetAudioCfg', async () => {
    const { camera, driver } = await connectToFixedReplies({});

    await driver.setVolume({ speaker: 20 });

    expect(camera.getSettings().outputLevel).toBe(20);
  });
});
