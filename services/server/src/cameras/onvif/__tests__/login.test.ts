import { describe, expect, test } from 'vitest';
import { createFaultReply, startScriptedDriver } from './scriptedDriver';
import { startSimulatedDriver } from './simulatedDriver';

const NOT_AUTHORIZED = createFaultReply('NotAuthorized');

describe.each(['wsSecurity', 'httpDigest'] as const)('with %s', (onvifAuthentication) => {
  const quirks = { onvifAuthentication };

  test('accepts a password with markup and non-ASCII characters', async () => {
    const { driver } = await startSimulatedDriver({
      quirks,
      username: 'a<&>',
      password: '<Süd>&"門',
    });

    expect((await driver.describeCamera()).capabilities).toContain('talk');
  });

  test('reports a wrong password', async () => {
    const { driver } = await startSimulatedDriver({ quirks }, { password: 'wrong' });

    await expect(driver.describeCamera()).rejects.toMatchObject({ kind: 'login_refused' });
  });

  test('sends a wrong password three times in 30 minutes of polling', async () => {
    const { driver, camera, clock } = await startSimulatedDriver({ quirks }, { password: 'wrong' });
    for (let elapsedSec = 0; elapsedSec < 30 * 60; elapsedSec += 10) {
      await Promise.allSettled([driver.getStatus(), driver.takeSnapshot(), driver.stopMove()]);
      await clock.advance(10_000);
    }

    expect(camera.getCounters().failedLogins).toBe(3);
  });
});

test('measures the clock offset again after a reboot resets the clock', async () => {
  const { driver, clock } = await startSimulatedDriver({
    quirks: { resetsClockOnReboot: true, onvifAuthentication: 'wsSecurity' },
  });
  await driver.getStatus();
  await driver.reboot();
  await clock.advance(60_000);

  expect(await driver.getStatus()).toEqual({ asleep: false });
});

test('tries a refused login again after the back-off', async () => {
  const { driver, replies, clock } = await startScriptedDriver({
    GetDeviceInformation: NOT_AUTHORIZED,
  });
  await expect(driver.getStatus()).rejects.toMatchObject({ kind: 'login_refused' });
  replies.GetDeviceInformation = '';
  await clock.advance(30_000);

  expect(await driver.getStatus()).toEqual({ asleep: false });
});

test('reports a wrong password when the camera gives its identity to anyone', async () => {
  const { driver } = await startScriptedDriver({ GetProfiles: NOT_AUTHORIZED });

  await expect(driver.describeCamera()).rejects.toMatchObject({ kind: 'login_refused' });
});

describe('an operation that the account may not use', () => {
  test('leaves the camera online', async () => {
    const { driver } = await startScriptedDriver({ SystemReboot: NOT_AUTHORIZED });
    await expect(driver.reboot()).rejects.toMatchObject({ kind: 'refused' });

    expect(await driver.getStatus()).toEqual({ asleep: false });
  });

  test('is retried once, then backs off', async () => {
    const { driver, getBodies } = await startScriptedDriver({ SystemReboot: NOT_AUTHORIZED });
    await expect(driver.reboot()).rejects.toThrow('not authorised for SystemReboot');
    await expect(driver.reboot()).rejects.toThrow('not authorised for SystemReboot');

    expect(getBodies('SystemReboot')).toHaveLength(2);
  });
});
