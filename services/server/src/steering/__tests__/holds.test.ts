import { STEERING } from '@tiltwatch/contracts';
import { describe, expect, test } from 'vitest';
import { ALICE, BOB, createControllerFixture, createPreset } from './controllerFixture';

const ignoreError = () => undefined;

test('a controller that starts stops its camera', async () => {
  const { startUpCommands } = await createControllerFixture();
  expect(startUpCommands).toMatchObject([{ kind: 'stop' }]);
});

describe('a hold', () => {
  test('ends 500 ms after its last move', async () => {
    const { clock, sendMove, commands } = await createControllerFixture();
    await sendMove();
    await clock.advance(150);
    await sendMove({ seq: 1 });
    await clock.advance(5000);
    expect(commands.at(-1)).toMatchObject({ kind: 'stop', atMs: 650 });
  });

  test('refuses moves after its timeout', async () => {
    const { clock, sendMove } = await createControllerFixture();
    await sendMove();
    await clock.advance(STEERING.holdTimeoutMs);
    await expect(sendMove({ seq: 1 })).rejects.toMatchObject({ code: 'hold_ended' });
  });

  test('never starts when its stop arrived up to a minute earlier', async () => {
    const { clock, controller, sendMove, commands } = await createControllerFixture();
    await controller.stopHold(ALICE, 'hold');
    await clock.advance(60_000);
    await controller.stopHold(ALICE, 'another hold');
    await expect(sendMove()).rejects.toMatchObject({ code: 'hold_ended' });
    expect(commands).toEqual([]);
  });

  test('ignores a move with an old seq', async () => {
    const { sendMove, commands } = await createControllerFixture();
    await sendMove({ seq: 2, pan: 1 });
    await sendMove({ seq: 1, pan: -1 });
    expect(commands).toMatchObject([{ velocity: { pan: 1 } }]);
  });

  test("is not ended by someone else's stop", async () => {
    const { controller, sendMove, motor } = await createControllerFixture();
    await sendMove();
    await controller.stopHold(BOB, 'hold');
    await sendMove({ seq: 1 });
    expect(motor.isDriven).toBe(true);
  });

  test("passes repeats on only to renew the camera's timeout at half its time", async () => {
    const { clock, sendMove, commands } = await createControllerFixture();
    for (let seq = 0; seq < 8; seq += 1) {
      await sendMove({ seq });
      await clock.advance(STEERING.repeatIntervalMs);
    }
    expect(commands.map(({ atMs }) => atMs)).toEqual([0, 500, 1000]);
  });

  test('stops the motor at a zero vector, and goes on afterwards', async () => {
    const { sendMove, listKinds } = await createControllerFixture();
    for (const [seq, pan] of [1, 0, 0, -1].entries()) await sendMove({ seq, pan });
    expect(listKinds()).toEqual(['move', 'stop', 'move']);
  });

  test('reports motion from its first move to its stop', async () => {
    const { controller, sendMove, motionChanges } = await createControllerFixture();
    await sendMove();
    await sendMove({ seq: 1, tilt: 1 });
    await controller.stopHold(ALICE, 'hold');
    expect(motionChanges).toEqual([true, false]);
  });
});

describe('one person at a time', () => {
  test('another user can take over 2 s after the release, and no sooner', async () => {
    const { clock, controller, sendMove } = await createControllerFixture();
    await sendMove();
    await controller.stopHold(ALICE, 'hold');

    await clock.advance(STEERING.takeoverDelayMs - 1);
    await expect(sendMove({}, BOB)).rejects.toThrow('Alice is steering.');
    await clock.advance(1);
    await sendMove({}, BOB);

    expect(controller.getSteeringState().steeredBy).toMatchObject({ username: 'Bob' });
  });

  test("the same user's other phone is refused during a hold", async () => {
    const { sendMove } = await createControllerFixture();
    await sendMove();
    await expect(
      sendMove({ holdId: 'other' }, { ...ALICE, id: 'alice-tablet' }),
    ).rejects.toMatchObject({ code: 'steering_busy' });
  });

  test('another user cannot send a held camera to a point', async () => {
    const { controller, sendMove } = await createControllerFixture();
    await sendMove();
    await expect(controller.goToPreset(BOB, createPreset('A'))).rejects.toMatchObject({
      code: 'steering_busy',
    });
  });
});

