import { endpoints } from '@tiltwatch/contracts';
import { randomUUID } from 'expo-crypto';
import { getMonotonicTimeMs } from '../../utils/monotonicTime';
import { callApi } from '../api';
import type { HoldDependencies } from './hold';
import { HoldSender } from './holdSender';

/** Short, so that the network stack cannot deliver a command long after it was sent. */
const MOVE_TIMEOUT_MS = 2000;
const STOP_TIMEOUT_MS = 3000;

const monotonicClock: HoldDependencies['clock'] = {
  now: getMonotonicTimeMs,
  setTimeout(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return { cancel: () => clearTimeout(timer) };
  },
};

export function createDeviceHoldSender(
  deviceId: string,
  getSpeed: () => number,
  onError: (error: unknown) => void,
): HoldSender {
  const params = { deviceId };
  return new HoldSender(
    {
      clock: monotonicClock,
      createHoldId: randomUUID,
      getSpeed,
      sendMove: (body, signal) =>
        callApi(endpoints.moveCamera, { params, body, signal, timeoutMs: MOVE_TIMEOUT_MS }),
      sendStop: (holdId) =>
        callApi(endpoints.stopCamera, { params, body: { holdId }, timeoutMs: STOP_TIMEOUT_MS }),
    },
    onError,
  );
}
