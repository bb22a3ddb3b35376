import { expect, test } from 'vitest';
import { createManualClock } from '../../../test/support/manualClock';
import { Motor } from '../motor';

const PAN_RIGHT = { pan: 1, tilt: 0, zoom: 0 };

function createMotor() {
  const clock = createManualClock();
  return { clock, motor: new Motor(clock) };
}

test('travels a distance proportional to the velocity', async () => {
  const { clock, motor } = createMotor();
  motor.startMove({ pan: 0.2, tilt: -0.1, zoom: 0 }, Infinity);
  await clock.advance(5000);
  expect(motor.getPosition()).toEqual({
    pan: expect.closeTo(0.6),
    tilt: expect.closeTo(-0.3),
    zoom: 0,
  });
});

test('coasts to rest within 150 ms of a stop', async () => {
  const { clock, motor } = createMotor();
  motor.startMove(PAN_RIGHT, Infinity);
  await clock.advance(500);
  const panAtStop = motor.getPosition().pan;
  motor.stopMove();
  await clock.advance(150);
  expect(motor.getPosition().pan).toBeGreaterThan(panAtStop);
  expect(motor.isMoving()).toBe(false);
});

test('stops at the move timeout', async () => {
  const { clock, motor } = createMotor();
  motor.startMove(PAN_RIGHT, 1000);
  await clock.advance(60_000);
  expect(motor.getPosition().pan).toBeCloseTo(0.6);
});

test('stays within its end stops', async () => {
  const { clock, motor } = createMotor();
  motor.startMove({ pan: 1, tilt: -1, zoom: -1 }, Infinity);
  await clock.advance(60_000);
  expect(motor.getPosition()).toEqual({ pan: 1, tilt: -1, zoom: 0 });
});

test('counts as moving while driven against an end stop', async () => {
  const { clock, motor } = createMotor();
  motor.startMove(PAN_RIGHT, Infinity);
  await clock.advance(60_000);
  expect(motor.isMoving()).toBe(true);
});

test('comes to rest exactly at a destination', async () => {
  const { clock, motor } = createMotor();
  const destination = { pan: -0.7, tilt: 0.3, zoom: 0.5 };
  motor.goToPosition(destination);
  await clock.advance(2000);
  expect(motor.getPosition()).toEqual(destination);
  expect(motor.isMoving()).toBe(false);
});
