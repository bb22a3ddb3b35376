import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  clampOffset,
  getDirectionIndex,
  getPadAxes,
  getPinchZoom,
  PAD_DIRECTIONS,
} from '../gestureAxes';

const PAD_RADIUS = 100;

describe('the pad', () => {
  test.each([
    { direction: 'up', x: 0, y: -90, pan: 0, tilt: 1 },
    { direction: 'upRight', x: 60, y: -60, pan: 0.71, tilt: 0.71 },
    { direction: 'right', x: 90, y: 0, pan: 1, tilt: 0 },
    { direction: 'downRight', x: 60, y: 60, pan: 0.71, tilt: -0.71 },
    { direction: 'down', x: 0, y: 90, pan: 0, tilt: -1 },
    { direction: 'downLeft', x: -60, y: 60, pan: -0.71, tilt: -0.71 },
    { direction: 'left', x: -90, y: 0, pan: -1, tilt: 0 },
    { direction: 'upLeft', x: -60, y: -60, pan: -0.71, tilt: 0.71 },
  ])('moves $direction from that arrow', ({ direction, x, y, pan, tilt }) => {
    const axes = getPadAxes({ x, y }, PAD_RADIUS);
    expect(axes).toEqual({ pan, tilt });
    expect(PAD_DIRECTIONS[getDirectionIndex(axes)!]).toBe(direction);
  });

  test('is at rest in the centre', () => {
    expect(getPadAxes({ x: -20, y: 20 }, PAD_RADIUS)).toEqual({ pan: 0, tilt: 0 });
  });

  test('is faster further out, up to full speed', () => {
    const pans = [35, 55, 76, 400].map((x) => getPadAxes({ x, y: 0 }, PAD_RADIUS).pan);
    expect(pans).toEqual([0.13, 0.63, 1, 1]);
  });

  test('snaps a nearly level drag to a pure pan', () => {
    expect(getPadAxes({ x: 90, y: 20 }, PAD_RADIUS)).toEqual({ pan: 1, tilt: 0 });
  });

  test('keeps a direction halfway between two arrows', () => {
    expect(getPadAxes({ x: 90, y: -37 }, PAD_RADIUS)).toEqual({ pan: 0.92, tilt: 0.38 });
  });

  test('keeps both axes in the unit range wherever the finger goes', () => {
    const coordinate = fc.integer({ min: -2000, max: 2000 });
    const property = fc.property(coordinate, coordinate, (x, y) => {
      const { pan, tilt } = getPadAxes({ x, y }, PAD_RADIUS);
      expect(Math.max(Math.abs(pan), Math.abs(tilt))).toBeLessThanOrEqual(1);
    });
    fc.assert(property, { seed: 3 });
  });
});

test.each([
  { offset: { x: 0, y: 0 }, expected: { x: 0, y: 0 } },
  { offset: { x: 10, y: -20 }, expected: { x: 10, y: -20 } },
  { offset: { x: 300, y: 400 }, expected: { x: 30, y: 40 } },
])('the thumb stays within its range at $offset', ({ offset, expected }) => {
  expect(clampOffset(offset, 50)).toEqual(expected);
});

test.each([
  { scale: 1.05, expected: 0 },
  { scale: 1.35, expected: 0.5 },
  { scale: 4, expected: 1 },
  { scale: 0.5, expected: -1 },
  { scale: 0, expected: -1 },
])('a pinch to $scale zooms at $expected', ({ scale, expected }) => {
  expect(getPinchZoom(scale)).toBe(expected);
});
