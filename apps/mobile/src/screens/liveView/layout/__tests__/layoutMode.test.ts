import { expect, test } from 'vitest';
import { getLayoutMode, getPadSize, getSurface } from '../layoutMode';

test.each([
  { isTablet: false, isLandscape: false, expected: 'phone' },
  { isTablet: false, isLandscape: true, expected: 'overlay' },
  { isTablet: true, isLandscape: false, expected: 'tabletPortrait' },
  { isTablet: true, isLandscape: true, expected: 'tabletLandscape' },
])('the window selects the $expected mode', ({ expected, ...layout }) => {
  expect(getLayoutMode(layout, false)).toBe(expected);
});

test('full screen selects the overlay mode on a tablet too', () => {
  expect(getLayoutMode({ isTablet: true, isLandscape: true }, true)).toBe('overlay');
});

test.each([
  { mode: 'phone', hasPad: true, expected: 'light' },
  { mode: 'phone', hasPad: false, expected: 'dark' },
  { mode: 'tabletLandscape', hasPad: false, expected: 'light' },
  { mode: 'overlay', hasPad: true, expected: 'dark' },
] as const)('the $mode mode with hasPad $hasPad is $expected', ({ mode, hasPad, expected }) => {
  expect(getSurface(mode, hasPad)).toBe(expected);
});

test('the pad grows with the phone', () => {
  const smallSize = getPadSize('phone', { width: 360, height: 640 });
  expect(getPadSize('phone', { width: 390, height: 844 })).toBeGreaterThan(smallSize);
});

test('the smallest pad is wider than three touch targets', () => {
  expect(getPadSize('phone', { width: 280, height: 400 })).toBeGreaterThan(3 * 44);
});
