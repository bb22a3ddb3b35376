import { randomUUID } from 'node:crypto';
import { buildPath, endpoints, type Photo } from '@tiltwatch/contracts';
import { resizeJpeg } from '../devices/thumbnails';
import type { CoreServices } from '../serverContext';
import { createImageKey, deleteQueuedImages, storeImage } from './imageFiles';
import { insertPhoto, type PhotoRecord } from './photoQueries';

const THUMBNAIL_WIDTH = 400;

interface NewPhoto {
  deviceId: string;
  /** Null for a user's snapshot. */
  alarmId: string | null;
  takenAt: Date;
  jpeg: Buffer;
}

export function buildPhotoUrls(photoId: string): Pick<Photo, 'url' | 'thumbnailUrl'> {
  return {
    url: buildPath(endpoints.getPhotoImage, { photoId }),
    thumbnailUrl: buildPath(endpoints.getPhotoThumbnail, { photoId }),
  };
}

export function convertToPhoto({ id, deviceId, alarmId, takenAt }: PhotoRecord): Photo {
  return {
    id,
    deviceId,
    source: alarmId ? 'alarm' : 'snapshot',
    alarmId,
    takenAt: takenAt.toISOString(),
    ...buildPhotoUrls(id),
  };
}

export function publishPhotosChanged({ events }: CoreServices, deviceId: string): void {
  events.emit('feed.publish', { deviceId }, { type: 'photos.changed', deviceId });
}

/**
 * Stores `jpeg` unchanged, with a thumbnail. Throws a `CameraError` if it does not decode, and a
 * violation of `photos_alarm_id_fkey` if the alarm was deleted meanwhile.
 */
export async function savePhoto(
  services: CoreServices,
  { deviceId, alarmId, takenAt, jpeg }: NewPhoto,
): Promise<Photo> {
  const thumbnail = await resizeJpeg(jpeg, THUMBNAIL_WIDTH);
  const key = createImageKey(deviceId, 'photos', takenAt);
  const record = { ...key, id: randomUUID(), alarmId, takenAt };
  await storeImage(services, { key, jpeg, thumbnail }, (transaction) =>
    insertPhoto(transaction, record),
  );
  publishPhotosChanged(services, deviceId);
  return convertToPhoto(record);
}

/**
 * Call it after deleting photo rows, or alarm rows, which cascade to them. It tells the apps, and
 * deletes the files in the background instead of at the next periodic clean-up.
 */
export function finishPhotoDeletion(services: CoreServices, deviceId: string): void {
  const { tasks } = services;
  publishPhotosChanged(services, deviceId);
  tasks.runTask('delete image files', () => deleteQueuedImages(services, deviceId, tasks.signal));
}
