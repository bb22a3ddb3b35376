import { expect, it } from 'vitest';
import { hasProblem, sortProblemsFirst } from '../deviceProblems';

function createDevice(name: string, overrides = {}) {
  const health = { online: true, batteryPct: null, charging: false, signalBars: 4 };
  return { name, ...health, sdStatus: 'none' as const, ...overrides };
}

function getSortedNames(devices: ReturnType<typeof createDevice>[]) {
  return sortProblemsFirst(devices).map(({ name }) => name);
}

it('sorts devices by their most severe problem', () => {
  const devices = [
    createDevice('healthy'),
    createDevice('weak signal', { signalBars: 1 }),
    createDevice('SD error', { sdStatus: 'error' }),
    createDevice('battery low', { batteryPct: 20 }),
    createDevice('offline', { online: false }),
  ];
  expect(getSortedNames(devices)).toEqual([
    'offline',
    'battery low',
    'SD error',
    'weak signal',
    'healthy',
  ]);
});

it('breaks a tie with the next problem', () => {
  const devices = [
    createDevice('one problem', { batteryPct: 5 }),
    createDevice('two problems', { batteryPct: 5, signalBars: 0 }),
  ];
  expect(getSortedNames(devices)).toEqual(['two problems', 'one problem']);
});

it('keeps the input order of devices with the same problems', () => {
  expect(getSortedNames([createDevice('Dock 2'), createDevice('Dock 10')])).toEqual([
    'Dock 2',
    'Dock 10',
  ]);
});

it.each([
  { batteryPct: 21 },
  { batteryPct: 5, charging: true },
  { signalBars: 2 },
  { sdStatus: 'formatting' },
  { asleep: true },
])('does not count %o as a problem', (overrides) => {
  expect(hasProblem(createDevice('Gate', overrides))).toBe(false);
});
