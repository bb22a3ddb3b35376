import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  findWorkingHoursViolation,
  isWithinWorkingHours,
  splitOvernightRange,
  workingHoursSchema,
} from '../workingHours';

const SEEDED = { seed: 20270108, numRuns: 300 };
const MINUTES_PER_DAY = 24 * 60;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;
const dayArbitrary = fc.nat(6);
const minuteArbitrary = fc.nat(MINUTES_PER_DAY - 1);
const formatMinute = (minute: number) => new Date(minute * 60_000).toISOString().slice(11, 16);

test('a split range is always valid', () => {
  fc.assert(
    fc.property(dayArbitrary, minuteArbitrary, minuteArbitrary, (day, start, end) => {
      fc.pre(start !== end);
      const ranges = splitOvernightRange({
        day,
        start: formatMinute(start),
        end: formatMinute(end),
      });
      expect(workingHoursSchema.safeParse(ranges).success).toBe(true);
    }),
    SEEDED,
  );
});

test('a split range covers exactly the minutes from its start to its end', () => {
  fc.assert(
    fc.property(
      dayArbitrary,
      minuteArbitrary,
      fc.integer({ min: 1, max: MINUTES_PER_DAY - 1 }),
      fc.nat(2 * MINUTES_PER_DAY),
      (day, start, duration, offset) => {
        const ranges = splitOvernightRange({
          day,
          start: formatMinute(start),
          end: formatMinute(start + duration),
        });
        const weekMinute = (day * MINUTES_PER_DAY + start + offset) % MINUTES_PER_WEEK;
        const isCovered = isWithinWorkingHours(
          ranges,
          Math.floor(weekMinute / MINUTES_PER_DAY),
          formatMinute(weekMinute),
        );
        expect(isCovered).toBe(offset < duration);
      },
    ),
    SEEDED,
  );
});

test('no ranges means always', () => {
  expect(isWithinWorkingHours([], 3, '03:00')).toBe(true);
});

test.each([
  [{ day: 1, start: '12:00', end: '13:00' }, undefined],
  [{ day: 2, start: '09:00', end: '10:00' }, undefined],
  [{ day: 1, start: '11:59', end: '13:00' }, 'overlap'],
  [{ day: 2, start: '22:00', end: '06:00' }, 'end_not_after_start'],
  [{ day: 2, start: '09:00', end: '09:00' }, 'end_not_after_start'],
])('beside Monday 08:00 to 12:00, %j violates %s', (range, expectedRule) => {
  const violation = findWorkingHoursViolation([{ day: 1, start: '08:00', end: '12:00' }, range]);
  expect(violation?.rule).toBe(expectedRule);
});
