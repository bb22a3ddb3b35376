import type { TourState } from '@tiltwatch/contracts';
import { expect, test } from 'vitest';
import { canResumeTour, getDwellRemainingMs, summarizeTour } from '../tourSummary';
import { createPreset } from './support';

const POINTS = [createPreset('Gate'), createPreset('Dock')];
const NEVER_STARTED: TourState = {
  deviceId: 'device',
  running: false,
  phase: 'stopped',
  currentPresetId: null,
  nextPresetId: null,
  dwellRemainingMs: null,
  lastStop: null,
};

function createRunningTour(phase: TourState['phase']): TourState {
  return { ...NEVER_STARTED, running: true, phase, currentPresetId: 'Gate', nextPresetId: 'Dock' };
}

function createStoppedTour(
  reason: NonNullable<TourState['lastStop']>['reason'],
  username: string | null = null,
): TourState {
  return { ...NEVER_STARTED, lastStop: { reason, username, at: '2026-10-03T12:00:00.000Z' } };
}

test.each([
  ['Tour', 'Visits 2 points in turn', NEVER_STARTED],
  ['Moving to Gate', 'Next: Dock', createRunningTour('moving')],
  ['At Gate', 'Next: Dock', createRunningTour('dwelling')],
  ['Tour waiting', "The camera isn't ready yet", createRunningTour('waiting')],
  ['Tour stopped', 'dana took control', createStoppedTour('manual_input', 'dana')],
  ['Tour stopped', 'You took control', createStoppedTour('manual_input', 'sam')],
  ['Tour stopped', 'dana switched it off', createStoppedTour('switched_off', 'dana')],
])('summarises a tour as "%s: %s"', (title, detail, tour) => {
  expect(summarizeTour(tour, POINTS, 'sam')).toEqual({ title, detail });
});

test('a tour that fell below two points says so', () => {
  expect(summarizeTour(createStoppedTour('too_few_points'), POINTS.slice(1), 'sam')).toEqual({
    title: 'Tour stopped',
    detail: 'Needs at least 2 patrol points',
  });
});

test('an interrupted tour can be resumed', () => {
  expect(canResumeTour(createStoppedTour('manual_input'), POINTS)).toBe(true);
});

test('an interrupted tour cannot be resumed with one point', () => {
  expect(canResumeTour(createStoppedTour('manual_input'), POINTS.slice(1))).toBe(false);
});

test.each([
  { nowMs: 49_900, expected: 8000 },
  { nowMs: 53_000, expected: 5000 },
  { nowMs: 60_000, expected: 0 },
])('the countdown runs from the time of receipt: $expected ms', ({ nowMs, expected }) => {
  expect(getDwellRemainingMs({ dwellRemainingMs: 8000, receivedAtMs: 50_000 }, nowMs)).toBe(
    expected,
  );
});
