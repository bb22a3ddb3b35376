import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { connectTestCamera, startTestCamera } from './support';

const PAN_RIGHT = { x: 0.5, y: 0, zoom: 0, timeout: 1000 };

describe('moves', () => {
  test('reports the position that a move reached', async () => {
    const { client, clock } = await connectTestCamera();
    await client.continuousMove(PAN_RIGHT);
    await clock.advance(2000);
    expect(await client.getStatus()).toMatchObject({
      position: { x: expect.closeTo(0.3) },
      moveStatus: { panTilt: 'IDLE' },
    });
  });

  test('logs the velocity and timeout of a move', async () => {
    const { client, camera } = await connectTestCamera();
    await client.continuousMove(PAN_RIGHT);
    expect(camera.getRequests('ContinuousMove')).toMatchObject([
      { velocity: { pan: 0.5, tilt: 0, zoom: 0 }, timeoutMs: 1000 },
    ]);
  });

  test('ends a move on Stop', async () => {
    const { client, camera } = await connectTestCamera();
    await client.continuousMove(PAN_RIGHT);
    await client.stop({});
    expect(camera.getCommandedVelocity().pan).toBe(0);
  });

  test('keeps panning when a move names only the zoom', async () => {
    const { client, camera } = await connectTestCamera();
    await client.continuousMove(PAN_RIGHT);
    await client.continuousMove({ zoom: 1, onlySendZoom: true });
    expect(camera.getCommandedVelocity()).toEqual({ pan: 0.5, tilt: 0, zoom: 1 });
  });

  test('ignoresMoveTimeout keeps the motor running', async () => {
    const { client, camera, clock } = await connectTestCamera({
      quirks: { ignoresMoveTimeout: true },
    });
    await client.continuousMove(PAN_RIGHT);
    await clock.advance(90_000);
    expect(camera.isMoving()).toBe(true);
  });

  test('ignoresZeroVelocity keeps the motor running', async () => {
    const { client, camera } = await connectTestCamera({ quirks: { ignoresZeroVelocity: true } });
    await client.continuousMove(PAN_RIGHT);
    await client.continuousMove({ ...PAN_RIGHT, x: 0 });
    expect(camera.getCommandedVelocity().pan).toBe(0.5);
  });

  test.each([
    [{ reversesPan: true }, -0.5],
    [{ minimumMotorSpeed: 0.6 }, 0],
  ])('%j turns a pan velocity of 0.5 into %d', async (quirks, expectedPan) => {
    const { client, camera } = await connectTestCamera({ quirks });
    await client.continuousMove(PAN_RIGHT);
    expect(camera.getCommandedVelocity().pan).toBe(expectedPan);
  });

  test.each([
    [{ faultsOnMoveTimeout: true }, 'timeout'],
    [{ moveTimeoutRangeSec: { min: 3, max: 6 } }, 'timeout'],
    [{ faultsOnUnsupportedAxis: true }, 'zoom'],
    [{ calibrationMs: 1000 }, 'MOTOR_BUSY'],
  ])('%j faults a move', async (quirks, expectedReason) => {
    const { client } = await connectTestCamera({ quirks, features: { zoom: false } });
    await expect(client.continuousMove(PAN_RIGHT)).rejects.toThrow(expectedReason);
  });
});

describe('presets', () => {
  test('returns to a saved position', async () => {
    const { client, camera, clock } = await connectTestCamera();
    camera.setPosition({ pan: 0.4 });
    await client.setPreset({ presetName: 'Gate' });
    camera.setPosition({ pan: -1 });
    await client.gotoPreset({ preset: '1' });
    await clock.advance(2000);
    expect(camera.getPosition().pan).toBe(0.4);
  });

  test('refuses a preset beyond maximumPresets', async () => {
    const { client } = await connectTestCamera({ features: { maximumPresets: 1 } });
    await client.setPreset({ presetName: 'Gate' });
    await expect(client.setPreset({ presetName: 'Dock' })).rejects.toThrow('Maximum');
  });

  test('faults on a preset that another client removed', async () => {
    const { client, camera } = await connectTestCamera();
    await client.setPreset({ presetName: 'Gate' });
    camera.removePreset('1');
    await expect(client.gotoPreset({ preset: '1' })).rejects.toThrow('does not exist');
  });

  test('hasCommandPresets reboots on preset 94', async () => {
    const { client, camera } = await connectTestCamera({ quirks: { hasCommandPresets: true } });
    await client.gotoPreset({ preset: '94' });
    await expect.poll(() => camera.getCounters().reboots).toBe(1);
  });

  test('restores presets from stateFile', async () => {
    const stateDirectory = await mkdtemp(join(tmpdir(), 'camera-state-'));
    onTestFinished(() => rm(stateDirectory, { recursive: true }));
    const stateFile = join(stateDirectory, 'camera.json');
    const { client } = await connectTestCamera({ stateFile });
    await client.setPreset({ presetName: 'Gate' });

    const { camera: restartedCamera } = await startTestCamera({ stateFile });
    expect(restartedCamera.getPresets()).toMatchObject([{ token: '1', name: 'Gate' }]);
  });
});
