import type { Alarm } from '@tiltwatch/contracts';
import { expect, test } from 'vitest';
import { listPagedItems } from '../../pagedData';
import { matchesFilter, patchAlarm, prependAlarm, removeAlarm } from '../alarmPages';

function createAlarm(id: string): Alarm {
  return {
    id,
    deviceId: 'gate',
    deviceName: 'Gate',
    type: 'motion',
    occurredAt: '2027-01-04T12:00:00.000Z',
    frameUrls: [],
    frames: [],
    capturing: false,
    read: false,
  };
}

function createPages(...idsByPage: string[][]) {
  return {
    pages: idsByPage.map((ids, index) => ({
      items: ids.map(createAlarm),
      nextCursor: `cursor${index}`,
    })),
    pageParams: [],
  };
}

const pages = createPages(['a'], ['b']);

test('a new alarm goes first', () => {
  expect(prependAlarm(pages, createAlarm('c'))).toEqual(createPages(['c', 'a'], ['b']));
});

test('an alarm that a later page holds is not added again', () => {
  expect(prependAlarm(pages, createAlarm('b'))).toBe(pages);
});

test('a patch changes only its alarm', () => {
  expect(listPagedItems(patchAlarm(pages, 'b', { read: true }))).toMatchObject([
    { read: false },
    { read: true },
  ]);
});

test('a removal keeps the cursors', () => {
  expect(removeAlarm(pages, 'b')).toEqual(createPages(['a'], []));
});

test.each([
  [{}, true],
  [{ deviceId: 'gate', type: 'motion' }, true],
  [{ deviceId: 'dock' }, false],
  [{ deviceId: 'gate', type: 'sensor' }, false],
] as const)('matchesFilter(%j) is %s for motion at the gate', (filter, expected) => {
  expect(matchesFilter(createAlarm('a'), filter)).toBe(expected);
});
