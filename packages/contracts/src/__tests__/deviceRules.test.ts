import { expect, test } from 'vitest';
import { isBatteryLow } from '../devices';
import { findFirmwareBlocker } from '../maintenance';
import { nameSchema } from '../primitives';

test.each([
  [20, false, true],
  [21, false, false],
  [15, true, false],
  [null, false, false],
])('a battery at %s%% with charging %s is low: %s', (batteryPct, charging, expected) => {
  expect(isBatteryLow({ batteryPct, charging })).toBe(expected);
});

test.each([
  [{}, null],
  [{ online: false }, 'device_offline'],
  [{ sdStatus: 'none' }, 'sd_card_required'],
  [{ batteryPct: 29 }, 'battery_too_low'],
  [{ batteryPct: 5, charging: true }, null],
  [{ capabilities: [], sdStatus: 'none', batteryPct: null }, null],
])('a firmware update with %j is blocked by %s', (override, expectedBlocker) => {
  const device = {
    online: true,
    capabilities: ['sd', 'battery'],
    sdStatus: 'ok',
    batteryPct: 30,
    charging: false,
  };
  expect(findFirmwareBlocker({ ...device, ...override })).toBe(expectedBlocker);
});

test('a name is trimmed and composed, and keeps its case and script', () => {
  expect(nameSchema.parse('  Tor  <Su\u0308d> & 門 🚪 ')).toBe('Tor <Süd> & 門 🚪');
});

test.each(['', '   ', 'a\u0000b', 'a\uD800b', 'x'.repeat(61)])(
  'the name %j is rejected',
  (name) => {
    expect(nameSchema.safeParse(name).success).toBe(false);
  },
);
