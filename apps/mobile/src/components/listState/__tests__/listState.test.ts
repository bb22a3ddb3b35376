import { describe, expect, it } from 'vitest';
import { getListStateKind } from '../listState';

const SNAPSHOTS = {
  pending: { itemCount: null, isConfirmed: false, hasFailed: false },
  failed: { itemCount: null, isConfirmed: false, hasFailed: true },
  cachedEmpty: { itemCount: 0, isConfirmed: false, hasFailed: false },
  cachedEmptyThenFailed: { itemCount: 0, isConfirmed: false, hasFailed: true },
  cachedItems: { itemCount: 2, isConfirmed: false, hasFailed: false },
  cachedItemsThenFailed: { itemCount: 2, isConfirmed: false, hasFailed: true },
  confirmedEmpty: { itemCount: 0, isConfirmed: true, hasFailed: false },
  confirmedItems: { itemCount: 2, isConfirmed: true, hasFailed: false },
};
type SnapshotName = keyof typeof SNAPSHOTS;

function getKind(devices: SnapshotName, list: SnapshotName, options = {}) {
  return getListStateKind({
    devices: SNAPSHOTS[devices],
    list: SNAPSHOTS[list],
    isOffline: false,
    isFiltered: false,
    ...options,
  });
}

describe('the device list', () => {
  it.each([
    ['pending', 'loading'],
    ['failed', 'failed'],
    ['cachedEmpty', 'loading'],
    ['cachedEmptyThenFailed', 'failed'],
    ['cachedItems', 'content'],
    ['cachedItemsThenFailed', 'content'],
    ['confirmedEmpty', 'noDevices'],
  ] as const)('online and %s is %s', (snapshot, expectedKind) => {
    expect(getKind(snapshot, snapshot)).toBe(expectedKind);
  });

  it.each([
    ['failed', 'offlineNoCache'],
    ['cachedEmptyThenFailed', 'offlineEmptyCache'],
    ['cachedItemsThenFailed', 'content'],
    ['confirmedEmpty', 'noDevices'],
  ] as const)('offline and %s is %s', (snapshot, expectedKind) => {
    expect(getKind(snapshot, snapshot, { isOffline: true })).toBe(expectedKind);
  });
});

describe('a list that depends on devices', () => {
  it.each([
    ['confirmedEmpty', 'pending', 'noDevices'],
    ['confirmedEmpty', 'cachedItems', 'noDevices'],
    ['pending', 'confirmedEmpty', 'loading'],
    ['failed', 'confirmedEmpty', 'failed'],
    ['failed', 'confirmedItems', 'content'],
    ['confirmedItems', 'cachedEmpty', 'loading'],
    ['confirmedItems', 'failed', 'failed'],
    ['confirmedItems', 'confirmedEmpty', 'noItems'],
  ] as const)('with devices %s and the list %s is %s', (devices, list, expectedKind) => {
    expect(getKind(devices, list)).toBe(expectedKind);
  });

  it('is noMatches when a filter leaves it empty', () => {
    expect(getKind('confirmedItems', 'confirmedEmpty', { isFiltered: true })).toBe('noMatches');
  });

  it('is noDevices, not noMatches, when the last device is removed under a filter', () => {
    expect(getKind('confirmedEmpty', 'confirmedEmpty', { isFiltered: true })).toBe('noDevices');
  });
});
