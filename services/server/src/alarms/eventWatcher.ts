import type { CameraEvent } from '../cameras/cameraDriver';
import { isCameraError } from '../cameras/cameraError';
import type { Camera } from '../devices/camera';
import { getBackoffMs, sleep, type Clock } from '../runtime/clock';

const INITIAL_RETRY_MS = 250;
const MAX_RETRY_MS = 10_000;

/** Holds an event subscription while the camera is on an account, and replaces it after any failure. */
export function watchCameraEvents(
  camera: Camera,
  clock: Clock,
  handleEvent: (event: CameraEvent) => void,
) {
  let controller: AbortController | null = null;
  let failureCount = 0;

  async function consumeSubscription(signal: AbortSignal): Promise<void> {
    const subscription = await camera.driver.subscribeToEvents();
    try {
      while (!signal.aborted) {
        const events = await subscription.pullEvents(signal);
        failureCount = 0;
        if (!signal.aborted) events.forEach(handleEvent);
      }
    } finally {
      // Not awaited: events are lost until the next subscription exists.
      void subscription.close();
    }
  }

  async function maintainSubscription(signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      try {
        await consumeSubscription(signal);
      } catch (error) {
        if (signal.aborted) return;
        failureCount += 1;
        if (failureCount === 1 && !isCameraError(error, 'unsupported'))
          camera.logger.warn({ err: error }, 'Event subscription failed');
        await sleep(clock, getBackoffMs(failureCount, INITIAL_RETRY_MS, MAX_RETRY_MS), signal);
      }
    }
  }

  function stopSubscription(): void {
    controller?.abort();
    controller = null;
  }

  function updateSubscription(): void {
    if (!camera.isAssigned) return stopSubscription();
    if (controller) return;
    controller = new AbortController();
    const { signal } = controller;
    camera.tasks.runTask('pull camera events', () => maintainSubscription(signal));
  }

  updateSubscription();
  return { updateSubscription, stopSubscription };
}
