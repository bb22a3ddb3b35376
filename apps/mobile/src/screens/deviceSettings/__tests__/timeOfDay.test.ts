import { afterEach, expect, test, vi } from 'vitest';
import { convertTimeToDate } from '../workingHours/timeOfDay';

afterEach(() => vi.unstubAllEnvs());

test("a picker's date has the current UTC offset of a zone that changed its offset", () => {
  vi.stubEnv('TZ', 'Europe/Istanbul');

  expect(convertTimeToDate('18:00').toISOString()).toContain('T15:00');
});
