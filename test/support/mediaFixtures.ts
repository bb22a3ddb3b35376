import { mkdir, readdir, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { assignDevices } from '@tiltwatch/server/devices/assignmentQueries';
import { createImageKey, storeImage } from '@tiltwatch/server/media/imageFiles';
import { savePhoto } from '@tiltwatch/server/media/photoStore';
import { insertFrame } from '@tiltwatch/server/media/timelapseQueries';
import sharp from 'sharp';
import { startSimulatedBatteryCamera } from '../../dev/cameras/reolink';
import { seedAlarm } from './alarms';
import type { TestServer, TestUser } from './testServer';

const createJpeg = () =>
  sharp({ create: { width: 640, height: 360, channels: 3, background: 'steelblue' } })
    .jpeg()
    .toBuffer();

/** Adds media at chosen times, which the API cannot do. */
export function createMediaFixtures(server: TestServer) {
  const dataDirectory = server.environment.TILTWATCH_DATA_DIR;

  async function addPhoto(deviceId: string, timeMs: number, alarmId: string | null = null) {
    return savePhoto(server.context, {
      deviceId,
      alarmId,
      takenAt: new Date(timeMs),
      jpeg: await createJpeg(),
    });
  }

  return {
    addPhoto,

    /** Stores one photo and copies its row to random times in the `spanMs` before it. */
    async addPhotos(deviceId: string, photoCount: number, spanMs: number) {
      const photo = await addPhoto(deviceId, Date.now());
      await server.context.database.queryRows(
        `INSERT INTO photos (device_id, taken_at, file_name)
         SELECT device_id, taken_at - random() * $3 * interval '1 millisecond', file_name
         FROM photos, generate_series(2, $2) WHERE id = $1`,
        [photo.id, photoCount, spanMs],
      );
    },

    async addAlarmPhoto(deviceId: string, timeMs: number) {
      const alarmId = await seedAlarm(server, { deviceId, occurredAt: new Date(timeMs) });
      return addPhoto(deviceId, timeMs, alarmId);
    },

    async addFrame(deviceId: string, timeMs: number) {
      const takenAt = new Date(timeMs);
      const key = createImageKey(deviceId, 'timelapse', takenAt);
      await storeImage(server.context, { key, jpeg: await createJpeg() }, (transaction) =>
        insertFrame(transaction, key, takenAt),
      );
    },

    /** Writes a file where MediaMTX would. It can be listed and deleted, but not played. */
    async addSegment(deviceId: string, startMs: number, durationSec = 60) {
      const date = new Date(startMs).toISOString().slice(0, 10);
      const directory = path.join(dataDirectory, 'recordings', `camera-${deviceId}`, date);
      const filePath = path.join(directory, `${(startMs / 1000).toFixed(6).replace('.', '-')}.mp4`);
      const endSec = startMs / 1000 + durationSec;
      await mkdir(directory, { recursive: true });
      await writeFile(filePath, 'segment');
      await utimes(filePath, endSec, endSec);
    },

    /** Adds a battery camera whose SD card has a clip at each of `startTimes`. */
    async addSdCamera(users: TestUser[], startTimes: string[], durationSec = 1) {
      const clips = startTimes.map((startAt) => ({ startMs: Date.parse(startAt), durationSec }));
      const camera = await startSimulatedBatteryCamera({
        clock: server.context.clock,
        state: { clips },
      });
      return { camera, ...(await server.addDevice(camera, { name: 'Garden', users })) };
    },

    /** Has the effect of scanning the device at `timeMs`. */
    setHistoryStart: (deviceId: string, user: TestUser, timeMs: number) =>
      assignDevices(server.context.database, user.userId, [deviceId], new Date(timeMs)),

    /** Returns the files of the data directory whose path contains `pathPart`. */
    async listFiles(pathPart: string) {
      const filePaths = await readdir(dataDirectory, { recursive: true });
      return filePaths.filter((filePath) => path.extname(filePath) && filePath.includes(pathPart));
    },
  };
}
