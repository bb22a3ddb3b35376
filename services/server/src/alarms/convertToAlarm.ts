import type { Alarm } from '@tiltwatch/contracts';
import { buildPhotoUrls } from '../media/photoStore';
import type { AlarmRecord } from './alarmQueries';

export function convertToAlarm(record: AlarmRecord): Alarm {
  const frames = record.frames.map(({ photoId, takenAt }) => ({
    photoId,
    at: new Date(takenAt).toISOString(),
    ...buildPhotoUrls(photoId),
  }));
  return {
    ...record,
    occurredAt: record.occurredAt.toISOString(),
    frames,
    frameUrls: frames.map(({ url }) => url),
  };
}
