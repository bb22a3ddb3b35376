import { isBatteryLow, type Device } from '@tiltwatch/contracts';

const WEAK_SIGNAL_BARS = 1;

type DeviceHealth = Pick<Device, 'online' | 'batteryPct' | 'charging' | 'sdStatus' | 'signalBars'>;

function isOffline(device: DeviceHealth): boolean {
  return !device.online;
}

export function hasSdError(device: DeviceHealth): boolean {
  return device.sdStatus === 'error';
}

export function hasWeakSignal(device: DeviceHealth): boolean {
  return device.signalBars <= WEAK_SIGNAL_BARS;
}

// In descending order of severity.
const PROBLEM_CHECKS = [isOffline, isBatteryLow, hasSdError, hasWeakSignal];

export function hasProblem(device: DeviceHealth): boolean {
  return PROBLEM_CHECKS.some((checkProblem) => checkProblem(device));
}

function compareSeverity(first: DeviceHealth, second: DeviceHealth): number {
  for (const checkProblem of PROBLEM_CHECKS) {
    if (checkProblem(first) !== checkProblem(second)) return checkProblem(first) ? -1 : 1;
  }
  return 0;
}

/** Devices with the same problems keep their input order. */
export function sortProblemsFirst<Item extends DeviceHealth>(devices: readonly Item[]): Item[] {
  return [...devices].sort(compareSeverity);
}
