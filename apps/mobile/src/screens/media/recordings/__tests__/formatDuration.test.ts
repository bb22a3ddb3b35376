import { expect, test } from 'vitest';
import { formatDuration } from '../formatDuration';

test.each([
  [0, '0:00'],
  [59.9, '0:59'],
  [285, '4:45'],
  [3723, '1:02:03'],
])('formats %d seconds as %s', (durationSec, expectedText) => {
  expect(formatDuration(durationSec)).toBe(expectedText);
});
