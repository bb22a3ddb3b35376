import * as z from 'zod';
import { SNAPSHOT_CAPABILITY } from './capabilities';
import { defineEndpoint } from './endpoint';
import {
  createPageSchema,
  dateSchema,
  idSchema,
  pageQuerySchema,
  relativeUrlSchema,
  timestampSchema,
  timeZoneSchema,
} from './primitives';

export const photoSchema = z.object({
  id: idSchema,
  deviceId: idSchema,
  source: z.enum(['snapshot', 'alarm']),
  alarmId: idSchema.nullable(),
  takenAt: timestampSchema,
  url: relativeUrlSchema,
  thumbnailUrl: relativeUrlSchema,
});
export type Photo = z.infer<typeof photoSchema>;

export const recordingSchema = z.object({
  id: z.string(),
  deviceId: idSchema,
  startAt: timestampSchema,
  durationSec: z.int(),
  playbackUrl: relativeUrlSchema,
});
export type Recording = z.infer<typeof recordingSchema>;

export const timelapseDaySchema = z.object({
  deviceId: idSchema,
  date: dateSchema,
  frames: z.array(z.object({ url: relativeUrlSchema, at: timestampSchema })),
});
export type TimelapseDay = z.infer<typeof timelapseDaySchema>;

export const storageStatusSchema = z.object({
  lowSpace: z.boolean().describe('Recording and time-lapse are paused.'),
});
export type StorageStatus = z.infer<typeof storageStatusSchema>;

const localDayShape = {
  date: dateSchema,
  tz: timeZoneSchema.optional().describe("The server's time zone by default."),
};

export const mediaEndpoints = {
  takeSnapshot: defineEndpoint({
    method: 'POST',
    path: '/devices/:deviceId/snapshot',
    access: 'view',
    capabilities: [SNAPSHOT_CAPABILITY],
    requiresOnline: true,
    summary: "Saves the camera's current picture as a photo.",
    response: photoSchema,
  }),
  listPhotos: defineEndpoint({
    method: 'GET',
    path: '/photos',
    access: 'view',
    summary: 'Lists snapshots and alarm images, newest first.',
    query: pageQuerySchema.extend({ deviceId: idSchema.optional() }),
    response: createPageSchema(photoSchema),
  }),
  getPhotoImage: defineEndpoint({
    method: 'GET',
    path: '/photos/:photoId/image',
    access: 'view',
    summary: 'Returns a photo at full size.',
    mediaType: 'image/jpeg',
  }),
  getPhotoThumbnail: defineEndpoint({
    method: 'GET',
    path: '/photos/:photoId/thumbnail',
    access: 'view',
    summary: "Returns a photo's thumbnail.",
    mediaType: 'image/jpeg',
  }),
  deletePhoto: defineEndpoint({
    method: 'DELETE',
    path: '/photos/:photoId',
    access: 'view',
    summary: 'Deletes a photo and its file.',
  }),
  listRecordings: defineEndpoint({
    method: 'GET',
    path: '/recordings',
    access: 'view',
    summary: "Lists a local day's clips across devices, oldest first.",
    query: pageQuerySchema.extend(localDayShape),
    response: createPageSchema(recordingSchema).extend({
      unavailableDeviceIds: z
        .array(idSchema)
        .optional()
        .describe('Present if clips may be missing, because these devices could not be asked.'),
    }),
  }),
  preparePlayback: defineEndpoint({
    method: 'POST',
    path: '/recordings/:recordingKey/playback',
    access: 'view',
    summary: "Takes a recording's id. Fetches the clip, and returns it with a fresh playback URL.",
    response: recordingSchema,
  }),
  getRecordingFile: defineEndpoint({
    method: 'GET',
    path: '/playback/:grant/:clipName',
    access: 'grant',
    summary: 'Returns a clip. Range requests are supported.',
    mediaType: 'video/mp4',
  }),
  getTimelapseDay: defineEndpoint({
    method: 'GET',
    path: '/timelapse',
    access: 'view',
    summary: "Returns a device's time-lapse frames of a local day.",
    query: z.object({ deviceId: idSchema, ...localDayShape }),
    response: timelapseDaySchema,
  }),
  getTimelapseFrame: defineEndpoint({
    method: 'GET',
    path: '/timelapse/frames/:frameId',
    access: 'view',
    summary: 'Returns one time-lapse frame.',
    mediaType: 'image/jpeg',
  }),
  getStorageStatus: defineEndpoint({
    method: 'GET',
    path: '/storage',
    access: 'view',
    summary: "Tells whether the server's disk is below its floor of free space.",
    response: storageStatusSchema,
  }),
};
