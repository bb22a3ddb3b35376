import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Quirks } from '../../../../../../dev/cameras';
import { ACTIVE_SIGNAL, startSimulatedDriver, ZERO_VELOCITY } from './simulatedDriver';

const QUIRKS: Quirks[] = [
  { ignoresMoveTimeout: true },
  { faultsOnMoveTimeout: true },
  { moveTimeoutRangeSec: { min: 0, max: 0 } },
  { moveTimeoutRangeSec: { min: 3, max: 6 } },
  { lacksStop: true, ignoresZeroVelocity: false },
  { ignoresZeroVelocity: true, lacksStop: false },
  { faultsOnUnsupportedAxis: true },
  { listsSecondVelocitySpace: true },
  { minimumMotorSpeed: 0.1 },
  { moveStatus: 'absent' },
  { moveStatus: 'alwaysMoving' },
  { omitsPosition: true },
  { hasCommandPresets: true },
  { listsEmptyPresetSlots: true },
  { removePresetRemovesAll: true },
  { presetTokenFormat: 'padded' },
  { presetTokenFormat: 'zeroBased' },
  { presetTokenFormat: 'decimal' },
  { presetTokenFormat: 'uuid' },
  { refusesSpecialPresetNames: true },
  { refusesSetPresetWhileMoving: true },
  { homePosition: 'missing' },
  { homePosition: 'fixed' },
  { advertisesInnerAddress: true },
  { clockOffsetMs: -86_400_000 },
  { lockoutAfterFailedLogins: 1 },
  { onvifAuthentication: 'wsSecurity' },
  { onvifAuthentication: 'httpDigest' },
  { snapshotAuthentication: 'basic' },
  { faultsOnGetServices: true },
  { firstProfile: 'withoutPtz' },
  { firstProfile: 'jpeg' },
  { inputStateItem: 'State' },
];

type Fixture = Awaited<ReturnType<typeof startSimulatedDriver>>;

async function verifyMedia({ driver, camera }: Fixture) {
  expect((await driver.takeSnapshot()).toString('hex', 0, 2)).toBe('ffd8');
  const { host, pathname } = new URL(await driver.getStreamUrl());
  expect(`rtsp://${host}${pathname}`).toBe(camera.rtspUrl);
}

async function verifySlowMove({ driver, camera, clock }: Fixture) {
  const startPan = camera.getPosition().pan;
  await driver.startMove({ pan: 0.01, tilt: 0, zoom: 0 });
  await clock.advance(500);
  await driver.stopMove();
  expect(camera.getPosition().pan).toBeGreaterThan(startPan);
  expect(camera.getCommandedVelocity()).toEqual(ZERO_VELOCITY);
}

async function verifyPreset({ driver, camera, clock }: Fixture) {
  camera.setPosition({ pan: 0.5 });
  const token = await driver.savePreset(null);
  camera.setPosition({ pan: -0.5 });
  await driver.goToPreset(token);
  expect((await driver.getPtzStatus()).moving).not.toBe(false);
  await clock.advance(20_000);
  expect(camera.getPosition().pan).toBeCloseTo(0.5);
}

async function verifySensorAlarm({ driver, camera }: Fixture) {
  const subscription = await driver.subscribeToEvents();
  await subscription.pullEvents(ACTIVE_SIGNAL);
  camera.setSensor(true);
  expect(await subscription.pullEvents(ACTIVE_SIGNAL)).toMatchObject([
    { type: 'sensor', active: true, initial: false },
  ]);
}

async function verifyDriver(quirks: Quirks) {
  const fixture = await startSimulatedDriver({ quirks });
  expect((await fixture.driver.describeCamera()).capabilities).toHaveLength(6);
  await verifyMedia(fixture);
  await verifySlowMove(fixture);
  await verifyPreset(fixture);
  await verifySensorAlarm(fixture);
}

test.each(QUIRKS)('drives a camera with %j', verifyDriver);

test('drives a camera with any combination of quirks', async () => {
  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray(QUIRKS, { minLength: 4 }), (quirks) =>
      verifyDriver(Object.assign({}, ...quirks)),
    ),
    { seed: 1, numRuns: 15 },
  );
});
