import { describe, expect, test } from 'vitest';
import { createFaultReply, startScriptedDriver } from './scriptedDriver';
import { ACTIVE_SIGNAL, PAN_RIGHT, startSimulatedDriver } from './simulatedDriver';

describe('startMove', () => {
  test('is one request after getStatus', async () => {
    const { driver, camera, listOperations } = await startSimulatedDriver();
    await driver.getStatus();
    camera.clearRequests();
    await driver.startMove(PAN_RIGHT);

    expect(listOperations()).toEqual(['ContinuousMove']);
  });

  test('reuses an open connection', async () => {
    const { driver, clock, sockets } = await startScriptedDriver();
    await driver.getStatus();
    await clock.advance(10_000);
    const connectionCount = sockets.length;
    await driver.startMove(PAN_RIGHT);

    expect(sockets).toHaveLength(connectionCount);
  });

  test('is not queued behind an event pull or a stalled snapshot', async () => {
    const { driver, camera, listOperations } = await startSimulatedDriver();
    const subscription = await driver.subscribeToEvents();
    await subscription.pullEvents(ACTIVE_SIGNAL);
    camera.setStalled(true);
    void Promise.allSettled([subscription.pullEvents(ACTIVE_SIGNAL), driver.takeSnapshot()]);
    await expect.poll(listOperations).toContain('Snapshot');
    await driver.startMove(PAN_RIGHT);

    expect(camera.getCommandedVelocity()).toEqual(PAN_RIGHT);
  });

  test('is never sent after its 1 s deadline', async () => {
    const { driver, clock, listOperations } = await startSimulatedDriver();
    const result = driver.startMove(PAN_RIGHT).catch((error) => error);
    await clock.advance(1000);
    await driver.getStatus();

    expect(await result).toMatchObject({ kind: 'timeout' });
    expect(listOperations()).not.toContain('ContinuousMove');
  });

  test.each([
    [{ min: 0, max: 60 }, 1000],
    [{ min: 3, max: 6 }, 3000],
    [{ min: 0, max: 0 }, null],
  ])('clamps the timeout to the range %j', async (moveTimeoutRangeSec, timeoutMs) => {
    const { driver } = await startSimulatedDriver({ quirks: { moveTimeoutRangeSec } });

    expect(await driver.startMove(PAN_RIGHT)).toEqual({ timeoutMs });
  });

  test('remembers that the camera faults on a timeout', async () => {
    const { driver, camera } = await startSimulatedDriver({
      quirks: { faultsOnMoveTimeout: true },
    });
    await driver.startMove(PAN_RIGHT);
    await driver.startMove(PAN_RIGHT);

    const timeouts = camera.getRequests('ContinuousMove').map(({ timeoutMs }) => timeoutMs);
    expect(timeouts).toEqual([1000, undefined, undefined]);
  });

  test.each([
    [{ zoom: false }, { pan: 1, tilt: -1, zoom: 0 }],
    [{ ptz: false }, { pan: 0, tilt: 0, zoom: 1 }],
  ])('sends only the supported axes for %j', async (features, expected) => {
    const { driver, camera } = await startSimulatedDriver({
      features,
      quirks: { faultsOnUnsupportedAxis: true },
    });
    await driver.startMove({ pan: 1, tilt: -1, zoom: 1 });

    expect(camera.getCommandedVelocity()).toEqual(expected);
  });

  test('keeps the direction of a very slow move', async () => {
    const { driver, camera } = await startSimulatedDriver();
    await driver.startMove({ pan: 0.02, tilt: -0.01, zoom: 0 });

    const { pan, tilt } = camera.getCommandedVelocity();
    expect(pan / tilt).toBeCloseTo(-2);
  });

  test('scales to a velocity space that is not the generic one', async () => {
    const { driver, getBodies } = await startScriptedDriver();
    await driver.startMove(PAN_RIGHT);

    expect(getBodies('ContinuousMove')[0]).toContain('x="90.0000" y="0.0000" space="urn:degrees"');
  });

  test('fails as busy during calibration', async () => {
    const { driver } = await startSimulatedDriver({ quirks: { calibrationMs: 5000 } });

    await expect(driver.startMove(PAN_RIGHT)).rejects.toMatchObject({ kind: 'busy' });
  });
});

