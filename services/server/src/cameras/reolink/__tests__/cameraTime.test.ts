import { TZDate } from '@date-fns/tz';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { convertToLocalTime, convertToUtc } from '../cameraTime';

type Transition = [month: number, week: number, hour: number];

function createSettings(timeZone: number, start: Transition, end: Transition, enable = 1) {
  const [startMon, startWeek, startHour] = start;
  const [endMon, endWeek, endHour] = end;
  const startRule = { startMon, startWeek, startHour, startWeekday: 0, startMin: 0 };
  const endRule = { endMon, endWeek, endHour, endWeekday: 0, endMin: 0 };
  return { Time: { timeZone }, Dst: { enable, offset: 1, ...startRule, ...endRule } };
}

const SETTINGS_BY_ZONE = {
  'Europe/Berlin': createSettings(-3600, [3, 5, 2], [10, 5, 3]),
  'America/New_York': createSettings(18_000, [3, 2, 2], [11, 1, 2]),
  'Australia/Adelaide': createSettings(-34_200, [10, 1, 2], [4, 1, 3]),
  'Asia/Kolkata': createSettings(-19_800, [3, 2, 2], [10, 5, 2], 0),
};
const TRANSITION_DATES = [
  '2026-03-08',
  '2026-03-29',
  '2026-04-05',
  '2026-10-04',
  '2026-10-25',
  '2026-11-01',
  '2027-01-01',
];
const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

const timestampNearTransition = fc
  .tuple(fc.constantFrom(...TRANSITION_DATES), fc.integer({ min: -20, max: 20 }))
  .map(([date, halfHourCount]) => Date.parse(date) + halfHourCount * 1_800_000);

describe.each(Object.entries(SETTINGS_BY_ZONE))('camera time in %s', (zone, settings) => {
  it('matches the IANA time zone database', () => {
    const property = fc.property(timestampNearTransition, (utcMs) => {
      const expected = new TZDate(utcMs, zone);
      expect(convertToLocalTime(utcMs, settings)).toMatchObject({
        day: expected.getDate(),
        hour: expected.getHours(),
        min: expected.getMinutes(),
      });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('converts back to the original timestamp', () => {
    const property = fc.property(timestampNearTransition, (utcMs) => {
      const candidates = convertToUtc(convertToLocalTime(utcMs, settings), settings);
      expect(Object.values(candidates)).toContain(utcMs);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

it('returns both timestamps of a time in the repeated hour', () => {
  const localTime = { year: 2026, mon: 10, day: 25, hour: 2, min: 30, sec: 0 };

  expect(convertToUtc(localTime, SETTINGS_BY_ZONE['Europe/Berlin'])).toEqual({
    earlierMs: Date.parse('2026-10-25T00:30Z'),
    laterMs: Date.parse('2026-10-25T01:30Z'),
  });
});
