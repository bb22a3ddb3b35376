import { statfs } from 'node:fs/promises';
import type { StorageStatus } from '@tiltwatch/contracts';
import type { CoreServices } from '../serverContext';

const CHECK_INTERVAL_MS = 10_000;
// Hysteresis, so that recording does not restart at every check while free space is near the floor.
const RESUME_FACTOR = 1.1;

export interface StorageMonitor {
  getStatus(): StorageStatus;
}

async function getFreeBytes(directory: string): Promise<number> {
  const { bavail, bsize } = await statfs(directory);
  return bavail * bsize;
}

/** Watches the fullest of `directories`, which may be separate mounts. */
export async function startStorageMonitor(
  { settings, events, logger, tasks }: CoreServices,
  directories: string[],
): Promise<StorageMonitor> {
  let storage: StorageStatus = { lowSpace: false };

  async function checkFreeSpace(): Promise<void> {
    const freeBytes = Math.min(...(await Promise.all(directories.map(getFreeBytes))));
    const lowSpace = freeBytes < settings.minFreeBytes * (storage.lowSpace ? RESUME_FACTOR : 1);
    if (lowSpace === storage.lowSpace) return;

    storage = { lowSpace };
    if (lowSpace) logger.warn({ freeBytes }, 'Low disk space: recording and time-lapse paused');
    else logger.info({ freeBytes }, 'Recording and time-lapse resumed');
    events.emit('storage.changed', storage);
    events.emit('feed.publish', {}, { type: 'storage.changed', storage });
  }

  await checkFreeSpace();
  tasks.repeatTask('check free space', CHECK_INTERVAL_MS, checkFreeSpace);
  return { getStatus: () => storage };
}
