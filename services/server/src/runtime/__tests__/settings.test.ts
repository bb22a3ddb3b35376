import { expect, test } from 'vitest';
import { readSettings } from '../settings';

const requiredSettings = {
  DATABASE_URL: 'postgres://localhost/tiltwatch',
  TILTWATCH_SECRET: 'x'.repeat(32),
  TILTWATCH_DATA_DIR: '/var/lib/tiltwatch',
};

test('listens on loopback with no MediaMTX by default', () => {
  expect(readSettings(requiredSettings)).toMatchObject({
    host: '127.0.0.1',
    port: 4400,
    mediaMtx: null,
  });
});

test('names every missing setting at once', () => {
  expect(() => readSettings({})).toThrow(
    /^DATABASE_URL is required.*\nTILTWATCH_SECRET is required.*\nTILTWATCH_DATA_DIR is required/,
  );
});

test.each([
  [{ TILTWATCH_SECRET: 'short' }, 'TILTWATCH_SECRET must have 32 characters or more'],
  [{ DATABASE_URL: 'mysql://localhost' }, 'DATABASE_URL must start with postgres://'],
  [{ PORT: 'http' }, 'PORT must be a whole number from 0 to 65535'],
  [{ TRUSTED_PROXIES: 'everyone' }, 'TRUSTED_PROXIES must be a comma-separated list'],
  [{ MEDIAMTX_API_URL: 'http://127.0.0.1:9997' }, 'MEDIAMTX_PASSWORD is required'],
])('rejects %j', (override, expectedMessage) => {
  expect(() => readSettings({ ...requiredSettings, ...override })).toThrow(expectedMessage);
});