describe('stopMove', () => {
  test('sends both requests before either is answered', async () => {
    const { driver, getBodies } = await startScriptedDriver({
      Stop: () => undefined,
      ContinuousMove: () => undefined,
    });
    void driver.stopMove().catch(() => undefined);

    await expect.poll(() => [...getBodies('Stop'), ...getBodies('ContinuousMove')]).toHaveLength(2);
  });

  test('does not wait for a discovery that began during the move', async () => {
    const { driver, replies, getBodies } = await startScriptedDriver();
    await driver.startMove(PAN_RIGHT);
    replies.GetProfiles = () => undefined;
    void driver.describeCamera().catch(() => undefined);
    await driver.stopMove();

    expect(getBodies('Stop')).toHaveLength(1);
  });

  test('fails if one request gets no answer', async () => {
    const { driver } = await startScriptedDriver({ Stop: (response) => response.destroy() });

    await expect(driver.stopMove()).rejects.toMatchObject({ kind: 'unreachable' });
  });

  test('fails if the camera refuses both requests', async () => {
    const { driver } = await startScriptedDriver({ ContinuousMove: createFaultReply('Action') });

    await expect(driver.stopMove()).rejects.toMatchObject({ kind: 'refused' });
  });
});

describe('getPtzStatus', () => {
  test('reports the position and zoom level', async () => {
    const { driver, camera } = await startSimulatedDriver();
    const position = { pan: 0.5, tilt: -0.25, zoom: 0.75 };
    camera.setPosition(position);

    expect(await driver.getPtzStatus()).toEqual({ position, zoomLevel: 0.75, moving: false });
  });

  test('reports a move', async () => {
    const { driver } = await startSimulatedDriver();
    await driver.startMove(PAN_RIGHT);

    expect(await driver.getPtzStatus()).toMatchObject({ moving: true });
  });

  test('reports null for what the camera omits', async () => {
    const { driver } = await startSimulatedDriver({
      quirks: { moveStatus: 'absent', omitsPosition: true },
    });

    expect(await driver.getPtzStatus()).toEqual({ position: null, zoomLevel: null, moving: null });
  });
});

describe('presets', () => {
  test('saves over an existing token', async () => {
    const { driver, camera } = await startSimulatedDriver();
    const token = await driver.savePreset(null);
    camera.setPosition({ pan: 0.5 });
    await driver.savePreset(token);

    expect(camera.getPresets()).toMatchObject([{ token, position: { pan: 0.5 } }]);
  });

  test('reports a full camera', async () => {
    const { driver } = await startSimulatedDriver({ features: { maximumPresets: 1 } });
    await driver.savePreset(null);

    await expect(driver.savePreset(null)).rejects.toMatchObject({ kind: 'presets_full' });
  });

  test('reports a preset that another client removed', async () => {
    const { driver, camera } = await startSimulatedDriver();
    const token = await driver.savePreset(null);
    camera.removePreset(token);

    await expect(driver.goToPreset(token)).rejects.toMatchObject({ kind: 'preset_missing' });
  });

  test('reports a save during a move as busy', async () => {
    const { driver } = await startSimulatedDriver({
      quirks: { refusesSetPresetWhileMoving: true },
    });
    await driver.startMove(PAN_RIGHT);

    await expect(driver.savePreset(null)).rejects.toMatchObject({ kind: 'busy' });
  });

  test('never returns a Hikvision command slot', async () => {
    const { driver } = await startScriptedDriver({ SetPreset: '<PresetToken>33</PresetToken>' });

    await expect(driver.savePreset(null)).rejects.toMatchObject({ kind: 'presets_full' });
  });

  test.each(['goToPreset', 'savePreset'] as const)(
    '%s refuses a Hikvision command slot',
    async (method) => {
      const { driver } = await startScriptedDriver({ GotoPreset: '', SetPreset: '' });

      await expect(driver[method]('94')).rejects.toMatchObject({ kind: 'preset_missing' });
    },
  );

  test("uses the same slot on another manufacturer's camera", async () => {
    const { driver } = await startScriptedDriver({
      GetDeviceInformation: '<Manufacturer>AXIS</Manufacturer>',
      SetPreset: '<PresetToken>33</PresetToken>',
    });

    expect(await driver.savePreset(null)).toBe('33');
  });
});