describe('a slow or failing camera', () => {
  test('gets only the newest of the moves that waited', async () => {
    const { clock, sendMove, outcomes, commands } = await createControllerFixture();
    outcomes.push({ latencyMs: 300 });
    for (const [seq, pan] of [0.25, 0.5, 0.75, 1].entries()) {
      void sendMove({ seq, pan });
      await clock.advance(80);
    }
    expect(commands.map(({ velocity }) => velocity?.pan)).toEqual([0.25, 1]);
  });

  test('gets the stop again with back-off until it accepts', async () => {
    const { clock, controller, sendMove, outcomes, commands } = await createControllerFixture();
    await sendMove();
    outcomes.push({ error: 'unreachable' }, { error: 'unreachable' }, { error: 'refused' });
    await controller.stopHold(ALICE, 'hold').catch(ignoreError);
    await clock.advance(60_000);
    expect(commands.filter(({ kind }) => kind === 'stop').map(({ atMs }) => atMs)).toEqual([
      0, 100, 300, 700,
    ]);
  });

  test('gets a second stop after a move that timed out', async () => {
    const { clock, sendMove, outcomes, commands } = await createControllerFixture();
    outcomes.push({ latencyMs: 1000, error: 'timeout' });
    sendMove().catch(ignoreError);
    await clock.advance(60_000);
    expect(commands).toMatchObject([
      { kind: 'move' },
      { kind: 'stop', atMs: 1000 },
      { kind: 'stop', atMs: 3000 },
    ]);
  });

  test('is stopped even if it refuses the point that ended a hold', async () => {
    const { controller, sendMove, outcomes, motor } = await createControllerFixture();
    await sendMove();
    outcomes.push({}, { error: 'refused' });
    await controller.goToPreset(ALICE, createPreset('A')).catch(ignoreError);
    expect(motor.isDriven).toBe(false);
  });
});

describe("while a point's slot is being checked", () => {
  test('the hold that the point ended is already stopped', async () => {
    const { clock, controller, sendMove, listKinds } = await createControllerFixture({
      slotCheckMs: 300,
    });
    await sendMove();

    void controller.goToPreset(ALICE, createPreset('A'));
    await clock.advance(0);

    expect(listKinds()).toEqual(['move', 'stop']);
  });

  test('a move cancels the travel', async () => {
    const { clock, controller, sendMove, listKinds } = await createControllerFixture({
      slotCheckMs: 300,
    });
    void controller.goToPreset(ALICE, createPreset('A'));

    await sendMove();
    await clock.advance(400);

    expect(listKinds()).toEqual(['move']);
  });
});

describe('velocity', () => {
  test('rises by half or more with each speed', async () => {
    const { sendMove, commands } = await createControllerFixture();
    for (const speed of [1, 2, 3, 4, 5]) await sendMove({ seq: speed, speed });
    const pans = commands.map(({ velocity }) => velocity!.pan);
    expect(Math.min(...pans.slice(1).map((pan, index) => pan / pans[index]))).toBeGreaterThan(1.5);
  });

  test('slows once the camera reports that it has zoomed in', async () => {
    const { clock, sendMove, motor, commands } = await createControllerFixture();
    motor.zoomLevel = 1;
    await sendMove();
    await clock.advance(STEERING.repeatIntervalMs);
    await sendMove({ seq: 1 });
    expect(commands.at(-1)?.velocity?.pan).toBe(0.25);
  });

  test('reverses only the axis that is set', async () => {
    const { sendMove, commands } = await createControllerFixture({
      settings: { reverseTilt: true },
    });
    await sendMove({ pan: 1, tilt: 1, zoom: 1 });
    expect(commands[0].velocity).toEqual({ pan: 1, tilt: -1, zoom: 1 });
  });
});
