import { isDeepStrictEqual } from 'node:util';
import type { LimitFunction } from 'p-limit';
import { applyJitter, sleep } from '../runtime/clock';
import { coalesceCalls } from '../runtime/coalesceCalls';
import type { ServerContext } from '../serverContext';
import type { Camera } from './camera';
import type { CameraWorker } from './cameraRegistry';
import { saveDeviceStatus } from './statusQueries';

const ONLINE_CHECK_INTERVAL_MS = 10_000;
const OFFLINE_CHECK_INTERVAL_MS = 3000;
const CONFIRMATION_DELAY_MS = 1000;
/** A booting camera may answer a status check before its PTZ or media service is up. */
const BOOT_DURATION_MS = 60_000;
const LAST_SEEN_RESOLUTION_MS = 60_000;

/** Keeps a camera's status current, in memory and in the database. */
export function watchStatus(
  { database, clock, cameras }: ServerContext,
  camera: Camera,
  limitWrites: LimitFunction,
): CameraWorker {
  const { tasks } = camera;
  let savedStatus = camera.status;
  /** When to read the description again, earliest first. A failed read stays in the list. */
  let descriptionDueTimesMs: number[] = [];

  const saveStatus = coalesceCalls(async () => {
    const { status } = camera;
    if (status === savedStatus) return;
    await limitWrites(() => saveDeviceStatus(database, camera.id, status));
    savedStatus = status;
  });

  /** A camera may come back from an outage with other firmware and capabilities. */
  async function refreshDescriptionIfDue(): Promise<void> {
    const nowMs = clock.now();
    if (!descriptionDueTimesMs.some((dueMs) => dueMs <= nowMs)) return;
    const description = await camera.driver.describeCamera();
    if (!isDeepStrictEqual(description, camera.record.description))
      await cameras.updateRecord(camera.id, { description });
    descriptionDueTimesMs = descriptionDueTimesMs.filter((dueMs) => dueMs > nowMs);
  }

  async function confirmOutage(): Promise<void> {
    // One lost request must not take the controls away from everyone who is watching.
    await sleep(clock, CONFIRMATION_DELAY_MS, tasks.signal);
    const hasAnswered = await camera.refreshStatus();
    if (!hasAnswered && !tasks.signal.aborted) camera.updateStatus({ online: false });
  }

  async function checkStatus(): Promise<void> {
    const wasOnline = camera.status.online;
    const hasAnswered = await camera.refreshStatus();
    if (wasOnline && !hasAnswered) await confirmOutage();
    if (!wasOnline && hasAnswered)
      descriptionDueTimesMs = [clock.now(), clock.now() + BOOT_DURATION_MS];
    if (clock.now() - savedStatus.lastSeenAt.getTime() >= LAST_SEEN_RESOLUTION_MS)
      await saveStatus();
    if (hasAnswered && !camera.status.asleep) await refreshDescriptionIfDue();
  }

  const getIntervalMs = () =>
    applyJitter(camera.status.online ? ONLINE_CHECK_INTERVAL_MS : OFFLINE_CHECK_INTERVAL_MS);
  tasks.repeatTask('check status', getIntervalMs, checkStatus);

  return {
    handleChange: () => tasks.retryTask('save status', saveStatus),
    close: saveStatus,
  };
}
