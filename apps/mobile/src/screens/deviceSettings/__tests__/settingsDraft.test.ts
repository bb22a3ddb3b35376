import { expect, test } from 'vitest';
import { buildRequestBodies, omitUnchangedEdits, parseIdleTimeout } from '../form/settingsDraft';

test.each([
  ['30', 30],
  [' 3600 ', 3600],
  ['１２０', 120],
])('parses the idle timeout %j', (text, expectedSec) => {
  expect(parseIdleTimeout(text)).toBe(expectedSec);
});

test.each(['', '29', '3601', '60.5', '1e2', '0x40'])('rejects the idle timeout %j', (text) => {
  expect(parseIdleTimeout(text)).toBeUndefined();
});

test('omits edits that equal the saved values', () => {
  const savedValues = { name: 'Gate', flip: true, workingHours: [] };
  const edits = { name: 'Gate', flip: false, workingHours: [] };
  expect(omitUnchangedEdits(edits, savedValues)).toEqual({ flip: false });
});

test('a rename alone needs no settings request', () => {
  expect(buildRequestBodies({ name: ' North  gate ' })).toEqual({
    renameBody: { name: 'North gate' },
    settingsBody: null,
  });
});
