import { randomUUID } from 'node:crypto';
import type { Queryable } from '../database/database';
import type { ImageKey } from '../runtime/imageStore';
import type { CoreServices } from '../serverContext';
import { dequeueDeletions, enqueueDeletion, listDueDeletions } from './deletionQueueQueries';
import { rethrowWriteError } from './fileErrors';

const UNCOMMITTED_FILE_TTL_MS = 10 * 60_000;
const DELETION_BATCH_SIZE = 500;

type ImageServices = Pick<CoreServices, 'clock' | 'database' | 'images'>;

interface ImageFiles {
  key: ImageKey;
  jpeg: Buffer;
  thumbnail?: Buffer;
}

/** One directory for each UTC day keeps directories small. */
export function createImageKey(
  deviceId: string,
  directory: 'photos' | 'timelapse',
  takenAt: Date,
): ImageKey {
  const [utcDate] = takenAt.toISOString().split('T');
  return { deviceId, fileName: `${directory}/${utcDate}/${randomUUID()}.jpg` };
}

export function getThumbnailKey({ deviceId, fileName }: ImageKey): ImageKey {
  return { deviceId, fileName: fileName.replace(/\.jpg$/, '.thumbnail.jpg') };
}

/**
 * Writes the files, then runs `insertRow`. The files are queued for deletion until that row
 * commits, so a failure at any step leaves neither a row without a file nor a file without a row.
 */
export async function storeImage<Row>(
  { clock, database, images }: ImageServices,
  { key, jpeg, thumbnail }: ImageFiles,
  insertRow: (transaction: Queryable) => Promise<Row>,
): Promise<Row> {
  await enqueueDeletion(database, key, new Date(clock.now() + UNCOMMITTED_FILE_TTL_MS));
  await Promise.all([
    images.writeImage(key, jpeg),
    thumbnail && images.writeImage(getThumbnailKey(key), thumbnail),
  ]).catch(rethrowWriteError);
  return database.runTransaction(async (transaction) => {
    await dequeueDeletions(transaction, [key]);
    return insertRow(transaction);
  });
}

/** Deletes the files whose rows are gone. A null `deviceId` selects every device. */
export async function deleteQueuedImages(
  { clock, database, images }: ImageServices,
  deviceId: string | null,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    const now = new Date(clock.now());
    const keys = await listDueDeletions(database, deviceId, now, DELETION_BATCH_SIZE);
    if (keys.length === 0) return;
    // One at a time, so that a long queue does not fill the thread pool that serves images.
    for (const key of keys) {
      await images.deleteImage(key);
      await images.deleteImage(getThumbnailKey(key));
    }
    await dequeueDeletions(database, keys);
  }
}
