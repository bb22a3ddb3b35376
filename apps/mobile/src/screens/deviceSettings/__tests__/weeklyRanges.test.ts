import { isWithinWorkingHours, workingHoursSchema } from '@tiltwatch/contracts';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatDays } from '../workingHours/formatHours';
import {
  addGroup,
  findGroupViolation,
  groupRanges,
  listSilentRanges,
  mergeRanges,
  WEEK_DAYS,
} from '../workingHours/weeklyRanges';

const WEEKNIGHTS = addGroup([], { days: [1, 2, 3, 4, 5], start: '18:00', end: '07:00' });
const HOURS = Array.from({ length: 24 }, (_, hour) => `${String(hour).padStart(2, '0')}:00`);

const dayArbitrary = fc.constantFrom(...WEEK_DAYS);
const timeArbitrary = fc.constantFrom(...HOURS);
const groupArbitrary = fc
  .record({
    days: fc.subarray(WEEK_DAYS, { minLength: 1 }),
    start: timeArbitrary,
    end: timeArbitrary,
  })
  .filter(({ start, end }) => start !== end);
const rangesArbitrary = fc
  .array(groupArbitrary, { minLength: 1, maxLength: 4 })
  .map((groups) => groups.reduce(addGroup, []));

test('splits overnight hours into evenings and the following mornings', () => {
  expect(groupRanges(WEEKNIGHTS)).toEqual([
    { days: [1, 2, 3, 4, 5], start: '18:00', end: '24:00' },
    { days: [2, 3, 4, 5, 6], start: '00:00', end: '07:00' },
  ]);
});

test('no working hours leaves no silent hours', () => {
  expect(listSilentRanges([])).toEqual([]);
});

test.each([
  [{ days: [], start: '09:00', end: '10:00' }, { rule: 'noDays' }],
  [{ days: [0], start: '09:00', end: '09:00' }, { rule: 'emptyRange' }],
  [
    { days: [6, 0], start: '06:59', end: '10:00' },
    { rule: 'overlap', day: 6 },
  ],
  [{ days: [6, 0], start: '07:00', end: '10:00' }, null],
])('adding %o to weeknights has the violation %o', (group, expectedViolation) => {
  expect(findGroupViolation(WEEKNIGHTS, group)).toEqual(expectedViolation);
});

test('merged ranges are valid, and cover the same times', () => {
  fc.assert(
    fc.property(rangesArbitrary, dayArbitrary, timeArbitrary, (ranges, day, time) => {
      const mergedRanges = workingHoursSchema.parse(mergeRanges(ranges));
      expect(isWithinWorkingHours(mergedRanges, day, time)).toBe(
        isWithinWorkingHours(ranges, day, time),
      );
    }),
    { seed: 7 },
  );
});

test('every time is either working or silent', () => {
  fc.assert(
    fc.property(
      rangesArbitrary.map(mergeRanges),
      dayArbitrary,
      timeArbitrary,
      (ranges, day, time) => {
        const silentRanges = listSilentRanges(ranges);
        const isSilent = silentRanges.length > 0 && isWithinWorkingHours(silentRanges, day, time);
        expect(isSilent).toBe(!isWithinWorkingHours(ranges, day, time));
      },
    ),
    { seed: 7 },
  );
});

test.each([
  [[1, 2, 3, 4, 5], 'Mon–Fri'],
  [[6, 0], 'Sat, Sun'],
  [[1, 3, 4, 5, 0], 'Mon, Wed–Fri, Sun'],
  [WEEK_DAYS, 'Every day'],
])('formats days %j as %s', (days, expectedText) => {
  expect(formatDays(days)).toBe(expectedText);
});
