import { expect, it } from 'vitest';
import { getNameError } from '../nameError';

it.each([
  [' Tor <Süd> & 門 ', null],
  ['   ', 'Enter a name.'],
  ['x'.repeat(61), 'Use at most 60 characters.'],
  ['Gate\u0000', 'The name has hidden characters. Type it again.'],
])('validates the name %j', (name, expectedError) => {
  expect(getNameError(name)).toBe(expectedError);
});
