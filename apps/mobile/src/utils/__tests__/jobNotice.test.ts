import { DEVICE_LOST_MESSAGE, type DeviceJobs } from '@tiltwatch/contracts';
import { expect, test } from 'vitest';
import { findJobNotice } from '../jobNotice';

const NOW_MS = Date.parse('2027-01-08T12:00:00Z');
const deviceId = 'device';
const getTimestamp = (minutesAgo: number) => new Date(NOW_MS - minutesAgo * 60_000).toISOString();

function createFailedJob(minutesAgo: number, message = 'Failed.') {
  return { deviceId, state: 'failed' as const, message, finishedAt: getTimestamp(minutesAgo) };
}

function findNotice(
  jobs: Partial<DeviceJobs>,
  device = { online: true, lastSeenAt: getTimestamp(0) },
) {
  const firmware = {
    deviceId,
    targetVersion: '',
    state: 'idle' as const,
    progressPct: 0,
    lastResult: null,
    finishedAt: null,
  };
  return findJobNotice({ firmware, format: null, reboot: null, ...jobs }, device, NOW_MS);
}

test('has no notice without jobs', () => {
  expect(findNotice({})).toBeNull();
});

test('prefers a running job to a recent result', () => {
  const reboot = { deviceId, state: 'running' as const, message: null, finishedAt: null };
  expect(findNotice({ format: createFailedJob(1), reboot })).toEqual({
    kind: 'reboot',
    state: 'running',
  });
});

test('chooses the latest result', () => {
  expect(findNotice({ format: createFailedJob(2), reboot: createFailedJob(1) })?.kind).toBe(
    'reboot',
  );
});

test('drops a result after five minutes', () => {
  expect(findNotice({ format: createFailedJob(5) })).toBeNull();
});

test('reports a lost device for as long as it stays offline', () => {
  const jobs = { reboot: createFailedJob(600, DEVICE_LOST_MESSAGE) };
  expect(findNotice(jobs, { online: false, lastSeenAt: getTimestamp(603) })).toMatchObject({
    message: DEVICE_LOST_MESSAGE,
  });
});

test.each([true, false])(
  'does not report a lost device that was seen since (online: %s)',
  (online) => {
    const jobs = { reboot: createFailedJob(2, DEVICE_LOST_MESSAGE) };
    expect(findNotice(jobs, { online, lastSeenAt: getTimestamp(1) })).toBeNull();
  },
);
