import { describe, expect, it } from 'vitest';
import { connectToFixedReplies, connectToHub } from './fixtures';

describe('firmware', () => {
  it.each([
    [0, null],
    [1, 'Latest'],
    ['v3.2.0', 'v3.2.0'],
    ['v3.2.0\u0000\ud800', 'v3.2.0'],
  ])('maps newFirmware %j to the available version %j', async (newFirmware, expectedVersion) => {
    const { driver } = await connectToFixedReplies({ CheckFirmware: { newFirmware } });

    expect(await driver.firmware!.findAvailableVersion()).toBe(expectedVersion);
  });

  it('reports download progress', async () => {
    const { clock, driver } = await connectToHub({ firmwareDownloadMs: 10_000 });

    await driver.firmware!.startUpdate();
    await clock.advance(4000);

    expect(await driver.firmware!.getDownloadPct()).toBe(40);
  });

  it('reports no progress after a failed download', async () => {
    const { clock, driver } = await connectToHub({ firmwareFailure: 'download' });

    await driver.firmware!.startUpdate();
    await clock.advance(60_000);

    expect(await driver.firmware!.getDownloadPct()).toBeNull();
  });

  it('reports the new version after the reboot has invalidated its token', async () => {
    const { clock, driver } = await connectToHub({ availableFirmwareVersion: 'v4.0.0' });

    await driver.firmware!.startUpdate();
    await clock.advance(60_000);

    await expect.poll(() => driver.describeCamera()).toMatchObject({ firmwareVersion: 'v4.0.0' });
  });

  it('refuses an update when the firmware is current', async () => {
    const { driver } = await connectToHub({ availableFirmwareVersion: null });

    await expect(driver.firmware!.startUpdate()).rejects.toThrow('already current');
  });
});
