import * as z from 'zod';
import { ApiError } from '../http/apiError';
import { sleep, type Clock } from '../runtime/clock';
import type { MediaMtxClient } from './mediaMtxClient';

const POLL_INTERVAL_MS = 100;
const ACTIVITY_TIMEOUT_MS = 5000;

const pathSchema = z.object({ inboundBytes: z.number() });

/** Rejects if the camera behind `pathName` is connected but sends nothing. */
export async function waitForSourceActivity(
  client: MediaMtxClient,
  clock: Clock,
  pathName: string,
  signal: AbortSignal,
): Promise<void> {
  const readByteCount = async () =>
    pathSchema.parse(await client.callApi('GET', `/v3/paths/get/${pathName}`)).inboundBytes;
  const initialByteCount = await readByteCount();
  // A source that is not connected has no buffered video, and starts only when it is read.
  if (initialByteCount === 0) return;

  const deadlineMs = clock.now() + ACTIVITY_TIMEOUT_MS;
  while (!signal.aborted && clock.now() < deadlineMs) {
    await sleep(clock, POLL_INTERVAL_MS, signal);
    if ((await readByteCount()) !== initialByteCount) return;
  }
  throw new ApiError('video_unavailable', 'The camera has stopped sending video.');
}
