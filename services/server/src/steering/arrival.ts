import { isDeepStrictEqual } from 'node:util';
import type { PtzStatus } from '../cameras/cameraDriver';
import { isCameraError } from '../cameras/cameraError';
import { sleep, type Clock } from '../runtime/clock';
import type { PtzDriver } from './motorQueue';

const POLL_INTERVAL_MS = 200;
/** For a camera whose move status is absent, or never turns idle. */
const STEADY_POSITION_MS = 600;
/** For a camera that reports neither a position nor a move status. */
const ASSUMED_TRAVEL_MS = 3000;

/** A camera that has no status operation is treated as one that reports nothing. */
export async function readPtzStatus(driver: PtzDriver): Promise<PtzStatus> {
  try {
    return await driver.getPtzStatus();
  } catch (error) {
    if (!isCameraError(error, 'unsupported', 'refused')) throw error;
    return { position: null, zoomLevel: null, moving: null };
  }
}

/** How long a status must stay unchanged before the camera counts as settled. */
function getRequiredSteadyMs({ position, moving }: PtzStatus): number {
  // One idle report is not enough: a camera also reports idle before it starts to move.
  if (moving === false) return POLL_INTERVAL_MS;
  if (position) return STEADY_POSITION_MS;
  return moving ? Infinity : ASSUMED_TRAVEL_MS;
}

/** Returns the last status once the camera stands still, `timeoutMs` has passed or `signal` aborts. */
export async function waitUntilSettled(
  driver: PtzDriver,
  clock: Clock,
  timeoutMs: number,
  signal: AbortSignal,
): Promise<PtzStatus> {
  const deadlineMs = clock.now() + timeoutMs;
  let status = await readPtzStatus(driver);
  let steadyMs = 0;

  while (steadyMs < getRequiredSteadyMs(status) && clock.now() < deadlineMs) {
    await sleep(clock, POLL_INTERVAL_MS, signal);
    if (signal.aborted) break;
    const previousStatus = status;
    status = await readPtzStatus(driver);
    steadyMs = isDeepStrictEqual(status, previousStatus) ? steadyMs + POLL_INTERVAL_MS : 0;
  }
  return status;
}
