import { expect, test } from 'vitest';
import { canTour, findIdleProblem, movePoint, suggestPointName } from '../presetList';
import { createPreset } from './support';

const HOME = createPreset('Home', { kind: 'home' });
const POINTS = ['Gate', 'Dock', 'Fence'].map((name) => createPreset(name));
const formatName = (pointNumber: number) => `Point ${pointNumber}`;

test('home and lost points do not count towards a tour', () => {
  expect(canTour([HOME, createPreset('Gate'), createPreset('Dock', { lost: true })])).toBe(false);
});

test('a new point is numbered after the existing ones', () => {
  expect(suggestPointName([HOME, ...POINTS], formatName)).toBe('Point 4');
});

test('a suggested name skips one that is taken', () => {
  expect(suggestPointName([createPreset('Point 2')], formatName)).toBe('Point 3');
});

test.each([
  { newIndex: 0, expected: ['Dock', 'Gate', 'Fence'] },
  { newIndex: 2, expected: ['Gate', 'Fence', 'Dock'] },
])('a point moves to index $newIndex', ({ newIndex, expected }) => {
  expect(movePoint(POINTS, 'Dock', newIndex)).toEqual(expected);
});

test.each([
  { idleAction: 'stay', presets: [], expected: null },
  { idleAction: 'home', presets: POINTS, expected: 'needsHome' },
  { idleAction: 'home', presets: [HOME], expected: null },
  { idleAction: 'tour', presets: [HOME], expected: 'needsPoints' },
  { idleAction: 'tour', presets: POINTS, expected: null },
] as const)(
  'the idle action $idleAction reports $expected',
  ({ idleAction, presets, expected }) => {
    expect(findIdleProblem(idleAction, [...presets])).toBe(expected);
  },
);
